import sql from 'sql-template-tag';
import { isOutOfReach } from '../save/libraryQueries.js';

/**
 * Pairs of whole rows: a track whose file is gone, and another in the same music
 * folder that is the same song, or its one later copy under other tags. A move to
 * another disk is a copy and then a deletion, so a fresh copy in another folder counts too.
 */
export const findSurvivingCopies = (tx, toleranceMs) =>
  tx.rows(sql`
    with lost as materialized (
      select t.* from tracks t where not t.available and not ${isOutOfReach}
    ), pairs as (
      select lost.id as lost_id, copy.id as copy_id
      from lost
      join tracks copy using (folder_id, sort_title, artist_id)
      join albums lost_album on lost_album.id = lost.album_id
      join albums copy_album on copy_album.id = copy.album_id
      where copy.available and copy_album.sort_title = lost_album.sort_title
        and abs(copy.duration_ms - lost.duration_ms) <= ${toleranceMs}
        and coalesce(copy.track_number = lost.track_number, true)
        and coalesce(copy.disc_number, 1) = coalesce(lost.disc_number, 1)
      union
      select min(id), max(id)
      from tracks join folder_scans using (folder_id)
      where split_part(audio_key, '-', 1) in (select split_part(audio_key, '-', 1) from lost)
      group by folder_id, first_scanned_at, split_part(audio_key, '-', 1)
      having count(*) = 2 and max(duration_ms) - min(duration_ms) <= ${toleranceMs}
        and max(added_at) > greatest(min(added_at), first_scanned_at)
      union
      select lost.id, copy.id
      from lost join tracks copy using (audio_key, sort_title)
      join folder_scans scan on scan.folder_id = copy.folder_id
      where copy.folder_id <> lost.folder_id and copy.id > lost.id
        and copy.added_at > scan.first_scanned_at and copy.added_at > now() - interval '1 day'
        and (select id from music_folders where kind = 'demo') not in (lost.folder_id, copy.folder_id)
    )
    select to_jsonb(lost) as lost, to_jsonb(copy) as survivor
    from pairs join lost on lost.id = lost_id join tracks copy on copy.id = copy_id and copy.available
    order by lost.id, copy.folder_id <> lost.folder_id, copy.lossless desc, copy.id`);

export const backdateAlbums = (tx, trackIds) =>
  tx.run(sql`
    update albums al set added_at = (select min(added_at) from tracks where album_id = al.id and available)
    where id in (select album_id from tracks where available and id = any(${trackIds}::bigint[]))`);
