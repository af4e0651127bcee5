import { findPage, insertPage, updatePage } from './spoolQueries.js';

const FILES_PER_PAGE = 800;

/**
 * A list that may be as long as the library. Only its last page is in memory,
 * so a small scan stores nothing. Items of the others come back as copies.
 */
export function createSpool(db) {
  const storedPages = [];
  let lastItems = [];
  let lastFileCount = 0;
  const pages = () => [...storedPages, { read: () => lastItems, save() {} }];

  return {
    async add(item, fileCount = 1) {
      lastItems.push(item);
      lastFileCount += fileCount;
      if (lastFileCount >= FILES_PER_PAGE) {
        const full = lastItems;
        [lastItems, lastFileCount] = [[], 0];
        const id = await insertPage(db, full);
        storedPages.push({
          read: () => findPage(db, id),
          save: items => updatePage(db, id, items),
        });
      }
    },
    pages,
    async *[Symbol.asyncIterator]() {
      for (const page of pages()) {
        yield* await page.read();
      }
    },
  };
}
