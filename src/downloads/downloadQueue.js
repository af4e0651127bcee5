/** The entries that are yet to be fetched, kept apart so that finding the next one is as quick among thousands. */
export function createDownloadQueue({ collections, entries, chosenIds }) {
  let queuedIds = new Set();
  const failedIds = new Set();
  let isSorted = true;

  /** What the listener chose comes before the offline wave, and otherwise the oldest first. */
  function byPriority(firstId, secondId) {
    const first = entries.get(firstId);
    const second = entries.get(secondId);
    const chosen = chosenIds();
    return (
      chosen.has(secondId) - chosen.has(firstId) ||
      first.addedAtMs - second.addedAtMs ||
      first.order - second.order
    );
  }

  function classify(id) {
    const { state, isOutdated, failures } = entries.get(id) ?? {};
    queuedIds.delete(id);
    failedIds.delete(id);
    if (failures > 0) {
      failedIds.add(id);
    } else if (state === 'queued' || isOutdated) {
      queuedIds.add(id);
      isSorted = false;
    }
  }

  entries.subscribe(ids => ids.forEach(classify));
  collections.subscribe(() => {
    isSorted = false;
  });

  return {
    failed: () => [...failedIds].map(entries.get),
    firstQueued(count) {
      if (!isSorted) {
        queuedIds = new Set([...queuedIds].sort(byPriority));
        isSorted = true;
      }
      const ids = queuedIds.values();
      return Array.from({ length: Math.min(count, queuedIds.size) }, () =>
        entries.get(ids.next().value),
      );
    },
  };
}
