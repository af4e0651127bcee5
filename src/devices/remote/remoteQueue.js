import { lookUpTracks } from '../../library/libraryApi.js';
import { retryDelayMs } from '../../playback/retry.js';
import { onAbort } from '../../storage/events.js';
import { withQueueChanges } from './queueChanges.js';

/**
 * A copy of another device's queue. Only the playing and the next track come over the socket:
 * the others are asked of the server, and their items are left out until `onTracks` is called.
 */
export function createRemoteQueue({ platform, api, signal }, onTracks) {
  let reported = { items: [] };
  // Null for a track that this device may not see.
  let tracks = new Map();
  const unpacked = new WeakMap();
  let fields = null;
  let isFetching = false;
  let cancelRetry;

  async function fetchMissing(failures = 0) {
    const ids = [...tracks.keys()].filter(id => tracks.get(id) === undefined);
    if (isFetching || ids.length === 0 || signal.aborted) {
      return;
    }
    cancelRetry?.();
    isFetching = true;
    const answer = await lookUpTracks(api, ids, signal).catch(() => null);
    isFetching = false;
    if (answer) {
      ids.forEach(id => tracks.set(id, tracks.get(id) ?? null));
      answer.tracks.forEach(track => tracks.set(track.id, track));
      fields = null;
      onTracks();
      fetchMissing();
    } else if (!signal.aborted) {
      cancelRetry = platform.clock.after(
        retryDelayMs(failures + 1, platform.random),
        () => fetchMissing(failures + 1),
      );
    }
  }

  /** An item stays the same object, so that its row is not drawn again. */
  function unpack(packed) {
    const { trackId, ...item } = packed;
    const track = tracks.get(trackId);
    if (track && unpacked.get(packed)?.track !== track) {
      unpacked.set(packed, { ...item, track });
    }
    return unpacked.get(packed) ?? [];
  }

  function describe() {
    const items = reported.items.flatMap(unpack);
    const index = items.findIndex(({ id }) => id === reported.currentId);
    return {
      queue: { items, index, naturalOrder: null },
      items,
      index,
      current: items[index] ?? null,
      next: items.find(({ id }) => id === reported.nextId) ?? null,
    };
  }
  onAbort(signal, () => cancelRetry?.());

  return {
    /** The fields of a player's state that follow from its queue. */
    fields: () => (fields ??= describe()),

    take({ parts, tracks: given, ...place }) {
      const known = tracks;
      reported = { ...place, items: withQueueChanges(reported.items, parts) };
      given.forEach(track => known.set(track.id, known.get(track.id) ?? track));
      tracks = new Map(
        reported.items.map(({ trackId }) => [trackId, known.get(trackId)]),
      );
      fields = null;
      fetchMissing();
    },
  };
}
