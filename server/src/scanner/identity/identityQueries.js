import sql from 'sql-template-tag';

const fingerprint = sql`split_part(audio_key, '-', 1)`;

// A track under a directory that could not be listed may well still be there.
const isOutOfReach = sql`exists (
  select from scan_problems p
  where p.directory_id is null and p.folder_id = t.folder_id and starts_with(t.path, p.path || '/'))`;

const knownTracks = (condition, first = sql`t.available`) => sql`
  select t.id, t.folder_id as "folderId", f.kind = 'demo' as "isDemo", t.directory_id as "directoryId",
    t.path, t.available, t.audio_key as "audioKey", ${fingerprint} as fingerprint, t.duration_ms as "durationMs",
    t.title, t.artist_name as "artistName", t.disc_number as disc, t.track_number as number, t.untagged,
    (extract(epoch from t.added_at) * 1000)::float8 as "addedMs",
    t.added_at > scan.first_scanned_at as "cameAfterFirstScan",
    t.album_id as "albumId", al.title as "albumTitle"
  from tracks t
  join albums al on al.id = t.album_id
  join music_folders f on f.id = t.folder_id
  left join folder_scans scan on scan.folder_id = f.id
  where ${condition}
  order by ${first} desc, t.id`;

/** The tracks that a file could turn out to be: those that are gone, and those of these directories. */
export const findCandidateTracks = (db, directoryIds = []) =>
  db.rows(
    knownTracks(
      sql`(not t.available or t.directory_id = any(${directoryIds}::bigint[])) and not ${isOutOfReach}`,
    ),
  );

/** The tracks that share a sound or a title with one that is gone, lossless ones first. */
export const findPossibleSuccessors = tx =>
  tx.rows(
    knownTracks(
      sql`t.available and t.id in (
        select id from tracks where ${fingerprint} in (select ${fingerprint} from tracks where not available)
        union select id from tracks where sort_title in (select sort_title from tracks where not available))`,
      sql`t.lossless`,
    ),
  );

export const findAlbumTracks = (tx, albumIds) =>
  tx.rows(
    knownTracks(sql`t.available and t.album_id = any(${albumIds}::bigint[])`),
  );

/** For each of `ids`, the row that it would be with the file of its counterpart in `otherIds`. */
export async function findRowsWithOtherFile(tx, ids, otherIds) {
  const rows = await tx.rows(sql`
    select to_jsonb(other) - 'former_paths' || jsonb_build_object('id', t.id, 'added_at', t.added_at) as track
    from unnest(${ids}::bigint[], ${otherIds}::bigint[]) as pair (id, other_id)
    join tracks t using (id) join tracks other on other.id = other_id`);
  return rows.map(({ track }) => track);
}

export const backdateAlbums = (tx, trackIds) =>
  tx.run(sql`
    update albums al set added_at = (select min(added_at) from tracks where album_id = al.id and available)
    where id in (select album_id from tracks where available and id = any(${trackIds}::bigint[]))`);
