import { readCast, sendWish } from './speakersApi.js';

const ASK_EVERY_MS = { closely: 250, usually: 1000 };
/** A command that cannot be delivered for this long ends the cast. Mere silence does not: the speaker plays on. */
const UNDELIVERED_MAX_MS = 6000;
const COMMANDS = ['load', 'seek', 'sound', 'volume'];

/**
 * Keeps the server told of the wish for a cast, and fetches its reports, one request at a time.
 * `onLost` is called with `takenOver` or `unreachable`.
 */
export function openCastLine(
  { platform: { clock }, api, player },
  { cast, onReport, onLost },
) {
  let { wish } = cast;
  let deliveredRevision = wish.revision;
  let failingSince = null;
  let isBusy = false;
  let isClosed = false;
  let cancelWait;

  const revisionOf = names =>
    Math.max(...names.map(name => wish[name]?.revision ?? 0));

  function waitThenExchange(waitMs) {
    cancelWait?.();
    cancelWait = isClosed ? undefined : clock.after(waitMs, exchange);
  }

  // The phone is likely asleep when the sleep timer runs out, so the server keeps it too.
  function withSleepTimer(fields) {
    const endsAt = player.sleep.state.get()?.endsAt;
    return endsAt
      ? { ...fields, pauseInMs: Math.max(0, Math.round(endsAt - clock.now())) }
      : fields;
  }

  function hear(report, sentRevision) {
    deliveredRevision = sentRevision;
    failingSince = null;
    onReport(report);
    const isSettled =
      report.revision === wish.revision && report.state !== 'loading';
    if (deliveredRevision < wish.revision) {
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
    const { revision } = wish;
    const hasNews = deliveredRevision < revision;
    const sentAt = hasNews ? clock.now() : null;
    const request = hasNews
      ? sendWish(api, cast.id, withSleepTimer(wish))
      : readCast(api, cast.id);
    isBusy = true;
    const [{ value: report, reason: error }] = await Promise.allSettled([
      request,
    ]);
    isBusy = false;
    if (!isClosed) {
      report ? hear(report, revision) : fail(error, sentAt);
    }
  }

  function change(fields) {
    wish = { ...wish, ...fields, revision: wish.revision + 1 };
    // One tap makes several changes, which travel together.
    Promise.resolve().then(exchange);
  }

  const stopWatchingSleep = player.sleep.state.subscribe(() => change({}));
  change({});

  return {
    wish: () => wish,
    /** When the latest of these commands was given. */
    revisionOf,
    change,
    command: (name, fields) =>
      change({ [name]: { ...fields, revision: wish.revision + 1 } }),
    close() {
      isClosed = true;
      cancelWait?.();
      stopWatchingSleep();
    },
  };
}
