import { focusManager } from '@tanstack/react-query';

/** Asks again for each query whose `meta.changesWith` names one of `topics`; in a hidden app, once it is shown. */
export async function refreshQueries(queryClient, topics) {
  const outdated = queryClient.getQueryCache().findAll({
    predicate: ({ meta }) =>
      topics.some(topic => meta?.changesWith?.includes(topic)),
  });
  // An answer on its way may be from before the change. Cancelling it would starve a slow link.
  await Promise.allSettled(outdated.map(query => query.promise));
  await queryClient.invalidateQueries(
    {
      predicate: query => outdated.includes(query),
      refetchType: focusManager.isFocused() ? 'active' : 'none',
    },
    { cancelRefetch: false },
  );
}
