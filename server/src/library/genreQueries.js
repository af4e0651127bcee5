import sql from 'sql-template-tag';
import { numberKey, textKey } from './listQueries.js';
import { inOwnFolders } from './totalsQueries.js';

const byName = [
  textKey(sql`lower(normalize(g.name, nfd) collate "C")`),
  textKey(sql`g.name collate "C"`),
];

export const GENRE_ORDERS = {
  name: byName,
  size: [numberKey(sql`-g.tracks`), ...byName],
};

const genresOf = caller => sql`(
  select genre as name, sum(tracks)::integer as tracks
  from genre_totals where tracks > 0 and ${inOwnFolders(caller)} group by genre) g`;

export const genreList = (caller, { sort }) => ({
  id: sql`g.name`,
  from: genresOf(caller),
  conditions: [sql`true`],
  keys: GENRE_ORDERS[sort],
});

export const findGenres = (db, caller, names) =>
  db.rows(sql`
    select name, g.tracks as "trackCount"
    from unnest(${names}::text[]) with ordinality as wanted (name, place)
    join ${genresOf(caller)} using (name)
    order by wanted.place`);
