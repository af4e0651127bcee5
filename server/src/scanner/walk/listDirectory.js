import { hash } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import {
  extensionOf,
  isAboutArtist,
  kindOfFile,
  MAX_BYTES,
} from '../../files/fileKinds.js';
import { reasonForError, REASONS } from '../reasons.js';
import { childPath, nameOf } from '../storedPaths.js';
import { possibleDiscs, splitDisc } from './discNames.js';
import { isClutter, isCoverFolder } from './folderNames.js';
import { judgeLink } from './links.js';
import { subtitledAlbums } from './subtitledAlbums.js';

const TOO_LARGE = {
  lyrics: REASONS.hugeLyrics,
  playlist: REASONS.hugePlaylist,
  biography: REASONS.badBiography,
};

const belongsToParent = (name, parent) =>
  isCoverFolder(name) || (!parent && splitDisc(name).disc);

const isFolder = entry => entry.isDirectory() && !isClutter(entry.name);

// Node puts U+FFFD for bytes that are not UTF-8, and no file has the name that results.
const hasBadName = file => file.includes('\ufffd') && !existsSync(file);

function gather({ path: directoryPath, closedLinks }, folder, heartbeat) {
  const found = {
    files: [],
    subdirectories: [],
    links: [],
    exits: [],
    problems: [],
  };
  const stored = name => childPath(directoryPath, name);
  const onDisk = name => `${folder.realRoot}/${stored(name)}`;
  const entriesOf = name => readdirSync(onDisk(name), { withFileTypes: true });
  const refuse = (name, reason) =>
    found.problems.push({ path: stored(name), reason });

  function refuseHuge(name, kind) {
    // A long .txt is a booklet or a ripper's log, and no problem.
    if (extensionOf(name) !== 'txt') {
      refuse(name, TOO_LARGE[kind]);
    }
  }

  function addFile(name, kind) {
    const stats = statSync(onDisk(name), { throwIfNoEntry: false });
    if (stats?.size > MAX_BYTES[kind]) {
      refuseHuge(name, kind);
    } else if (stats?.isFile()) {
      const modifiedMs = Math.round(stats.mtimeMs);
      // Tag editors can keep size and modification time, but not the change time.
      const stamp = `${stats.size} ${modifiedMs} ${Math.round(stats.ctimeMs)}`;
      found.files.push({ name, kind, size: stats.size, modifiedMs, stamp });
    } else if (stats) {
      refuse(name, REASONS.notAFile);
    }
  }

  function addLink(name, kind) {
    const { directory, isFile, exit, reason } = closedLinks?.has(stored(name))
      ? { reason: REASONS.foreignLink }
      : judgeLink(onDisk(name), folder);
    if (exit) {
      found.exits.push({ link: stored(name), ...exit });
    }
    if (reason) {
      refuse(name, reason);
    } else if (directory) {
      found.links.push({ path: stored(name), target: directory });
    } else if (isFile) {
      addFile(name, kind);
    }
  }

  function addEntry(entry, parent) {
    const name = childPath(parent, entry.name);
    const kind = kindOfFile(entry.name);
    if ((entry.isFile() && !kind) || isClutter(entry.name)) {
      return;
    }
    if (hasBadName(onDisk(name))) {
      refuse(name, REASONS.badName);
    } else if (entry.isSymbolicLink()) {
      addLink(name, kind);
    } else if (entry.isDirectory() && belongsToParent(entry.name, parent)) {
      addEntries(name);
    } else if (entry.isDirectory()) {
      found.subdirectories.push(name);
    } else if (kind) {
      addFile(name, kind);
    }
  }

  function addEntries(parent, entries = entriesOf(parent)) {
    for (const entry of entries) {
      heartbeat();
      orRefuse(childPath(parent, entry.name), () => addEntry(entry, parent));
    }
  }

  // With folders of its own, "Vol. 2" is an album.
  function addPossibleDisc(name) {
    const entries = entriesOf(name);
    if (entries.some(isFolder)) {
      found.subdirectories.push(name);
    } else {
      addEntries(name, entries);
    }
  }

  function isAlbum(name) {
    try {
      return entriesOf(name).some(
        entry =>
          kindOfFile(entry.name) === 'audio' ||
          splitDisc(entry.name).title === '',
      );
    } catch {
      // Its own listing reports why.
      return false;
    }
  }

  function orRefuse(name, step) {
    try {
      step();
    } catch (error) {
      refuse(name, reasonForError(error));
    }
  }

  orRefuse('', () => addEntries(''));
  const discs = directoryPath ? possibleDiscs(found.subdirectories) : [];
  found.subdirectories = found.subdirectories.filter(
    name => !discs.includes(name),
  );
  discs.forEach(name => orRefuse(name, () => addPossibleDisc(name)));
  const subtitled = new Set(
    directoryPath
      ? subtitledAlbums(nameOf(directoryPath), found.subdirectories, isAlbum)
      : [],
  );
  const subdirectories = found.subdirectories.map(name => ({
    path: stored(name),
    isSubtitled: subtitled.has(name),
  }));
  return { ...found, subdirectories };
}

/**
 * Lists a directory together with its disc and cover folders. It has no
 * `signature` without music, playlists or an artist's files, and no `files` if it is as known.
 */
export function listDirectory(
  { isSubtitled, knownSignature, ...directory },
  folder,
  heartbeat,
) {
  const { files, ...rest } = gather(directory, folder, heartbeat);
  const audioCount = files.filter(({ kind }) => kind === 'audio').length;
  if (
    audioCount === 0 &&
    !files.some(({ kind, name }) => kind === 'playlist' || isAboutArtist(name))
  ) {
    return { ...rest, audioCount };
  }
  files.sort((one, other) => (one.name < other.name ? -1 : 1));
  if (isSubtitled) {
    files.forEach(file => (file.inSubtitledAlbum = true));
  }
  // Once ffmpeg is installed, files that needed it deserve another look.
  const signature = hash(
    'sha1',
    `${Boolean(folder.ffmpegPath)}${isSubtitled ? '-' : ''}${files.map(({ name, stamp }) => `/${name}/${stamp}`)}`,
    'base64',
  );
  return {
    ...rest,
    audioCount,
    signature,
    files: signature === knownSignature ? undefined : files,
  };
}
