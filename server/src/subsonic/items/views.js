import { orNotFound } from '../../errors.js';
import { loadAlbumDirectories, loadAlbums } from './albums.js';
import { loadArtistDirectories, loadArtists } from './artists.js';
import { loadSongs } from './songs.js';

// The protocol shows a library in two ways. In the older one, our artists and albums stand in for directories.
export const BY_TAGS = {
  artist: loadArtists,
  album: loadAlbums,
  track: loadSongs,
};
export const BY_DIRECTORY = {
  artist: loadArtistDirectories,
  album: loadAlbumDirectories,
  track: loadSongs,
};

const NAMES = { artist: 'Artist', album: 'Album', track: 'Track' };

export async function loadItem(db, caller, { kind, id }) {
  const [item] = await BY_TAGS[kind](db, caller, [id]);
  return orNotFound(item, NAMES[kind]);
}

/** An answer that lists all three kinds, from their ids. */
export async function loadAllKinds(db, caller, view, ids) {
  const [artist, album, song] = await Promise.all([
    view.artist(db, caller, ids.artists),
    view.album(db, caller, ids.albums),
    view.track(db, caller, ids.tracks),
  ]);
  return { artist, album, song };
}
