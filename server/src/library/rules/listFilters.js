import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { CHIPS } from '../../../../protocol/rules/chips.js';
import {
  FIELDS,
  conditionsIn,
  fieldsIn,
} from '../../../../protocol/rules/fields.js';

/** Whether what fits can change only with the library, and so may be remembered under its revision. */
export const followsLibraryAlone = rules =>
  !rules.sort?.includes('random') &&
  fieldsIn(rules).every(name => !FIELDS[name].topic && !FIELDS[name].heard) &&
  conditionsIn(rules).every(({ operator }) => !/InTheLast/i.test(operator));

const NAMED_TAGS = ['genre', 'composer', 'work', 'label', 'releaseType'];

/** Every rule that a list of tracks or albums must meet: its `rules`, and its plain options as rules. */
export function filtersOf(list, choice) {
  const { rules, artistId, own, liked, minRating, played } = choice;
  return [
    ...NAMED_TAGS.map(
      field => choice[field] && { isExactly: { [field]: choice[field] } },
    ),
    artistId && { is: { artistId } },
    artistId &&
      own !== undefined && {
        [own ? 'is' : 'isNot']: { albumArtistId: artistId },
      },
    liked && CHIPS[list].liked(true),
    minRating && CHIPS[list].rating(minRating / RATING_PER_STAR),
    played && { gt: { playCount: 0 } },
    ...(rules?.any ? [{ any: rules.any }] : (rules?.all ?? [])),
  ].filter(Boolean);
}
