import sql from 'sql-template-tag';
import { wantedIds } from '../library/listQueries.js';
import { trackIsVisible } from '../library/visibilityQueries.js';
import { shownTrack, shownTrackJoins } from './viewQueries.js';

// Bounds the work in a huge library.
const NEWEST_TRACKS = 2000;

/** The caller with the folders that they may add from. Anywhere else a visitor has none. */
export const withPartyFolders = async (db, caller) => ({
  ...caller,
  ...(await db.row(
    sql`
      select array(
        select f.id from party_folder_access a join music_folders f on f.id = a.folder_id
        where a.user_id = ${caller.userId} and f.in_use order by f.id) as "folderIds"`,
    'party-folders',
  )),
});

/** The caller's latest likes, and then the opening track of each of the newest albums. */
export async function findIdeas(db, caller, limit) {
  const { ids } = await db.row(sql`
    select array(
      select t.id from likes join tracks t on t.id = track_id
      where user_id = ${caller.userId} and liked and ${trackIsVisible(caller)}
      order by at desc, t.id limit ${limit}
    ) || array(
      select (array_agg(id order by position))[1] from (
        select t.id, t.album_id, t.position, t.added_at from tracks t
        where ${trackIsVisible(caller)} and not t.spoken
        order by newest_first(t.added_at), t.album_id limit ${NEWEST_TRACKS}
      ) newest group by album_id order by max(added_at) desc, album_id limit ${limit}
    ) as ids`);
  return [...new Set(ids)].slice(0, limit);
}

export async function findShownTracks(db, ids) {
  const rows = await db.rows(sql`
    select ${shownTrack} as track
    from ${wantedIds(ids)}
    join tracks t on t.id = wanted.id ${shownTrackJoins} order by place`);
  return rows.map(({ track }) => track);
}
