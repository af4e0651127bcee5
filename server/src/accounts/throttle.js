import RateLimiterPostgres from 'rate-limiter-flexible/lib/RateLimiterPostgres.js';
import { Refusal, tooManyAttempts } from '../errors.js';
import { hashSecret } from './codes.js';

// People type passwords into the username field, so keys are not stored as given.
const digest = key => hashSecret(key).toString('base64url');

/** Allows each key `attempts` in `minutes`, counted across all server processes. */
export function createThrottle(db, { name, attempts, minutes, advice }) {
  const limiter = new RateLimiterPostgres({
    storeClient: { query: statement => db.watch(db.pool.query(statement)) },
    storeType: 'pool',
    tableName: 'attempts',
    tableCreated: true,
    keyPrefix: name,
    points: attempts,
    duration: minutes * 60,
  });
  function refuse(outcome) {
    throw outcome instanceof Error
      ? outcome
      : tooManyAttempts(Math.ceil(outcome.msBeforeNext / 1000), advice);
  }
  const count = (key, times = 1) =>
    limiter.consume(digest(key), times).catch(refuse);

  return {
    count,
    /**
     * Counts first and refunds a success, so that parallel guesses cannot slip through.
     * Past the allowance it refuses, unless there is a `whenSpent(refusal)` to run instead.
     */
    async countFailure(key, attempt, whenSpent) {
      const result = await count(key).then(
        () => attempt(),
        error =>
          whenSpent && error instanceof Refusal
            ? whenSpent(error)
            : Promise.reject(error),
      );
      await limiter.reward(digest(key)).catch(refuse);
      return result;
    },
  };
}
