import { meansChristmas, meansSpeech } from './genreMeanings.js';
import { OPPOSITES, conditionsIn } from './rules/fields.js';

/** What a wave leaves out unless it is asked for or let in, and whether a track is of each kind. */
export const DEFAULT_KEEP_OUTS = {
  spoken: track => Boolean(track.spoken),
  christmas: track => track.genres.some(meansChristmas),
};

/** Christmas music is from 16 November to 6 January, by the local calendar. Speech never is. */
export function isInSeason(kind, nowMs) {
  const now = new Date(nowMs);
  const monthAndDay = 100 * (now.getMonth() + 1) + now.getDate();
  return kind === 'christmas' && (monthAndDay > 1115 || monthAndDay < 107);
}

/** The kinds that stay out today, of a wave for which some are `wanted`. */
export const kindsKeptOut = (wanted, nowMs) =>
  Object.keys(DEFAULT_KEEP_OUTS).filter(
    kind => !wanted.includes(kind) && !isInSeason(kind, nowMs),
  );

/** Each `{ field, value }` that rules look for, without what they rule out. */
export const soughtBy = rules =>
  conditionsIn(rules)
    .filter(
      ({ operator, value }) => operator in OPPOSITES === (value === false),
    )
    .flatMap(({ field, value }) =>
      [value].flat().map(one => ({ field, value: one })),
    );

const NAMING_FIELDS = /^(genre|title|album|mood|comment|work|folder|filePath)$/;

const IS_NAMED = {
  spoken: (field, words) =>
    field === 'spoken' ||
    (field === 'fileType' && /^m4b$/i.test(words)) ||
    (field === 'genre' && meansSpeech(words)),
  christmas: (field, words) =>
    NAMING_FIELDS.test(field) && meansChristmas(words),
};

/** The kinds that rules ask for in so many words. */
export const kindsNamedBy = rules =>
  Object.keys(IS_NAMED).filter(kind =>
    soughtBy(rules).some(({ field, value }) =>
      IS_NAMED[kind](field, String(value)),
    ),
  );
