import { readCast, updateCast } from './speakersApi.js';

const ASK_EVERY_MS = { closely: 250, usually: 1000 };
/** A command that cannot be delivered for this long ends the cast. Mere silence does not: the speaker plays on. */
const UNDELIVERED_MAX_MS = 6000;
const COMMANDS = ['load', 'seek', 'sound', 'volume'];

/**
 * Sends the server the desired state of a cast, and fetches its reports, one request at a time.
 * `onLost` is called with `takenOver` or `unreachable`.
 */
export function openCastConnection(
  { clock, api, sleep },
  { cast, onReport, onLost },
) {
  let desired = cast.wish;
  let deliveredRevision = desired.revision;
  let failingSince = null;
  let isBusy = false;
  let isClosed = false;
  let cancelWait;

  const revisionOf = names =>
    Math.max(...names.map(name => desired[name]?.revision ?? 0));

  function waitThenExchange(waitMs) {
    cancelWait?.();
    cancelWait = isClosed ? undefined : clock.after(waitMs, exchange);
  }

  // The phone is likely asleep when the sleep timer runs out, so the server keeps it too.
  function withSleepTimer(fields) {
    const endsAt = sleep.state.get()?.endsAt;
    return endsAt
      ? { ...fields, pauseInMs: Math.max(0, Math.round(endsAt - clock.now())) }
      : fields;
  }

  function onAnswer(report, sentRevision) {
    deliveredRevision = sentRevision;
    failingSince = null;
    onReport(report);
    const isSettled =
      report.revision === desired.revision && report.state !== 'loading';
    if (deliveredRevision < desired.revision) {
      exchange();
    } else {
      waitThenExchange(isSettled ? ASK_EVERY_MS.usually : ASK_EVERY_MS.closely);
    }
  }

  function fail(error, startedAt) {
    if (revisionOf(COMMANDS) > deliveredRevision) {
      failingSince ??= startedAt;
    }
    if (error.code === 'not_found') {
      onLost('takenOver');
    } else if (
      failingSince &&
      clock.now() - failingSince >= UNDELIVERED_MAX_MS
    ) {
      onLost('unreachable');
    } else {
      waitThenExchange(ASK_EVERY_MS.usually);
    }
  }

  async function exchange() {
    if (isBusy || isClosed) {
      return;
    }
    const { revision } = desired;
    const hasChanges = deliveredRevision < revision;
    const sentAt = hasChanges ? clock.now() : null;
    const request = hasChanges
      ? updateCast(api, cast.id, withSleepTimer(desired))
      : readCast(api, cast.id);
    isBusy = true;
    const [{ value: report, reason: error }] = await Promise.allSettled([
      request,
    ]);
    isBusy = false;
    if (!isClosed) {
      report ? onAnswer(report, revision) : fail(error, sentAt);
    }
  }

  function change(fields) {
    desired = { ...desired, ...fields, revision: desired.revision + 1 };
    // One tap makes several changes, which travel together.
    Promise.resolve().then(exchange);
  }

  const stopWatchingSleep = sleep.state.subscribe(() => change({}));
  change({});

  return {
    desired: () => desired,
    /** When the latest of these commands was given. */
    revisionOf,
    change,
    command: (name, fields) =>
      change({ [name]: { ...fields, revision: desired.revision + 1 } }),
    close() {
      isClosed = true;
      cancelWait?.();
      stopWatchingSleep();
    },
  };
}
