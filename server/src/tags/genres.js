import memoize from 'lodash/memoize.js';
import { genreKey } from '../../../protocol/genreKey.js';

const GENRES_PER_TRACK = 10;
const GENRE_MAX_CHARS = 60;
const MEANINGLESS =
  /^(other|unknown( genre)?|none|misc|genre|default|\P{L}*)$/iu;
// Two well-known names have a separator in them.
const LISTED_GENRE =
  /(?:folk, ?world,? (?:&|and) country|singer\/|[^;,|\\/；，、､／])+/gi;

const capitalised = genre =>
  genre === genre.toLowerCase()
    ? genre.replace(/(?<=^|[ &-])\p{L}/gu, letter => letter.toUpperCase())
    : genre;

const genresIn = memoize(text => {
  const genres = (text.match(LISTED_GENRE) ?? [])
    .map(genre => capitalised(genre.trim().replace(/^(&|and) /i, '')))
    .filter(
      genre => genre.length <= GENRE_MAX_CHARS && !MEANINGLESS.test(genre),
    );
  const keys = genres.length > 1 ? genres.map(genreKey) : genres;
  return genres
    .filter((_, index) => keys.indexOf(keys[index]) === index)
    .slice(0, GENRES_PER_TRACK);
});

/** The separate, meaningful genres in a track's genre tags. */
export const tidyGenres = values => genresIn(values.join(';'));
