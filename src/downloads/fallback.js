import { isUnreachable } from '../api/ApiError.js';
import { createStore } from '../storage/store.js';
import { isDone } from './manifest.js';

/**
 * A store of whether the downloads answer in the server's place: offline, and
 * already while the server is overdue, if there are any to show and play.
 */
export function createFallback({
  reachability: { online, overdue },
  manifest,
}) {
  const read = () =>
    !online.get() || (overdue.get() && manifest.entries.rows().some(isDone));
  const isActive = createStore(read());
  const update = () => isActive.set(read());
  online.subscribe(update);
  overdue.subscribe(update);
  manifest.onFilesChange(update);

  return {
    get: isActive.get,
    subscribe: isActive.subscribe,

    /** Resolves with what `askServer` brings, or with null as soon as the downloads must answer. */
    async unlessActive(askServer) {
      if (isActive.get()) {
        return null;
      }
      let unsubscribe;
      return new Promise((resolve, reject) => {
        unsubscribe = isActive.subscribe(() => resolve(null));
        askServer().then(resolve, error =>
          isUnreachable(error) ? resolve(null) : reject(error),
        );
      }).finally(() => unsubscribe());
    },
  };
}
