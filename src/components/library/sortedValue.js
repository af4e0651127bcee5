import { RATING_PER_STAR } from '../../../protocol/marks.js';
import { dayOf } from '../../i18n/dayOf.js';
import { clockTime } from '../../i18n/durations.js';
import { firstYear } from '../../library/releases.js';

const VALUES = {
  artist: ({ artistName, albumArtistName }) =>
    albumArtistName !== artistName && albumArtistName,
  year: firstYear,
  added: ({ addedAt }) => dayOf(addedAt),
  liked: ({ likedAt }) => dayOf(likedAt),
  played: ({ lastPlayedAt }) => dayOf(lastPlayedAt),
  time: ({ playedAt, skipped }, t) =>
    t(`library:history.${skipped ? 'skipped' : 'played'}`, {
      time: new Date(playedAt),
    }),
  length: ({ durationMs }) => clockTime(durationMs),
  plays: ({ playCount }, t) =>
    t('library:count.timesPlayed', { count: playCount }),
  rating: ({ rating }, t) =>
    rating && t('info:stars', { count: rating / RATING_PER_STAR }),
};

/** What an item is sorted by, in words. Nothing where its title and caption already say it. */
export const sortedValue = (t, item, sort) =>
  VALUES[sort]?.(item, t) || undefined;
