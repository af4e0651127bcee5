import noop from 'lodash/noop.js';
import remove from 'lodash/remove.js';
import { isDue, isStarved, itemsToKeep } from './prefetchList.js';
import { prefetchRequest, qualityRank } from './streams.js';

const FOLDER = 'prefetched';
const RETRY_AFTER_MS = 5000;
/** Asking again would not help, and would hold up the tracks behind it. */
const REFUSALS = ['not_found', 'conversion_failed', 'server_failed'];

/**
 * Fetches the coming tracks to files, one at a time, and deletes each once it
 * is no longer near. An entry has `audio` while its file is whole and plays.
 */
export function createPrefetcher(
  { os, cacheFiles, network, clock },
  onFetched,
) {
  const entries = [];
  let fetching = null;
  let fetchCount = 0;
  let retryAt = 0;

  const deleteFolder = folder => cacheFiles.remove(folder).catch(noop);
  const lastRunDeleted = deleteFolder(FOLDER);

  async function download(item, withOverlaps, signal) {
    const { url, name, audio } = prefetchRequest(os, item, withOverlaps);
    const folder = `${FOLDER}/${(fetchCount += 1)}`;
    const entry = { trackId: item.trackId, rank: qualityRank(item), folder };
    try {
      await lastRunDeleted;
      await cacheFiles.download(folder, [{ url, name }], { signal });
      const fileUrl = cacheFiles.uri(`${folder}/${name}`);
      entries.push({ ...entry, audio: { ...audio, url: fileUrl } });
    } catch (error) {
      deleteFolder(folder);
      if (REFUSALS.includes(error.code)) {
        entries.push(entry);
      } else if (!signal.aborted) {
        retryAt = clock.now() + RETRY_AFTER_MS;
      }
    }
  }

  async function fetchItem(item, withOverlaps) {
    const request = new AbortController();
    fetching = { item, request };
    await download(item, withOverlaps, request.signal);
    fetching = null;
    onFetched();
  }

  const entriesOf = trackId => entries.filter(each => each.trackId === trackId);
  /** The playing track's file only stands by for its stream, so any quality will do. */
  const isMissing = (item, { current }) =>
    !entriesOf(item.trackId).some(
      ({ rank }) => item.key === current.item.key || rank >= qualityRank(item),
    );
  /** Not once its track has left the queue, or mobile data has lowered the quality. */
  const justifiesFetch = item =>
    item.trackId === fetching.item.trackId &&
    qualityRank(item) >= qualityRank(fetching.item);

  return {
    audioOf: trackId => entriesOf(trackId).findLast(each => each.audio)?.audio,

    /** The system may empty the cache at any time. The track is then streamed. */
    distrust: trackId =>
      entriesOf(trackId).forEach(entry => delete entry.audio),

    update(engineState) {
      const { previous, current, next, withOverlaps } = engineState;
      const items = itemsToKeep(engineState);
      // The previous track may still be fading out.
      const inPlayers = [previous, current, next].map(play => play?.item);
      const keptIds = [...inPlayers, ...items].map(item => item?.trackId);
      remove(entries, ({ trackId }) => !keptIds.includes(trackId)).forEach(
        ({ folder }) => deleteFolder(folder),
      );

      if (fetching) {
        if (!items.some(justifiesFetch) || isStarved(current)) {
          fetching.request.abort();
        }
      } else if (network.get().connected && clock.now() >= retryAt) {
        const item = items.find(
          each =>
            isMissing(each, engineState) &&
            isDue(each, engineState, clock.now()),
        );
        if (item) {
          fetchItem(item, withOverlaps);
        }
      }
    },
  };
}
