import { forEachYielding } from '../forEachYielding.js';
import { GENRE } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { wordsOfGenre } from './genres.js';
import { arrayFrom, groupRows } from './table.js';

const { perTrack, soundVoters, artistVoters, artistWeight } = GENRE;

/** Gives a genre's overlap with every genre, by code: 1 with itself, less for "Indie Rock" with "Rock". */
function createOverlaps(names) {
  const words = names.map(wordsOfGenre);
  const overlaps = Array(names.length).fill(null);
  const measure = code =>
    Float32Array.from(words, (otherWords, other) =>
      other === code
        ? 1
        : GENRE.sharedWordOverlap *
          Number(otherWords.some(word => words[code].includes(word))),
    );
  return code => (overlaps[code] ??= measure(code));
}

function nearestAnchors({ anchors, embeddings }, row) {
  const nearest = [];
  for (const anchor of anchors) {
    const cosine = embeddings.cosine(row, anchor);
    if (cosine > (nearest[soundVoters - 1]?.cosine ?? 0)) {
      const place = nearest.findLastIndex(other => other.cosine >= cosine) + 1;
      nearest.splice(place, 0, { anchor, cosine });
      nearest.length = Math.min(nearest.length, soundVoters);
    }
  }
  return nearest.map(({ anchor }) => anchor);
}

/** `[code, share]` pairs for an untagged track, voted by its artist's other tracks and by its neighbours in sound. */
function inferGenres(index, row) {
  const { tracks, genresOf, artists, projection } = index;
  const isTagged = other => genresOf(other).length > 0;
  const shares = new Map();
  function vote(voters, weight) {
    for (const [code] of voters.map(genresOf)) {
      shares.set(code, (shares.get(code) ?? 0) + weight);
    }
  }

  const artistRows = artists.rowsOf(tracks.artistId[row]);
  const byArtist = sampleOf(artistRows, artistVoters).filter(isTagged);
  const bySound = projection ? nearestAnchors(index, row).filter(isTagged) : [];
  const soundWeight = byArtist.length > 0 ? 1 - artistWeight : 1;
  vote(byArtist, artistWeight / byArtist.length);
  // Where most neighbours are untagged too, the few tagged ones do not decide.
  vote(bySound, soundWeight / Math.max(bySound.length, soundVoters / 2));
  return [...shares].sort(([, one], [, other]) => other - one);
}

/** How far each track belongs to each genre, by its tags or else by inference. Only the `albumIds` differ from `previous`. */
export async function assignGenres(index, albumIds, previous) {
  const { tracks, genres, genresOf, albums, rows } = index;
  const length = tracks.size * perTrack;
  const codes = arrayFrom(Uint16Array, length, previous?.codes);
  const shares = arrayFrom(Float32Array, length, previous?.shares);
  const mainGenre = arrayFrom(Uint16Array, tracks.size, previous?.mainGenre);
  const prevalence = new Float32Array(genres.names.length);
  const overlapsOf = previous?.overlapsOf ?? createOverlaps(genres.names);

  function assign(row, pairs) {
    mainGenre[row] = pairs[0]?.[1] >= GENRE.confidentShare ? pairs[0][0] : 0;
    for (let place = 0; place < perTrack; place++) {
      const at = row * perTrack + place;
      [codes[at], shares[at]] = pairs[place] ?? [0, 0];
    }
  }

  await forEachYielding(genres.names.length > 1 ? albumIds : [], albumId => {
    const inferred = {};
    return forEachYielding(albums.rowsOf(albumId), row =>
      assign(
        row,
        genresOf(row).length > 0
          ? genresOf(row).map(code => [code, 1])
          : (inferred[tracks.artistId[row]] ??= inferGenres(index, row)),
      ),
    );
  });
  for (let at = 0; at < length; at++) {
    prevalence[codes[at]] += shares[at] / rows.length;
  }

  return {
    codes,
    shares,
    overlapsOf,
    /** By row, the code of the first or likeliest genre, or 0. */
    mainGenre,
    ...groupRows(rows, mainGenre),
    /** From 0 to 1. A track of which nothing is known is as likely to belong as any other. */
    shareIn(row, code) {
      const first = row * perTrack;
      if (codes[first] === 0) {
        return prevalence[code];
      }
      const overlaps = overlapsOf(code);
      let sum = 0;
      for (let at = first; at < first + perTrack; at++) {
        sum += shares[at] * overlaps[codes[at]];
      }
      return Math.min(sum, 1);
    },
  };
}
