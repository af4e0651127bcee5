import { kindOfFile } from '../../files/fileKinds.js';
import { childPath, nameOf } from '../storedPaths.js';
import { countIn, splitDisc } from './discNames.js';
import { isClutter, isShelf } from './folderNames.js';

const PEERS_CHECKED = 6;

export const isFolder = entry => entry.isDirectory() && !isClutter(entry.name);

/** Where to look for folders like these: among them or, for a lone one, `depth` levels under its parent's peers. */
export const peersAmong = (paths, parentsPeers = { paths: [], depth: 0 }) =>
  paths.length > 1
    ? { paths: paths.slice(0, PEERS_CHECKED), depth: 0 }
    : { ...parentsPeers, depth: parentsPeers.depth + 1 };

/** Tells albums' folders from artists' by what is in them. */
export function folderRoles(entriesAt) {
  function listed(path) {
    try {
      return entriesAt(path);
    } catch {
      // Its own listing reports why.
      return [];
    }
  }

  const foldersIn = path =>
    listed(path)
      .filter(entry => isFolder(entry) && !countIn(entry.name))
      .slice(0, PEERS_CHECKED)
      .map(({ name }) => childPath(path, name));

  const foldersUnder = (paths, depth) =>
    depth === 0
      ? paths
      : foldersUnder(
          paths.flatMap(foldersIn).slice(0, PEERS_CHECKED),
          depth - 1,
        );

  const isAlbum = path =>
    listed(path).some(
      ({ name }) =>
        kindOfFile(name) === 'audio' || splitDisc(name).title === '',
    );

  function isAmongArtists({ path, peers }) {
    const others = foldersUnder(peers?.paths ?? [], peers?.depth ?? 0).filter(
      other => other !== path && !isShelf(nameOf(other)),
    );
    const albums = others.filter(isAlbum);
    const artists = others.filter(
      other => !albums.includes(other) && foldersIn(other).some(isAlbum),
    );
    return artists.length > albums.length;
  }

  return { isAlbum, isAmongArtists };
}
