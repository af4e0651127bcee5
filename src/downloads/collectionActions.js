import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import unionBy from 'lodash/unionBy.js';
import without from 'lodash/without.js';
import { deletions } from '../storage/table.js';
import { lacksSpace } from './downloader.js';
import { nullIfGone } from './downloadsApi.js';
import { GUEST_DOWNLOADS_MAX } from './downloadSettings.js';
import { findKeptIds, findSuccessors, withKeptIds } from './keptTracks.js';
import { isDone, wholeIdsOf } from './manifest.js';
import { WAVE, identify } from './subjects.js';

/** These stay while they are empty, since they can fill again. */
const LIST_KINDS = ['playlist', 'liked', 'wave'];

const coverOf = tracks =>
  tracks.find(track => track?.artworkUrl)?.artworkUrl ?? null;

const withoutTrack = (collection, trackId) => ({
  ...collection,
  wholeIds: wholeIdsOf(collection),
  trackIds: without(collection.trackIds, trackId),
  leftOutIds: [...collection.leftOutIds, trackId],
});

function withTrack(collection, trackId) {
  const wanted = new Set([...collection.trackIds, trackId]);
  return {
    ...collection,
    trackIds: wholeIdsOf(collection).filter(id => wanted.has(id)),
    leftOutIds: without(collection.leftOutIds, trackId),
  };
}

