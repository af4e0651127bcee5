import { genreKey } from '../../tags/genres.js';
import { groupBy } from '../../groupBy.js';
import { mostUsed } from '../names.js';
import { updateRows } from '../save/bulkQueries.js';
import { artistRow } from '../save/libraryRows.js';
import {
  countGenreSpellings,
  findDisputedArtists,
  respellGenres,
} from './spellingQueries.js';

/** Gives each artist the spelling that most of their tracks use. */
export async function settleArtistNames(db) {
  const disputed = await findDisputedArtists(db);
  const rows = disputed.map(({ id, key, spellings }) =>
    artistRow({ id, key, name: mostUsed(spellings) }),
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
