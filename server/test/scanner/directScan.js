import sql from 'sql-template-tag';
import { openDatabase } from '../../src/database/database.js';
import { migrate } from '../../src/database/migrate.js';
import { saveMusicFolders } from '../../src/library/folderQueries.js';
import { scanLibrary } from '../../src/scanner/process/scanLibrary.js';
import { requestScan } from '../../src/scanner/scanQueries.js';
import { createLog } from '../../src/startup/log.js';
import { readSettings } from '../../src/startup/settings.js';
import { createTestEnvironment } from '../support/testEnvironment.js';

/** A database of its own for a test's music folder, with no server, so that no watcher starts scans. */
export async function openDirectScan(test, musicDir) {
  const { variables, remove } = await createTestEnvironment({
    MUSIC_DIR: musicDir,
  });
  const log = createLog('error');
  await migrate(variables.DATABASE_URL, log);
  const db = openDatabase(variables.DATABASE_URL, log);
  const musicFolders = await saveMusicFolders(db, readSettings(variables));
  test.after(() => db.close().then(remove));

  return {
    db,
    variables,
    async scan(workers, ffmpegPath = null) {
      await requestScan(db, [musicFolders[0].id]);
      return scanLibrary({
        db,
        workers,
        musicFolders,
        ffmpegPath,
        announceChange() {},
      });
    },
    /** The whole library without its ids, to compare two ways of arriving at it. */
    contents: () =>
      db.rows(sql`
        select al.title, al.available, al.artist_name as artist, al.year, art.path as cover,
          array(
            select concat_ws(' | ', position, path, title, artist_name, disc_number, track_number, duration_ms)
            from tracks where album_id = al.id and available order by position
          ) as tracks
        from albums al left join artworks art on art.id = al.artwork_id
        where al.available or exists (select from tracks where album_id = al.id and available)
        order by tracks`),
  };
}
