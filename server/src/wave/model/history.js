import { createTable } from '../index/table.js';
import { createCounter } from './counter.js';
import { leaningOf } from './fondness.js';

const createTally = () => ({
  finishes: createCounter(),
  skips: createCounter(),
});

/** Counts and times of what a listener has done: the facts that reasons quote. Times are in milliseconds. */
export function createHistory({ tracks, genresOf }) {
  const records = createTable({
    finishes: Int32Array,
    finishedAt: Float64Array,
    playedAt: Float64Array,
    firstPlayedAt: Float64Array,
  });
  const field = name => row => {
    const record = records.rowOf(row);
    return record < 0 ? 0 : records[name][record];
  };
  const likedAt = new Map();
  const leanings = new Map();
  const knownRows = [];

  const history = {
    /** The finishes and skips of each album, artist and genre. */
    tallies: {
      album: createTally(),
      artist: createTally(),
      genre: createTally(),
    },
    albumLikes: createCounter(),
    artistLikes: createCounter(),
    albumLeanings: createCounter(),
    artistLeanings: createCounter(),
    likedAt,
    /** How each rated row leans, from -1 to 1. */
    leanings,
    knownRows,
    finishesOf: field('finishes'),
    finishedAt: field('finishedAt'),
    playedAt: field('playedAt'),
    firstPlayedAt: field('firstPlayedAt'),
    wasLastSkipped: row => history.playedAt(row) > history.finishedAt(row),
    isPlayed: row => records.rowOf(row) >= 0,
    isKnown: row =>
      history.finishesOf(row) > 0 || likedAt.has(row) || leanings.get(row) >= 0,
    isNew: row =>
      !history.isPlayed(row) && !likedAt.has(row) && !leanings.has(row),
    isRatedOut: row => leanings.get(row) <= -1,
    notePlays,

    /** A `rating` of null takes it back. */
    noteRating({ row, rating }) {
      const wasKnown = history.isKnown(row);
      const leaning = leaningOf(rating);
      const change = leaning - (leanings.get(row) ?? 0);
      history.albumLeanings.add(tracks.albumId[row], change);
      history.artistLeanings.add(tracks.artistId[row], change);
      if (rating) {
        leanings.set(row, leaning);
      } else {
        leanings.delete(row);
      }
      updateKnownRows(row, wasKnown);
    },

    note({ row, kind, at }) {
      if (kind === 'like' || kind === 'unlike') {
        noteLike({ row, kind, at });
        return;
      }
      const finishes = Number(kind === 'finish');
      notePlays({
        row,
        finishes,
        skips: 1 - finishes,
        finishedAt: finishes ? at : 0,
        playedAt: at,
        firstPlayedAt: at,
      });
    },
  };

  function updateKnownRows(row, wasKnown) {
    if (!wasKnown && history.isKnown(row)) {
      knownRows.push(row);
    } else if (wasKnown && !history.isKnown(row)) {
      knownRows.splice(knownRows.lastIndexOf(row), 1);
    }
  }

  function noteLike({ row, kind, at }) {
    const wasKnown = history.isKnown(row);
    const change = Number(kind === 'like') - Number(likedAt.has(row));
    history.albumLikes.add(tracks.albumId[row], change);
    history.artistLikes.add(tracks.artistId[row], change);
    if (kind === 'like') {
      likedAt.set(row, at);
    } else {
      likedAt.delete(row);
    }
    updateKnownRows(row, wasKnown);
  }

  /** Adds some plays of one track, in any order. A time of 0 means never, or not known. */
  function notePlays(plays) {
    const { row, finishes, skips, finishedAt, playedAt, firstPlayedAt } = plays;
    const wasKnown = history.isKnown(row);
    const record = records.ensureRow(row);
    records.firstPlayedAt[record] ||= firstPlayedAt;
    records.playedAt[record] = Math.max(records.playedAt[record], playedAt);
    records.finishedAt[record] = Math.max(
      records.finishedAt[record],
      finishedAt,
    );
    records.finishes[record] += finishes;
    const tally = (kind, key) => {
      history.tallies[kind].finishes.add(key, finishes);
      history.tallies[kind].skips.add(key, skips);
    };
    tally('album', tracks.albumId[row]);
    tally('artist', tracks.artistId[row]);
    genresOf(row).forEach(code => tally('genre', code));
    updateKnownRows(row, wasKnown);
  }

  return history;
}
