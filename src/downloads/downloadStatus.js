import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import { derivedFrom } from '../storage/table.js';
import { lacksSpace } from './downloader.js';
import { isDone, wholeIdsOf } from './manifest.js';
import { identify } from './subjects.js';

const newestFirst = (first, second) =>
  second.addedAtMs - first.addedAtMs || first.order - second.order || 0;

function count(someEntries) {
  const done = someEntries.filter(isDone);
  return {
    total: someEntries.length,
    done: done.length,
    failed: someEntries.filter(({ state }) => state === 'failed').length,
    bytes: sumBy(done, 'bytes'),
  };
}

/** What screens show of the downloads. Each list stays the same array until something changes. */
export function createDownloadStatus({ manifest, covers, downloader }) {
  const { collections, entries } = manifest;
  const derived = compute =>
    derivedFrom([collections, entries, covers.stored], compute);
  const entriesOf = trackIds => trackIds.map(entries.get).filter(Boolean);
  const isChosen = ({ track }) => manifest.chosenIds().has(track.id);
  const collectionOf = subject => collections.get(identify(subject).key);
  const allCollections = derivedFrom([collections], () =>
    collections.rows().sort(newestFirst),
  );

  return {
    collectionOf,
    collections: (...kinds) =>
      allCollections().filter(({ kind }) => kinds.includes(kind)),
    chosenEntries: derived(() =>
      entries.rows().filter(isChosen).sort(newestFirst),
    ),

    /** Counts over everything. The bytes of covers count as chosen once anything is. */
    totals: derived(() => {
      const all = count(entries.rows());
      const waveOnly = count(entries.rows().filter(entry => !isChosen(entry)));
      const bytes = all.bytes + sumBy(covers.stored.rows(), 'bytes');
      return {
        ...all,
        bytes,
        waveBytes: waveOnly.total === all.total ? bytes : waveOnly.bytes,
        lacksSpace: entries.rows().some(lacksSpace),
      };
    }),

    /** `{ total, done, failed, bytes }` of a downloaded collection, and how many tracks are `leftOut`; or null. */
    countsOf(subject) {
      const collection = collectionOf(subject);
      if (!collection) {
        return null;
      }
      // An album's page may know of tracks that were added since it was downloaded.
      const shownIds = subject.album?.tracks?.map(({ id }) => id);
      const wholeIds = union(wholeIdsOf(collection), shownIds);
      const held = entriesOf(wholeIds).filter(
        entry => subject.wave || isChosen(entry),
      );
      const total = wholeIds.length;
      return { ...count(held), total, leftOut: total - held.length };
    },

    tracksOf: subject =>
      entriesOf(collectionOf(subject)?.trackIds ?? [])
        .filter(isDone)
        .map(({ track }) => track),

    entryOf: entries.get,

    /** Of a chosen track: queued, downloading, done or failed. Otherwise null. */
    stateOf(trackId) {
      const entry = entries.get(trackId);
      if (!entry || !isChosen(entry)) {
        return null;
      }
      const isRunning = trackId in downloader.progress.get() && !isDone(entry);
      return isRunning ? 'downloading' : entry.state;
    },
  };
}
