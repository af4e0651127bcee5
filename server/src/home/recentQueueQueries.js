import sql from 'sql-template-tag';
import { wantedIds } from '../library/listQueries.js';
import { mosaicOfTracks } from '../library/mosaicQueries.js';
import { trackIsVisible } from '../library/visibilityQueries.js';

const ownRecents = ({ userId, sessionId }) => sql`
  select r.kind, r.id, r.at, r.place, s.device_name as "deviceName"
  from recent_queues r left join sessions s on s.id = r.session_id and s.id <> ${sessionId}
  where r.user_id = ${userId} and r.place is not null`;

export const findRecents = (db, caller) =>
  db.rows(sql`${ownRecents(caller)} order by r.at desc, r.kind, r.id`);

export const findRecentQueue = (db, caller, id) =>
  db.row(sql`${ownRecents(caller)} and r.kind = 'queue' and r.id = ${id}`);

/** Gives 0 for old news. At the same instant, a removal wins. */
export const upsertRecent = (db, caller, { kind, id, at, place }) =>
  db.run(sql`
    insert into recent_queues as held (user_id, kind, id, at, session_id, place)
    values (${caller.userId}, ${kind}, ${id}, ${at}, ${caller.sessionId}, ${place})
    on conflict (user_id, kind, id) do update
    set at = excluded.at, session_id = excluded.session_id, place = excluded.place
    where (excluded.at, excluded.place is null) > (held.at, held.place is null)`);

/** Keeps the newest `count` that have a place, and as many that have none. */
export const deleteOlderRecents = (db, { userId }, count) =>
  db.run(sql`
    delete from recent_queues where user_id = ${userId} and (kind, id) in (
      select kind, id from (
        select kind, id, row_number() over (partition by place is null order by at desc) as age
        from recent_queues where user_id = ${userId}
      ) ranked where age > ${count})`);

/** Those of `ids` that the caller can play, in order, and a few of their covers. */
export const findQueued = (db, caller, ids) =>
  db.row(sql`
    select ${mosaicOfTracks(caller, sql`t.id = any(${ids}::bigint[])`)} as artworks, array(
      select t.id::text from ${wantedIds(ids)} join tracks t using (id)
      where ${trackIsVisible(caller)} order by wanted.place) as "trackIds"`);

export const findAlbumTrackIds = (db, caller, albumIds) =>
  db.rows(sql`
    select t.album_id as id, array_agg(t.id::text order by t.position, t.id) as "trackIds"
    from tracks t where t.album_id = any(${albumIds}::bigint[]) and ${trackIsVisible(caller)}
    group by t.album_id`);
