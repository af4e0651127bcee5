import { genreKey } from '../../../../protocol/genreKey.js';
import { groupBy } from '../../groupBy.js';
import { mostUsed } from '../names.js';
import { updateRows } from '../save/bulkQueries.js';
import { artistRow } from '../save/libraryRows.js';
import {
  countGenreSpellings,
  findDisputedArtists,
  respellGenres,
} from './spellingQueries.js';

function mostUsedAs(field, spellings) {
  const counts = new Map();
  for (const { [field]: value, uses } of spellings.filter(
    each => each[field],
  )) {
    counts.set(value, (counts.get(value) ?? 0) + uses);
  }
  return mostUsed(counts);
}

/** Gives each artist the spelling and the sort name that most of their tracks use. */
export async function settleArtistNames(db) {
  const disputed = await findDisputedArtists(db);
  const rows = disputed.map(({ id, mbid, spellings }) =>
    artistRow({
      id,
      mbid,
      name: mostUsedAs('name', spellings),
      sortTag: mostUsedAs('sortTag', spellings),
    }),
  );
  await updateRows(db, 'artists', rows);
}

/** Leaves one spelling of each genre: the one that most tracks use. */
export async function settleGenres(db) {
  const counted = await countGenreSpellings(db);
  const from = [];
  const to = [];
  for (const alike of groupBy(counted, row => genreKey(row.genre)).values()) {
    const best = mostUsed(alike.map(({ genre, uses }) => [genre, uses]));
    for (const { genre } of alike.filter(row => row.genre !== best)) {
      from.push(genre);
      to.push(best);
    }
  }
  if (from.length > 0) {
    await respellGenres(db, { from, to });
  }
}
