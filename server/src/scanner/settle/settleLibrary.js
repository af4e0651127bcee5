import { settleArtistFolders } from '../artistFolders/settleArtistFolders.js';
import { settleDividedTracks } from '../cues/settleDividedTracks.js';
import { settleSuccessors } from '../identity/successors.js';
import { importPlaylists } from '../playlists/importPlaylists.js';
import { settleNamesakes } from './namesakes.js';
import { followRegroupings } from './regroupings.js';
import { settleArtistNames, settleGenres } from './spellings.js';
import { settleTagTotals } from './tagTotals.js';

/** The steps that need the whole library in view. Each can safely run twice. */
export async function settleLibrary(db, changedFolders) {
  await settleSuccessors(db);
  await db.transaction(settleDividedTracks);
  await db.transaction(settleNamesakes);
  await settleArtistNames(db);
  await settleArtistFolders(db);
  await db.transaction(followRegroupings);
  await settleGenres(db);
  for (const { id, kind } of changedFolders) {
    await db.transaction(tx => settleTagTotals(tx, id));
    if (kind !== 'demo') {
      await importPlaylists(db, id);
    }
  }
}
