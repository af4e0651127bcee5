import { genreKey } from '../../tags/genres.js';
import { createTable } from './table.js';

// Features are kept as the upper half of a 32-bit float: within 0.4%, at half the memory.
const asFloat = new Float32Array(1);
const asBits = new Uint32Array(asFloat.buffer);

function shorten(value) {
  asFloat[0] = value;
  return (asBits[0] + 0x8000) >>> 16;
}

function restore(half) {
  asBits[0] = half << 16;
  return asFloat[0];
}

/** Gives each genre a code, from 1 up, and each list of genres a number. */
function createGenres() {
  const codesByKey = new Map();
  const listNumbers = new Map();
  const names = [null];
  const lists = [];

  function ensureCode(name) {
    const key = genreKey(name);
    if (!codesByKey.has(key)) {
      codesByKey.set(key, names.length);
    }
    names[codesByKey.get(key)] = name;
    return codesByKey.get(key);
  }

  return {
    names,
    lists,
    codeOf: key => codesByKey.get(key),
    ensureList(listedNames) {
      const joined = listedNames.join('\n');
      if (!listNumbers.has(joined)) {
        listNumbers.set(joined, lists.push(listedNames.map(ensureCode)) - 1);
      }
      return listNumbers.get(joined);
    },
  };
}

/**
 * The plain facts about every track of a library. A track's row is its `slot`,
 * by which the rest of the wave knows it, and it keeps that slot for good.
 */
export function createCatalogue(featureNames) {
  const width = featureNames.length;
  const genres = createGenres();
  const tracks = createTable({
    id: Int32Array,
    albumId: Int32Array,
    artistId: Int32Array,
    // Equal for copies of one song, as on an album and a compilation.
    song: Int32Array,
    genreList: Int32Array,
    durationMs: Int32Array,
    bpm: Float32Array,
    available: Uint8Array,
    analysed: Uint8Array,
    features: [Uint16Array, width],
  });
  let availableCount = 0;
  let revision = 0;

  function setAvailable(slot, available) {
    availableCount += available - tracks.available[slot];
    tracks.available[slot] = available;
    revision += 1;
  }

  return {
    featureNames,
    genres,
    tracks,
    slotOf: id => tracks.rowOf(Number(id)),
    idOf: slot => String(tracks.id[slot]),
    genresOf: slot => genres.lists[tracks.genreList[slot]],

    availableCount: () => availableCount,
    revision: () => revision,

    featuresOf(slot, into = new Float32Array(width)) {
      for (let feature = 0; feature < width; feature++) {
        into[feature] = restore(tracks.features[slot * width + feature]);
      }
      return into;
    },

    withdraw(id) {
      if (tracks.rowOf(id) >= 0) {
        setAvailable(tracks.rowOf(id), false);
      }
    },

    /** Adds the track, or brings it up to date. */
    put(track) {
      const slot = tracks.ensureRow(track.id);
      tracks.id[slot] = track.id;
      tracks.albumId[slot] = track.albumId;
      tracks.artistId[slot] = track.artistId;
      tracks.song[slot] = track.song;
      tracks.genreList[slot] = genres.ensureList(track.genres);
      tracks.durationMs[slot] = track.durationMs;
      tracks.bpm[slot] = track.bpm ?? NaN;
      setAvailable(slot, track.available);
      tracks.analysed[slot] = track.features !== null;
      track.features?.forEach((value, feature) => {
        tracks.features[slot * width + feature] = shorten(value);
      });
    },
  };
}
