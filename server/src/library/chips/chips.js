import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import { STARS } from '../../../../protocol/marks.js';
import { CHIPS } from '../../../../protocol/rules/chips.js';
import { WAVE_MOODS } from '../../../../protocol/rules/fields.js';
import { groupBy } from '../../groupBy.js';
import { followsLibraryAlone } from '../rules/listFilters.js';
import { findTotals } from '../totalsQueries.js';
import { countChips } from './chipQueries.js';
import { chipsByName, chipsNamedIn } from './namedChips.js';

const NO_RULES = { all: [] };
// These have the same values in every library, and counts that change while it does not.
const PERSONAL = {
  mood: WAVE_MOODS,
  liked: [true],
  rating: range(1, STARS + 1),
  unplayed: [true],
};
const IN_VALUE_ORDER = ['decade', 'rating'];

// A rule takes "ECM" and "Ecm" alike, so they are one chip, in the commoner spelling.
const joinSpellings = chips =>
  [
    ...groupBy(orderBy(chips, 'count', 'desc'), chip =>
      `${chip.value}`.toLowerCase(),
    ).values(),
  ].map(alike => ({
    ...alike[0],
    count: alike.reduce((sum, { count }) => sum + count, 0),
  }));

const inOfferOrder = (kind, chips) =>
  IN_VALUE_ORDER.includes(kind)
    ? orderBy(chips, 'value', 'desc')
    : orderBy(chips, ['count', 'value'], ['desc']);

export function createChips({ db, ruleResolver, cacheFor }) {
  /** The chips that can narrow a list under `rules`, kind by kind, each with how many it leaves. */
  async function chipsOf(
    list,
    caller,
    { rules = NO_RULES, kinds = Object.keys(CHIPS[list]) },
  ) {
    const [personal, tagged] = partition(kinds, kind => kind in PERSONAL);
    const totals = await findTotals(db, caller);
    const scope = await ruleResolver.scopeOf(db, caller, rules);
    if (kinds.includes('mood')) {
      scope.feels ??= await ruleResolver.feelsFor(caller);
    }
    const count = (some, lifetime) =>
      some.length > 0
        ? cacheFor(totals, lifetime)([list, some, rules], () =>
            countChips(db, list, some, rules, scope),
          )
        : [];
    const counted = await Promise.all([
      count(tagged, { personal: !followsLibraryAlone(rules) }),
      count(personal, { personal: true }),
    ]);
    const byKind = groupBy(counted.flat(), chip => chip.kind);
    return kinds.flatMap(kind =>
      inOfferOrder(kind, joinSpellings(byKind.get(kind) ?? [])),
    );
  }

  async function namedIn(caller, query) {
    const remember = cacheFor(await findTotals(db, caller));
    const byName = await remember('chip names', async () => {
      const kinds = Object.keys(CHIPS.tracks).filter(kind => !PERSONAL[kind]);
      return chipsByName([
        ...(await chipsOf('tracks', caller, { kinds })),
        ...Object.entries(PERSONAL).flatMap(([kind, values]) =>
          values.map(value => ({ kind, value, count: 0 })),
        ),
      ]);
    });
    return chipsNamedIn(query, byName);
  }

  return { count: chipsOf, namedIn };
}
