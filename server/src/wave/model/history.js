import { createTable } from '../index/table.js';

function createCounter() {
  const counts = new Map();
  const of = key => counts.get(key) ?? 0;
  return { of, add: (key, amount = 1) => counts.set(key, of(key) + amount) };
}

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
  const knownRows = [];

  const history = {
    albumFinishes: createCounter(),
    artistFinishes: createCounter(),
    genreFinishes: createCounter(),
    albumLikes: createCounter(),
    artistLikes: createCounter(),
    likedAt,
    knownRows,
    finishesOf: field('finishes'),
    finishedAt: field('finishedAt'),
    playedAt: field('playedAt'),
    firstPlayedAt: field('firstPlayedAt'),
    wasLastSkipped: row => history.playedAt(row) > history.finishedAt(row),
    isPlayed: row => records.rowOf(row) >= 0,
    isKnown: row => history.finishesOf(row) > 0 || likedAt.has(row),
    isNew: row => !history.isPlayed(row) && !likedAt.has(row),

    note(event) {
      const { row, kind } = event;
      const wasKnown = history.isKnown(row);
      (kind === 'like' || kind === 'unlike' ? noteLike : notePlay)(event);
      if (!wasKnown && history.isKnown(row)) {
        knownRows.push(row);
      } else if (wasKnown && !history.isKnown(row)) {
        knownRows.splice(knownRows.lastIndexOf(row), 1);
      }
    },
  };

  function noteLike({ row, kind, at }) {
    const change = Number(kind === 'like') - Number(likedAt.has(row));
    history.albumLikes.add(tracks.albumId[row], change);
    history.artistLikes.add(tracks.artistId[row], change);
    if (kind === 'like') {
      likedAt.set(row, at);
    } else {
      likedAt.delete(row);
    }
  }

  function notePlay({ row, kind, at }) {
    const record = records.ensureRow(row);
    records.firstPlayedAt[record] ||= at;
    records.playedAt[record] = at;
    if (kind === 'finish') {
      records.finishedAt[record] = at;
      records.finishes[record] += 1;
      history.albumFinishes.add(tracks.albumId[row]);
      history.artistFinishes.add(tracks.artistId[row]);
      genresOf(row).forEach(code => history.genreFinishes.add(code));
    }
  }

  return history;
}
