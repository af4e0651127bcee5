import sql, { raw } from 'sql-template-tag';
import { FIELD_BREAK } from '../../../../protocol/textKeys.js';
import { albumIsVisible } from '../albumQueries.js';
import { artistIsVisible } from '../artistQueries.js';
import { trackIsVisible } from '../visibilityQueries.js';

// Bounds the work for a query that matches much of a huge library.
const MAX_RANKED_ROWS = sql`5000`;

/**
 * Names that begin with the query come first, straight from the sort index.
 * Only if they leave room are the other matches found and ranked.
 */
function bestIds({ table, sortColumn, isVisible }, { words, start, limit }) {
  const name = raw(sortColumn);
  const allWords = sql`search_words(search_text)`;
  const nameWords = sql`search_words(split_part(search_text, ${FIELD_BREAK}, 1))`;
  // Behind a subquery the words cannot sway the planner, which then plans only once.
  const [must, wholly, partly] = [words.must, words.wholly, words.partly].map(
    query => sql`(select ${query}::tsquery)`,
  );
  const rows = sql`select id, search_text, ${name} from ${raw(table)} where ${isVisible}`;
  const most = sql`(select ${limit}::integer)`;
  return sql`array(
    with beginning as (
      select id from (${rows} and ${name} >= (select ${start}::text) order by ${name}, id limit ${most}) following
      where starts_with(${name}, ${start}) and ${allWords} @@ ${must})
    select id from beginning
    union all
    (select id from (${rows} and ${allWords} @@ ${must} limit ${MAX_RANKED_ROWS}) found
      where id not in (select id from beginning)
      order by
        case when ${nameWords} @@ ${wholly} then 0 when ${nameWords} @@ ${must} then 1
          when ${allWords} @@ ${wholly} then 2 else 3 end,
        ${nameWords} @@ ${partly} desc, length(${name}), id
      limit ${most})
    limit ${most})`;
}

/**
 * The ids of the best `tracks`, `albums` and `artists`. `words` is a word query,
 * and `start` a sort key that the best names begin with, or null.
 */
export function findMatches(db, caller, wanted) {
  const best = (table, sortColumn, isVisible) =>
    bestIds({ table, sortColumn, isVisible: isVisible(caller) }, wanted);
  return db.row(
    sql`
    select ${best('tracks t', 'sort_title', trackIsVisible)} as tracks,
      ${best('albums al', 'sort_title', albumIsVisible)} as albums,
      ${best('artists ar', 'sort_name', artistIsVisible)} as artists`,
    'search-matches',
  );
}

/** Every word that the caller's tracks are found by, with a line break round each. */
export async function findVocabulary(db, caller) {
  const { words } = await db.row(sql`
    select coalesce(string_agg(word || chr(10), ''), '') as words from (
      select distinct unnest(string_to_array(t.search_text, ' ')) as word
      from tracks t where ${trackIsVisible(caller)}
    ) known`);
  return `\n${words}`;
}
