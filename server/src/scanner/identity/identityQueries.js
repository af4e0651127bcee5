import sql, { empty } from 'sql-template-tag';
import { fetchInPages } from '../process/spoolQueries.js';

const fingerprint = sql`split_part(audio_key, '-', 1)`;
const title = sql`coalesce(plain_sort, sort_title)`;
const hasFile = sql`(t.available or t.spare)`;

// A track under a directory that could not be listed may well still be there.
const isOutOfReach = sql`exists (
  select from scan_problems p
  where p.directory_id is null and p.folder_id = t.folder_id and starts_with(t.path, p.path || '/'))`;

const knownTracks = (
  condition,
  { also = empty, first = sql`t.available` } = {},
) => sql`
  select t.id, t.folder_id as "folderId", f.kind = 'demo' as "isDemo", t.directory_id as "directoryId",
    t.path, t.available, t.audio_key as "audioKey", ${fingerprint} as fingerprint, t.duration_ms as "durationMs",
    t.start_second as "startSecond",
    t.title, t.artist_name as "artistName", t.disc_number as disc, t.track_number as number, t.untagged,
    (extract(epoch from t.added_at) * 1000)::float8 as "addedMs", t.modified_ms::float8 as "modifiedMs",
    t.added_at > scan.first_scanned_at as "cameAfterFirstScan",
    t.spare as "isSpare", t.artwork_id as "artworkId", t.album_id as "albumId", al.title as "albumTitle" ${also}
  from tracks t
  join albums al on al.id = t.album_id
  join music_folders f on f.id = t.folder_id
  left join folder_scans scan on scan.folder_id = f.id
  where ${condition}
  order by ${first} desc, t.id`;

const mergesOfTrack = sql`merges m where m.kind = 'track' and m.from_id = t.id`;

const candidates = condition =>
  knownTracks(sql`${condition} and not ${isOutOfReach}`, {
    also: sql`, (
      select ${fingerprint} from tracks where id = (select to_id from ${mergesOfTrack} limit 1)
    ) as "heirFingerprint"`,
  });

const liesIn = directoryIds =>
  sql`(t.directory_id = any(${directoryIds}::bigint[]))`;

/** The tracks of these directories that a file could turn out to be. */
export const findDirectoryTracks = (db, directoryIds) =>
  db.rows(candidates(liesIn(directoryIds)));

/** The others, in pages: those that were gone already, and those of the directories that are gone now. */
export const findGoneTracks = (connection, { goneIds, changedIds }) =>
  fetchInPages(
    connection,
    candidates(
      sql`(not ${hasFile} or ${liesIn(goneIds)}) and ${liesIn(changedIds)} is not true`,
    ),
  );

const isLost = sql`not t.available and not exists (select from ${mergesOfTrack})`;
const sharesSound = sql`, count(*) over (partition by t.folder_id, ${fingerprint}) > 1 as "sharesSound"`;

/** Pages of the tracks that are gone and have no successor. */
export const findLostTracks = connection =>
  fetchInPages(
    connection,
    knownTracks(sql`${isLost} and not ${isOutOfReach}`, { also: sharesSound }),
  );

/** Pages of the tracks that share a sound or a title with a lost one, lossless ones first. */
export const findPossibleSuccessors = connection =>
  fetchInPages(
    connection,
    knownTracks(
      sql`t.available and t.id in (
        select id from tracks where ${fingerprint} in (select ${fingerprint} from tracks t where ${isLost})
        union select id from tracks where ${title} in (select ${title} from tracks t where ${isLost}))`,
      { also: sharesSound, first: sql`t.lossless` },
    ),
  );

/** Each album that is gone, with the one that holds the history of most of its tracks. */
export const findAlbumSuccessors = db =>
  db.rows(sql`
    select al.id as "fromId", heir.album_id as "toId"
    from merges m
    join tracks lost on lost.id = m.from_id
    join albums al on al.id = lost.album_id and not al.available
    join tracks heir on heir.id = m.to_id and heir.available
    where m.kind = 'track' and not exists (select from merges where kind = 'album' and from_id = al.id)
    group by 1, 2 having 2 * count(distinct lost.id) > (select count(*) from tracks where album_id = al.id)`);

export const findAlbumTracks = (tx, albumIds) =>
  tx.rows(
    knownTracks(sql`${hasFile} and t.album_id = any(${albumIds}::bigint[])`),
  );

/** For each of `ids`, the row that it would be with the file of its counterpart in `otherIds`. */
export async function findRowsWithOtherFile(tx, ids, otherIds) {
  const rows = await tx.rows(sql`
    select to_jsonb(other) || jsonb_build_object('id', t.id, 'added_at', t.added_at) as track
    from unnest(${ids}::bigint[], ${otherIds}::bigint[]) as pair (id, other_id)
    join tracks t using (id) join tracks other on other.id = other_id`);
  return rows.map(({ track }) => track);
}

/** For tracks about to take another file: leaves each old file a merged track of its own, to return to. */
export const rememberFiles = (tx, ids) =>
  tx.run(sql`
    with merged as (
      insert into merges (kind, from_id, to_id, swapped)
      select 'track', nextval('tracks_id_seq'), unnest, true from unnest(${ids}::bigint[])
      returning from_id, to_id)
    insert into tracks
    select old.* from merged join tracks t on t.id = to_id,
      jsonb_populate_record(t, jsonb_build_object(
        'id', from_id, 'available', false, 'spare', false, 'artwork_id', null)) old`);

// Gathered first, since no row can be put back until its counterpart is out.
export const swapAnalyses = (tx, ids, otherIds) =>
  tx.run(sql`
    with taken as (
      delete from track_analysis a using unnest(${ids}::bigint[], ${otherIds}::bigint[]) as pair (id, other_id)
      where a.track_id = pair.id
      returning to_jsonb(a) || jsonb_build_object('track_id', other_id, 'changed_in', pg_current_xact_id()) as moved)
    insert into track_analysis
    select * from jsonb_populate_recordset(null::track_analysis, (select jsonb_agg(moved) from taken))
    on conflict do nothing`);

export const backdateAlbums = (tx, trackIds) =>
  tx.run(sql`
    update albums al set added_at = (select min(added_at) from tracks where album_id = al.id and available)
    where id in (select album_id from tracks where available and id = any(${trackIds}::bigint[]))`);

/** What is cached of a track's history, such as taste models, lasts until its row changes. */
export const touchTracks = (tx, ids) =>
  tx.run(
    sql`update tracks set changed_in = default where id = any(${ids}::bigint[])`,
  );

/** Tracks that swap files seem to change album, but no album or artist was split, joined or renamed. */
export const forgetOwnRegroupings = tx =>
  tx.run(sql`delete from regroupings where xmin = pg_current_xact_id()::xid`);
