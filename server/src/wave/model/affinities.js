import { DAY_MS } from '../../../../protocol/calendar.js';
import { AFFINITY } from '../parameters.js';
import { sigmoid } from '../probability.js';
import { correct, createTerms, sumOf } from './terms.js';

const { likeBonus, ratingBonus, cohortDays } = AFFINITY;

const logBucket = (amount, max) =>
  Math.min(max, Math.ceil(Math.log2(1 + Math.max(amount, 0))));

/** Online Bayesian logistic regression of finish against skip. `streak` is the listener's current run of either. */
export function createAffinities({ tracks }, { history, fondness, streak }) {
  const keys = {
    track: row => row,
    album: row => tracks.albumId[row],
    artist: row => tracks.artistId[row],
    // How long ago the track was played, and how that went: some people want repeats, some do not.
    recency(row, day) {
      if (!history.isPlayed(row)) {
        return 0;
      }
      const age = logBucket(day - history.playedAt(row) / DAY_MS, 10);
      return 1 + 2 * Math.ceil(age / 2) + Number(history.wasLastSkipped(row));
    },
    // Music first heard at about the same time rises and falls together.
    cohort: row => Math.ceil(history.firstPlayedAt(row) / DAY_MS / cohortDays),
    streak: () =>
      2 * logBucket(streak.length, 6) + Number(streak.kind === 'skip'),
    listener: () => 0,
  };
  const terms = createTerms(AFFINITY.terms, keys);
  const all = Object.values(terms).flat();
  const ofContext = [...terms.streak, ...terms.listener];
  const ofTrack = all.filter(term => !ofContext.includes(term));
  const ofTotals = [...ofTrack, ...terms.listener].filter(
    term => term.isLasting,
  );

  // Counted and not learnt, so that an unlike undoes it at once.
  const counted = (bonus, ownOf, albums, artists) => row =>
    bonus.track * ownOf(row) +
    bonus.album * albums.diminished(keys.album(row)) +
    bonus.artist * artists.diminished(keys.artist(row));
  const fromLikes = counted(
    likeBonus,
    row => Number(history.likedAt.has(row)),
    history.albumLikes,
    history.artistLikes,
  );
  const fromRatings = counted(
    ratingBonus,
    row => history.leanings.get(row) ?? 0,
    history.albumLeanings,
    history.artistLeanings,
  );

  return {
    /** The listener's affinity for a track, in log-odds of a finish. */
    total: (row, at) =>
      sumOf(ofTrack, row, at) +
      fromLikes(row) +
      fromRatings(row) +
      fondness.bonusOf(row),
    /** The part of that which is owed to plays of the `track`, the `album` or the `artist`. */
    part: (name, row, at) => sumOf(terms[name], row, at),
    /** Takes the blame for runs of skips and restless days, and never ranks a track. */
    contextBias: (row, at) => sumOf(ofContext, row, at),

    /** `error` is one play's outcome, 1 for a finish, less its predicted probability. Any `moodTerms` share it. */
    learn: (row, at, error, moodTerms) =>
      correct([...all, ...moodTerms], row, at, { error, plays: 1 }),

    learnTotals({ row, taughtAt, teachingFinishes, teachingSkips }) {
      const plays = teachingFinishes + teachingSkips;
      const expected = plays * sigmoid(sumOf(ofTotals, row, taughtAt));
      const error = teachingFinishes - expected;
      correct(ofTotals, row, taughtAt, { error, plays });
    },
  };
}
