import sql from 'sql-template-tag';
import { trackIsVisible } from '../../library/visibilityQueries.js';

const taggedTracks = caller => sql`
  tracks t where ${trackIsVisible(caller)} and (t.tag_rating > 0 or t.tag_play_count > 0)`;

export const countTaggedTracks = (db, caller) =>
  db.row(sql`select count(*)::integer as tracks from ${taggedTracks(caller)}`);

export const findTaggedTracks = (db, caller) =>
  db.rows(sql`
    select t.id, t.title, t.artist_name as artist, t.tag_rating as rating, t.tag_play_count as "playCount"
    from ${taggedTracks(caller)} order by t.id`);
