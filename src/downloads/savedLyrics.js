import { isUnreachable } from '../api/ApiError.js';
import { ownerPath } from '../storage/table.js';
import { isDone } from './manifest.js';

/** The lyrics of downloaded tracks. They stay out of memory until they are shown. */
export function createSavedLyrics(parts) {
  const { platform, api, server, user, reachability, holdings } = parts;
  const { records } = platform;
  const table = `${ownerPath(server.get().id, user.id)}/lyrics-1`;
  const isDownloaded = trackId => isDone(holdings.entries.get(trackId));

  async function fetchAndKeep(trackId, signal) {
    const lyrics = await api.get(`/tracks/${trackId}/lyrics`, { signal });
    if (holdings.entries.get(trackId) && !parts.signal.aborted) {
      // On a full device the track's own download says so.
      await records.write(table, [[trackId, lyrics]]).catch(() => null);
    }
    return lyrics;
  }

  const readSaved = async trackId =>
    (await records.get(table, trackId)) ?? { lines: [] };

  return {
    async saveIfMissing({ id, hasLyrics }, signal) {
      if (hasLyrics && !(await readSaved(id)).lines.length) {
        await fetchAndKeep(id, signal);
      }
    },
    remove: trackIds =>
      records.write(
        table,
        trackIds.map(id => [id, null]),
      ),

    /** The server's lyrics, which may have been corrected; without the server, the saved ones. */
    async fetch(trackId, signal) {
      await holdings.loaded;
      if (isDownloaded(trackId) && !reachability.online.get()) {
        return readSaved(trackId);
      }
      return fetchAndKeep(trackId, signal).catch(error =>
        isDownloaded(trackId) && isUnreachable(error)
          ? readSaved(trackId)
          : Promise.reject(error),
      );
    },
  };
}
