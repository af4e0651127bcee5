import { createTable } from '../catalogue/table.js';

const columnReader = (table, column) => key => {
  const row = table.rowOf(key);
  return row < 0 ? 0 : table[column][row];
};

function createCounter() {
  const table = createTable({ count: Int32Array });
  return {
    of: columnReader(table, 'count'),
    add(key, amount = 1) {
      const row = table.ensureRow(key);
      table.count[row] += amount;
    },
  };
}

/** What a listener has plainly done: the facts that reasons quote. Times are in milliseconds. */
export function createHistory({ tracks, genresOf }) {
  const records = createTable({
    finishes: Int32Array,
    finishedAt: Float64Array,
    playedAt: Float64Array,
    firstPlayedAt: Float64Array,
  });
  const albumFinishes = createCounter();
  const artistFinishes = createCounter();
  const genreFinishes = createCounter();
  const albumLikes = createCounter();
  const artistLikes = createCounter();
  const likedAt = new Map();
  const knownSlots = [];

  const field = name => columnReader(records, name);
  const finishesOf = field('finishes');
  const finishedAt = field('finishedAt');
  const playedAt = field('playedAt');
  const isPlayed = slot => records.rowOf(slot) >= 0;
  const isKnown = slot => finishesOf(slot) > 0 || likedAt.has(slot);

  function noteKnown(slot) {
    if (!isKnown(slot)) {
      knownSlots.push(slot);
    }
  }

  function countLike(slot, amount) {
    albumLikes.add(tracks.albumId[slot], amount);
    artistLikes.add(tracks.artistId[slot], amount);
  }

  return {
    albumFinishes,
    artistFinishes,
    genreFinishes,
    albumLikes,
    artistLikes,
    likedAt,
    finishesOf,
    finishedAt,
    playedAt,
    firstPlayedAt: field('firstPlayedAt'),
    wasLastSkipped: slot => playedAt(slot) > finishedAt(slot),
    isPlayed,
    isKnown,
    isNew: slot => !isPlayed(slot) && !likedAt.has(slot),
    knownSlots,

    noteLike({ slot, at }) {
      noteKnown(slot);
      countLike(slot, Number(!likedAt.has(slot)));
      likedAt.set(slot, at);
    },

    noteUnlike({ slot }) {
      if (likedAt.delete(slot)) {
        countLike(slot, -1);
        if (!isKnown(slot)) {
          knownSlots.splice(knownSlots.lastIndexOf(slot), 1);
        }
      }
    },

    notePlay({ slot, kind, at }) {
      const row = records.ensureRow(slot);
      records.firstPlayedAt[row] ||= at;
      records.playedAt[row] = Math.max(records.playedAt[row], at);
      if (kind !== 'finish') {
        return;
      }
      records.finishedAt[row] = Math.max(records.finishedAt[row], at);
      noteKnown(slot);
      records.finishes[row] += 1;
      albumFinishes.add(tracks.albumId[slot]);
      artistFinishes.add(tracks.artistId[slot]);
      genresOf(slot).forEach(code => genreFinishes.add(code));
    },
  };
}
