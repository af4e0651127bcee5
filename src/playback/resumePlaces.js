import inRange from 'lodash/inRange.js';
import { isResumable } from '../../protocol/marks.js';
import { onAbort } from '../storage/events.js';
import { FINISH_SHARE, resumeListening } from '../../protocol/listening.js';

const SAVE_STEP_MS = 20_000;
// Winding seeks many times a second.
const SAVE_DELAY_MS = 1000;
const EDGE_MS = 10_000;
const LONGEST_ENDING_MS = 5 * 60_000;

/** The place to keep for a track left at `positionMs`: none at its very start, or once it is as good as over. */
export function placeFor({ durationMs, spoken }, positionMs) {
  // Music can do without its last minutes, but a story cannot.
  const endingMs = spoken
    ? EDGE_MS
    : Math.min(durationMs * (1 - FINISH_SHARE), LONGEST_ENDING_MS);
  const isInside = positionMs >= EDGE_MS && positionMs < durationMs - endingMs;
  return isInside ? Math.round(positionMs) : null;
}

/** Keeps where long and spoken recordings were left, and takes them up there. */
export function createResumePlaces({
  clock,
  marks,
  state,
  driver,
  playhead,
  signal,
}) {
  const { resumeMs } = marks.track;
  // Only a device that played or sought has news. One that sat paused would undo what others heard since.
  let hasMoved = false;
  // Play is often pressed just before a waking device hears of a newer place. It still goes there.
  let isUnderWay = false;
  let knownMs = 0;
  let cancelSave = null;

  // Another app may keep a place that ours would not, and a file may be replaced by a shorter one.
  const placeOf = track =>
    (isResumable(track) && placeFor(track, resumeMs.get(track))) || 0;
  const keepsPlace = item =>
    Boolean(item) && item.source !== 'party' && isResumable(item.track);
  const startMsOf = item => (keepsPlace(item) ? placeOf(item.track) : 0);

  /** Puts the playhead where `item` starts. */
  function begin(item) {
    const positionMs = startMsOf(item);
    playhead.begin(
      positionMs,
      resumeListening(positionMs, item?.track.durationMs),
    );
  }

  function save({ hasEnded } = {}) {
    const { current, wantsSound } = state.get();
    const isDue = (hasMoved || hasEnded) && keepsPlace(current);
    cancelSave?.();
    cancelSave = null;
    hasMoved = false;
    isUnderWay &&= wantsSound;
    if (isDue) {
      const { track } = current;
      const place = hasEnded ? null : placeFor(track, playhead.positionMs());
      knownMs = place ?? 0;
      if (place !== (resumeMs.get(track) ?? null)) {
        resumeMs.set(track, place);
      }
    }
  }

  function saveSoon() {
    if (keepsPlace(state.get().current)) {
      hasMoved = true;
      isUnderWay = true;
      cancelSave ??= clock.after(SAVE_DELAY_MS, () => save());
    }
  }

  function goToPlace() {
    begin(state.get().current);
    if (driver.isLoaded()) {
      driver.seek(playhead.positionMs());
    }
  }

  /** An app that was killed is a little ahead of the last place that it saved. */
  function isAt(placeMs) {
    const ownMs = placeFor(state.get().current.track, playhead.positionMs());
    return placeMs > 0
      ? inRange(playhead.positionMs() - placeMs, 2 * SAVE_STEP_MS)
      : ownMs === null;
  }

  function followOtherDevices() {
    const placeMs = startMsOf(state.get().current);
    const isNews = placeMs !== knownMs;
    knownMs = placeMs;
    if (isNews && !isUnderWay && !isAt(placeMs)) {
      goToPlace();
    }
  }

  driver.on('progress', ({ positionMs }) => {
    const { current, status } = state.get();
    if (status === 'playing' && keepsPlace(current)) {
      hasMoved = true;
      if (Math.abs(positionMs - knownMs) >= SAVE_STEP_MS) {
        saveSoon();
      }
    }
  });
  // An engine joins a track at its start. A speaker may tell of that long after, with more news behind it.
  driver.on('advanced', ({ item }) => {
    const isAtStart = () =>
      state.get().current?.id === item.id && playhead.positionMs() < EDGE_MS;
    if (keepsPlace(item)) {
      clock.after(0, () => isAtStart() && startMsOf(item) > 0 && goToPlace());
    }
  });
  state.watch(['wantsSound'], save);
  state.watch(['current'], () => {
    knownMs = startMsOf(state.get().current);
    isUnderWay = false;
  });
  onAbort(signal, resumeMs.subscribe(followOtherDevices), () => cancelSave?.());

  return { placeOf, startMsOf, begin, save, saveSoon };
}
