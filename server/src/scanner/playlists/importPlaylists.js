import { isDeepStrictEqual } from 'node:util';
import {
  PLAYLIST_NAME_MAX,
  tidyPlaylistName,
} from '../../../../protocol/playlists.js';
import { adoptImportedPlaylists } from '../../accounts/memberQueries.js';
import { HOUSEHOLD, notifyDevices } from '../../database/notifyDevices.js';
import { withoutExtension } from '../../files/fileKinds.js';
import { findDirectoryFiles } from '../save/directoryQueries.js';
import { childPath, nameOf } from '../storedPaths.js';
import {
  addImportedPlaylist,
  fillPlaylist,
  findDirectoriesWithPlaylists,
  findFirstOwner,
  findTrackPaths,
  lockImportedPlaylists,
  removePlaylists,
  setPlaylistSource,
} from './importQueries.js';
import { createLineMatcher } from './matchLines.js';

function playlistName(path) {
  const name = tidyPlaylistName(withoutExtension(nameOf(path))) || nameOf(path);
  return [...name].slice(0, PLAYLIST_NAME_MAX).join('');
}

async function playlistsOnDisk(tx, folderId) {
  const directories = await findDirectoryFiles(
    tx,
    await findDirectoriesWithPlaylists(tx, folderId),
  );
  if (directories.length === 0) {
    return [];
  }
  const match = createLineMatcher(await findTrackPaths(tx, folderId));
  return directories.flatMap(directory =>
    directory.files
      .filter(({ reading }) => reading?.lines?.length > 0)
      .map(({ name, reading: { lines } }) => {
        const path = childPath(directory.path, name);
        const ids = lines.map(line => match(path, line));
        return {
          path,
          trackIds: ids.filter(Boolean),
          unmatchedLines: lines.filter((_, index) => !ids[index]),
        };
      }),
  );
}

const haveSameContent = (one, other) =>
  isDeepStrictEqual(one.trackIds, other.trackIds) &&
  isDeepStrictEqual(one.unmatchedLines, other.unmatchedLines);

async function importFolder(tx, folderId) {
  const files = await playlistsOnDisk(tx, folderId);
  const imported = await lockImportedPlaylists(tx, folderId);
  const byPath = new Map(imported.map(playlist => [playlist.path, playlist]));
  const paths = new Set(files.map(({ path }) => path));
  const orphans = imported.filter(
    ({ path, isUnreadable }) => !paths.has(path) && !isUnreadable,
  );

  // A moved file is followed, or a playlist that was edited or deleted would come in again.
  async function followOrAdd(file) {
    const namesakes = orphans.filter(
      ({ path }) => nameOf(path) === nameOf(file.path),
    );
    const moved =
      namesakes.find(orphan => haveSameContent(orphan, file)) ?? namesakes[0];
    if (!moved) {
      const name = playlistName(file.path);
      return addImportedPlaylist(tx, { folderId, path: file.path, name });
    }
    orphans.splice(orphans.indexOf(moved), 1);
    await setPlaylistSource(tx, moved.id, file.path);
    return moved;
  }

  for (const file of files) {
    const playlist = byPath.get(file.path) ?? (await followOrAdd(file));
    if (!playlist.isTakenOver && !haveSameContent(playlist, file)) {
      await fillPlaylist(tx, playlist.id, file);
    }
  }
  await removePlaylists(
    tx,
    orphans.filter(({ isTakenOver }) => !isTakenOver).map(({ id }) => id),
  );
}

/** Makes the owner's imported playlists agree with a music folder's .m3u files. */
export async function importPlaylists(db, folderId) {
  await db.transaction(tx => importFolder(tx, folderId));
  // Asked after the commit, so that an owner who joins meanwhile misses none.
  const owner = await findFirstOwner(db);
  if (owner) {
    await adoptImportedPlaylists(db, owner.id);
    await notifyDevices(db, 'playlists', HOUSEHOLD);
  }
}
