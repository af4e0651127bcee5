const DELAYS_MS = [0, 1000, 3000, 8000, 20_000];
const JITTER = 0.25;

/** Jitter keeps a household's devices from all returning at the same instant. */
export const retryDelayMs = (earlierRetries, random) =>
  DELAYS_MS[Math.min(earlierRetries, DELAYS_MS.length - 1)] *
  (1 - JITTER * random());
