import { meansChristmas } from '../../../../protocol/genreMeanings.js';
import { moodTagBits } from './feelHints.js';
import { createGenres } from './genres.js';
import { createTable } from './table.js';

// Features are kept as bfloat16, the upper half of a 32-bit float: within 0.4%, at half the memory.
const asFloat = new Float32Array(1);
const asBits = new Uint32Array(asFloat.buffer);

function toBfloat16(value) {
  asFloat[0] = value;
  return (asBits[0] + 0x8000) >>> 16;
}

function fromBfloat16(half) {
  asBits[0] = half << 16;
  return asFloat[0];
}

/** The tags and audio features of every track. The wave knows a track by its `row` here, which never changes. */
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
    moodTags: Uint8Array,
    durationMs: Int32Array,
    bpm: Float32Array,
    available: Uint8Array,
    analysed: Uint8Array,
    spoken: Uint8Array,
    christmas: Uint8Array,
    features: [Uint16Array, width],
  });

  return {
    featureNames,
    genres,
    tracks,
    rowOf: id => tracks.rowOf(Number(id)),
    idOf: row => String(tracks.id[row]),
    genresOf: row => genres.lists[tracks.genreList[row]],
    isAnalysed: row => tracks.analysed[row] === 1,
    /** For each kind that stays out of a wave by default. */
    isOfKind: {
      spoken: row => tracks.spoken[row] === 1,
      christmas: row => tracks.christmas[row] === 1,
    },

    featuresOf(row, into = new Float32Array(width)) {
      for (let feature = 0; feature < width; feature++) {
        into[feature] = fromBfloat16(tracks.features[row * width + feature]);
      }
      return into;
    },

    /** Adds or overwrites a track, and returns its row. */
    put(track) {
      const row = tracks.ensureRow(track.id);
      tracks.id[row] = track.id;
      tracks.albumId[row] = track.albumId;
      tracks.artistId[row] = track.artistId;
      tracks.song[row] = track.song;
      tracks.genreList[row] = genres.ensureList(track.genres);
      tracks.moodTags[row] = track.moods ? moodTagBits(track.moods) : 0;
      tracks.durationMs[row] = track.durationMs;
      tracks.bpm[row] = track.bpm ?? NaN;
      tracks.available[row] = track.available;
      tracks.spoken[row] = track.spoken;
      tracks.christmas[row] = track.genres.some(meansChristmas);
      tracks.analysed[row] = track.features !== null;
      track.features?.forEach((value, feature) => {
        tracks.features[row * width + feature] = toBfloat16(value);
      });
      return row;
    },
  };
}
