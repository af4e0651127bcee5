import isEqual from 'lodash/isEqual.js';
import { SHOWN_TITLE_MAX } from '../../protocol/devices.js';
import { onAbort } from '../storage/events.js';
import { createStore } from '../storage/store.js';
import { soundOnce } from './soundOnce.js';

/** Gathers the changes of one action, or of a key held down on Next, into one message. */
const REPORT_AFTER_MS = 200;

const shortened = text => [...text].slice(0, SHOWN_TITLE_MAX).join('');

const describePlaying = ({ current, wantsSound, context }, claim) =>
  current && {
    title: shortened(current.track.title),
    artistName: shortened(current.track.artistName),
    artworkUrl: current.track.artworkUrl,
    isPlaying: wantsSound,
    isParty: context.kind === 'party',
    ...claim,
  };

/** A store of the listener's online devices, this one included; null while there is no connection. */
export function watchDevices({ platform, messages, player, signal }) {
  const devices = createStore(null);
  const claim = soundOnce({ platform, messages, devices, player, signal });
  let reported;
  let cancelReport = null;

  function report() {
    cancelReport = null;
    const status = {
      type: 'status',
      inFront: platform.inCharge.get(),
      playing: describePlaying(player.state.get(), claim()),
    };
    if (!isEqual(status, reported) && messages.send(status)) {
      reported = status;
    }
  }

  function reportSoon() {
    cancelReport ??= platform.clock.after(REPORT_AFTER_MS, report);
  }

  messages.on('devices', message => devices.set(message.devices));
  onAbort(
    signal,
    player.state.subscribe(reportSoon),
    platform.inCharge.subscribe(reportSoon),
    messages.connected.subscribe(() => {
      devices.set(null);
      reported = undefined;
      reportSoon();
    }),
    () => cancelReport?.(),
  );
  reportSoon();
  return devices;
}
