import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { ApiError } from '../api/ApiError.js';

/** Answers as the server's playlists do, from those on this device. Nobody owns them, so none can be edited. */
export function downloadedPlaylists(downloads) {
  function describe({ id, name, trackIds }) {
    const tracks = downloads.tracksOf({ playlist: { id } });
    return {
      id,
      name,
      trackCount: tracks.length,
      unavailableCount: trackIds.length - tracks.length,
      durationMs: sumBy(tracks, 'durationMs'),
      artworkUrls: uniq(tracks.map(track => track.artworkUrl).filter(Boolean)),
      unmatchedLines: [],
    };
  }

  async function list() {
    await downloads.ready;
    return downloads.collections('playlist').map(describe);
  }

  const one = async id =>
    (await list()).find(playlist => playlist.id === id) ??
    Promise.reject(new ApiError('not_found', { status: 404 }));

  return {
    list,
    one,

    async entries(id, { offset = 0 }) {
      await one(id);
      const all = downloads
        .tracksOf({ playlist: { id } })
        .map((track, index) => ({ ...track, entryId: String(index) }));
      return { items: all.slice(offset), total: all.length };
    },
  };
}
