import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { findUserByName } from '../../server/src/accounts/userQueries.js';
import { saveRecent } from '../../server/src/home/recentQueues.js';
import { findFolderId } from '../../server/src/library/folderQueries.js';
import { recordEvents } from '../../server/src/listening/events.js';
import { setMarks } from '../../server/src/listening/marks.js';
import { DEMO_PIECES } from '../demoMusic/catalogue.js';
import { LEFT_UNFINISHED, PHASES } from './habits.js';
import { makeUpYear } from './makeUpYear.js';

async function findDemoTracks(db, folderId) {
  const rows = await db.rows(sql`
    select id, path, album_id as "albumId", duration_ms as "durationMs"
    from tracks where folder_id = ${folderId} and available`);
  return DEMO_PIECES.map(piece => ({
    ...piece,
    ...rows.find(({ path }) => path === piece.path),
  }));
}

const albumRatings = tracks =>
  tracks
    .filter(({ album, index }) => index === 0 && PHASES[album].rating)
    .map(({ album, albumId }) => ({
      subject: 'album',
      subjectId: albumId,
      field: 'rating',
      value: PHASES[album].rating,
    }));

const unfinishedAlbums = tracks =>
  tracks
    .filter(({ album, index }) => index === 1 && LEFT_UNFINISHED[album])
    .map(({ id, album, albumId, durationMs }) => ({
      kind: 'album',
      id: albumId,
      at: new Date(Date.now() - LEFT_UNFINISHED[album] * 3_600_000).toJSON(),
      place: {
        trackId: id,
        copy: 0,
        positionMs: Math.round(durationMs / 3),
        shuffle: false,
      },
    }));

/** Gives a test login a past with the sample music, once, when the scan under way has ended. */
export async function addMadeUpYear({ db, scanner }, username) {
  const { id: userId } = await findUserByName(db, username);
  if (
    await db.row(
      sql`select id from play_events where user_id = ${userId} and id = 'made-up-0'`,
    )
  ) {
    return;
  }
  const folderId = await findFolderId(db, 'main');
  while ((await scanner.status([folderId])).state === 'running') {
    await sleep(200);
  }
  const caller = { userId, folderIds: [folderId] };
  const tracks = await findDemoTracks(db, folderId);
  await setMarks(db, caller, albumRatings(tracks));
  for (const recent of unfinishedAlbums(tracks)) {
    await saveRecent(db, caller, recent);
  }
  await recordEvents(db, caller, makeUpYear(tracks, new Date()));
}
