import { namesNobody } from '../../../../protocol/library.js';
import { handOnMarks } from '../../listening/successionQueries.js';
import { mentions } from '../names.js';
import {
  findNamed,
  saveSuccessors,
  takeRegroupings,
} from './regroupingQueries.js';

/** Who stands for the `lost` one, on tracks that went `from` some artists or an album `to` others. */
function successorsOf(lost, { from, to, isCertain }) {
  const parts = to.filter(({ name }) => mentions(lost.name, name));
  if (!lost.isGone) {
    // A track that merely had the wrong name takes nothing along.
    const isSplit =
      parts.length > 1 || parts.some(({ name }) => mentions(name, lost.name));
    return isCertain && isSplit ? parts : [];
  }
  if (parts.length > 0 || namesNobody(lost.name)) {
    return parts;
  }
  const left = from.filter(one => !to.includes(one));
  const came = to.filter(one => !from.includes(one));
  if (left.length === came.length) {
    return [came[left.indexOf(lost)]];
  }
  return lost === from[0] ? [to[0]] : [];
}

async function follow(tx, kind) {
  const regroupings = await takeRegroupings(tx, kind);
  if (regroupings.length === 0) {
    return;
  }
  const ids = regroupings.flatMap(({ fromIds, toIds }) => [
    ...fromIds,
    ...toIds,
  ]);
  const byId = new Map(
    (await findNamed(tx, kind, ids)).map(one => [one.id, one]),
  );
  const named = some => some.flatMap(id => byId.get(id) ?? []);
  const successions = regroupings.flatMap(({ fromIds, toIds, isCertain }) => {
    const [from, to] = [named(fromIds), named(toIds)];
    return from
      .filter(one => !to.includes(one))
      .flatMap(lost =>
        successorsOf(lost, { from, to, isCertain })
          .filter(successor => successor?.isGone === false)
          .map(({ id }) => ({
            fromId: lost.id,
            toId: id,
            isGone: lost.isGone,
          })),
      );
  });
  await handOnMarks(tx, kind, successions);
  await saveSuccessors(tx, kind, successions);
}

/** Finds the artists and albums that a scan split, joined or renamed, and has what names them follow. */
export async function followRegroupings(tx) {
  await follow(tx, 'album');
  await follow(tx, 'artist');
}
