import memoize from 'lodash/memoize.js';
import { OPPOSITES, conditionsIn } from './rules/fields.js';

// These count within a longer word too, as in "Weihnachtslieder".
const CHRISTMAS_STEMS =
  /christmas|\bx-?mas\b|weihnacht|\bkerst(?!in)|navidad|navideñ|villancico|natalizi|natalin[ao]s?\b|\bjoulu|\bjul(e?musi[ck]|e?s[aå]ng|låt)|jóla|kol[eę]d[ay]|bożonarodz|boże narodz|váno[cč]|viano[cč]|karácsony|crăciun|colind|božić|рождеств(о|енск(ая|ие))|різдв|χριστο[υύ]γενν|クリスマス|圣诞|聖誕|크리스마스|캐[롤럴]/;
// These are also part of other names, as in "Billie Holiday" and "Noel Coward".
const CHRISTMAS_NAMES =
  /^(holidays?( music| songs| pop| jazz)?|carols?|jul|jól|(.+ d[ei] )?(no[eë]l|natale?|nadal))$/;

/** Whether a genre, or a word that a rule looks for, stands for Christmas music. */
export const meansChristmas = memoize(name => {
  const plain = name.normalize('NFKC').toLowerCase();
  return CHRISTMAS_STEMS.test(plain) || CHRISTMAS_NAMES.test(plain);
});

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

export const namesChristmas = rules =>
  soughtBy(rules).some(
    ({ field, value }) =>
      /^(genre|title|album|mood|comment|work|folder|filePath)$/.test(field) &&
      meansChristmas(String(value)),
  );
