import { createStore } from './store.js';

// Ids come from a server, so they may not steer a path.
const safeName = id =>
  id.replace(/[^a-z0-9-]/g, letter => `_${letter.charCodeAt(0).toString(16)}_`);

/** The folder of files, and the prefix of tables, for a server or for one user of it. */
export const ownerPath = (...ids) => ids.map(safeName).join('/');

function loadTable({ records, table, isValid, toasts, signal, unwatchers }) {
  const rows = new Map();
  const changedKeys = createStore([]);
  let changedWhileLoading = new Set();

  function apply(changes) {
    for (const [key, row] of changes) {
      changedWhileLoading?.add(key);
      if (row && isValid(row)) {
        rows.set(key, row);
      } else {
        rows.delete(key);
      }
    }
    changedKeys.set(changes.map(([key]) => key));
  }

  async function load() {
    const saved = await records.read(table).catch(() => null);
    const newer = changedWhileLoading;
    changedWhileLoading = null;
    apply(saved?.filter(([key]) => !newer.has(key)) ?? []);
    return saved !== null;
  }

  unwatchers.push(records.watch(table, apply));

  return {
    loaded: load(),
    get: key => rows.get(key),
    keys: () => [...rows.keys()],
    rows: () => [...rows.values()],
    /** Differs after every change. */
    revision: changedKeys.get,
    /** The watcher is given the keys that changed. */
    subscribe: changedKeys.subscribe,
    /** `changes` are `[key, row]` pairs, where a null row deletes. */
    change(changes) {
      if (changes.length > 0 && !signal.aborted) {
        records
          .write(table, changes)
          .catch(() => toasts.show({ text: 'errors:storage_full' }));
        apply(changes);
      }
    },
  };
}

/** One user's tables in `platform.records`. */
export function openTables({ platform, serverId, user, toasts, signal }) {
  const { records } = platform;
  const path = ownerPath(serverId, user.id);
  const unwatchers = [];
  signal.addEventListener('abort', () => unwatchers.forEach(stop => stop()));
  return {
    path,
    /** Kept in step with other tabs. It is empty until `loaded` resolves, with false if the device could not read it. */
    inMemory: (name, isValid) =>
      loadTable({
        records,
        table: `${path}/${name}`,
        isValid,
        toasts,
        signal,
        unwatchers,
      }),
    onDisk: name => ({
      get: key => records.get(`${path}/${name}`, key),
      read: limit => records.read(`${path}/${name}`, limit),
      write: changes => records.write(`${path}/${name}`, changes),
    }),
  };
}

/** The changes that delete these rows of a table. */
export const deletions = keys => keys.map(key => [key, null]);

/** Returns a function that gives `compute()`, worked out again only after one of `tables` changes. */
export function derivedFrom(tables, compute) {
  let revisions = [];
  let value;
  return () => {
    if (tables.some((table, index) => table.revision() !== revisions[index])) {
      revisions = tables.map(table => table.revision());
      value = compute();
    }
    return value;
  };
}
