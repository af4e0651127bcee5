import sql from 'sql-template-tag';

export const countWaiting = (tx, partyId, { userId, trackId }) =>
  tx.row(sql`
    select count(*)::int as "all", (count(*) filter (where user_id = ${userId}))::int as own,
      bool_or(track_id = ${trackId}) as "hasTrack"
    from playable_party_entries where party_id = ${partyId} and turn is null`);

export const insertEntry = (tx, partyId, { userId, trackId }) =>
  tx.run(sql`
    insert into party_entries (party_id, user_id, track_id) values (${partyId}, ${userId}, ${trackId})`);

export const findUnplayedEntry = (tx, partyId, entryId) =>
  tx.row(sql`
    select user_id as "userId", track_id as "trackId", removed_by as "removedBy"
    from party_entries where id = ${entryId} and party_id = ${partyId} and turn is null`);

export const setRemovedBy = (tx, entryId, userId) =>
  tx.run(
    sql`update party_entries set removed_by = ${userId} where id = ${entryId}`,
  );

/** A vote that comes after its track has left the queue changes nothing. */
export const insertVote = (tx, partyId, { userId, entryId }) =>
  tx.run(sql`
    insert into party_votes (entry_id, user_id)
    select id, ${userId} from party_entries where id = ${entryId} and party_id = ${partyId} and turn is null
    on conflict do nothing`);

export const deleteVote = (tx, { userId, entryId }) =>
  tx.run(
    sql`delete from party_votes where entry_id = ${entryId} and user_id = ${userId}`,
  );

export const markPlayed = (tx, partyId, entryIds) =>
  tx.run(sql`
    update party_entries e
    set turn = played.place + (select coalesce(max(turn), 0) from party_entries where party_id = ${partyId})
    from unnest(${entryIds}::bigint[]) with ordinality as played (id, place)
    where e.id = played.id and e.party_id = ${partyId} and e.turn is null and e.removed_by is null`);
