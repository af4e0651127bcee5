import { createStore } from '../storage/store.js';

/** One short message at a time. */
export function createToasts() {
  const current = createStore(null);

  /**
   * `text` is a translation key, filled from `values`. `undo` adds an Undo button, or one named `verb`.
   * One that `addsUp` joins its like if that is still showing: they share a `count` and one Undo.
   */
  function show({ text, values, undo, verb, addsUp }) {
    const before = current.get();
    if (addsUp && before?.text === text) {
      current.set({
        text,
        values: { count: before.values.count + values.count },
        undo() {
          undo();
          before.undo();
        },
      });
    } else {
      current.set({ text, values, undo, verb });
    }
  }

  return {
    current,
    show,
    showFailure: error => current.set({ error }),
    dismiss: () => current.set(null),
    /** Takes down a toast whose Undo can no longer work. */
    withdraw: (...texts) =>
      texts.includes(current.get()?.text) && current.set(null),
    undo() {
      const undo = current.get()?.undo;
      if (undo) {
        current.set(null);
        undo();
      }
    },
  };
}

/** The toasts of one sign-in. Its last one goes with it, and whatever it finishes late shows none. */
export function toastsUntil(signal, toasts) {
  let own;
  const whileLasting = show => toast => {
    if (!signal.aborted) {
      show(toast);
      own = toasts.current.get();
    }
  };
  signal.addEventListener(
    'abort',
    () => toasts.current.get() === own && toasts.dismiss(),
  );
  return {
    ...toasts,
    show: whileLasting(toasts.show),
    showFailure: whileLasting(toasts.showFailure),
  };
}
