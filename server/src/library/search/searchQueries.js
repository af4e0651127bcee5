import sql, { raw } from 'sql-template-tag';
import { FIELD_BREAK } from '../../../../protocol/textKeys.js';
import { albumIsVisible } from '../albumQueries.js';
import { artistIsVisible } from '../artistQueries.js';
import { inOwnFolders } from '../totalsQueries.js';
import { trackIsVisible } from '../visibilityQueries.js';

// Bounds the work for a query that matches much of a huge library.
const MAX_RANKED_ROWS = sql`5000`;
const LAST_CHARACTER = '\u{10FFFF}';

const allWords = sql`search_words(search_text)`;
const nameWords = sql`search_words(split_part(search_text, given.field_break, 1))`;

// Behind the offset the words cannot sway the planner, which then plans only once.
const givenRow = ({ words, start, limit }) => sql`(
  select ${words.must}::tsquery as must, ${words.typed}::tsquery as typed,
    ${words.wholly}::tsquery as wholly, ${words.partly}::tsquery as partly,
    ${start}::text as start, ${start}::text || ${LAST_CHARACTER} as past_start,
    ${limit}::integer as most, ${FIELD_BREAK}::text as field_break
  offset 0)`;

/**
 * Names and sort names that begin with the query come first, straight from the sort
 * indexes. Only if they leave room are the other matches found and ranked.
 */
function bestIds(table, sortColumn, isVisible) {
  const rows = column =>
    sql`select id, search_text, ${raw(column)} as key from ${raw(table)} where ${isVisible}`;
  const beginningSo = column =>
    sql`(${rows(column)} and ${raw(column)} between given.start and given.past_start order by key, id limit given.most)`;
  return sql`array(
    with beginning as (
      select id, min(key) as key from (${beginningSo(sortColumn)} union all ${beginningSo('plain_sort')}) named
      where ${allWords} @@ case when key = given.start then given.must else given.typed end
      group by id order by key, id)
    select id from beginning
    union all
    (select id from (${rows(sortColumn)} and ${allWords} @@ given.must limit ${MAX_RANKED_ROWS}) found,
        -- The offset has the name's words worked out only once.
        lateral (select ${nameWords} as name offset 0) words
      where id not in (select id from beginning)
      order by
        case when name @@ given.wholly then 0 when name @@ given.typed then 1
          when ${allWords} @@ given.wholly then 2 else 3 end,
        name @@ given.partly desc, length(key), id
      limit given.most)
    limit given.most)`;
}

const bestTags = caller => sql`(
  select coalesce(json_agg(ranked order by place), '[]') from (
    select kind, name, composer, sum(tracks) as "trackCount", row_number() over (
      partition by kind order by bool_or(${nameWords} @@ given.wholly) desc, sum(tracks) desc, name
    ) as place
    from (
      select * from tag_totals where ${inOwnFolders(caller)} and ${allWords} @@ given.must
      limit ${MAX_RANKED_ROWS}
    ) found
    group by kind, name, composer
  ) ranked where place <= given.most)`;

/**
 * The ids of the best `tracks`, `albums` and `artists`, the best `tags` of each kind, and all `playlists`.
 * `words` is a word query, and `start` a sort key that the best names begin with, or null.
 */
export const findMatches = (db, caller, wanted) =>
  db.row(
    sql`
    select ${bestIds('tracks t', 'sort_title', trackIsVisible(caller))} as tracks,
      ${bestIds('albums al', 'sort_title', albumIsVisible(caller))} as albums,
      ${bestIds('artists ar', 'sort_name', artistIsVisible(caller))} as artists,
      ${bestTags(caller)} as tags, ${wanted.playlistNames(caller)} as playlists
    from ${givenRow(wanted)} given`,
    'search-matches',
  );

/** Every word that the caller's tracks are found by, with a line break round each. */
export async function findVocabulary(db, caller) {
  const { words } = await db.row(sql`
    select coalesce(string_agg(word || chr(10), ''), '') as words from (
      select distinct unnest(string_to_array(t.search_text, ' ')) as word
      from tracks t where ${trackIsVisible(caller)}
    ) known`);
  return `\n${words}`;
}
