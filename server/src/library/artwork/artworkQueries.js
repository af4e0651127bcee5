import sql from 'sql-template-tag';
import { coverIsAtParty } from '../visibilityQueries.js';

export const findArtwork = (db, caller, id) =>
  db.row(
    sql`
      select f.path as "folderPath", art.path, art.embedded, art.revision
      from artworks art join music_folders f on f.id = art.folder_id
      where art.id = ${id}
        and (art.folder_id = any(${caller.folderIds}::bigint[]) or ${coverIsAtParty(caller)})`,
    'artwork-by-id',
  );
