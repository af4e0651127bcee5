import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';
import { RATING_PER_STAR, STARS } from '../../protocol/marks.js';
import { CHIPS } from '../../protocol/rules/chips.js';
import {
  conditionsIn,
  isLimited,
  partsOf,
} from '../../protocol/rules/fields.js';
import { firstYear } from './releases.js';

const caseless = value => String(value).toLowerCase();

const TESTS = {
  is: wanted => value => caseless(value) === caseless(wanted),
  inTheRange:
    ([least, most]) =>
    value =>
      value >= least && value <= most,
};

const CHIP_VALUES = {
  genre: track => track.genres,
  decade: track =>
    firstYear(track) ? Math.floor(firstYear(track) / 10) * 10 : [],
  format: track => track.codec,
  lossless: () => true,
  liked: () => true,
  rating: () => range(1, STARS + 1),
};

/** The filters whose rules ask only for what a downloaded track carries. */
export function downloadedFilters(marks) {
  const fields = {
    genre: track => track.genres,
    firstYear: track => [firstYear(track)],
    codec: track => [track.codec],
    lossless: track => [track.lossless],
    loved: track => [marks.track.liked.get(track)],
    rating: track => [marks.track.rating.get(track) / RATING_PER_STAR],
  };

  const canApply = rules =>
    !isLimited(rules) &&
    conditionsIn(rules).every(
      ({ field, operator }) => field in fields && operator in TESTS,
    );

  function testOf(rule) {
    const tests = (rule.all ?? rule.any)?.map(testOf);
    if (tests) {
      return track => tests[rule.all ? 'every' : 'some'](test => test(track));
    }
    const { field, operator, value } = partsOf(rule);
    const fits = TESTS[operator](value);
    return track => fields[field](track).some(fits);
  }

  function chipsOfKind(list, tracks, kind) {
    const chips = uniqBy(tracks.flatMap(CHIP_VALUES[kind]), caseless).map(
      value => {
        const rule = CHIPS[list][kind](value);
        const left = canApply(rule) ? tracks.filter(testOf(rule)) : [];
        const count = uniqBy(left, list === 'albums' ? 'albumId' : 'id').length;
        return { kind, value, count };
      },
    );
    return orderBy(
      chips.filter(({ count }) => count > 0),
      chip => (typeof chip.value === 'number' ? chip.value : chip.count),
      'desc',
    );
  }

  return {
    canApply,
    apply: (rules, tracks) => tracks.filter(testOf(rules)),
    /** The chips that can narrow the `list` that these tracks make, each with how many it leaves. */
    chips: (list, tracks) =>
      Object.keys(CHIP_VALUES).flatMap(kind => chipsOfKind(list, tracks, kind)),
  };
}
