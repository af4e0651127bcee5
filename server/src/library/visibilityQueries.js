import sql from 'sql-template-tag';

/** True for a track `t` that exists and lies in one of the caller's folders. */
export const trackIsVisible = caller =>
  sql`(t.available and t.folder_id = any(${caller.folderIds}::bigint[]))`;

/** True for a track `t` in a folder that the user was given, even while its file or the whole folder is away. */
export const trackIsGiven = ({ userId }) =>
  sql`t.folder_id = any(array(select folder_id from folder_access where user_id = ${userId}))`;

/** True for a track `t` that the caller can see or once could, so that their own records of it reveal nothing. */
export const trackWasVisible = caller => sql`
  (${trackIsGiven(caller)} or exists (
    select from once_visible_tracks seen where seen.user_id = ${caller.userId} and seen.track_id = t.id))`;

/** True for the caller's row `me` at a party `p`. A TV has no part in one that its owner only visits. */
export const isAtParty = ({ userId, sharedScreen }) => sql`
  me.user_id = ${userId} and (p.host_id = me.user_id or not ${sharedScreen})`;

/** True for a track `t` that the caller can see, or that was added to the party that this device hosts. */
export const trackIsPlayable = caller => sql`
  (${trackIsVisible(caller)} or exists (
    select from parties p join playable_party_entries e on e.party_id = p.id
    where p.host_session_id = ${caller.sessionId} and e.track_id = t.id))`;

/** The ids of the tracks that the screen of the caller's party shows to the room. */
const idsShownAtParty = caller => sql`
  select shown.track_id from party_people me
  join parties p on p.id = me.party_id
  join lateral (
    select track_id from playable_party_entries where party_id = p.id
    union all
    select p.playing_track_id
  ) shown on true
  where ${isAtParty(caller)} and me.admitted`;

/** True for a track `t` that the caller can see, in their library or on their party's screen. */
export const trackIsShown = caller =>
  sql`(${trackIsVisible(caller)} or t.id in (${idsShownAtParty(caller)}))`;

/** True for a cover `art` on the screen of the caller's party, or in a folder that they may add from. */
export const coverIsAtParty = caller => sql`(
  art.folder_id in (select folder_id from party_folder_access where user_id = ${caller.userId})
  or exists (
    select from tracks join albums on albums.id = tracks.album_id
    where tracks.id = any(array(${idsShownAtParty(caller)})) and art.id in (tracks.artwork_id, albums.artwork_id)))`;
