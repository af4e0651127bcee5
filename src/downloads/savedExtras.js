import { deletions } from '../storage/table.js';
import { fetchLyrics, fetchOutline } from './downloadsApi.js';
import { isDone } from './manifest.js';

// Each answer is one `list`, which is empty where a track has none.
const LYRICS = {
  tableName: 'lyrics-1',
  list: 'lines',
  request: fetchLyrics,
  isOffered: track => track.hasLyrics,
};
const OUTLINES = {
  tableName: 'outlines-1',
  list: 'levels',
  request: fetchOutline,
  // The analysis that finds the peak also draws the outline.
  isOffered: track => Number.isFinite(track.trackPeakDb),
};

function createSavedExtra(
  { api, tables, fallback, manifest, signal },
  { tableName, list, request, isOffered },
) {
  const table = tables.onDisk(tableName);
  const isDownloaded = trackId => isDone(manifest.entries.get(trackId));

  async function fetchAndKeep(trackId, requestSignal) {
    const answer = await request(api, trackId, requestSignal);
    if (manifest.entries.get(trackId) && !signal.aborted) {
      // On a full device the track's own download says so.
      await table.write([[trackId, answer]]).catch(() => null);
    }
    return answer;
  }

  const readSaved = async trackId =>
    (await table.get(trackId)) ?? { [list]: [] };

  return {
    async saveIfMissing(track, requestSignal) {
      if (isOffered(track) && !(await readSaved(track.id))[list].length) {
        await fetchAndKeep(track.id, requestSignal);
      }
    },
    remove: trackIds => table.write(deletions(trackIds)),

    /** The server's answer, which may have been corrected; without the server, the saved one. */
    async fetch(trackId, requestSignal) {
      await manifest.loaded;
      const askServer = () => fetchAndKeep(trackId, requestSignal);
      return isDownloaded(trackId)
        ? ((await fallback.unlessActive(askServer)) ?? readSaved(trackId))
        : askServer();
    },
  };
}

/** The lyrics and outlines of downloaded tracks. They stay out of memory until they are shown. */
export function createSavedExtras(context) {
  const lyrics = createSavedExtra(context, LYRICS);
  const outlines = createSavedExtra(context, OUTLINES);
  const forBoth = work => Promise.all([lyrics, outlines].map(work));
  return {
    fetchLyrics: lyrics.fetch,
    fetchOutline: outlines.fetch,
    saveIfMissing: (track, signal) =>
      forBoth(extra => extra.saveIfMissing(track, signal)),
    remove: trackIds => forBoth(extra => extra.remove(trackIds)),
  };
}
