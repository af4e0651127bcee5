import { platformBasics } from '../basics.js';

/** Android runs JavaScript's own timers only while it draws frames, so there our module keeps the time. */
export function createPhoneClock({ os, commands }) {
  if (os !== 'android' || !commands) {
    return platformBasics.clock;
  }
  return {
    ...platformBasics.clock,
    after(delayMs, callback) {
      let pending = callback;
      commands.countDown(delayMs).then(() => pending?.());
      return () => {
        pending = null;
      };
    },
  };
}
