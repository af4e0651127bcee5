import { notifyDevices } from '../../database/notifyDevices.js';
import { notFound } from '../../errors.js';
import { libraryId } from '../../http/schemas.js';
import { findAlbums } from '../../library/albumQueries.js';
import { findArtists } from '../../library/artistQueries.js';
import { findTracks } from '../../library/trackQueries.js';
import { genreKey } from '../../tags/genres.js';
import {
  deleteKeepOut,
  findKeepOuts,
  insertKeepOut,
} from './keepOutQueries.js';

const FINDERS = { track: findTracks, album: findAlbums, artist: findArtists };

async function describe({ db, indexFor }, caller, { kind, target }) {
  if (kind === 'genre') {
    const { genres } = await indexFor(caller);
    const name = genres.names[genres.codeOf(genreKey(target))];
    return name && { target: genreKey(target), name, detail: null };
  }
  const isId = new RegExp(libraryId.pattern).test(target);
  const [found] = isId ? await FINDERS[kind](db, caller, [target]) : [];
  return (
    found && {
      target,
      name: found.title ?? found.name,
      detail: found.artistName ?? null,
    }
  );
}

export async function keepOut(context, caller, { kind, target }) {
  const described = await describe(context, caller, { kind, target });
  if (!described) {
    throw notFound(`That ${kind} was`);
  }
  const { db } = context;
  const entry = await insertKeepOut(db, caller.userId, { kind, ...described });
  await notifyDevices(db, 'keepOuts', caller);
  return entry;
}

export async function listKeepOuts(db, caller) {
  const items = await findKeepOuts(db, caller.userId);
  return { items, nextCursor: null, total: items.length };
}

export async function letBackIn(db, caller, id) {
  if (!(await deleteKeepOut(db, caller.userId, id))) {
    throw notFound('Entry');
  }
  await notifyDevices(db, 'keepOuts', caller);
}
