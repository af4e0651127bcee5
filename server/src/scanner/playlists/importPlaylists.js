import { isDeepStrictEqual } from 'node:util';
import {
  PLAYLIST_NAME_MAX,
  tidyPlaylistName,
} from '../../../../protocol/playlists.js';
import { adoptImportedPlaylists } from '../../accounts/memberQueries.js';
import { HOUSEHOLD, notifyDevices } from '../../database/notifyDevices.js';
import { withoutExtension } from '../../files/fileKinds.js';
import { readablePath } from '../../files/readableNames.js';
import { nameOf } from '../storedPaths.js';
import {
  addImportedPlaylist,
  fillPlaylist,
  findFirstOwner,
  lockImportedPlaylists,
  noteMissingFiles,
  rememberSharing,
  setPlaylistsHidden,
  setPlaylistSource,
} from './importQueries.js';
import { findPlaylistFiles } from './playlistFiles.js';

function playlistName(file) {
  const fileName = nameOf(readablePath(file.path));
  const name =
    tidyPlaylistName(file.name || withoutExtension(fileName)) || fileName;
  return [...name].slice(0, PLAYLIST_NAME_MAX).join('');
}

const haveSameContent = (one, other) =>
  isDeepStrictEqual(one.rules ?? null, other.rules ?? null) &&
  isDeepStrictEqual(one.trackIds, other.trackIds) &&
  isDeepStrictEqual(one.unmatchedLines, other.unmatchedLines);

/** A file that only repeats an album counts only if a person has changed or shared its playlist. */
function withoutAlbumPlaylists(files, imported) {
  const paths = new Set(files.map(({ path }) => path));
  const kept = imported.filter(one => one.isTakenOver || one.wasShared);
  const keptPaths = new Set(kept.map(({ path }) => path));
  const moved = kept.filter(({ path }) => !paths.has(path));
  return files.filter(
    file =>
      !file.repeatsAlbum ||
      keptPaths.has(file.path) ||
      moved.some(
        playlist =>
          nameOf(playlist.path) === nameOf(file.path) &&
          haveSameContent(playlist, file),
      ),
  );
}

async function importFolder(tx, folderId, allFiles) {
  // Or such a playlist would vanish once it is made private again.
  await rememberSharing(
    tx,
    folderId,
    allFiles.filter(file => file.repeatsAlbum).map(({ path }) => path),
  );
  const imported = await lockImportedPlaylists(tx, folderId);
  const files = withoutAlbumPlaylists(allFiles, imported);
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
      namesakes.find(orphan => haveSameContent(orphan, file)) ??
      namesakes.find(({ isHidden }) => !isHidden);
    if (!moved) {
      const name = playlistName(file);
      return addImportedPlaylist(tx, { folderId, path: file.path, name });
    }
    orphans.splice(orphans.indexOf(moved), 1);
    await setPlaylistSource(tx, moved.id, file.path);
    return moved;
  }

  for (const file of files) {
    const playlist = byPath.get(file.path) ?? (await followOrAdd(file));
    if (playlist.isHidden) {
      await setPlaylistsHidden(tx, [playlist.id], false);
    }
    // Only a smart playlist's file holds a name.
    const name = file.name ? playlistName(file) : playlist.name;
    const isCurrent = haveSameContent(playlist, file) && name === playlist.name;
    if (!playlist.isTakenOver && !isCurrent) {
      await fillPlaylist(tx, playlist.id, { ...file, name });
    }
  }
  await setPlaylistsHidden(
    tx,
    orphans.filter(({ isTakenOver }) => !isTakenOver).map(({ id }) => id),
    true,
  );
  await noteMissingFiles(
    tx,
    folderId,
    allFiles.map(({ path }) => path),
  );
}

/** Makes the owner's imported playlists agree with a music folder's playlist files. */
export async function importPlaylists(db, folderId) {
  const files = await findPlaylistFiles(db, folderId);
  await db.transaction(tx => importFolder(tx, folderId, files));
  // Asked after the commit, so that an owner who joins meanwhile misses none.
  const owner = await findFirstOwner(db);
  if (owner) {
    await adoptImportedPlaylists(db, owner.id);
    await notifyDevices(db, 'playlists', HOUSEHOLD);
  }
}
