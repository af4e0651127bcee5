import { itemsWorthSaving } from '../../playback/saving/savedQueue.js';

export const packItem = ({ track, ...item }) => ({
  ...item,
  trackId: track.id,
});

/** A player's snapshot with ids in place of tracks, which the server fills in for the receiver. */
export function packPlayback(snapshot) {
  const { items, index, naturalOrder, ...place } = snapshot;
  const carried = itemsWorthSaving(snapshot);
  const carriedIds = new Set(carried.map(item => item.id));
  return {
    ...place,
    currentId: items[index].id,
    items: carried.map(packItem),
    naturalOrder: naturalOrder && naturalOrder.filter(id => carriedIds.has(id)),
  };
}

/** The snapshot again, without tracks that have left the library. */
export function unpackPlayback({ currentId, ...playback }, tracks) {
  const tracksById = new Map(tracks.map(track => [track.id, track]));
  const items = playback.items
    .map(({ trackId, ...item }) => ({
      ...item,
      track: tracksById.get(trackId),
    }))
    .filter(item => item.track);
  const index = items.findIndex(item => item.id === currentId);
  return { ...playback, items, index };
}
