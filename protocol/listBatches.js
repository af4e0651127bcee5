import isMatch from 'lodash/isMatch.js';
import pickBy from 'lodash/pickBy.js';
import takeWhile from 'lodash/takeWhile.js';

export const endOf = round => ({
  round: round + 1,
  after: null,
  isAtEnd: true,
});

/** A page of a playing list as `{ tracks, itemFields }` for the queue, and the `state` that goes on behind them. */
export function toBatch(
  state,
  { entries, total, isLast },
  { isOnline, repeat },
) {
  const { round, omitted } = state;
  const wanted = entries.filter(
    ({ key }) => !omitted.some(entry => isMatch({ key, round }, entry)),
  );
  // Where the downloads hold only a part of the list, their end is not its end.
  const isPartial = !isOnline && total < state.total;
  const endsRound = isLast && (!isPartial || repeat === 'all');
  const after = entries.at(-1)?.key ?? state.after;
  const place = endsRound ? endOf(round) : { after, isAtEnd: false };
  const known = { isPartial, total: isPartial ? state.total : total };
  return {
    tracks: wanted.map(entry => entry.track),
    itemFields: wanted.map(({ key, track }) =>
      pickBy({ round, isPartial, key: key !== track.id && key }),
    ),
    state: known.total > 0 ? { ...state, ...place, ...known } : null,
  };
}

/**
 * The batch that follows `state`, for the app's queue or a speaker's. Should the last entry have
 * left the list, one of the `earlierKeys` of this round gives the place.
 */
export async function nextBatch(
  readPage,
  state,
  { earlierKeys, signal, ...options },
) {
  const { list, seed, round, first } = state;
  const isNew = key => first?.round !== round || first.after !== key;
  const keys = state.after ? [...earlierKeys, state.after].reverse() : [];
  const after = takeWhile(keys, isNew);
  const page = await readPage(list, { seed, after, signal });
  const entries = page.entries.filter(({ key }) => isNew(key));
  return toBatch(state, { ...page, entries }, options);
}
