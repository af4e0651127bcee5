// Later than this, asking for the same thing again means wanting another.
const RETRY_WITHIN_MS = 10 * 60 * 1000;

/** Gives a request that is repeated before it is known to have worked the key that it had. */
export function createIdempotencyKeys({ clock, createId }) {
  const unconfirmed = new Map();
  return {
    async withKey(request, send) {
      const name = JSON.stringify(request);
      const earlier = unconfirmed.get(name);
      const key = earlier?.untilMs > clock.now() ? earlier.key : createId();
      unconfirmed.set(name, { key, untilMs: clock.now() + RETRY_WITHIN_MS });
      const answer = await send(key);
      unconfirmed.delete(name);
      return answer;
    },
    forget: () => unconfirmed.clear(),
  };
}
