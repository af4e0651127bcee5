import { openSavedQueue } from './savedQueue.js';

/** An app is killed without warning, so the position is saved as it moves. */
const POSITION_STEP_MS = 2000;

/** Brings back what was playing last time, paused, and saves every change from then on. */
export function keepSaved({
  platform: { clock, createId },
  storage,
  state,
  playhead,
  snapshots,
  signal,
}) {
  const savedQueue = openSavedQueue(storage, createId);
  snapshots.resumeFrom(savedQueue.load(), { play: false });
  let savedPositionMs = playhead.positionMs();
  let cancelSave = null;

  function saveIfDue() {
    if (cancelSave) {
      cancelSave();
      cancelSave = null;
      savedPositionMs = playhead.positionMs();
      savedQueue.save(snapshots.snapshot());
    }
  }

  // One action changes several things, and starting the sound comes first.
  function saveSoon() {
    if (!signal.aborted) {
      cancelSave ??= clock.after(0, saveIfDue);
    }
  }

  state.watch(['queue', 'context', 'feed', 'repeat', 'wantsSound'], saveSoon);
  playhead.position.subscribe(({ positionMs }) => {
    const stepMs = state.get().wantsSound ? POSITION_STEP_MS : 0;
    if (Math.abs(positionMs - savedPositionMs) > stepMs) {
      saveSoon();
    }
  });
  signal.addEventListener('abort', saveIfDue);
}
