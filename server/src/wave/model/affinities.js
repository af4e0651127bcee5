import mapValues from 'lodash/mapValues.js';
import { createTable } from '../index/table.js';
import { AFFINITY, DAY_MS } from '../parameters.js';
import { sigmoid } from '../probability.js';

const { informationPerPlay, likeBonus, ratingBonus, cohortDays } = AFFINITY;

const logBucket = (amount, max) =>
  Math.min(max, Math.ceil(Math.log2(1 + Math.max(amount, 0))));

const diminishing = sum => Math.sign(sum) * Math.log2(1 + Math.abs(sum));

/** A weight for each key, such as each artist. Over `lifeDays` it decays to zero, and its variance back to the prior's. */
function createTerm(keyOf, { variance, lifeDays }) {
  const table = createTable({
    mean: Float32Array,
    varianceLost: Float32Array,
    day: Float64Array,
  });
  const decay = (entry, day) =>
    Math.exp(Math.min(table.day[entry] - day, 0) / lifeDays);

  return {
    isLasting: lifeDays >= AFFINITY.lastingDays,

    weightOf(row, day) {
      const entry = table.rowOf(keyOf(row, day));
      return entry < 0 ? 0 : table.mean[entry] * decay(entry, day);
    },

    decayTo(row, day) {
      const entry = table.ensureRow(keyOf(row, day));
      const kept = decay(entry, day);
      table.mean[entry] *= kept;
      table.varianceLost[entry] *= kept ** 2;
      table.day[entry] = Math.max(table.day[entry], day);
      return { table, entry, variance: variance - table.varianceLost[entry] };
    },
  };
}

function sumOf(terms, row, at) {
  let sum = 0;
  for (const term of terms) {
    sum += term.weightOf(row, at / DAY_MS);
  }
  return sum;
}

/** One step of a Kalman filter: the least certain weights take most of the `error` made over some `plays`. */
function correct(terms, row, at, { error, plays }) {
  const information = informationPerPlay * plays;
  const weights = terms.map(term => term.decayTo(row, at / DAY_MS));
  const total = weights.reduce((sum, { variance }) => sum + variance, 0);
  for (const { table, entry, variance } of weights) {
    const gain = variance / (1 + information * total);
    table.mean[entry] += gain * error;
    table.varianceLost[entry] += gain * variance * information;
  }
}

/** Online Bayesian logistic regression of finish against skip. `streak` is the listener's current run of either. */
export function createAffinities({ tracks }, history, streak) {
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
  const terms = mapValues(AFFINITY.terms, (list, name) =>
    list.map(term => createTerm(keys[name], term)),
  );
  const all = Object.values(terms).flat();
  const ofContext = [...terms.streak, ...terms.listener];
  const ofTrack = all.filter(term => !ofContext.includes(term));
  const ofTotals = [...ofTrack, ...terms.listener].filter(
    term => term.isLasting,
  );

  // Counted and not learnt, so that an unlike undoes it at once.
  const counted = (bonus, ownOf, albums, artists) => row =>
    bonus.track * ownOf(row) +
    bonus.album * diminishing(albums.of(keys.album(row))) +
    bonus.artist * diminishing(artists.of(keys.artist(row)));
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
      sumOf(ofTrack, row, at) + fromLikes(row) + fromRatings(row),
    /** The part of that which is owed to plays of the `track`, the `album` or the `artist`. */
    part: (name, row, at) => sumOf(terms[name], row, at),
    /** Takes the blame for runs of skips and restless days, and never ranks a track. */
    contextBias: (row, at) => sumOf(ofContext, row, at),

    /** `error` is one play's outcome, 1 for a finish, less its predicted probability. */
    learn: (row, at, error) => correct(all, row, at, { error, plays: 1 }),

    learnTotals({ row, taughtAt, teachingFinishes, teachingSkips }) {
      const plays = teachingFinishes + teachingSkips;
      const expected = plays * sigmoid(sumOf(ofTotals, row, taughtAt));
      const error = teachingFinishes - expected;
      correct(ofTotals, row, taughtAt, { error, plays });
    },
  };
}
