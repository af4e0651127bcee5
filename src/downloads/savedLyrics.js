import { deletions } from '../storage/table.js';
import { fetchLyrics } from './downloadsApi.js';
import { isDone } from './manifest.js';

/** The lyrics of downloaded tracks. They stay out of memory until they are shown. */
export function createSavedLyrics({ api, tables, fallback, manifest, signal }) {
  const table = tables.onDisk('lyrics-1');
  const isDownloaded = trackId => isDone(manifest.entries.get(trackId));

  async function fetchAndKeep(trackId, requestSignal) {
    const lyrics = await fetchLyrics(api, trackId, requestSignal);
    if (manifest.entries.get(trackId) && !signal.aborted) {
      // On a full device the track's own download says so.
      await table.write([[trackId, lyrics]]).catch(() => null);
    }
    return lyrics;
  }

  const readSaved = async trackId =>
    (await table.get(trackId)) ?? { lines: [] };

  return {
    async saveIfMissing({ id, hasLyrics }, requestSignal) {
      if (hasLyrics && !(await readSaved(id)).lines.length) {
        await fetchAndKeep(id, requestSignal);
      }
    },
    remove: trackIds => table.write(deletions(trackIds)),

    /** The server's lyrics, which may have been corrected; without the server, the saved ones. */
    async fetch(trackId, requestSignal) {
      await manifest.loaded;
      const askServer = () => fetchAndKeep(trackId, requestSignal);
      return isDownloaded(trackId)
        ? ((await fallback.unlessActive(askServer)) ?? readSaved(trackId))
        : askServer();
    },
  };
}
