import { LRUCache } from 'lru-cache';
import { findTotals } from '../totalsQueries.js';
import { findVocabulary } from './searchQueries.js';

const KEPT_VOCABULARIES = 4;

/** The words that typos are put right against, for each set of music folders in use. */
export function createVocabularies({ db, log, scanStatus }) {
  const keyOf = caller => String(caller.folderIds);
  const preparedRevisions = new Map();
  const vocabularies = new LRUCache({
    max: KEPT_VOCABULARIES,
    ignoreFetchAbort: true,
    async fetchMethod(key, known, { context: caller }) {
      const { revision } = await findTotals(db, caller);
      // Gathering the words reads every track, so a running scan's are left for its end.
      const willDo =
        known &&
        (known.revision === revision ||
          (await scanStatus(caller.folderIds)).state === 'running');
      return willDo
        ? known
        : { revision, words: await findVocabulary(db, caller) };
    },
  });

  async function wordsFor(caller) {
    const { words } = await vocabularies.fetch(keyOf(caller), {
      context: caller,
      forceRefresh: true,
    });
    return words;
  }

  return {
    wordsFor,
    /** Gathers the words of a new `revision` in the background, so that no typo waits for them. */
    prepare(caller, revision) {
      if (preparedRevisions.get(keyOf(caller)) !== revision) {
        preparedRevisions.set(keyOf(caller), revision);
        wordsFor(caller).catch(error => log.debug(error.message));
      }
    },
  };
}
