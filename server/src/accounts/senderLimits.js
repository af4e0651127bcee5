import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { createThrottle } from './throttle.js';

// A client can be made up, so all that one address passes on share this many allowances.
const ALLOWANCES_PER_NETWORK = 3;
const SLOWED = { everyMs: 1000, waitMaxMs: 10_000 };
const WRONG_GUESS_STATUSES = [401, 410];

const networkThrottle = (db, limits, allowances) =>
  createThrottle(db, {
    ...limits,
    name: `${limits.name}-network`,
    attempts: limits.attempts * allowances,
  });

/** A throttle for each `request.sender`, or for each sender and `subject`. */
export function createSenderThrottle(db, limits) {
  const byClient = createThrottle(db, limits);
  const byNetwork = networkThrottle(db, limits, ALLOWANCES_PER_NETWORK);
  return {
    async count({ client, network }) {
      await byClient.count(client ?? network);
      await byNetwork.count(network);
    },
    countFailure: ({ client, network }, attempt, subject = '') =>
      byClient.countFailure(JSON.stringify([client ?? network, subject]), () =>
        byNetwork.countFailure(JSON.stringify([network, subject]), attempt),
      ),
  };
}

/**
 * Limits a sender's wrong guesses. Past its allowance a client is refused, but an address
 * is only slowed, since a whole household may be behind it: there a right answer still gets in.
 */
export function createSlowdown(db, limits) {
  const byClient = createThrottle(db, limits);
  const byNetwork = networkThrottle(db, limits, 1);
  const nextTurnsMs = new LRUCache({ max: 1000 });

  async function slowly({ client, network }, attempt, refusal) {
    const nowMs = performance.now();
    const turnMs = Math.max(nowMs, nextTurnsMs.get(network) ?? 0);
    if (turnMs - nowMs > SLOWED.waitMaxMs) {
      throw refusal;
    }
    nextTurnsMs.set(network, turnMs + SLOWED.everyMs);
    await sleep(turnMs - nowMs);
    return attempt().catch(error => {
      throw !client && WRONG_GUESS_STATUSES.includes(error.status)
        ? refusal
        : error;
    });
  }

  return function limitGuess(sender, attempt) {
    const fromNetwork = () =>
      byNetwork.countFailure(sender.network, attempt, refusal =>
        slowly(sender, attempt, refusal),
      );
    return sender.client
      ? byClient.countFailure(sender.client, fromNetwork)
      : fromNetwork();
  };
}
