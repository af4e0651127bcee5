import { LRUCache } from 'lru-cache';
import sumBy from 'lodash/sumBy.js';
import { countProgress, findFolderRevisions } from './progressQueries.js';

const MAX_FOLDERS = 1000;
/** While tracks wait, a count is kept for this many times as long as it took. */
const REST_FACTOR = 20;
const MIN_TRACKS_FOR_PACE = 20;

/** At the pace of the last minutes. Undefined where too little was analysed in them. */
function remainingMs(folders) {
  const unfinished = folders.filter(({ waiting }) => waiting > 0);
  if (sumBy(unfinished, 'recent') < MIN_TRACKS_FOR_PACE) {
    return undefined;
  }
  const elapsedMs = Math.max(...unfinished.map(folder => folder.elapsedMs));
  const pace = sumBy(unfinished, 'recentMs') / elapsedMs;
  return pace > 0
    ? Math.round(sumBy(unfinished, 'waitingMs') / pace)
    : undefined;
}

/**
 * How far the analysis has come, whichever process does it. A count reads every
 * track, so a finished folder is counted again only after its tracks change.
 */
export function createProgress(db) {
  const counts = new LRUCache({
    max: MAX_FOLDERS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: folderId, options }) {
      const startedMs = performance.now();
      const count = await countProgress(db, folderId);
      const restMs = REST_FACTOR * (performance.now() - startedMs);
      // To the cache, 0 means for ever.
      options.ttl = Math.ceil(count.waiting ? restMs : (count.retryInMs ?? 0));
      return count;
    },
  });

  /** `{ total, waiting }` for one of findFolderRevisions' folders. */
  const ofFolder = ({ id, revision }) =>
    counts.fetch(`${id}/${revision}`, { context: id });

  async function status(folderIds) {
    const folders = await findFolderRevisions(db);
    const visible = await Promise.all(
      folders.filter(({ id }) => folderIds.includes(id)).map(ofFolder),
    );
    const sumOf = name => sumBy(visible, name);
    return {
      state: sumOf('waiting') > 0 ? 'running' : 'idle',
      done: sumOf('total') - sumOf('waiting'),
      total: sumOf('total'),
      remainingMs: remainingMs(visible),
    };
  }

  return { ofFolder, status, forget: () => counts.clear() };
}
