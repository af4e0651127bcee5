/** Takes the latest copy of each dropped track out of `trackIds`. */
export function giveBack(trackIds, droppedIds) {
  for (const id of droppedIds) {
    const place = trackIds.lastIndexOf(id);
    if (place >= 0) {
      trackIds.splice(place, 1);
    }
  }
  return trackIds;
}

/** The tracks that a device holding `cursor` was handed and has kept, in order. */
export function handedOutUpTo(batches, cursor) {
  const batchesById = new Map(batches.map(batch => [batch.id, batch]));
  const line = [];
  for (let id = cursor; id !== null; id = batchesById.get(id).parentId) {
    line.push(batchesById.get(id));
  }
  const trackIds = [];
  for (const batch of line.reverse()) {
    giveBack(trackIds, batch.droppedIds).push(...batch.trackIds);
  }
  return trackIds;
}
