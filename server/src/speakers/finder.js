import { deleteLongUnseen, saveSpeaker } from './speakerQueries.js';

/** Adds the device behind an answer to the list of speakers, and resolves with its id. */
export async function storeSpeaker(db, answer, signal) {
  const { describeSpeaker } = await import('./upnp/describeSpeaker.js');
  return saveSpeaker(db, await describeSpeaker(answer, signal));
}

/** Returns the function that starts a search unless one is running. Nothing is sent while nobody looks. */
export function createFinder({ db, log, signal }) {
  let running = null;
  const note = error => log.debug(`Looking for speakers: ${error.message}`);

  async function search() {
    const { searchNetwork } = await import('./upnp/searchNetwork.js');
    await searchNetwork({
      onAnswer: answer => storeSpeaker(db, answer, signal).catch(note),
      onFault: note,
      signal,
    });
    signal.throwIfAborted();
    await deleteLongUnseen(db);
  }

  return function lookForSpeakers() {
    running ??= search()
      .catch(note)
      .finally(() => {
        running = null;
      });
  };
}
