import { focusManager } from '@tanstack/react-query';
import { CHANGE_TOPICS } from '../../protocol/changes.js';
import { createEvents } from '../storage/events.js';

// A scan or an import sends many notices a second.
const REST_MS = 1000;
const POLL_MS = 30_000;

/** Hears what has changed on the server. Whenever notices may have been missed, everything has. */
export function watchChanges({ clock, messages, online, signal }) {
  const events = createEvents();
  const catchUp = () => events.emit('changed', CHANGE_TOPICS);
  let cancelPoll;

  /** Stands in for the socket where a proxy does not let it through. */
  function poll() {
    cancelPoll?.();
    cancelPoll = clock.after(POLL_MS, poll);
    if (!messages.connected.get() && online.get() && focusManager.isFocused()) {
      catchUp();
    }
  }

  /** Calls `handler(topics)` at once. What changes while it works, or soon after, makes one more call. */
  function on(wanted, handler) {
    const waiting = new Set();
    let isBusy = false;

    async function run() {
      isBusy = waiting.size > 0 && !signal.aborted;
      if (isBusy) {
        const topics = [...waiting];
        waiting.clear();
        // A handler that could not reach the server is called again on reconnecting.
        await Promise.allSettled([handler(topics)]);
        clock.after(REST_MS, run);
      }
    }

    events.on('changed', topics => {
      topics.forEach(topic => wanted.includes(topic) && waiting.add(topic));
      if (!isBusy) {
        run();
      }
    });
  }

  messages.on('changed', ({ topic }) => events.emit('changed', [topic]));
  messages.on('welcome', catchUp);
  signal.addEventListener('abort', () => cancelPoll());
  poll();
  return { on, poll, catchUp };
}
