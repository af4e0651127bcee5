import {
  GUEST_PLAYLIST_TRACKS_MAX,
  PLAYLIST_TRACKS_MAX,
} from '../../../protocol/playlists.js';
import { badRequest, conflict, orNotFound } from '../errors.js';
import {
  allInOwnFolders,
  deleteEntry,
  deleteVisibleEntries,
  findGapAfter,
  insertEntries,
  measurePlaylist,
  placeEntry,
  renumberEntries,
} from './entryEditQueries.js';

// Well above the precision of a double at the largest position.
const SMALLEST_STEP = 1e-7;

export const changedElsewhere = () =>
  conflict('This playlist was changed on another device', 'playlist_changed');

/** Where `count` entries fit after an entry, or at the start for null. */
async function makeRoom(tx, playlistId, afterEntryId, count) {
  const gap = await findGapAfter(tx, playlistId, afterEntryId);
  if (!gap) {
    throw changedElsewhere();
  }
  const step = (gap.to - gap.from) / (count + 1);
  if (step >= SMALLEST_STEP) {
    return { from: gap.from, step };
  }
  await renumberEntries(tx, playlistId);
  return makeRoom(tx, playlistId, afterEntryId, count);
}

/** Refuses tracks that are not the caller's or do not fit, and otherwise measures the playlist. */
async function checkAddition(tx, caller, playlistId, trackIds) {
  orNotFound(await allInOwnFolders(tx, caller, trackIds), 'Track');
  const measured = await measurePlaylist(tx, playlistId);
  const most =
    caller.role === 'guest' ? GUEST_PLAYLIST_TRACKS_MAX : PLAYLIST_TRACKS_MAX;
  if (measured.count + trackIds.length > most) {
    throw badRequest(
      `A playlist holds at most ${most} tracks`,
      'playlist_full',
    ).with({ max: most });
  }
  return measured;
}

/** Adds at the end unless `afterEntryId` is given, and returns the new entries' ids. */
export async function addEntries(
  tx,
  caller,
  playlistId,
  { trackIds, afterEntryId },
) {
  const { lastPosition } = await checkAddition(
    tx,
    caller,
    playlistId,
    trackIds,
  );
  const room =
    afterEntryId === undefined
      ? { from: lastPosition, step: 1 }
      : await makeRoom(tx, playlistId, afterEntryId, trackIds.length);
  return insertEntries(tx, playlistId, trackIds, room);
}

/** Entries that the caller cannot see were never in their list, so those keep their places. */
export async function replaceEntries(tx, caller, playlistId, trackIds) {
  await renumberEntries(tx, playlistId);
  await deleteVisibleEntries(tx, caller, playlistId);
  await checkAddition(tx, caller, playlistId, trackIds);
  await insertEntries(tx, playlistId, trackIds, { from: 0.5, step: 1 });
}

export async function moveEntry(tx, playlistId, entryId, afterEntryId) {
  const { from, step } = await makeRoom(tx, playlistId, afterEntryId, 1);
  if (!(await placeEntry(tx, playlistId, entryId, from + step))) {
    throw changedElsewhere();
  }
}

export async function removeEntry(tx, playlistId, entryId) {
  if (!(await deleteEntry(tx, playlistId, entryId))) {
    throw changedElsewhere();
  }
}
