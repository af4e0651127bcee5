import sortBy from 'lodash/sortBy.js';
import { PURPOSES } from '../../../../protocol/media.js';
import { tooManyAttempts } from '../../errors.js';

// By folder as well, since anyone can become another guest.
const WAITING_MAX = { userId: 64, folderPath: 256 };
const RETRY_SECONDS = 2;

const countAlike = (jobs, demand, field) =>
  [...jobs].filter(job => job[field] === demand[field]).length;

/**
 * Runs `places` jobs at once, and has listeners take turns. A folder with no job running gets
 * a place on top, so that jobs stuck on one disk, or a crowd of guests, hold up no other.
 */
export function createLane(places) {
  const running = new Set();
  const waiting = new Set();
  const lastTurns = new Map();
  let turn = 0;

  const hasPlace = job =>
    running.size < places || countAlike(running, job, 'folderPath') === 0;

  function startNext() {
    const [job] = sortBy(
      [...waiting].filter(hasPlace),
      ({ userId }) => lastTurns.get(userId) ?? 0,
      ({ purpose }) => PURPOSES.indexOf(purpose),
    );
    if (job) {
      waiting.delete(job);
      running.add(job);
      lastTurns.set(job.userId, ++turn);
      job.start();
      startNext();
    } else if (running.size === 0) {
      lastTurns.clear();
    }
  }

  function refuseWhenFull(demand) {
    for (const [field, max] of Object.entries(WAITING_MAX)) {
      if (countAlike(waiting, demand, field) >= max) {
        throw tooManyAttempts(RETRY_SECONDS, {
          kind: 'conversions',
          message: 'Too many conversions are waiting',
        });
      }
    }
  }

  return async function inTurn({ signal, ...job }, work) {
    signal.throwIfAborted();
    refuseWhenFull(job);
    let leave;
    try {
      await new Promise((start, reject) => {
        leave = () => reject(signal.reason);
        signal.addEventListener('abort', leave);
        waiting.add(Object.assign(job, { start }));
        startNext();
      });
      return await work();
    } finally {
      signal.removeEventListener('abort', leave);
      waiting.delete(job);
      running.delete(job);
      startNext();
    }
  };
}
