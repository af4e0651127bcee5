import { sampleOf } from '../chance.js';
import { forEachGently } from '../gently.js';
import { createGenreKinship } from './genreKinship.js';
import { groupSlots } from './groups.js';

const GENRES_KEPT = 3;
const SOUND_VOTERS = 16;
const ARTIST_VOTERS = 48;
const ARTIST_WEIGHT = 0.7;
// From this share up, a guessed genre counts as the track's own.
const CONFIDENT_SHARE = 0.35;

/** The anchors that sound most like a track. */
function nearestAnchors({ anchors, sound }, slot) {
  const nearest = [];
  for (const anchor of anchors) {
    const alike = sound.alike(slot, anchor);
    if (alike > (nearest[SOUND_VOTERS - 1]?.alike ?? 0)) {
      const place = nearest.findLastIndex(other => other.alike >= alike) + 1;
      nearest.splice(place, 0, { anchor, alike });
      nearest.length = Math.min(nearest.length, SOUND_VOTERS);
    }
  }
  return nearest.map(({ anchor }) => anchor);
}

/** `[code, share]` pairs for an untagged track, voted by its artist's other tracks and by those that sound like it. */
function guessGenres(survey, slot) {
  const { tracks, genresOf } = survey.catalogue;
  const isTagged = other => genresOf(other).length > 0;
  const shares = new Map();
  function vote(voters, weight) {
    for (const [code] of voters.map(genresOf)) {
      shares.set(code, (shares.get(code) ?? 0) + weight);
    }
  }

  const artistSlots = survey.artists.slotsOf(tracks.artistId[slot]);
  const byArtist = sampleOf(artistSlots, ARTIST_VOTERS).filter(isTagged);
  const bySound = survey.space
    ? nearestAnchors(survey, slot).filter(isTagged)
    : [];
  const soundWeight = byArtist.length > 0 ? 1 - ARTIST_WEIGHT : 1;
  vote(byArtist, ARTIST_WEIGHT / byArtist.length);
  // Where most neighbours are untagged too, the few tagged ones do not decide.
  vote(bySound, soundWeight / Math.max(bySound.length, SOUND_VOTERS / 2));
  return [...shares].sort(([, one], [, other]) => other - one);
}

/** How far each track belongs to each genre, by its tags or else by a guess. */
export async function shareOutGenres(survey) {
  const { catalogue, size, albums, slots } = survey;
  const { tracks, genres, genresOf } = catalogue;
  const names = [...genres.names];
  const codes = new Uint16Array(size * GENRES_KEPT);
  const shares = new Float32Array(size * GENRES_KEPT);
  const leads = new Uint16Array(size);
  const prevalence = new Float32Array(names.length);
  const kinshipWith = createGenreKinship(names);

  function assign(slot, pairs) {
    // A genre that a scan brought in meanwhile waits for the next survey.
    const known = pairs.filter(([code]) => code < names.length);
    leads[slot] = known[0]?.[1] >= CONFIDENT_SHARE ? known[0][0] : 0;
    known.slice(0, GENRES_KEPT).forEach(([code, share], place) => {
      codes[slot * GENRES_KEPT + place] = code;
      shares[slot * GENRES_KEPT + place] = share;
      prevalence[code] += share / slots.length;
    });
  }

  await forEachGently(names.length > 1 ? albums.keys : [], albumId => {
    const guesses = new Map();
    return forEachGently(albums.slotsOf(albumId), slot => {
      const tagged = genresOf(slot).map(code => [code, 1]);
      const artistId = tracks.artistId[slot];
      if (tagged.length === 0 && !guesses.has(artistId)) {
        guesses.set(artistId, guessGenres(survey, slot));
      }
      assign(slot, tagged.length > 0 ? tagged : guesses.get(artistId));
    });
  });

  return {
    /** The code of a track's first or likeliest genre, or 0. */
    leadOf: slot => leads[slot],
    ...groupSlots(slots, leads),
    /** From 0 to 1. A track of which nothing is known is as likely to belong as any other. */
    belonging(slot, code) {
      const first = slot * GENRES_KEPT;
      if (codes[first] === 0) {
        return prevalence[code];
      }
      const kinship = kinshipWith(code);
      let sum = 0;
      for (let at = first; at < first + GENRES_KEPT; at++) {
        sum += shares[at] * kinship[codes[at]];
      }
      return Math.min(sum, 1);
    },
  };
}
