import { groupBy } from '../../groupBy.js';
import { mentions } from '../names.js';
import { nameOf, parentOf } from '../storedPaths.js';
import { readablePath } from '../../files/readableNames.js';
import { findAlbumsOpenedBy } from './importQueries.js';

const isBareName = line => !/[/\\]/.test(line);
const liesUnder = (folder, path) =>
  folder === '' || path.startsWith(`${folder}/`);

/** What a ripper lists: the album, one disc of it, or the part in one folder. */
const runsOf = ({ tracks }) =>
  [() => 'all', ({ disc }) => disc, ({ path }) => parentOf(path)].flatMap(
    keyOf => [...groupBy(tracks, keyOf).values()],
  );

function isFiledWith(playlist, album, [first]) {
  const path = readablePath(playlist.path);
  const name = nameOf(path);
  return (
    (playlist.liesWithMusic && parentOf(path) !== '') ||
    (liesUnder(parentOf(playlist.path), first.path) &&
      mentions(path, album.title)) ||
    (mentions(name, album.title) && mentions(name, album.artistName))
  );
}

function repeatsAlbum(playlist, album) {
  const { path, lines, trackIds, unmatchedLines, liesWithMusic } = playlist;
  if (!unmatchedLines.every(isBareName)) {
    return false;
  }
  if (trackIds.length === 0) {
    // A tagger has since renamed the files beside it.
    return liesWithMusic && parentOf(path) !== '';
  }
  // A song's two formats have a line each, but only a person writes one line twice.
  const isRepeated = new Set(lines).size < lines.length;
  const listed = `${isRepeated ? trackIds : [...new Set(trackIds)]}`;
  const run =
    album &&
    runsOf(album).find(tracks => `${tracks.map(({ id }) => id)}` === listed);
  return Boolean(run) && isFiledWith(playlist, album, run);
}

/** Sets `repeatsAlbum` on playlist files, which is true of those that a ripper leaves beside each album. */
export async function markAlbumPlaylists(db, playlists) {
  const albums = await findAlbumsOpenedBy(
    db,
    playlists.flatMap(({ trackIds }) => trackIds.slice(0, 1)),
  );
  const byOpener = new Map(albums.map(album => [album.openerId, album]));
  return playlists.map(playlist => ({
    ...playlist,
    repeatsAlbum: repeatsAlbum(playlist, byOpener.get(playlist.trackIds[0])),
  }));
}
