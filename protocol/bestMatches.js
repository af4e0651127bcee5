import sortBy from 'lodash/sortBy.js';
import {
  searchTerms,
  searchText,
  sortKey,
  withoutArticle,
} from './textKeys.js';

const nameOf = item => item.title ?? item.name;

/** Searches a list in memory by the words of its names, as the server searches its library. */
export function bestMatches(items, query, wordsOf = searchText) {
  const terms = withoutArticle(searchTerms(query));
  function holdsAll(...names) {
    const known = names.map(name => ` ${wordsOf(name)}`).join('');
    const begins = word => known.includes(` ${word}`);
    return terms.every(
      ({ words, joined }) => words.every(begins) || (joined && begins(joined)),
    );
  }
  return sortBy(
    items.filter(
      item =>
        terms.length > 0 &&
        holdsAll(
          nameOf(item),
          item.artistName,
          item.albumTitle,
          item.albumArtistName,
          ...(item.genres ?? []),
        ),
    ),
    item => !sortKey(nameOf(item)).startsWith(sortKey(query)),
    item => !holdsAll(nameOf(item)),
  );
}
