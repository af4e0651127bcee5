import { mentions, usual } from '../names.js';
import { updateRows } from '../save/bulkQueries.js';
import { nameOf, parentOf } from '../storedPaths.js';
import { findAlbumArtists, findArtistFolders } from './artistFolderQueries.js';

/** Of the artists with albums in a folder: the one that it names, or else the only one. */
function ownerOf({ path, name, mbid }, artists) {
  const namedIn = text =>
    artists.filter(
      artist =>
        mentions(text, artist.name) || mentions(text, artist.sortTag ?? ''),
    );
  const candidates = [
    artists.filter(artist => mbid && artist.mbid === mbid),
    namedIn(name ?? ''),
    namedIn(nameOf(path)),
    artists.every(({ id }) => id === artists[0].id) ? artists : [],
  ].find(({ length }) => length > 0);
  return candidates && usual(candidates.map(({ id }) => id));
}

/** Finds the artist whom each artist.jpg and artist.nfo is about. */
export async function settleArtistFolders(db) {
  const folders = await findArtistFolders(db);
  if (folders.length === 0) {
    return;
  }
  const artistsWithin = new Map(folders.map(({ path }) => [path, []]));
  for (const artist of await findAlbumArtists(db)) {
    for (let path = parentOf(artist.path); path; path = parentOf(path)) {
      artistsWithin.get(path)?.push(artist);
    }
  }
  const rows = folders.map(folder => ({
    id: folder.id,
    artist_id: ownerOf(folder, artistsWithin.get(folder.path)),
  }));
  await updateRows(db, 'artist_folders', rows);
}
