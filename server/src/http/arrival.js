const ARRIVES_WITHIN_MS = 120_000;

const timers = new WeakMap();

/** Leaves a request to the server's own, much longer deadline. */
export const allowSlowArrival = ({ raw }) => clearTimeout(timers.get(raw));

/** An `onRequest` hook that cuts off a body that trickles in. Node has one deadline for all routes. */
export function limitArrival({ raw, headers }, reply, proceed) {
  if (headers['content-length'] || headers['transfer-encoding']) {
    const cutOff = () => raw.complete || raw.destroy();
    const timer = setTimeout(cutOff, ARRIVES_WITHIN_MS).unref();
    timers.set(raw, timer);
    raw.once('close', () => clearTimeout(timer));
  }
  proceed();
}
