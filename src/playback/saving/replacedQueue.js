import { createEvents, onAbort } from '../../storage/events.js';
import { createStore } from '../../storage/store.js';
import { startListening } from '../../../protocol/listening.js';

const KEPT_FOR_MS = 60 * 60 * 1000;

/** Whether tracks that the listener added or moved are still to be heard. A party lines up its own. */
export const isHandBuilt = ({ items, index, context, repeat }) =>
  context?.kind !== 'party' &&
  items.slice(repeat === 'all' ? 0 : index).some(item => item.pinned);

/** The way back to a hand-built queue that other music has replaced. */
export function createReplacedQueue({
  clock,
  state,
  snapshots,
  transport,
  toasts,
  signal,
}) {
  const kept = createStore(null);
  const events = createEvents();
  let cancelForgetting;
  kept.subscribe(() => toasts.withdraw('player:replaced'));
  onAbort(signal, () => cancelForgetting?.());

  /** Lets `openOther` replace the queue, and keeps this one if it was built by hand. */
  function replace(openOther) {
    events.emit('replacing');
    const play = state.get().wantsSound;
    const snapshot = isHandBuilt(state.get()) && snapshots.snapshot();
    const hasFinished = transport.leave(openOther) === 'finish';
    if (snapshot) {
      kept.set(
        hasFinished ? { ...snapshot, listening: startListening() } : snapshot,
      );
      cancelForgetting?.();
      cancelForgetting = clock.after(KEPT_FOR_MS, () => kept.set(null));
      toasts.show({ text: 'player:replaced', undo: () => restore({ play }) });
    }
  }

  function restore({ play = state.get().wantsSound } = {}) {
    const snapshot = kept.get();
    if (snapshot) {
      kept.set(null);
      replace(() => snapshots.resumeFrom(snapshot, { play }));
    }
  }

  return { kept, replace, restore, on: events.on };
}
