/** Sorts slots by a key such as the album id, without an object for each track. */
export function groupSlots(slots, keys) {
  const keyCount =
    slots.reduce((most, slot) => Math.max(most, keys[slot]), 0) + 1;
  const starts = new Int32Array(keyCount + 1);
  for (const slot of slots) {
    starts[keys[slot] + 1] += 1;
  }
  const usedKeys = [];
  for (let key = 0; key < keyCount; key++) {
    if (starts[key + 1] > 0) {
      usedKeys.push(key);
    }
    starts[key + 1] += starts[key];
  }
  const sorted = new Int32Array(slots.length);
  const filled = starts.slice();
  for (const slot of slots) {
    sorted[filled[keys[slot]]++] = slot;
  }
  return {
    keys: usedKeys,
    slotsOf: key => sorted.subarray(starts[key] ?? 0, starts[key + 1] ?? 0),
  };
}
