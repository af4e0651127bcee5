/**
 * A queue's `items` for someone who knows those of `before`, so that an edit costs about its own
 * size. Each part is a new item as `pack` gives it, or the `[from, until]` of a run of known ones.
 */
export function queueChanges(before, items, pack) {
  const places = new Map(before.map((item, place) => [item, place]));
  const parts = [];
  for (const item of items) {
    const place = places.get(item);
    const last = parts[parts.length - 1];
    if (place === undefined) {
      parts.push(pack(item));
    } else if (Array.isArray(last) && last[1] === place) {
      last[1] += 1;
    } else {
      parts.push([place, place + 1]);
    }
  }
  return parts;
}

export const withQueueChanges = (before, parts) =>
  parts.flatMap(part => (Array.isArray(part) ? before.slice(...part) : part));
