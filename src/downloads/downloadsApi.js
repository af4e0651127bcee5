import chunk from 'lodash/chunk.js';
import { PAGE_SIZE } from '../../protocol/server.js';
import { fetchAllPages } from '../api/fetchAllPages.js';

export const nullIfGone = error =>
  error.code === 'not_found' ? null : Promise.reject(error);

export const fetchLyrics = (api, trackId, signal) =>
  api.get(`/tracks/${trackId}/lyrics`, { signal });

export const fetchOutline = (api, trackId, signal) =>
  api.get(`/tracks/${trackId}/outline`, { signal });

/** `{ id, available, liked, inPlaylist }` for those of the tracks that the server can speak for. */
export async function fetchTrackStates(api, trackIds, playlistId) {
  const answers = await Promise.all(
    chunk(trackIds, PAGE_SIZE.max).map(ids =>
      api.post('/tracks/states', { ids, playlistId }).catch(nullIfGone),
    ),
  );
  return answers.flatMap(answer => answer?.states ?? []);
}

/** The artists that one was split into or renamed to. */
export async function fetchArtistSuccessors(api, id) {
  const answer = await api.get(`/artists/${id}/successors`).catch(nullIfGone);
  return answer?.artists ?? [];
}

/** For each kind of collection: how to ask the server for its `{ name, tracks }` by id. */
export function collectionFetchers({ api, outbox, settings }) {
  const one = (kind, id) => api.get(`/${kind}/${encodeURIComponent(id)}`);

  const allTracks = (path, filter) =>
    fetchAllPages(page => api.get(path, { query: { ...filter, ...page } }));

  return {
    async track(id) {
      const track = await one('tracks', id);
      return { name: track.title, tracks: [track] };
    },
    async album(id) {
      const { title, artistName, tracks } = await one('albums', id);
      return { name: title, artistName, tracks };
    },
    async artist(id) {
      const { name } = await one('artists', id);
      return {
        name,
        tracks: await allTracks('/tracks', { artistId: id, sort: 'year' }),
      };
    },
    async playlist(id) {
      const { name, rules } = await one('playlists', id);
      const entries = await allTracks(
        `/playlists/${encodeURIComponent(id)}/entries`,
      );
      return {
        name,
        ...(rules && { isSmart: true }),
        tracks: entries.map(({ entryId, ...track }) => track),
      };
    },
    async liked() {
      await outbox.flush();
      return {
        tracks: await allTracks('/tracks', { liked: true, sort: 'liked' }),
      };
    },
    async wave() {
      await outbox.flush();
      const query = { size: settings.get().waveSize };
      const { items } = await api.get('/wave/offline', { query });
      return {
        tracks: items.map(({ track }) => track),
        picks: Object.fromEntries(
          items.map(({ track, score, feel }) => [track.id, { score, feel }]),
        ),
      };
    },
  };
}
