import { sampleOf } from '../chance.js';
import { judgeFeels } from './feels.js';
import { shareOutGenres } from './genreShares.js';
import { groupSlots } from './groups.js';
import { createLikeness } from './likeness.js';
import { fitSoundSpace } from './soundSpace.js';
import { placeInSoundSpace } from './soundVectors.js';

const ANCHOR_COUNT = 1500;
const EXTRA_GENRE_ANCHORS = 300;

/** Tracks that stand for the library's corners. Albums share them equally, so a box set weighs as one. */
function chooseAnchors(albums) {
  const chosen = sampleOf(albums.keys, ANCHOR_COUNT);
  const share = Math.min(3, Math.floor(ANCHOR_COUNT / chosen.length));
  return Int32Array.from(
    chosen.flatMap(albumId => sampleOf(albums.slotsOf(albumId), share)),
  );
}

/** A genre too small to have come up among the anchors can be wanted too. */
function withEveryGenre({ anchors, genres }) {
  const covered = new Set(anchors.map(genres.leadOf));
  const missing = sampleOf(
    genres.keys,
    EXTRA_GENRE_ANCHORS,
    code => !covered.has(code),
  );
  return Int32Array.of(
    ...anchors,
    ...missing.map(code => genres.slotsOf(code)[0]),
  );
}

/**
 * Works out what the wave needs to know of a library's available tracks, which
 * are its `slots`: how they sound, their genres, their feel, and how alike they are.
 */
export async function surveyCatalogue(catalogue) {
  const { size, available, analysed, albumId, artistId } = catalogue.tracks;
  const slots = new Int32Array(size)
    .map((_, slot) => slot)
    .filter(slot => available[slot]);
  const albums = groupSlots(slots, albumId);
  const artists = groupSlots(slots, artistId);
  const covered = available.slice(0, size);

  const survey = { catalogue, size, slots, albums, artists };
  survey.analysedCount = slots.reduce((sum, slot) => sum + analysed[slot], 0);
  survey.anchors = chooseAnchors(albums);
  survey.space = fitSoundSpace(catalogue, artists);
  survey.sound = await placeInSoundSpace(survey);
  survey.genres = await shareOutGenres(survey);
  survey.anchors = withEveryGenre(survey);
  survey.feels = await judgeFeels(survey);
  survey.likeness = createLikeness(survey);
  /** False for a track that was missing at the time, or came later. */
  survey.covers = slot => slot >= 0 && slot < size && covered[slot] === 1;
  survey.coversIds = ids => ids.map(catalogue.slotOf).every(survey.covers);
  return survey;
}
