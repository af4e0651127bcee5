import memoize from 'lodash/memoize.js';
import { intensityBand } from '../../../../protocol/waveFit.js';
import { genreKey } from '../../../../protocol/genreKey.js';
import { wordsOfGenre } from '../index/genres.js';
import { MAP } from '../parameters.js';

// A region that is not a genre has no name; the app words it by its key.
const OTHER = { key: 'other', name: null };

export const areRelated = (one, other) =>
  wordsOfGenre(one.name).some(word => wordsOfGenre(other.name).includes(word));

function genreRegion({ genres }, code) {
  const name = genres.names[code];
  return { key: `genre:${genreKey(name)}`, name };
}

/** The genres that have a region: those already `placed`, then the largest in the `sample`. */
function chooseGenreRegions(index, sample, placed) {
  const counts = new Map();
  const codes = sample.map(row => index.membership.mainGenre[row]);
  for (const code of codes.filter(Boolean)) {
    counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  const added = [...counts]
    .sort(([, one], [, other]) => other - one)
    .map(([code]) => genreRegion(index, code))
    .filter(region => !placed.some(({ key }) => key === region.key));
  const named = placed.filter(({ name }) => name);
  return [...named, ...added].slice(0, MAP.maxGenres);
}

/** Gives a row's `{ key, name }`: its genre, a related one, or for a track without one, its intensity. */
export function regionFinder(index, sample, placed) {
  const { mainGenre } = index.membership;
  const genreRegions = chooseGenreRegions(index, sample, placed);
  const regionOfGenre = memoize(code => {
    const own = genreRegion(index, code);
    return (
      genreRegions.find(region => region.key === own.key) ??
      genreRegions.find(region => areRelated(region, own)) ??
      OTHER
    );
  });
  return row => {
    if (mainGenre[row]) {
      return regionOfGenre(mainGenre[row]);
    }
    const { intensity } = index.feels.feelOf(row);
    return intensity === null
      ? OTHER
      : { key: intensityBand(intensity), name: null };
  };
}
