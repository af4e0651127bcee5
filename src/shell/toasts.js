import { createStore } from '../storage/store.js';

/** One short message at a time. */
export function createToasts() {
  const current = createStore(null);
  return {
    current,
    /** `text` is a translation key, filled from `values`. `undo` adds an Undo button. */
    show: ({ text, values, undo }) => current.set({ text, values, undo }),
    showFailure: error => current.set({ error }),
    dismiss: () => current.set(null),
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
