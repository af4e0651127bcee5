import sql from 'sql-template-tag';
import { albumIsVisible } from '../../library/albumQueries.js';
import { artistIsVisible } from '../../library/artistQueries.js';
import { readableTrackPath } from '../../library/trackQueries.js';
import { trackIsVisible } from '../../library/visibilityQueries.js';
import { fetchInPages } from '../../scanner/process/spoolQueries.js';

export const findLibraryTracks = (connection, caller, { withPaths }) =>
  fetchInPages(
    connection,
    sql`
      select t.id, t.title, t.artist_name as artist, al.title as album,
        nullif(t.artist_spellings[1], t.artist_name) as "leadArtist",
        nullif(al.artist_name, t.artist_name) as "albumArtist",
        t.duration_ms as "durationMs", t.size_bytes::float8 as "sizeBytes",
        case when ${withPaths} then ${readableTrackPath} end as path,
        t.recording_mbid as mbid, nullif(t.release_track_mbid, t.recording_mbid) as "releaseTrackMbid"
      from tracks t join albums al on al.id = t.album_id where ${trackIsVisible(caller)}`,
  );

export const findLibraryAlbums = (db, caller) =>
  db.rows(
    sql`select al.id, al.title, al.artist_name as artist, al.mbid from albums al where ${albumIsVisible(caller)}`,
  );

export const findLibraryArtists = (db, caller) =>
  db.rows(
    sql`select ar.id, ar.name as artist, ar.mbid from artists ar where ${artistIsVisible(caller)}`,
  );