/** Adds, updates and removes collections. */
export function createCollectionActions({
  clock,
  isGuest,
  fetchers,
  fetchStates,
  fetchSuccessors,
  manifest,
  downloader,
  cleanup,
  signal,
}) {
  const { collections, entries } = manifest;
  // An answer counts only if its request is still the latest for its collection.
  const latestRequests = new Map();
  const storedTracks = ids => ids.map(id => entries.get(id)?.track);

  function withinGuestLimit(key, trackIds) {
    const others = collections.rows().filter(other => other.key !== key);
    const counted = new Set(others.flatMap(other => other.trackIds));
    const heldFirst = union(trackIds.filter(entries.get), trackIds);
    heldFirst.forEach(
      id => counted.size < GUEST_DOWNLOADS_MAX && counted.add(id),
    );
    return trackIds.filter(id => counted.has(id));
  }

  /** The old wave's tracks each stay until a new one has arrived, so a refresh never leaves silence. */
  function sparesFor(trackIds, oldIds) {
    const missing = trackIds.filter(id => !isDone(entries.get(id)));
    return oldIds
      .filter(id => isDone(entries.get(id)) && !trackIds.includes(id))
      .slice(0, isGuest ? 0 : missing.length);
  }

  function waveFields(before, trackIds, picks) {
    const spareIds = sparesFor(
      trackIds,
      union(before?.trackIds, before?.spareIds),
    );
    const pickOf = id => [id, picks[id] ?? before.picks[id]];
    return {
      spareIds,
      picks: Object.fromEntries([...trackIds, ...spareIds].map(pickOf)),
      refreshedAtMs: clock.now(),
    };
  }

  /** Returns how many tracks were `wanted`, and how many of them are `kept`. */
  function save(
    identity,
    { tracks, picks, keptIds = [], ...details },
    leftOutIds,
  ) {
    const { key } = identity;
    const before = collections.get(key);
    const wholeIds = withKeptIds(
      tracks.map(({ id }) => id),
      keptIds,
      before && wholeIdsOf(before),
    );
    const wantedIds = difference(wholeIds, leftOutIds);
    const trackIds = isGuest ? withinGuestLimit(key, wantedIds) : wantedIds;
    const savedIds = new Set(trackIds);

    if (before || trackIds.length > 0 || wantedIds.length === 0) {
      const collection = {
        addedAtMs: clock.now(),
        ...before,
        ...identity,
        ...details,
        ...(picks && waveFields(before, trackIds, picks)),
        artworkUrl: coverOf([...tracks, ...storedTracks(keptIds)]),
        trackIds,
        leftOutIds,
        // A guest's shorter wave lacks nothing.
        wholeIds: picks ? trackIds : wholeIds,
      };
      manifest.keep(
        collection,
        tracks.filter(({ id }) => savedIds.has(id)),
      );
    }
    if (before) {
      cleanup.deleteUnlisted();
    }
    return { wanted: wantedIds.length, kept: trackIds.length };
  }

  function beginRequest(key) {
    const request = {};
    latestRequests.set(key, request);
    return () => latestRequests.get(key) === request && !signal.aborted;
  }

  async function applyRemoval(changes) {
    changes.forEach(([key]) => latestRequests.delete(key));
    collections.change(changes);
    await cleanup.deleteUnlisted();
    downloader.retry(lacksSpace);
  }

  /** It leaves every chosen collection, and is not fetched again. Resolves with those that went with it. */
  async function removeTrack(trackId) {
    const holders = collections
      .rows()
      .filter(each => each.kind !== 'wave' && each.trackIds.includes(trackId))
      .map(each => withoutTrack(each, trackId));
    const isEmptied = ({ trackIds }) => trackIds.length === 0;
    await applyRemoval(
      holders.map(each => [each.key, isEmptied(each) ? null : each]),
    );
    return holders.filter(isEmptied);
  }

  function remove(subject) {
    const { kind, id, key } = identify(subject);
    return kind === 'track' ? removeTrack(id) : applyRemoval([[key, null]]);
  }

  /** It brings its own details, so it can be added offline. One that was left out rejoins its collections. */
  function addTrack(identity, track, emptied) {
    const parents = unionBy(collections.rows(), emptied, 'key').filter(
      each =>
        each.leftOutIds.includes(track.id) &&
        wholeIdsOf(each).includes(track.id),
    );
    const counts = save(identity, { name: track.title, tracks: [track] }, []);
    if (counts.kept > 0 && parents.length > 0) {
      collections.change([
        [identity.key, null],
        ...parents.map(parent => [parent.key, withTrack(parent, track.id)]),
      ]);
    }
    return counts;
  }

  function withoutTracks(collection, isUnwanted) {
    const wanted = ids => ids?.filter(id => !isUnwanted(id));
    const trackIds = wanted(collection.trackIds);
    const wholeIds = wanted(wholeIdsOf(collection));
    const spareIds = wanted(collection.spareIds);
    const artworkUrl = coverOf(storedTracks(trackIds));
    return trackIds.length > 0 || LIST_KINDS.includes(collection.kind)
      ? { ...collection, trackIds, wholeIds, spareIds, artworkUrl }
      : null;
  }

  function releaseSpares() {
    const wave = collections.get(identify(WAVE).key);
    const spareIds = wave && sparesFor(wave.trackIds, wave.spareIds);
    if (wave && spareIds.length < wave.spareIds.length) {
      manifest.keep({ ...wave, spareIds });
      cleanup.deleteUnlisted();
    }
  }
  entries.subscribe(() => downloader.mayDownload() && releaseSpares());

  return {
    remove,
    removeAll() {
      latestRequests.clear();
      return applyRemoval(deletions(collections.keys()));
    },

    /** Deletes tracks from every collection, the wave included. Resolves with whether there were any. */
    async dropTracks(isUnwanted) {
      const holders = collections
        .rows()
        .filter(each => union(each.trackIds, each.spareIds).some(isUnwanted));
      if (holders.length > 0) {
        await applyRemoval(
          holders.map(each => [each.key, withoutTracks(each, isUnwanted)]),
        );
      }
      return holders.length > 0;
    },

    /**
     * Resolves with `{ wanted, kept }`, or with null if a later request overtook it.
     * To undo the removal of a track, pass the collections that it `emptied`.
     */
    async add(subject, emptied) {
      const identity = identify(subject);
      const isLatest = beginRequest(identity.key);
      if (subject.track) {
        return addTrack(identity, subject.track, emptied);
      }
      const contents = await fetchers[identity.kind](identity.id);
      return isLatest() ? save(identity, contents, []) : null;
    },

    /** Brings a downloaded collection up to date. */
    async refresh(subject) {
      const identity = identify(subject);
      const { kind, id, key } = identity;
      const before = collections.get(key);
      if (!before) {
        return;
      }
      const isLatest = beginRequest(key);
      const contents = await fetchers[kind](id).catch(nullIfGone);
      const unlistedIds = await findKeptIds(before, contents, {
        entries,
        fetchStates,
      });
      const successors = await findSuccessors(before, unlistedIds, {
        fetchers,
        fetchSuccessors,
      });
      if (!isLatest() || !collections.get(key)) {
        return;
      }
      const { leftOutIds } = collections.get(key);
      for (const successor of successors) {
        const own = collections.get(successor.identity.key)?.leftOutIds;
        save(successor.identity, successor.contents, union(own, leftOutIds));
      }
      const keptIds = difference(
        unlistedIds,
        successors.flatMap(successor => successor.takenIds),
      );
      if (contents || keptIds.length > 0) {
        save(identity, { tracks: [], ...contents, keptIds }, leftOutIds);
      } else if (kind === 'playlist' || successors.length > 0) {
        await remove(subject);
      }
    },
  };
}
