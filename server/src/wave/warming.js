import debounce from 'lodash/debounce.js';
import once from 'lodash/once.js';
import { coalesce } from '../coalesce.js';
import { LIBRARY_CHANGED } from '../database/bus.js';
import { pickBatch } from './rank/pickBatch.js';
import { findFolderSets, findRecentListeners } from './warmingQueries.js';

const FOLDER_SETS_WARMED = 50;
const LISTENERS_WARMED = { most: 8, withinDays: 14 };
const AFTER_SCAN_MS = 2000;
const EVERY_MS = 60_000;
const REHEARSAL = {
  seedRows: [],
  isOpening: true,
  startedAt: Infinity,
  random: () => 0.5,
};

/**
 * Builds the indexes, and trains the models of those who listened last, ahead of their
 * requests: after a start, a scan, more analysis or an import. Gives the function that stops it.
 */
export function keepWarm({ db, bus, log, indexFor, requestFor }) {
  let isStopped = false;
  // Code runs several times slower the first time, so one batch is picked for nobody.
  const rehearse = once(request => pickBatch({ ...request, ...REHEARSAL }, []));

  async function eachInTurn(items, work) {
    for (const item of items) {
      if (!isStopped) {
        await work(item);
      }
    }
  }

  async function warmAll() {
    const listeners = await findRecentListeners(db, LISTENERS_WARMED);
    await eachInTurn(listeners, async listener =>
      rehearse(await requestFor(listener)),
    );
    await eachInTurn(await findFolderSets(db, FOLDER_SETS_WARMED), indexFor);
  }

  // If it fails, the next request tries again and reports why.
  const warm = coalesce(warmAll, error => log.debug(error));
  const warmSoon = debounce(() => warm(), AFTER_SCAN_MS);
  const unsubscribe = bus.subscribe(LIBRARY_CHANGED, warmSoon);
  const timer = setInterval(warmSoon, EVERY_MS);
  warm();

  return () => {
    isStopped = true;
    unsubscribe();
    clearInterval(timer);
    warmSoon.cancel();
  };
}
