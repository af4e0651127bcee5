/**
 * Runs `task(key)` for one key at a time. Calls made meanwhile become one more run,
 * so a burst of changes costs two queries and the latest state is always sent last.
 */
export function coalesce(task, logError) {
  const isWantedAgain = new Map();

  return async function request(key) {
    const isRunning = isWantedAgain.has(key);
    isWantedAgain.set(key, true);
    if (isRunning) {
      return;
    }
    while (isWantedAgain.get(key)) {
      isWantedAgain.set(key, false);
      await task(key).catch(logError);
    }
    isWantedAgain.delete(key);
  };
}
