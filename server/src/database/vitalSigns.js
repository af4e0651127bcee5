import pg from 'pg';
import { CONNECTION_TIMEOUTS } from './connectionOptions.js';

const ANSWERS_WITHIN_MS = 5000;
const LOOK_EVERY_MS = 2000;
// Spills 140 kB into a temporary file. Updating a row would succeed on a full disk.
const NEEDS_ROOM = `
  select set_config('work_mem', '64kB', true);
  select count(*) from generate_series(1, 10000)`;

/**
 * Asks after the database on a connection of its own, so that a busy pool is not taken for
 * an outage. Some queries rightly take minutes, so none has a time limit: when they all stand
 * still and this connection gets no answer either, `onFrozen` is called.
 */
export function watchVitalSigns(connectionString, onFrozen) {
  const probe = new pg.Pool({
    connectionString,
    ...CONNECTION_TIMEOUTS,
    query_timeout: ANSWERS_WITHIN_MS,
    max: 1,
  }).on('error', () => {});
  let roomCheck = null;
  let waitingCount = 0;
  let answerCount = 0;

  const goesUnanswered = () =>
    probe.query('select').then(
      () => false,
      error => !(error instanceof pg.DatabaseError),
    );

  async function look() {
    const countBefore = answerCount;
    const isSilent = async () =>
      waitingCount > 0 &&
      (await goesUnanswered()) &&
      answerCount === countBefore;
    // Twice, since one time limit can run out while it is this process that stands still.
    if ((await isSilent()) && (await isSilent())) {
      onFrozen();
    }
    if (waitingCount > 0) {
      timer.refresh();
    }
  }
  const timer = setTimeout(look, LOOK_EVERY_MS).unref();

  return {
    /** Passes on the answer to a query, and watches while it is awaited. */
    follow(answer) {
      if (waitingCount++ === 0) {
        timer.refresh();
      }
      return answer
        .then(result => {
          answerCount++;
          timer.refresh();
          return result;
        })
        .finally(() => waitingCount--);
    },
    checkRoom() {
      roomCheck ??= probe.query(NEEDS_ROOM).finally(() => (roomCheck = null));
      return roomCheck;
    },
    close() {
      clearTimeout(timer);
      return probe.end();
    },
  };
}
