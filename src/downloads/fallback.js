import { isUnreachable } from '../api/ApiError.js';
import { createStore } from '../storage/store.js';
import { isDone } from './manifest.js';
import { identify } from './subjects.js';

/**
 * A store of whether the downloads answer in the server's place: offline, and
 * already while the server is overdue, if there are any to show and play.
 */
export function createFallback({
  reachability: { online, overdue, expectAnswer },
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

    /** The page of a downloaded subject does not wait for a server that has gone silent unnoticed. */
    noteOpening(subject) {
      if (manifest.collections.get(identify(subject).key)) {
        expectAnswer();
      }
    },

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
