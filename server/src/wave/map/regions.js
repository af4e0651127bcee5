import memoize from 'lodash/memoize.js';
import { intensityBand } from '../../../../protocol/waveFit.js';
import { genreKey } from '../../tags/genres.js';
import { wordsOfGenre } from '../survey/genreKinship.js';

const MOST_GENRE_REGIONS = 40;

// A region that is not a genre has no name; the app words it by its key.
const OTHER = { key: 'other', name: null };

export const areKin = (one, other) =>
  Boolean(one.name && other.name) &&
  wordsOfGenre(one.name).some(word => wordsOfGenre(other.name).includes(word));

function genreRegion({ genres }, code) {
  const name = genres.names[code];
  return { key: `genre:${genreKey(name)}`, name };
}

/** The genres that have a region: those already `drawn`, then the largest among `slots`. */
export function chooseGenreRegions(survey, slots, drawn) {
  const counts = new Map();
  for (const code of slots.map(survey.genres.leadOf).filter(Boolean)) {
    counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  const added = [...counts]
    .sort(([, one], [, other]) => other - one)
    .map(([code]) => genreRegion(survey.catalogue, code))
    .filter(region => !drawn.some(({ key }) => key === region.key));
  return [...drawn.filter(({ name }) => name), ...added].slice(
    0,
    MOST_GENRE_REGIONS,
  );
}

/** Gives a slot's `{ key, name }`: its genre, a kindred one, or for a track without one, its intensity. */
export function regionFinder({ catalogue, genres, feels }, genreRegions) {
  const regionOfGenre = memoize(code => {
    const own = genreRegion(catalogue, code);
    return (
      genreRegions.find(region => region.key === own.key) ??
      genreRegions.find(region => areKin(region, own)) ??
      OTHER
    );
  });
  return slot => {
    if (genres.leadOf(slot)) {
      return regionOfGenre(genres.leadOf(slot));
    }
    const { intensity } = feels.feelOf(slot);
    return intensity === null
      ? OTHER
      : { key: intensityBand(intensity), name: null };
  };
}
