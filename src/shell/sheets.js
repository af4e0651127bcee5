import { createStore } from '../storage/store.js';

/** One sheet at a time, by its name in navigation/sheetList.js. */
export function createSheets() {
  const current = createStore(null);
  let opened = 0;
  return {
    current,
    open(name, props) {
      opened += 1;
      current.set({ key: opened, name, props });
    },
    close: () => current.set(null),
  };
}
