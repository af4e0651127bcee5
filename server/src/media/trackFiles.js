import { LRUCache } from 'lru-cache';
import { BUS_RECONNECTED, LIBRARY_CHANGED } from '../database/bus.js';
import { notFound, orNotFound } from '../errors.js';
import { isSilentDisk } from '../files/disks/musicDisks.js';
import { openMusicFile } from '../files/disks/openFiles.js';
import { isForeignFile } from '../library/ownFiles.js';
import { findTrackFile } from './trackFileQueries.js';

const REMEMBERED = { max: 500, ttl: 30_000 };

function nullUnlessSilent(error) {
  if (isSilentDisk(error)) {
    throw error;
  }
  return null;
}

/** `version` comes from the disk, so it changes with the file even before the next scan. */
async function openOnDisk(disks, track) {
  const { file, stats, ...handle } = await openMusicFile(disks, track);
  const { size, mtime, mtimeMs, ctimeMs, ino } = stats;
  const fileVersion = `${size.toString(36)}-${Math.round(mtimeMs).toString(36)}`;
  const isAsScanned =
    size === track.scannedSize && Math.round(mtimeMs) === track.modifiedMs;
  return {
    ...track,
    analysedSeconds: isAsScanned ? track.analysedSeconds : null,
    file,
    handle,
    size,
    mtime,
    fileVersion,
    version: track.isExcerpt
      ? [fileVersion, track.startSecond, track.endSecond].join('-')
      : fileVersion,
    identity: `${ino} ${ctimeMs}`,
  };
}

/**
 * Opens the files of tracks. Playing one takes dozens of requests, so where it
 * lies is remembered for a moment, for as long as the very same file is there.
 */
export function createTrackFiles({ db, bus, disks }) {
  const remembered = new LRUCache(REMEMBERED);
  bus.subscribe(LIBRARY_CHANGED, () => remembered.clear());
  bus.subscribe(BUS_RECONNECTED, () => remembered.clear());
  const tryToOpen = row => openOnDisk(disks, row).catch(nullUnlessSilent);

  async function reopen(caller, trackId) {
    const known = remembered.get(trackId);
    if (!caller.folderIds.includes(known?.folderId)) {
      return null;
    }
    const track = await tryToOpen(known);
    if (track?.identity === known.identity) {
      return track;
    }
    track?.handle.close();
    return null;
  }

  async function closeUnlessOwn(track) {
    let isOwn = false;
    try {
      isOwn = !(await isForeignFile(db, track, track.file));
      return isOwn;
    } finally {
      if (!isOwn) {
        track.handle.close();
      }
    }
  }

  async function lookUp(caller, trackId) {
    const row = orNotFound(await findTrackFile(db, caller, trackId), 'Track');
    const track = await tryToOpen(row);
    if (!track || !(await closeUnlessOwn(track))) {
      throw notFound("The track's file was");
    }
    remembered.set(trackId, { ...row, identity: track.identity });
    return track;
  }

  /** Calls `work` with a track that the caller may hear, its file open. */
  return async function withTrackFile(caller, trackId, work) {
    const track =
      (await reopen(caller, trackId)) ?? (await lookUp(caller, trackId));
    try {
      return await work(track);
    } finally {
      track.handle.close();
    }
  };
}
