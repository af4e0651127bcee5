import { deletions } from '../storage/table.js';
import { isDone } from './manifest.js';

/** Keeps the files on the device and the list of them in agreement. */
export function createCleanup({ manifest, folders, covers, extras, signal }) {
  const { entries } = manifest;

  /** Deletes the tracks that no collection lists, and the covers that no track shows. */
  function deleteUnlisted() {
    const listed = manifest.listedIds();
    const trackIds = entries.keys().filter(id => !listed.has(id));
    const sounds = trackIds.map(entries.get).filter(isDone);
    entries.change(deletions(trackIds));
    folders.dropInterrupted(id => !listed.has(id));

    const shown = new Set(
      entries.rows().map(({ track }) => covers.keyOf(track.artworkUrl)),
    );
    const coverKeys = covers.stored.keys().filter(key => !shown.has(key));
    const pictures = coverKeys.map(covers.stored.get);
    covers.stored.change(deletions(coverKeys));

    return Promise.allSettled([
      extras.remove(trackIds),
      ...[...sounds, ...pictures].map(({ folder }) => folders.remove(folder)),
    ]);
  }

  /**
   * Deletes what a kill left half written, and fetches again what has vanished, as
   * after a phone is restored from a backup, which holds the list but not the music.
   */
  async function compareWithFiles() {
    const foldersInUse = () =>
      new Set(
        [...entries.rows(), ...covers.stored.rows()].map(row => row.folder),
      );
    await deleteUnlisted();
    const expected = foldersInUse();
    const present = new Set(await folders.list());
    if (signal.aborted) {
      return;
    }
    const keysLostFrom = table =>
      table.keys().filter(key => {
        const { folder } = table.get(key);
        return folder && expected.has(folder) && !present.has(folder);
      });
    covers.stored.change(deletions(keysLostFrom(covers.stored)));
    manifest.setState(keysLostFrom(entries), { state: 'queued' });

    const inUse = foldersInUse();
    const orphans = [...present].filter(
      folder => !inUse.has(folder) && !folders.isUnfinished(folder),
    );
    await Promise.all(orphans.map(folders.remove));
  }

  return { deleteUnlisted, compareWithFiles };
}
