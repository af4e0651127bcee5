import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { PLAYLIST_TRACKS_MAX } from '../../protocol/playlists.js';
import { PAGE_SIZE } from '../../protocol/server.js';
import { ApiError } from '../api/ApiError.js';
import { fetchAllPages } from '../api/fetchAllPages.js';

/** No queue or playlist gains from more, and they would all have to be fetched. */
const SELECTED_MAX = { tracks: PLAYLIST_TRACKS_MAX, albums: 2000 };
const QUICK_UP_TO = { tracks: PAGE_SIZE.max, albums: 50 };
const ALBUMS_AT_A_TIME = 6;
const LOOKED_UP_AT_A_TIME = 500;

export const artistTracksQuery = artist => ({
  artistId: artist.id,
  sort: 'year',
});

/** Fetches what a subject stands for. */
export function createSubjectContents({ source, toasts }) {
  /** Refuses too much, and says so when the rest takes a moment. */
  function announce({ kind, count }) {
    if (count > SELECTED_MAX[kind]) {
      const values = { max: SELECTED_MAX[kind], kind };
      throw new ApiError('too_many_selected', { values });
    }
    if (count > QUICK_UP_TO[kind]) {
      toasts.show({ text: 'selection:gathering' });
    }
  }

  async function itemsOf(several) {
    announce(several);
    return several.read();
  }

  const albumTracks = async album =>
    album.tracks ?? (await source.get().one('albums', album.id)).tracks;

  async function tracksOfAlbums(albums) {
    const tracks = [];
    for (const some of chunk(albums, ALBUMS_AT_A_TIME)) {
      tracks.push(...(await Promise.all(some.map(albumTracks))));
    }
    return tracks.flat();
  }

  async function playlistTracks({ id }) {
    const { playlistTrackIds, lookUp } = source.get();
    const trackIds = await playlistTrackIds(id);
    announce({ kind: 'tracks', count: trackIds.length });
    const tracks = {};
    for (const some of chunk(uniq(trackIds), LOOKED_UP_AT_A_TIME)) {
      Object.assign(tracks, keyBy(await lookUp(some), 'id'));
    }
    return trackIds.map(trackId => tracks[trackId]).filter(Boolean);
  }

  async function tracksOf(subject) {
    const { track, tracks, album, artist, playlist, several } = subject;
    if (several) {
      const items = await itemsOf(several);
      return several.kind === 'albums' ? tracksOfAlbums(items) : items;
    }
    if (artist) {
      const { page } = source.get();
      return fetchAllPages(place =>
        page('tracks', { ...artistTracksQuery(artist), ...place }),
      );
    }
    if (playlist) {
      return playlistTracks(playlist);
    }
    return album ? albumTracks(album) : (tracks ?? [track]);
  }

  return { itemsOf, tracksOf };
}
