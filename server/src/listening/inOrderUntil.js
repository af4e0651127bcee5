/**
 * Oldest first, and none after `now`: nothing happens after it is reported, whatever a device's
 * clock says. Sorting first keeps the order of those that are pulled back to the same moment.
 */
export const inOrderUntil = (now, entries) =>
  entries
    .toSorted((first, second) => first.at - second.at)
    .map(entry => (entry.at > now ? { ...entry, at: now } : entry));
