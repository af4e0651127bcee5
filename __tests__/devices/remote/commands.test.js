import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import { TRANSFER_ITEMS_MAX } from '../../../protocol/devices.js';
import { MESSAGE_MAX_BYTES, MESSAGE_RATE } from '../../../protocol/socket.js';
import {
  queueChanges,
  withQueueChanges,
} from '../../../src/devices/remote/queueChanges.js';
import { PLAYER_COMMANDS } from '../../../src/playback/commands.js';
import { playingWave } from '../../../src/wave/playingWave.js';
import { someTracks } from '../../playback/support/testPlayer.js';
import { playingOn } from './testHome.js';

const seen = ({ state, volume, sleep, position }) => ({
  ...state.get(),
  ...{ queue: null, queueId: null, musicId: null },
  level: [volume.get().volume, volume.get().muted],
  sleep: mapValues(sleep.state.get(), value => Math.round(value / 1000)),
  second: Math.round(position.get().positionMs / 1000),
});

const PRESSES = {
  ...PLAYER_COMMANDS,
  seek: player => player.seek(61_000),
  volume: player => PLAYER_COMMANDS.volume(player, 0.3),
  sleep: player => player.sleep.start(15),
  sleepAfterTrack: player => player.sleep.startForTrack(),
  cancelSleep: player => [player.sleep.start(15), player.sleep.cancel()],
  setCarryOn: player => [player.cycleRepeat(), player.setCarryOn(true)],
  jumpTo: player => player.jumpTo(4),
  move: player => player.move(5, 1),
  moveNext: player => player.moveNext([4, 5]),
  remove: player => player.remove(1),
  removeAll: player => player.removeAll([2, 3]),
  clearUpcoming: player => player.clearUpcoming(),
  playNow: player => player.playNow(someTracks(1, 50)),
  playNext: player => player.playNext(someTracks(2, 50)),
  add: player => player.add(someTracks(2, 50)),
  addBefore: player => player.addBefore(4, someTracks(2, 50)),
};

describe('a remote', () => {
  it.each(Object.keys(PRESSES))(
    'does by %s what the device itself would, and shows the same',
    async name => {
      const [local, remote] = [
        await playingOn('kitchen'),
        await playingOn('kitchen'),
      ];
      PRESSES[name](local.kitchen.inCharge);
      PRESSES[name](remote.phone.inCharge);
      await Promise.all([local.home.pass(), remote.home.pass()]);
      const expected = seen(local.kitchen.player);
      expect(seen(remote.kitchen.player)).toEqual(expected);
      expect(seen(remote.phone.inCharge)).toEqual(expected);
      expect([
        ...remote.kitchen.verdicts(),
        ...remote.phone.verdicts(),
      ]).toEqual(local.kitchen.verdicts());
      expect(remote.home.sounding()).toEqual(local.home.sounding());
    },
  );

  it('marks the blend of the device that plays, and not one of its own', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen');
    phone.soundSettings.merge({ transition: 'crossfade', crossfadeSec: 12 });
    await home.pass();
    expect(phone.inCharge.blend.get()).toBeNull();
    kitchen.soundSettings.merge({ transition: 'crossfade', crossfadeSec: 4 });
    await home.pass();
    expect(phone.inCharge.blend.get()).toMatchObject({ fromMs: 196_000 });
  });

  it('is offered the Undo of its edit', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen', 3);
    phone.inCharge.clearUpcoming();
    await home.pass();
    expect([phone.toast(), phone.shownIds()]).toEqual([
      'player:cleared',
      ['1'],
    ]);
    phone.toasts.undo();
    await home.pass();
    expect(kitchen.queuedIds()).toEqual(['1', '2', '3']);
  });

  it.each(['remoteCommands', 'remoteReport'])(
    'acts once when a broken socket loses its %s',
    async lostType => {
      const { home, phone } = await playingOn('kitchen');
      home.board.loses = ({ type }) => type === lostType;
      phone.inCharge.next();
      await home.pass();
      phone.push.disconnect();
      home.board.loses = () => false;
      phone.push.connect();
      await home.pass();
      expect(home.sounding()).toEqual(['kitchen 2']);
      expect(phone.inCharge.state.get().index).toBe(1);
    },
  );

  it('knows what a wave was set to, but not all that it has served', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen');
    const shown = { settings: { mood: 'calm' }, seed: null };
    kitchen.player.playTracks(someTracks(5), {
      context: { kind: 'wave' },
      feed: { kind: 'wave', state: { ...shown, droppedIds: ['9'] } },
    });
    await home.pass();
    expect(playingWave(phone.inCharge.state.get())).toEqual(shown);
  });

  it('edits no queue but the one that it showed', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen');
    kitchen.player.playTracks(someTracks(3, 50));
    phone.inCharge.remove(2);
    await home.pass();
    expect(phone.shownIds()).toEqual(['50', '51', '52']);
  });

  it('moves an item to the right place though it may not see every track', async () => {
    const { home, kitchen } = await playingOn('kitchen', 6);
    home.hiddenIds.push('3');
    const phone = home.open('phone');
    await home.pass();
    phone.inCharge.move(6, 2);
    await home.pass();
    expect(kitchen.queuedIds()).toEqual(['1', '2', '3', '6', '4', '5']);
  });

  it('counts the time itself, and gets a long queue only once', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen', 6000);
    const bytesCarried = () =>
      JSON.stringify(home.board.carried.splice(0)).length;
    expect(phone.shownIds()).toHaveLength(TRANSFER_ITEMS_MAX);
    expect(bytesCarried()).toBeLessThan(MESSAGE_MAX_BYTES / 2);
    phone.inCharge.move(4000, 1);
    phone.inCharge.next();
    await home.pass(30_000);
    expect(home.sounding()).toEqual(['kitchen 4000']);
    expect(bytesCarried()).toBeLessThan(6000);
    const offByMs =
      phone.inCharge.position.get().positionMs -
      kitchen.engine.inspect().positionMs;
    expect(Math.abs(offByMs)).toBeLessThanOrEqual(100);
  });

  it('keeps a dragged slider under the finger, and under the rate limit', async () => {
    const { home, phone, kitchen } = await playingOn('kitchen');
    home.board.carried.length = 0;
    for (let step = 0; step < 100; step += 1) {
      PLAYER_COMMANDS.volume(phone.inCharge, step / 100);
      await home.pass(20);
      expect(phone.inCharge.volume.get().volume).toBe(step / 100);
    }
    await home.pass();
    expect(kitchen.soundSettings.get().volume).toBe(0.99);
    expect(phone.soundSettings.get().volume).toBe(1);
    const eachPerSecond = home.board.carried.length / 2 / 2;
    expect(eachPerSecond).toBeLessThan(
      (0.6 * MESSAGE_RATE.messages) / MESSAGE_RATE.seconds,
    );
  });
});

it('any queue can be rebuilt from its changes', () => {
  const queues = fc.uniqueArray(fc.nat(40), { maxLength: 30 });
  fc.assert(
    fc.property(queues, queues, (before, now) => {
      const parts = queueChanges(before, now, String);
      expect(withQueueChanges(before.map(String), parts)).toEqual(
        now.map(String),
      );
    }),
    { seed: 23 },
  );
});
