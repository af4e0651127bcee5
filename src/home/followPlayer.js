import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import { keyOfRecent, recentsIn } from './recentsIn.js';

/** An app is killed without warning, so the place is noted as it moves. */
const NOTE_EVERY_MS = 30_000;
/** Tracks that are skipped through are no place to come back to. */
const SETTLED_AFTER_MS = 2000;

const pinnedIds = ({ items }) =>
  items.filter(item => item.pinned).map(item => item.id);

/** Calls `keep` with each recent that this device's player moves in, and `drop` with one that is heard out. */
export function followPlayer({ player, keep, drop }) {
  let noted = { recents: [] };
  // Only a device that played or edited has news. One that sat paused would undo what others heard since.
  let hasNews = false;

  function note() {
    if (!hasNews) {
      return;
    }
    hasNews = false;
    const state = player.state.get();
    const { positionMs } = player.position.get();
    const recents = recentsIn(state, positionMs);
    if (noted.queueId === state.queueId) {
      differenceBy(noted.recents, recents, keyOfRecent)
        .filter(({ kind, isAtLast }) => isAtLast || kind === 'queue')
        .forEach(drop);
    }
    const { queueId, current } = state;
    noted = { recents, queueId, item: current, positionMs };
    recents.forEach(keep);
  }

  const isNoted = item =>
    item.id === noted.item?.id && item.track.id === noted.item.track.id;

  player.position.subscribe(({ positionMs }, before) => {
    const { status, current } = player.state.get();
    const stepMs = positionMs - before.positionMs;
    // A leap is a seek, or the start of a track that the state has yet to name.
    if (status === 'playing' && stepMs > 0 && stepMs < NOTE_EVERY_MS / 3) {
      hasNews = true;
      const isDue = isNoted(current)
        ? Math.abs(positionMs - noted.positionMs) >= NOTE_EVERY_MS
        : positionMs >= SETTLED_AFTER_MS;
      if (isDue) {
        note();
      }
    }
  });

  player.state.subscribe((now, before) => {
    const hasStopped = before.wantsSound && !now.wantsSound;
    if (now.queueId !== before.queueId) {
      hasNews = now.wantsSound;
    } else if (hasStopped && now.current?.id !== before.current?.id) {
      // At its end a queue goes back to rest on its first track.
      hasNews = false;
    } else if (hasStopped) {
      note();
    } else if (now.items !== before.items) {
      hasNews ||= !isEqual(pinnedIds(now), pinnedIds(before));
    }
  });

  player.replacedQueue.on('replacing', note);

  player.on('played', ({ kind, item }) => {
    if (kind === 'finish' && isNoted(item)) {
      noted.recents.filter(({ isAtLast }) => isAtLast).forEach(drop);
    }
  });
}
