import sql from 'sql-template-tag';
import { PARTY_IDLE_HOURS } from '../../../protocol/party.js';
import { isAtParty } from '../library/visibilityQueries.js';
import { positionNow } from './playbackQueries.js';

const hostColumns = sql`p.id, p.host_id as "hostId", p.host_session_id as "hostDeviceId"`;

export const findPartyOf = (db, caller) =>
  db.row(
    sql`
      select ${hostColumns} from parties p join party_people me on me.party_id = p.id
      where ${isAtParty(caller)}`,
    'party-of',
  );

/** Also locks it, so that changes to one party come one after another. */
export const touchPartyOf = (tx, caller) =>
  tx.row(sql`
    update parties p set changed_at = now() from party_people me
    where me.party_id = p.id and ${isAtParty(caller)}
    returning ${hostColumns}, me.admitted`);

/** A guest meets nobody else, so their party is theirs alone and they can join no other. */
export const findPartyToJoin = (db, caller, joinCode) =>
  db.row(sql`
    select p.id,
      exists (select from party_departures where party_id = p.id and user_id = ${caller.userId} and was_removed)
        as "wasRemoved"
    from parties p join users host on host.id = p.host_id
    where p.join_code = ${joinCode}
      and (host.id = ${caller.userId} or 'guest' not in (host.role, ${caller.role}))
    for key share of p`);

export const hasEnded = async (db, joinCode) =>
  Boolean(
    await db.row(sql`
      select 1 from ended_parties ended
      where join_code = ${joinCode} and not exists (select from parties where join_code = ended.join_code)`),
  );

/** Undefined where the code is taken. */
export const insertParty = (tx, { userId, sessionId }, joinCode) =>
  tx.row(sql`
    insert into parties (join_code, host_id, host_session_id) values (${joinCode}, ${userId}, ${sessionId})
    on conflict (join_code) do nothing returning id`);

/** The playing track waits at its place for the new device to take it up. */
export const moveParty = (tx, { userId, sessionId }) =>
  tx.row(sql`
    update parties p set host_session_id = ${sessionId}, changed_at = now(),
      position_ms = ${positionNow}, reported_at = now(),
      reported_state = case when host_session_id = ${sessionId} then reported_state else 'paused' end
    where host_id = ${userId} returning id`);

export const deleteParty = (tx, partyId) =>
  tx.run(sql`delete from parties where id = ${partyId}`);

export const deleteIdleParties = db =>
  db.run(sql`
    with forgotten as (delete from ended_parties where ended_at < now() - interval '30 days')
    delete from parties where changed_at < now() - ${PARTY_IDLE_HOURS} * interval '1 hour'`);

/** Takes a person out of any other party. */
export async function placePerson(tx, userId, partyId) {
  await tx.run(
    sql`delete from party_people where user_id = ${userId} and party_id <> ${partyId}`,
  );
  await tx.run(sql`
    insert into party_people (user_id, party_id) values (${userId}, ${partyId}) on conflict do nothing`);
}

/** Their waiting tracks and their votes go with them, and their departure is noted. */
export const takePersonOut = (tx, partyId, userId) =>
  tx.run(sql`
    with gone as (delete from party_people where party_id = ${partyId} and user_id = ${userId} returning *)
    insert into party_departures (party_id, user_id, pass_hash)
    select gone.party_id, u.id, s.token_hash
    from gone join users u on u.id = gone.user_id
    left join sessions s on s.user_id = u.id and u.role = 'visitor'
    on conflict do nothing`);

/** Keeps someone who has departed from coming back. */
export const noteRemoval = (tx, partyId, userId) =>
  tx.run(sql`
    update party_departures set was_removed = true where party_id = ${partyId} and user_id = ${userId}`);
