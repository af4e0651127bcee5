import keyBy from 'lodash/keyBy.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { notFound } from '../../errors.js';
import { libraryId } from '../../http/schemas.js';
import { findAlbums } from '../../library/albumQueries.js';
import { findArtists } from '../../library/artistQueries.js';
import { findTracks } from '../../library/trackQueries.js';
import { inOrderUntil } from '../../listening/inOrderUntil.js';
import { insertMarkId } from '../../listening/markQueries.js';
import { genreKey } from '../../../../protocol/genreKey.js';
import {
  deleteKeepOut,
  deleteKeepOutUntil,
  findKeepOuts,
  insertKeepOut,
} from './keepOutQueries.js';

const FINDERS = { track: findTracks, album: findAlbums, artist: findArtists };

const labelOf = ({ title, name, artistName = null }) => ({
  name: title ?? name,
  detail: artistName,
});

async function describe({ db, indexFor }, caller, { kind, target }) {
  if (kind === 'genre') {
    const { genres } = await indexFor(caller);
    const name = genres.names[genres.codeOf(genreKey(target))];
    return name && { target: genreKey(target), name, detail: null };
  }
  const isId = new RegExp(libraryId.pattern).test(target);
  const [found] = isId ? await FINDERS[kind](db, caller, [target]) : [];
  return found && { target, ...labelOf(found) };
}

export async function keepOut(context, caller, { kind, target }) {
  const described = await describe(context, caller, { kind, target });
  if (!described) {
    throw notFound(`That ${kind} was`);
  }
  const { db } = context;
  const entry = await insertKeepOut(db, caller.userId, {
    kind,
    ...described,
    at: new Date(),
  });
  await notifyDevices(db, 'keepOuts', caller);
  return entry;
}

/** Takes `keptOut` marks from a device's outbox, and counts those that were `known` and `accepted` (new). */
export async function recordKeepOuts(context, caller, marks) {
  const counts = { known: 0, accepted: 0 };
  // Anyone in the room can hold a TV's remote.
  const allowed = caller.sharedScreen ? [] : inOrderUntil(new Date(), marks);
  for (const { id, subject: kind, subjectId: target, value, at } of allowed) {
    // What the caller can no longer see can still be let back in.
    const described = value
      ? await describe(context, caller, { kind, target })
      : { target: kind === 'genre' ? genreKey(target) : target };
    if (described) {
      const store = value ? insertKeepOut : deleteKeepOutUntil;
      counts.known += 1;
      await context.db.transaction(async tx => {
        if (await insertMarkId(tx, caller, id)) {
          await store(tx, caller.userId, { kind, ...described, at });
          await notifyDevices(tx, 'keepOuts', caller);
          counts.accepted += 1;
        }
      });
    }
  }
  return counts;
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
  return { items, nextCursor: null, total: items.length };
}

export async function letBackIn(db, caller, id) {
  if (!(await deleteKeepOut(db, caller.userId, id))) {
    throw notFound('Entry');
  }
  await notifyDevices(db, 'keepOuts', caller);
}
