import { randomUUID } from 'node:crypto';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { genreKey } from '../../../../protocol/genreKey.js';
import { lockUser } from '../../accounts/userQueries.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { orNotFound } from '../../errors.js';
import { libraryId } from '../../http/schemas.js';
import { singlePage } from '../../http/shortList.js';
import { FINDERS } from '../../library/items.js';
import { inOrderUntil } from '../../listening/inOrderUntil.js';
import { upsertKeepOuts } from '../../listening/keepOutQueries.js';
import { findKeepOuts } from './keepOutQueries.js';

const LIBRARY_ID = new RegExp(libraryId.pattern);

const labelOf = ({ title, name, artistName = null }) => ({
  name: title ?? name,
  detail: artistName,
});

const targetOf = (kind, given) => (kind === 'genre' ? genreKey(given) : given);

/** Marks of one subject as they are stored. A genre that has left the library can still be let back in. */
async function storable({ indexFor }, caller, marks) {
  if (marks[0].subject !== 'genre') {
    return marks.filter(({ subjectId }) => LIBRARY_ID.test(subjectId));
  }
  const { genres } = await indexFor(caller);
  return marks.flatMap(mark => {
    const subjectId = genreKey(mark.subjectId);
    const name = genres.names[genres.codeOf(subjectId)];
    return name || !mark.value ? { ...mark, subjectId, name: name ?? '' } : [];
  });
}

/** Takes `keptOut` marks, and counts those that were `known` and `accepted` (new). Of two choices the later holds. */
export async function recordKeepOuts(context, caller, marks) {
  const now = new Date();
  const counts = { known: 0, accepted: 0 };
  // Anyone in the room can hold a TV's remote.
  const allowed = caller.sharedScreen ? [] : inOrderUntil(now, marks);
  for (const given of Object.values(groupBy(allowed, 'subject'))) {
    const some = await storable(context, caller, given);
    if (some.length > 0) {
      await context.db.transaction(async tx => {
        await lockUser(tx, caller.userId);
        const { known, accepted } = await upsertKeepOuts(tx, caller, some, now);
        counts.known += known;
        counts.accepted += accepted;
        await notifyDevices(tx, 'keepOuts', caller);
      });
    }
  }
  return counts;
}

// Pulled back to the moment of storing, which no earlier choice can pass.
const chooseNow = (context, caller, { kind, target }, value) =>
  recordKeepOuts(context, caller, [
    { id: randomUUID(), at: Infinity, subject: kind, subjectId: target, value },
  ]);

export async function keepOut(context, caller, { kind, target }) {
  await chooseNow(context, caller, { kind, target }, true);
  const entry = (await findKeepOuts(context.db, caller.userId)).find(
    each => each.kind === kind && each.target === targetOf(kind, target),
  );
  return orNotFound(entry, `That ${kind} was`);
}

export async function letBackIn(context, caller, id) {
  const entry = (await findKeepOuts(context.db, caller.userId)).find(
    each => each.id === id,
  );
  await chooseNow(context, caller, orNotFound(entry, 'Entry'), false);
}

/** Each under today's name. What the caller can no longer see keeps the name that it had. */
export async function listKeepOuts(db, caller) {
  const items = await findKeepOuts(db, caller.userId);
  for (const [kind, find] of Object.entries(FINDERS)) {
    const byTarget = keyBy(
      items.filter(item => item.kind === kind),
      'target',
    );
    for (const found of await find(db, caller, Object.keys(byTarget))) {
      Object.assign(byTarget[found.id], labelOf(found));
    }
  }
  return singlePage(items);
}
