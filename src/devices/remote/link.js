import { createEvents, onAbort } from '../../storage/events.js';
import { createStore } from '../../storage/store.js';
import { showOutcome } from '../transfer/attempt.js';
import { paced } from './paced.js';
import { REPORT_EVERY_MS } from './reporting.js';

const ANSWER_WITHIN_MS = 5000;
/** Long enough for both devices to connect again after a restart of the server. */
export const SILENCE_MAX_MS = 2 * REPORT_EVERY_MS + ANSWER_WITHIN_MS;

/**
 * The line to the device in `target`: commands out, reports in. Its `state` is `live`, `lost`,
 * or `broken` for the moments in which either device may be between two sockets.
 */
export function createLink({ platform, messages, target, toasts, signal }) {
  const { clock, createId } = platform;
  const events = createEvents();
  const state = createStore('lost');
  let unanswered = [];
  let sentCount = 0;
  let sentAt = 0;
  let roundTripMs = Infinity;
  let cancelSilence;
  let cancelPatience;

  const sendTo = (device, message) =>
    device?.address && messages.send({ ...message, to: device.address });

  function watch() {
    sentAt = clock.now();
    roundTripMs = Infinity;
    sendTo(target.get(), { type: 'remoteWatch', isWatching: true });
  }

  function lose() {
    cancelSilence?.();
    cancelPatience?.();
    unanswered = [];
    state.set('lost');
  }

  function afterSilenceOf(lengthMs, step) {
    cancelSilence?.();
    cancelSilence = clock.after(lengthMs, step);
  }

  function noteBreak(lostAfterMs = SILENCE_MAX_MS) {
    if (state.get() === 'live') {
      state.set('broken');
      afterSilenceOf(lostAfterMs, lose);
    }
  }

  /** This app may have been asleep itself. Asking also has the server look whether the device is still there. */
  function askAgain() {
    noteBreak(ANSWER_WITHIN_MS);
    watch();
  }

  function expectAnswer() {
    cancelPatience = clock.after(ANSWER_WITHIN_MS, () => {
      showOutcome(toasts, 'silent', target.get());
      lose();
      watch();
    });
  }

  const sendSoon = paced(clock, () => {
    const commands = unanswered.slice(sentCount);
    if (state.get() === 'live' && commands.length > 0) {
      sentCount = unanswered.length;
      sentAt = clock.now();
      sendTo(target.get(), { type: 'remoteCommands', commands });
    }
  });

  function takeReport(report) {
    const lastId = report.answered[messages.address()];
    const doneCount = unanswered.findIndex(({ id }) => id === lastId) + 1;
    unanswered = unanswered.slice(doneCount);
    // What was on its way when the link broke is sent again, and the device obeys each id once.
    sentCount = report.isWhole ? 0 : sentCount - doneCount;
    const isAnswer = report.isWhole || doneCount > 0;
    // A report that the latest press has overtaken would flick the controls back.
    const isCurrent = unanswered.length === 0;
    if (isAnswer) {
      cancelPatience?.();
      if (isCurrent) {
        roundTripMs = Math.min(roundTripMs, clock.now() - sentAt);
      } else {
        expectAnswer();
      }
    }
    cancelSilence?.();
    if (report.state.status === 'playing') {
      afterSilenceOf(SILENCE_MAX_MS - ANSWER_WITHIN_MS, askAgain);
    }
    events.emit('report', { ...report, isCurrent, roundTripMs });
    state.set('live');
    if (!isCurrent) {
      sendSoon();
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
      if (unanswered.length === 0) {
        expectAnswer();
      }
      unanswered.push({ ...command, id: createId() });
      sendSoon();
      messages.retry();
    },
  };
}
