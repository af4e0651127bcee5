import sql from 'sql-template-tag';
import { trackIsVisible } from '../../library/visibilityQueries.js';

export const deleteQueue = (db, { userId }) =>
  db.run(sql`delete from saved_queues where user_id = ${userId}`);

/** Apps save the same queue every few seconds, so only entries that differ are written. */
export async function saveQueue(
  tx,
  caller,
  { trackIds, place, positionMs, changedBy },
) {
  const { userId } = caller;
  const wanted = sql`(
    select id, number - 1 as place from unnest(${trackIds}::bigint[]) with ordinality as given (id, number)) wanted`;
  await tx.run(sql`
    insert into saved_queues (user_id, place, position_ms, changed_by)
    values (${userId}, ${place}, ${positionMs}, ${changedBy})
    on conflict (user_id) do update
    set place = excluded.place, position_ms = excluded.position_ms, changed_by = excluded.changed_by, changed_at = now()`);
  await tx.run(sql`
    delete from saved_queue_entries
    where user_id = ${userId} and (track_id, place) not in (select id, place from ${wanted})`);
  await tx.run(sql`
    insert into saved_queue_entries (user_id, place, track_id)
    select ${userId}::uuid, wanted.place, t.id from ${wanted} join tracks t using (id) where ${trackIsVisible(caller)}
    on conflict do nothing`);
}

/** The saved queue, with the `{ place, trackId }` of the `entries` that the caller can still see. */
export const findQueue = (db, caller) =>
  db.row(sql`
    select q.place, q.position_ms as "positionMs", q.changed_at as "changedAt", q.changed_by as "changedBy",
      json_agg(json_build_object('place', e.place, 'trackId', t.id::text) order by e.place) as entries
    from saved_queues q join saved_queue_entries e using (user_id) join tracks t on t.id = e.track_id
    where q.user_id = ${caller.userId} and ${trackIsVisible(caller)}
    group by q.user_id`);
