import { lockUser } from '../accounts/userQueries.js';
import { notifyDevices } from '../database/notifyDevices.js';
import { inOrderUntil } from './inOrderUntil.js';
import { noteTasteMarked } from './markQueries.js';
import { insertMoodCorrections } from './moodCorrectionQueries.js';

/** Each correction is `{ id, at, trackId, mood, isWrong }`. Its id makes it count once, and of two the later holds. */
export async function recordMoodCorrections(db, caller, corrections) {
  // Anyone in the room can hold a TV's remote.
  if (corrections.length === 0 || caller.sharedScreen) {
    return { known: 0, accepted: 0 };
  }
  return db.transaction(async tx => {
    await lockUser(tx, caller.userId);
    const inOrder = inOrderUntil(new Date(), corrections);
    const counts = await insertMoodCorrections(tx, caller, inOrder);
    await noteTasteMarked(tx, caller);
    await notifyDevices(tx, 'moods', caller);
    return counts;
  });
}
