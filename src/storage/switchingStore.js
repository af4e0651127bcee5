import { onAbort } from './events.js';
import { createStore } from './store.js';

/** Stands for one store at a time: the one that `storeOf` finds in what `choice` holds. */
export function createSwitchingStore(choice, storeOf, signal) {
  const source = () => storeOf(choice.get());
  const shown = createStore(source().get());
  const show = () => shown.set(source().get());
  let unsubscribe = source().subscribe(show);

  choice.subscribe(() => {
    unsubscribe();
    unsubscribe = source().subscribe(show);
    show();
  });
  onAbort(signal, () => unsubscribe());

  return {
    get: () => source().get(),
    subscribe: shown.subscribe,
    merge: fields => source().merge(fields),
  };
}
