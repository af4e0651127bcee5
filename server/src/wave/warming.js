import debounce from 'lodash/debounce.js';
import once from 'lodash/once.js';
import { coalesce } from '../coalesce.js';
import { LIBRARY_CHANGED } from '../database/bus.js';
import { findFolderSets, findRecentListeners } from './warmingQueries.js';

const FOLDER_SETS_WARMED = 50;
const LISTENERS_WARMED = { most: 8, withinDays: 14 };
const AFTER_SCAN_MS = 2000;
const EVERY_MS = 60_000;

/**
 * Builds the indexes, and trains the models of those who listened last, ahead of their
 * requests: after a start, a scan, more analysis or an import. Gives the function that stops it.
 */
export function keepWarm({ db, bus, log, indexFor, modelFor, recommender }) {
  let isStopped = false;
  // The next request tries again, and reports why.
  const noteFailure = error => log.debug(error);
  // Code runs several times slower the first time.
  const rehearse = once(listener =>
    recommender.pick(listener, {}, []).catch(noteFailure),
  );

  async function eachInTurn(items, work) {
    for (const item of items) {
      if (!isStopped) {
        await work(item);
      }
    }
  }

  async function warmAll() {
    const listeners = await findRecentListeners(db, LISTENERS_WARMED);
    await eachInTurn(listeners, async listener => {
      await modelFor(listener, await indexFor(listener));
      await rehearse(listener);
    });
    await eachInTurn(await findFolderSets(db, FOLDER_SETS_WARMED), indexFor);
  }

  const warm = coalesce(warmAll, noteFailure);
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
