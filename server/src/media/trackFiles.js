import { fstatSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import { BUS_RECONNECTED, LIBRARY_CHANGED } from '../database/bus.js';
import { notFound, orNotFound } from '../errors.js';
import { musicFilePath } from '../files/musicFiles.js';
import { findTrackFile } from './trackFileQueries.js';

const REMEMBERED = { max: 500, ttl: 30_000 };

/** `version` comes from the disk, so it changes with the file even before the next scan. */
async function openOnDisk(track) {
  const handle = await open(track.file);
  // Opening has just fetched these, so this does not wait for the disk.
  const { size, mtime, mtimeMs, ctimeMs, ino } = fstatSync(handle.fd);
  const version = `${size.toString(36)}-${Math.round(mtimeMs).toString(36)}`;
  const isAsScanned =
    size === track.sizeBytes && Math.round(mtimeMs) === track.modifiedMs;
  return {
    ...track,
    analysedSeconds: isAsScanned ? track.analysedSeconds : null,
    handle,
    size,
    mtime,
    version,
    identity: `${ino} ${ctimeMs}`,
  };
}

/**
 * Opens the files of tracks. Playing one takes dozens of requests, so where it
 * lies is remembered for a moment, for as long as the very same file is there.
 */
export function createTrackFiles({ db, bus }) {
  const remembered = new LRUCache(REMEMBERED);
  bus.subscribe(LIBRARY_CHANGED, () => remembered.clear());
  bus.subscribe(BUS_RECONNECTED, () => remembered.clear());

  async function reopen(caller, trackId) {
    const known = remembered.get(trackId);
    if (!caller.folderIds.includes(known?.folderId)) {
      return null;
    }
    const track = await openOnDisk(known).catch(() => null);
    if (track?.identity === known.identity) {
      return track;
    }
    await track?.handle.close();
    return null;
  }

  async function lookUp(caller, trackId) {
    const row = orNotFound(await findTrackFile(db, caller, trackId), 'Track');
    try {
      const file = await musicFilePath(row.folderPath, row.path);
      const track = await openOnDisk({ ...row, file });
      remembered.set(trackId, { ...row, file, identity: track.identity });
      return track;
    } catch {
      throw notFound("The track's file was");
    }
  }

  /** Calls `work` with a track that the caller may hear, its file open. */
  return async function withTrackFile(caller, trackId, work) {
    const track =
      (await reopen(caller, trackId)) ?? (await lookUp(caller, trackId));
    try {
      return await work(track);
    } finally {
      await track.handle.close();
    }
  };
}
