/** A value that can be watched. Treat what it holds as immutable. */
export function createStore(initial) {
  let value = initial;
  const watchers = new Set();

  function set(next) {
    if (Object.is(next, value)) {
      return;
    }
    const previous = value;
    value = next;
    [...watchers].forEach(watcher => watcher(value, previous));
  }

  return {
    get: () => value,
    set,
    update: change => set(change(value)),
    /** For a store that holds an object: replaces the given fields. */
    merge: fields => set({ ...value, ...fields }),
    subscribe(watcher) {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
  };
}
