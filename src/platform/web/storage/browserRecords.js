import { unwrap } from 'idb';
import { parseJson } from '../../../storage/parseJson.js';
import { connectTo } from './browserDatabase.js';

const STORE = 'records';
// Rows are packed and unpacked on the main thread, so many are read or written in turns.
const READS_PER_TURN = 500;
const WRITES_PER_TURN = 200;
// In IndexedDB an array sorts after every string.
const AFTER_ALL_KEYS = [];

/** All turns share one transaction. It takes the bare store, since a promise for each row costs more than the row. */
function writeInTurns(store, table, changes) {
  const requests = changes
    .slice(0, WRITES_PER_TURN)
    .map(([key, row]) =>
      row
        ? store.put({ table, key, json: JSON.stringify(row) })
        : store.delete([table, key]),
    );
  if (changes.length > WRITES_PER_TURN) {
    requests.at(-1).onsuccess = () =>
      writeInTurns(store, table, changes.slice(WRITES_PER_TURN));
  } else {
    // Committed at once, the change outlives a tab that closes right now.
    store.transaction.commit();
  }
}

/** Tables of rows in IndexedDB, which has room that localStorage lacks. */
export function createBrowserRecords() {
  const database = connectTo(STORE, { keyPath: ['table', 'key'] });
  const otherTabs = new BroadcastChannel('woodnote-records');

  return {
    async get(table, key) {
      const saved = await (await database()).get(STORE, [table, key]);
      return parseJson(saved?.json);
    },

    async read(table, limit = Infinity) {
      const rows = [];
      let page;
      do {
        const after = [table, rows.at(-1)?.[0] ?? ''];
        page = await (
          await database()
        ).getAll(
          STORE,
          IDBKeyRange.bound(after, [table, AFTER_ALL_KEYS], true),
          Math.min(READS_PER_TURN, limit - rows.length),
        );
        rows.push(...page.map(({ key, json }) => [key, parseJson(json)]));
      } while (page.length === READS_PER_TURN && rows.length < limit);
      return rows;
    },

    async write(table, changes) {
      const transaction = (await database()).transaction(STORE, 'readwrite');
      writeInTurns(unwrap(transaction.store), table, changes);
      await transaction.done;
      otherTabs.postMessage({ table, changes });
    },

    async clear(prefix) {
      const tables = IDBKeyRange.bound([`${prefix}/`], [`${prefix}/\uffff`]);
      await (await database()).delete(STORE, tables);
    },

    watch(table, onChanges) {
      const hear = ({ data }) =>
        data.table === table && onChanges(data.changes);
      otherTabs.addEventListener('message', hear);
      return () => otherTabs.removeEventListener('message', hear);
    },
  };
}
