import { mergeWithSuccessors } from '../identity/successors.js';
import { importPlaylists } from '../playlists/importPlaylists.js';
import { settleArtistNames, settleGenres } from './spellings.js';

/** The steps that need the whole library in view. Each can safely run twice. */
export async function settleLibrary(db, changedFolders) {
  await db.transaction(mergeWithSuccessors);
  await settleArtistNames(db);
  await settleGenres(db);
  for (const { id, kind } of changedFolders) {
    if (kind !== 'demo') {
      await importPlaylists(db, id);
    }
  }
}
