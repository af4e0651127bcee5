import mitt from 'mitt';

/** Named events. Like a store's `subscribe`, `on` returns the function that stops listening. */
export function createEvents() {
  const { on, off, emit } = mitt();
  return {
    emit,
    on(name, handler) {
      on(name, handler);
      return () => off(name, handler);
    },
  };
}

/** Ends subscriptions and timers, by their `stops`, when `signal` aborts. */
export const onAbort = (signal, ...stops) =>
  signal.addEventListener('abort', () => stops.forEach(stop => stop()));
