import { useSyncExternalStore } from 'react';

const whole = value => value;

/** Redraws when the selected part changes. `select` must not build a new object each time. */
export const useStore = (store, select = whole) =>
  useSyncExternalStore(store.subscribe, () => select(store.get()));
