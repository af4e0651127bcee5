import once from 'lodash/once.js';
import { parseJson } from '../../storage/parseJson.js';

const SEPARATOR = '|';
// Parsing this many rows takes about one frame on a slow phone.
const ROWS_PER_TURN = 500;

/** Tables of JSON rows in a key-value store of their own, which is opened at first use. */
export function createPhoneRecords(openKeyValue, clock) {
  const keyValue = once(openKeyValue);
  const tables = new Map();
  const nextTurn = () => new Promise(resolve => clock.after(0, resolve));

  function keysIn(table) {
    if (!tables.has(table)) {
      tables.set(table, new Set());
    }
    return tables.get(table);
  }

  const indexKeys = once(() => {
    for (const name of keyValue().keys()) {
      const cut = name.indexOf(SEPARATOR);
      if (cut > 0) {
        keysIn(name.slice(0, cut)).add(name.slice(cut + 1));
      }
    }
  });

  const rowAt = (table, key) =>
    parseJson(keyValue().get(table + SEPARATOR + key));

  function setRow(table, key, row) {
    if (row) {
      keyValue().set(table + SEPARATOR + key, JSON.stringify(row));
      keysIn(table).add(key);
    } else {
      keyValue().remove(table + SEPARATOR + key);
      keysIn(table).delete(key);
    }
  }

  return {
    get: async (table, key) => rowAt(table, key),
    async read(table, limit) {
      indexKeys();
      const rows = [];
      for (const key of [...keysIn(table)].sort().slice(0, limit)) {
        if (rows.push([key, rowAt(table, key)]) % ROWS_PER_TURN === 0) {
          await nextTurn();
        }
      }
      return rows;
    },
    async write(table, changes) {
      changes.forEach(([key, row]) => setRow(table, key, row));
    },
    async clear(prefix) {
      indexKeys();
      for (const [table, keys] of tables) {
        if (table.startsWith(`${prefix}/`)) {
          keys.forEach(key => setRow(table, key, null));
        }
      }
    },
    // A phone runs one copy of the app, so nobody else writes.
    watch: () => () => undefined,
  };
}
