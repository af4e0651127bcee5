import { CLOSE_WATCH, HEARTBEAT_MS } from '../../../../protocol/socket.js';

// A page cannot see pings, so it is also sent a message.
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' });
const USUAL = { restMs: HEARTBEAT_MS, patienceMs: 15_000 };

/** Drops a socket that stops answering. The server does the asking, since a hidden tab's timers stall. */
export function keepHeartbeat(socket) {
  let watchedUntilMs = 0;
  let timer;
  const pace = () => (Date.now() < watchedUntilMs ? CLOSE_WATCH : USUAL);

  function next(step, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs).unref();
  }

  function ask() {
    socket.ping();
    socket.send(HEARTBEAT);
    next(() => socket.terminate(), pace().patienceMs);
  }

  const rest = () => next(ask, pace().restMs);
  socket.on('pong', rest);
  socket.on('close', () => clearTimeout(timer));
  rest();

  return {
    /** For a while, notices within seconds that the device has dropped off the network. */
    watchClosely(forMs) {
      const wasWatched = pace() === CLOSE_WATCH;
      watchedUntilMs = Math.max(watchedUntilMs, Date.now() + forMs);
      if (!wasWatched) {
        rest();
      }
    },
  };
}
