import sql from 'sql-template-tag';
import { PARTY_POLL_MS } from '../../../protocol/party.js';
import { trackIsPlayable } from '../library/visibilityQueries.js';

/** A host's device without a socket counts as there for this long after it asked. */
export const POLL_LAPSE_MS = 3 * PARTY_POLL_MS;

export const hostHasSocket = sql`exists (
  select from sockets where user_id = p.host_id and session_id = p.host_session_id)`;

const hostPolls = sql`coalesce(p.polled_at > now() - ${POLL_LAPSE_MS} * interval '1 millisecond', false)`;

/** One of HOST_STATES, for a party `p`. */
export const hostState = sql`
  case when ${hostHasSocket} or ${hostPolls} then p.reported_state else 'away' end`;

/** How far the playing track of a party `p` has got by now. */
export const positionNow = sql`(p.position_ms + case when p.reported_state = 'playing' then 1000 * extract(
  epoch from case when ${hostState} = 'away' then greatest(p.polled_at, p.reported_at) else now() end - p.reported_at
) else 0 end)::integer`;

export const notePoll = (db, partyId) =>
  db.run(sql`
    update parties p set polled_at = now() where id = ${partyId} and not ${hostHasSocket}`);

/** Without a `positionMs`, the track stays where it had got to. */
export const setState = (tx, partyId, { state, positionMs = null }) =>
  tx.run(sql`
    update parties p
    set reported_state = ${state}, position_ms = coalesce(${positionMs}, ${positionNow}), reported_at = now()
    where id = ${partyId}`);

/** Gives 0, and changes nothing, for a track that the host's device cannot play. */
export const setPlaying = (tx, caller, partyId, { trackId, entryId = null }) =>
  tx.run(sql`
    update parties party set playing_track_id = t.id, playing_entry_id = ${entryId}
    from tracks t
    where party.id = ${partyId} and t.id = ${trackId} and ${trackIsPlayable(caller)}`);
