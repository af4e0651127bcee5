/** A clock that moves only when told to. */
export function createFakeClock(startMs = Date.UTC(2027, 0, 1, 12)) {
  let nowMs = startMs;
  const timers = new Set();
  const firstDue = untilMs =>
    [...timers]
      .filter(({ dueMs }) => dueMs <= untilMs)
      .sort((a, b) => a.dueMs - b.dueMs)[0];

  return {
    now: () => nowMs,
    after(delayMs, callback) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    /** Runs, in order, every timer that falls due on the way. */
    advance(byMs) {
      const untilMs = nowMs + byMs;
      for (let timer = firstDue(untilMs); timer; timer = firstDue(untilMs)) {
        timers.delete(timer);
        nowMs = Math.max(nowMs, timer.dueMs);
        timer.callback();
      }
      nowMs = untilMs;
    },
  };
}
