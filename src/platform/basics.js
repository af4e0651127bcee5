import { v4 as uuid } from 'uuid';

/** The parts of the platform that are alike on phones and in browsers, and differ only in tests. */
export const platformBasics = {
  clock: {
    now: () => Date.now(),
    after(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  },
  random: () => Math.random(),
  createId: () => uuid(),
  fetch: (url, options) => fetch(url, options),
  openSocket: url => new WebSocket(url),
};
