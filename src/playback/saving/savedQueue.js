import groupBy from 'lodash/groupBy.js';
import zipObject from 'lodash/zipObject.js';

const VERSION = 1;
const PLACE = 'place';
const IDS_PER_PAGE = 200;
/** A browser's storage is small, and unsent events need room in it too. */
const MAX_SAVED_ITEMS = 5000;
const MIN_SAVED_HISTORY = 100;

/** Field names are over half of a track's JSON, so a page states them once. */
function packPage(items) {
  const fields = [...new Set(items.flatMap(item => Object.keys(item.track)))];
  const rows = items.map(({ track, ...item }) => [
    item,
    fields.map(field => track[field]),
  ]);
  return { fields, rows };
}

const unpackPage = ({ fields, rows }) =>
  rows.map(([item, values]) => ({ ...item, track: zipObject(fields, values) }));

export function itemsWorthSaving({ items, index }) {
  const lastStart = items.length - MAX_SAVED_ITEMS;
  const start = Math.max(0, Math.min(index - MIN_SAVED_HISTORY, lastStart));
  return items.slice(start, start + MAX_SAVED_ITEMS);
}

const isSameSet = (set, items) =>
  set.size === items.length && items.every(item => set.has(item));

/**
 * Saves snapshots in three layers, so that a change costs about its own size:
 * pages of items, their order, and the small place that moves with the music.
 * Pages and orders are never rewritten and the place is written last, so a kill
 * or a second tab always leaves one whole queue behind.
 */
export function openSavedQueue(storage, createId) {
  const saved = storage.scope('queue');
  let last = { pages: {} };

  function writeNew(value) {
    const name = createId();
    saved.write(name, value);
    return name;
  }

  function writeQueue(snapshot, presentNames) {
    const items = itemsWorthSaving(snapshot);
    const groups = groupBy(items, item => Math.floor(item.id / IDS_PER_PAGE));
    const pages = {};
    for (const [number, members] of Object.entries(groups)) {
      const page = last.pages[number];
      pages[number] =
        presentNames.includes(page?.name) && isSameSet(page.members, members)
          ? page
          : { name: writeNew(packPage(members)), members: new Set(members) };
    }
    const { naturalOrder } = snapshot;
    const ids = items.map(item => item.id);
    const pageNames = Object.values(pages).map(page => page.name);
    const orderName = writeNew({ pageNames, ids, naturalOrder });
    last = { pages, orderName, ids, items: snapshot.items, naturalOrder };
    return [orderName, ...pageNames];
  }

  function writePlace({ items, index, naturalOrder, ...place }) {
    const { orderName } = last;
    saved.write(PLACE, {
      version: VERSION,
      orderName,
      itemId: items[index].id,
      place,
    });
  }

  const holdsQueueOf = ({ items, index, naturalOrder }) =>
    items === last.items &&
    naturalOrder === last.naturalOrder &&
    last.ids.includes(items[index].id) &&
    saved.read(PLACE)?.orderName === last.orderName;

  function read() {
    const { version, orderName, itemId, place } = saved.read(PLACE);
    const { pageNames, ids, naturalOrder } = saved.read(orderName);
    const pages = {};
    const itemsById = new Map();
    for (const name of pageNames) {
      const members = unpackPage(saved.read(name));
      members.forEach(item => itemsById.set(item.id, item));
      pages[Math.floor(members[0].id / IDS_PER_PAGE)] = {
        name,
        members: new Set(members),
      };
    }
    const items = ids.map(id => itemsById.get(id));
    last = { pages, orderName, ids, items, naturalOrder };
    return version === VERSION
      ? { ...place, items, naturalOrder, index: ids.indexOf(itemId) }
      : null;
  }

  return {
    save(snapshot) {
      if (!snapshot) {
        saved.clear();
      } else if (holdsQueueOf(snapshot)) {
        writePlace(snapshot);
      } else {
        const presentNames = saved.names();
        const usedNames = [PLACE, ...writeQueue(snapshot, presentNames)];
        writePlace(snapshot);
        presentNames
          .filter(name => !usedNames.includes(name))
          .forEach(saved.remove);
      }
    },

    /** Null where nothing was saved, or a part of it is damaged. */
    load() {
      try {
        return read();
      } catch {
        return null;
      }
    },
  };
}
