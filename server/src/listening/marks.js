import { randomUUID } from 'node:crypto';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import upperFirst from 'lodash/upperFirst.js';
import { MARKS } from '../../../protocol/marks.js';
import { PAGE_SIZE } from '../../../protocol/server.js';
import { lockUser } from '../accounts/userQueries.js';
import { notifyDevices } from '../database/notifyDevices.js';
import { orNotFound } from '../errors.js';
import { findSubject } from '../library/subjectQueries.js';
import { recordEvents } from './events.js';
import { inOrderUntil } from './inOrderUntil.js';
import {
  deleteImportedMarks,
  findRecentMarks,
  forgetOldMarkIds,
  insertImportedMarks,
  noteTasteMarked,
  upsertMarks,
} from './markQueries.js';

// A mark is `{ subject, subjectId, field, value }`, as in protocol/marks.js.
const byKind = marks =>
  Object.values(groupBy(marks, ({ subject, field }) => `${subject} ${field}`));

// Anyone in the room can hold a TV's remote.
const mayMark = (caller, { field }) =>
  !(caller.sharedScreen && field === 'rating');

/** A track's like is part of the history, so it is recorded as an event. */
export const isTrackLike = ({ subject, field }) =>
  subject === 'track' && field === 'liked';

const toLikeEvent = ({ id, at, subjectId, value }) => ({
  id,
  at,
  trackId: subjectId,
  kind: value ? 'like' : 'unlike',
  positionMs: 0,
  teaches: true,
});

/** Each mark also has an `id`, which makes it count once, and an `at`: of two choices the later holds. */
export async function recordMarks(db, caller, marks) {
  const now = new Date();
  const allowed = marks.filter(mark => mayMark(caller, mark));
  const counts = { known: 0, accepted: 0 };
  if (allowed.length === 0) {
    return counts;
  }
  return db.transaction(async tx => {
    await lockUser(tx, caller.userId);
    await forgetOldMarkIds(tx, caller);
    for (const some of byKind(inOrderUntil(now, allowed))) {
      const { known, accepted } = await upsertMarks(tx, caller, some, now);
      counts.known += known;
      counts.accepted += accepted;
      await notifyDevices(tx, MARKS[some[0].field].topic, caller);
    }
    if (allowed.some(({ field }) => field !== 'resumeMs')) {
      await noteTasteMarked(tx, caller);
    }
    return counts;
  });
}

/** Sets any marks as of now, on subjects that the caller is known to see. */
export async function setMarks(db, caller, marks) {
  // Pulled back to the moment of storing, which no earlier choice can pass.
  const [likes, others] = partition(
    marks.map(mark => ({ ...mark, id: randomUUID(), at: Infinity })),
    isTrackLike,
  );
  if (likes.length > 0) {
    await recordEvents(db, caller, likes.map(toLikeEvent));
  }
  await recordMarks(db, caller, others);
}

export async function setMark(db, caller, mark) {
  orNotFound(await findSubject(db, caller, mark), upperFirst(mark.subject));
  await setMarks(db, caller, [mark]);
}

/** The latest choices of one field, as `{ tracks, albums, artists }` of `{ id, [field], at }`. */
export async function listRecentMarks(db, caller, field) {
  const lists = { tracks: [], albums: [], artists: [] };
  for (const subject of MARKS[field].subjects) {
    const kind = { subject, field };
    const rows = await findRecentMarks(db, caller, kind, PAGE_SIZE.max);
    lists[`${subject}s`] = rows.map(({ value, ...row }) => ({
      ...row,
      [field]: value,
    }));
  }
  return lists;
}

/**
 * Adds marks from elsewhere, each with an `at` if it has a date, and gives how many were new.
 * Whatever the listener chooses here wins, before or after, and so does taking a mark back.
 */
export async function importMarks(tx, caller, importId, marks) {
  let added = 0;
  for (const some of byKind(marks)) {
    added += await insertImportedMarks(tx, caller, importId, some);
    await notifyDevices(tx, MARKS[some[0].field].topic, caller);
  }
  return added;
}

/** Takes back what an import added, except what the listener has chosen since. */
export async function undoImportedMarks(tx, caller, importId) {
  for (const [field, { subjects, topic }] of Object.entries(MARKS)) {
    for (const subject of subjects) {
      await deleteImportedMarks(tx, caller, importId, { subject, field });
    }
    await notifyDevices(tx, topic, caller);
  }
}
