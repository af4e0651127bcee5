const ANSWERS_MAX = 12;

const SAVED_ANSWERS = {
  version: 1,
  initial: [],
  isValid: answers => answers.every(({ queryKey }) => Array.isArray(queryKey)),
};

/**
 * Keeps the last answer of each query marked `meta: { saved: true }` on the device. At the
 * next start it is there at once, and stale, so the screen that shows it also asks again.
 * Not TanStack's persister, which restores asynchronously and saves at every change of the cache.
 */
export function persistQueries({ queryClient, storage, signal }) {
  const saved = storage.store('answers', SAVED_ANSWERS);
  for (const { queryKey, data } of saved.get()) {
    queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
  }

  function save({ queryKey, queryHash, state: { data } }) {
    const before = saved.get().find(answer => answer.queryHash === queryHash);
    // react-query keeps the same object for an answer that has not changed.
    if (before?.data !== data) {
      const others = saved.get().filter(answer => answer !== before);
      saved.set(
        [{ queryKey, queryHash, data }, ...others].slice(0, ANSWERS_MAX),
      );
    }
  }

  const stop = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && query.meta?.saved) {
      save(query);
    }
  });
  signal.addEventListener('abort', stop);
}
