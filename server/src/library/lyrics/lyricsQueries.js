import sql from 'sql-template-tag';
import { trackIsPlayable } from '../visibilityQueries.js';

export const findLyricsSources = (db, caller, id) =>
  db.row(sql`
    select f.path as "folderPath", t.path, t.lyrics_path as "lyricsPath", t.has_lyrics as "hasLyrics"
    from tracks t join music_folders f on f.id = t.folder_id
    where t.id = ${id} and ${trackIsPlayable(caller)}`);
