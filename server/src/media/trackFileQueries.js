import sql from 'sql-template-tag';
import { analysisJoin } from '../analysis/progressQueries.js';
import { trackIsPlayable } from '../library/visibilityQueries.js';

// Where the two lengths disagree, some frames could not be read, and the count is short.
const analysedSeconds = sql`
  case when abs(1000.0 * an.frame_count / an.frame_rate - t.duration_ms) < 100
    then an.frame_count::float8 / an.frame_rate end`;

export const findTrackFile = (db, caller, trackId) =>
  db.row(
    sql`
      select t.id, t.folder_id as "folderId", f.path as "folderPath", t.path, t.container, t.codec, t.lossless,
        t.size_bytes::float8 as "sizeBytes", t.modified_ms::float8 as "modifiedMs",
        t.duration_ms as "durationMs", ${analysedSeconds} as "analysedSeconds"
      from tracks t join music_folders f on f.id = t.folder_id ${analysisJoin}
      where t.id = ${trackId} and ${trackIsPlayable(caller)}`,
    'track-file',
  );
