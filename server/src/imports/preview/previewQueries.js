import sql from 'sql-template-tag';
import { pagesOf } from '../../database/pageQueries.js';

const tracksThatAre = verdict =>
  sql`count(*) filter (where subject = 'track' and verdict = ${verdict})`;

/** Counts the verdicts, and what the items that are taken bring. */
export const saveSummary = (tx, id, { source, notes, waveChoices } = {}) =>
  tx.run(sql`
    update imports set source = coalesce(${source}, source), notes = coalesce(${JSON.stringify(notes)}, notes),
      wave_choices = coalesce(${JSON.stringify(waveChoices)}, wave_choices),
      (matched, unsure, missing, same_length, plays, likes, ratings) = (
        select ${tracksThatAre('matched')}, ${tracksThatAre('unsure')}, ${tracksThatAre('missing')},
          count(*) filter (where verdict = 'unsure' and same_length),
          coalesce(sum(plays) filter (where taken), 0),
          count(marks -> 'liked') filter (where taken), count(marks -> 'rating') filter (where taken)
        from import_items where import_id = ${id}),
      playlists = (select count(*) from import_playlists where import_id = ${id})
    where id = ${id}`);

/** PostgreSQL would go on planning for an import with no items. */
export const sampleItems = tx =>
  tx.run(sql`analyze import_items (import_id, track_id, taken)`);

const itemColumns = sql`
  title, artist, album, path, duration_ms as "durationMs", plays,
  marks -> 'liked' is not null as liked, (marks -> 'rating' ->> 'value')::integer as rating`;

/** Most played first. */
export const findItems = (db, id, { verdict, offset, limit }) =>
  db.rows(sql`
    select number::text as id, ${itemColumns}, doubt, same_length as "sameLength", taken, track_id as "trackId"
    from import_items where import_id = ${id} and verdict = ${verdict} and subject = 'track'
    order by plays desc, number offset ${offset} limit ${limit}`);

/** All that an import leaves behind, albums and artists too, a page at a time. */
export const findItemsLeft = (db, id, verdicts) =>
  pagesOf(db, {
    select: sql`subject, ${itemColumns}`,
    from: sql`import_items`,
    where: sql`import_id = ${id} and not taken and verdict = any(${verdicts})`,
    keys: [sql`number`],
  });
