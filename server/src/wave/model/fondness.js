import { FONDNESS, RATING } from '../parameters.js';
import { sampleOf } from '../probability.js';

export const leaningOf = rating =>
  ((rating ?? RATING.neutral) - RATING.neutral) / RATING.span;

/** What the listener has said of whole albums and artists, with a like or with stars. */
export function createFondness(index) {
  const marks = { album: new Map(), artist: new Map() };
  const markOf = (subject, row) =>
    marks[subject].get(index.tracks[`${subject}Id`][row]);
  const leaningIn = mark =>
    mark ? Math.min(Number(mark.liked) + leaningOf(mark.rating), 1) : 0;

  return {
    /** A mark is `{ subject, id, liked, rating }`, and replaces the one before. */
    note: mark => marks[mark.subject].set(mark.id, mark),
    isLiked: (subject, row) => markOf(subject, row)?.liked === true,

    /** In log-odds of a finish. */
    bonusOf: row =>
      FONDNESS.bonus.album * leaningIn(markOf('album', row)) +
      FONDNESS.bonus.artist * leaningIn(markOf('artist', row)),

    /** `[row, leaning]` for a few tracks of each. */
    examples: () =>
      Object.entries(marks).flatMap(([subject, byId]) =>
        [...byId].flatMap(([id, mark]) =>
          sampleOf(index[`${subject}s`].rowsOf(id), FONDNESS.examples).map(
            row => [row, leaningIn(mark)],
          ),
        ),
      ),
  };
}
