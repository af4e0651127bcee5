import isEqual from 'lodash/isEqual.js';
import { createStore } from '../storage/store.js';
import { derivedFrom } from '../storage/table.js';

const isCollection = ({ key, trackIds }) => key && Array.isArray(trackIds);
const isEntry = ({ track, state }) => track?.id && state;

export const isDone = entry => entry?.state === 'done';

/** Every track of a collection in order, downloaded or not. Collections saved by 0.1.0 lack the list. */
export const wholeIdsOf = ({ wholeIds, trackIds, leftOutIds }) =>
  wholeIds ?? [...trackIds, ...leftOutIds];

/** A copy of a file that has changed on the server plays on until the new one has arrived. */
const withTrack = (entry, track) =>
  isDone(entry) && entry.track.sizeBytes !== track.sizeBytes
    ? { ...entry, track, isOutdated: true }
    : { ...entry, track };

/**
 * What this listener keeps on the device. A collection is what they asked for: an album, a playlist,
 * one track, the offline wave. An entry is one track's download, and lasts while any collection lists it.
 *
 * collection = { key, kind, id, name, artworkUrl, trackIds, leftOutIds, wholeIds, addedAtMs }
 * entry = { track, addedAtMs, order, state: queued | failed | done, … }, and when
 *   failed: { reason, failures, retryAtMs }; done: { folder, fileNames, bytes, quality, isOutdated }
 */
export function createManifest({ clock, tables }) {
  const collections = tables.inMemory('collections-1', isCollection);
  const entries = tables.inMemory('downloads-1', isEntry);

  const idsListedBy = wanted =>
    derivedFrom(
      [collections],
      () =>
        new Set(
          collections
            .rows()
            .filter(wanted)
            .flatMap(({ trackIds, spareIds = [] }) =>
              trackIds.concat(spareIds),
            ),
        ),
    );
  const listedIds = idsListedBy(() => true);
  const chosenIds = idsListedBy(({ kind }) => kind !== 'wave');

  const knownFolders = new Map();
  const fileChanges = createStore(0);
  const noteFileChange = () => fileChanges.update(count => count + 1);
  collections.subscribe(noteFileChange);
  entries.subscribe(ids => {
    const changed = ids.filter(
      id => entries.get(id)?.folder !== knownFolders.get(id),
    );
    changed.forEach(id => knownFolders.set(id, entries.get(id)?.folder));
    if (changed.length > 0) {
      noteFileChange();
    }
  });

  return {
    /** For files that come or go, and not for each like or failure. */
    onFilesChange: fileChanges.subscribe,
    collections,
    entries,
    listedIds,
    /** Without the tracks that only the offline wave holds. */
    chosenIds,
    loaded: Promise.all([collections.loaded, entries.loaded]).then(both =>
      both.every(Boolean),
    ),

    /** Saves a collection, queues those of `tracks` that are new, and updates the others' details. */
    keep(collection, tracks = []) {
      // The collection goes first, since an entry that nothing lists may be deleted.
      if (!isEqual(collection, collections.get(collection.key))) {
        collections.change([[collection.key, collection]]);
      }
      const queued = { state: 'queued', addedAtMs: clock.now() };
      entries.change(
        tracks
          .filter(track => !isEqual(track, entries.get(track.id)?.track))
          .map((track, order) => [
            track.id,
            withTrack(entries.get(track.id) ?? { ...queued, order }, track),
          ]),
      );
    },

    /** Replaces the state of entries, and all that belongs to that state. */
    setState(trackIds, fields) {
      entries.change(
        trackIds.map(id => {
          const { track, addedAtMs, order } = entries.get(id);
          return [id, { track, addedAtMs, order, ...fields }];
        }),
      );
    },
  };
}
