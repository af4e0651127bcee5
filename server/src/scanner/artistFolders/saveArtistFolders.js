import { isAboutArtist } from '../../files/fileKinds.js';
import { pictureFile } from '../albums/chooseCover.js';
import { assignIds, insertRows } from '../save/bulkQueries.js';
import { markFolderChanged, takeArtistFolders } from './artistFolderQueries.js';

function describe(directory, earlier) {
  const files = directory.files.filter(({ name }) => isAboutArtist(name));
  const picture = files.find(({ reading }) => reading?.isPicture);
  const nfo = files.find(({ reading }) => reading?.artist)?.reading.artist;
  const { artistId, artworkId } =
    earlier.find(({ id }) => id === directory.id) ?? {};
  const artwork = picture && {
    id: artworkId,
    folder_id: directory.folder.id,
    ...pictureFile(directory, picture),
  };
  return picture || nfo ? { directory, artistId, artwork, nfo } : [];
}

/** Keeps the artists' pictures and biographies that these directories hold. */
export async function saveArtistFolders(tx, directories) {
  const earlier = await takeArtistFolders(
    tx,
    directories.map(({ id }) => id),
  );
  const folders = directories.flatMap(directory =>
    describe(directory, earlier),
  );
  if (earlier.length + folders.length === 0) {
    return;
  }
  const artworks = folders.flatMap(({ artwork }) => artwork ?? []);
  // A cover has its album's id, so other pictures take theirs from the same sequence.
  await assignIds(tx, 'albums', artworks);
  await insertRows(tx, 'artworks', artworks);
  const rows = folders.map(({ directory, artistId, artwork, nfo }) => ({
    id: directory.id,
    folder_id: directory.folder.id,
    artist_id: artistId,
    artwork_id: artwork?.id,
    name: nfo?.name,
    mbid: nfo?.mbid,
    biography: nfo?.biography,
  }));
  await insertRows(tx, 'artist_folders', rows);
  await markFolderChanged(tx, directories[0].folder.id);
}
