import { createEvents, onAbort } from '../../storage/events.js';
import { createStore } from '../../storage/store.js';
import { showOutcome } from '../transfer/attempt.js';
import { paced } from './paced.js';
import { REPORT_EVERY_MS } from './reporting.js';

const ANSWER_WITHIN_MS = 5000;
/** Also long enough for both devices to connect again after a restart of the server. */
export const SILENCE_MAX_MS = 3 * REPORT_EVERY_MS;

/**
 * The line to the device in `target`: commands out, reports in. Its `state` is `live`, `lost`,
 * or `broken` for the moments in which either device is between two sockets.
 */
export function createLink({ platform, messages, target, toasts, signal }) {
  const { clock } = platform;
  const events = createEvents();
  const state = createStore('lost');
  let unsent = [];
  let sent = { number: 0, atMs: 0 };
  let isAnswered = true;
  let roundTripMs = Infinity;
  let cancelSilence;
  let cancelPatience = null;

  const sendTo = (device, message) =>
    device?.address && messages.send({ ...message, to: device.address });

  function watch() {
    sent = { ...sent, atMs: clock.now() };
    roundTripMs = Infinity;
    sendTo(target.get(), { type: 'remoteWatch', isWatching: true });
  }

  function stopWaiting() {
    cancelPatience?.();
    cancelPatience = null;
    unsent = [];
    isAnswered = true;
  }

  function lose() {
    cancelSilence?.();
    stopWaiting();
    state.set('lost');
  }

  /** Asking again also has the server find out whether the device is still there. */
  function giveUp() {
    lose();
    watch();
  }

  function expectReport(isExpected) {
    cancelSilence?.();
    cancelSilence = isExpected ? clock.after(SILENCE_MAX_MS, giveUp) : null;
  }

  function noteBreak() {
    if (state.get() === 'live') {
      state.set('broken');
      expectReport(true);
    }
  }

  const sendSoon = paced(clock, () => {
    if (state.get() === 'live' && unsent.length > 0) {
      sent = { number: sent.number + 1, atMs: clock.now() };
      isAnswered = false;
      sendTo(target.get(), {
        type: 'remoteCommands',
        number: sent.number,
        commands: unsent.splice(0),
      });
    }
  });

  function expectAnswer() {
    cancelPatience?.();
    cancelPatience = clock.after(ANSWER_WITHIN_MS, () => {
      showOutcome(toasts, 'silent', target.get());
      giveUp();
    });
  }

  function takeReport(report) {
    const isAnswer = report.answered[messages.address()] === sent.number;
    if (report.isWhole || (isAnswer && !isAnswered)) {
      isAnswered = true;
      roundTripMs = Math.min(roundTripMs, clock.now() - sent.atMs);
    }
    // A report that the latest press has overtaken would flick the controls back.
    const isCurrent = isAnswered && unsent.length === 0;
    expectReport(report.state.status === 'playing');
    events.emit('report', { ...report, isCurrent, roundTripMs });
    state.set('live');
    if (isCurrent) {
      stopWaiting();
    } else {
      sendSoon();
      expectAnswer();
    }
  }

  const isTarget = ({ address }) => address === target.get()?.address;

  messages.on('remoteReport', report => {
    if (!isTarget(report.from)) {
      sendTo(report.from, { type: 'remoteWatch', isWatching: false });
    } else if (report.isWhole || state.get() === 'live') {
      takeReport(report);
    } else {
      watch();
    }
  });
  messages.on(
    'remoteToast',
    toast => isTarget(toast.from) && events.emit('toast', toast),
  );
  messages.on(
    'left',
    left => isTarget(left) && (left.isReconnecting ? noteBreak() : lose()),
  );
  target.subscribe((now, before) => {
    const isAnother = now?.id !== before?.id;
    if (isAnother || now?.address !== before?.address) {
      sendTo(before, { type: 'remoteWatch', isWatching: false });
      (isAnother ? lose : noteBreak)();
      watch();
    }
  });
  onAbort(signal, lose);

  return {
    state,
    on: events.on,
    /** A command waits a few seconds for a broken link, and is then dropped rather than carried out late. */
    send(command) {
      unsent.push(command);
      sendSoon();
      messages.retry();
      if (!cancelPatience) {
        expectAnswer();
      }
    },
  };
}
