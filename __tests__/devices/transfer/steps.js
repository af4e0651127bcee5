import { OTHER_DEVICE } from '../../../dev/fakes/fakePushChannel.js';
import { watchDevices } from '../../../src/devices/devices.js';
import { createTransfers } from '../../../src/devices/transfer/transfers.js';
import { ALBUM } from '../../playback/support/testPlayer.js';
import { startDevice } from '../testDevice.js';

export function start(tracks = [], options = { context: ALBUM }) {
  const device = startDevice({
    devices: watchDevices,
    transfers: createTransfers,
  });
  device.player.playTracks(tracks, options);
  return device;
}

export function send(source) {
  const moved = source.transfers.sendTo(OTHER_DEVICE);
  const transfer = source.sent('transfer').at(-1);
  const { id } = transfer;
  return {
    moved,
    transfer,
    reply: (outcome, from = OTHER_DEVICE) =>
      source.push.emit({ type: 'transferOutcome', id, outcome, from }),
    leave: () =>
      source.push.emit({ type: 'left', address: OTHER_DEVICE.address }),
  };
}

export function arrive(transfer, tracks, post = async () => ({ tracks })) {
  const target = start();
  target.api.post = post;
  target.push.emit({ ...transfer, tracks, from: OTHER_DEVICE });
  return target;
}

export const outcomes = device =>
  device.sent('transferOutcome').map(({ outcome }) => outcome);
