import groupBy from 'lodash/groupBy.js';
import upperFirst from 'lodash/upperFirst.js';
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

/** Those that `wanted` names as `{ kind, id }`, by kind. Refuses unless the caller sees them all. */
export async function loadItems(db, caller, wanted) {
  const items = [];
  for (const [kind, some] of Object.entries(groupBy(wanted, 'kind'))) {
    const found = await BY_TAGS[kind](
      db,
      caller,
      some.map(({ id }) => id),
    );
    orNotFound(found.length === some.length, upperFirst(kind));
    items.push(found);
  }
  return items.flat();
}

export const loadItem = async (db, caller, wanted) =>
  (await loadItems(db, caller, [wanted]))[0];

/** An answer that lists all three kinds, from their ids. */
export async function loadAllKinds(db, caller, view, ids) {
  const [artist, album, song] = await Promise.all([
    view.artist(db, caller, ids.artists),
    view.album(db, caller, ids.albums),
    view.track(db, caller, ids.tracks),
  ]);
  return { artist, album, song };
}
