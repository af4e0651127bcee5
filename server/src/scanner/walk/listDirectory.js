import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import {
  extensionOf,
  isAboutArtist,
  kindOfFile,
  MAX_BYTES,
} from '../../files/fileKinds.js';
import { systemPath } from '../../files/rawNames.js';
import { reasonForError, REASONS } from '../reasons.js';
import { createStamps } from '../snapshot/stamps.js';
import { childPath, nameOf, parentOf } from '../storedPaths.js';
import { likeliestFront, withUsualName } from './coverNames.js';
import { couldBeTitle, possibleDiscs, splitDisc } from './discNames.js';
import { entriesAt } from './entriesAt.js';
import { hintsFor } from './folderHints.js';
import { isClutter, isCoverFolder } from './folderNames.js';
import { folderRoles, isFolder, peersAmong } from './folderRoles.js';
import { judgeLink } from './links.js';

const TOO_LARGE = {
  lyrics: REASONS.hugeLyrics,
  cueSheet: REASONS.hugeCueSheet,
  playlist: REASONS.hugePlaylist,
  biography: REASONS.badBiography,
};

const belongsToParent = (name, parent) =>
  isCoverFolder(name) || (!parent && splitDisc(name).disc);

function gather(
  { path: directoryPath, closedLinks, cutoffMs },
  folder,
  heartbeat,
) {
  const found = {
    files: [],
    subdirectories: [],
    links: [],
    exits: [],
    problems: [],
  };
  const stored = name => childPath(directoryPath, name);
  const onDisk = name => `${folder.realRoot}/${stored(name)}`;
  const stamps = createStamps(onDisk(''), cutoffMs);
  const refuse = (name, reason) =>
    found.problems.push({ path: stored(name), reason });

  function entriesOf(name) {
    stamps.addDirectory(name);
    return entriesAt(folder, stored(name));
  }

  function refuseHuge(name, kind) {
    // A long .txt is a booklet or a ripper's log, and no problem.
    if (extensionOf(name) !== 'txt') {
      refuse(name, TOO_LARGE[kind]);
    }
  }

  function addFile(name, kind) {
    const stats = statSync(systemPath(onDisk(name)), { throwIfNoEntry: false });
    stamps.add(name, stats);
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
    // Where it leads can change with any directory on the way.
    stamps.giveUp();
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
    if (kind === 'unplayable' && !entry.isDirectory()) {
      refuse(name, REASONS.unplayable);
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

  function orRefuse(name, step) {
    try {
      step();
    } catch (error) {
      stamps.giveUp();
      refuse(name, reasonForError(error));
    }
  }

  orRefuse('', () => addEntries(''));
  const discs = directoryPath ? possibleDiscs(found.subdirectories) : [];
  found.subdirectories = found.subdirectories.filter(
    name => !discs.includes(name),
  );
  discs.forEach(name => orRefuse(name, () => addPossibleDisc(name)));
  return { ...found, stamps: stamps.result() };
}

/** The places to list next, each with what only this listing can tell it. */
function placesBelow(directory, names, { roles, coverAbove }) {
  if (names.length === 0) {
    return [];
  }
  const paths = names.map(name => childPath(directory.path, name));
  const hints = hintsFor(directory, names, roles);
  const peers = peersAmong(paths, directory.peers);
  return paths.map((path, at) => ({
    path,
    hints: hints[at],
    peers,
    coverAbove,
  }));
}

/** A folder without music may be an album's, whose discs or formats have a folder each. */
function coverToLend({ path }, files) {
  const pictures = files.filter(({ kind }) => kind === 'image');
  const cover =
    withUsualName(pictures) ?? likeliestFront(pictures, nameOf(path));
  return cover && { ...cover, name: `../${cover.name}` };
}

function ownHints(directory, files, roles) {
  const subfolders = new Set(files.map(({ name }) => parentOf(name)));
  subfolders.delete('');
  return [...subfolders].some(couldBeTitle) && roles.isAmongArtists(directory)
    ? { ...directory.hints, inArtistFolder: true }
    : directory.hints;
}

/**
 * Lists a directory together with its disc and cover folders. It has no
 * `signature` without music, playlists or an artist's files, and no `files` if it is as known.
 */
export function listDirectory(
  { knownSignature, ...directory },
  folder,
  heartbeat,
) {
  const { files, ...rest } = gather(directory, folder, heartbeat);
  const audioCount = files.filter(({ kind }) => kind === 'audio').length;
  const roles = folderRoles(path => entriesAt(folder, path));
  rest.subdirectories = placesBelow(directory, rest.subdirectories, {
    roles,
    coverAbove: directory.path && !audioCount && coverToLend(directory, files),
  });
  if (
    audioCount === 0 &&
    !files.some(({ kind, name }) => kind === 'playlist' || isAboutArtist(name))
  ) {
    return { ...rest, audioCount };
  }
  files.sort((one, other) => (one.name < other.name ? -1 : 1));
  if (directory.coverAbove) {
    files.push({ ...directory.coverAbove });
  }
  // Hints are kept with the files, since albums are regrouped from those alone.
  const hints = ownHints(directory, files, roles);
  files.forEach(file => Object.assign(file, hints));
  // Once ffmpeg is installed, files that needed it deserve another look.
  const signature = hash(
    'sha1',
    `${Boolean(folder.ffmpegPath)}${JSON.stringify(hints) ?? ''}${files.map(({ name, stamp }) => `/${name}/${stamp}`)}`,
    'base64',
  );
  return {
    ...rest,
    audioCount,
    signature,
    files: signature === knownSignature ? undefined : files,
  };
}
