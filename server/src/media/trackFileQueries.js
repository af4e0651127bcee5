import sql from 'sql-template-tag';
import { joinAnalysis, soundColumns } from '../library/trackQueries.js';
import { trackIsPlayable } from '../library/visibilityQueries.js';

// Where the two lengths disagree, some frames could not be read, and the count is short.
const analysedSeconds = sql`
  case when not t.joined and abs(1000.0 * an.frame_count / an.frame_rate - t.duration_ms) < 100
    then an.frame_count::float8 / an.frame_rate end`;

export const findTrackFile = (db, caller, trackId) =>
  db.row(
    sql`
      select t.id, t.folder_id as "folderId", f.path as "folderPath", t.path, ${soundColumns},
        coalesce(t.start_second, 0) as "startSecond", t.end_second as "endSecond",
        coalesce(t.file_size_bytes, t.size_bytes)::float8 as "scannedSize", t.modified_ms::float8 as "modifiedMs",
        t.bit_rate_kbps as "bitRate", ${analysedSeconds} as "analysedSeconds"
      from tracks t join music_folders f on f.id = t.folder_id ${joinAnalysis}
      where t.id = ${trackId} and ${trackIsPlayable(caller)}`,
    'track-file',
  );
