import { heardMs } from '../../protocol/listening.js';
import { retryDelayMs } from './retry.js';

/** With the server answering, a track that fails more often than this is at fault itself. */
const MAX_FAILURES_ONLINE = 3;
const MAX_UNPLAYABLE_IN_ROW = 3;
/** After this much sound, a failure is a new one rather than the last one again. */
const RECOVERED_AFTER_MS = 2000;

/** Retries a track that the network cut off, and passes over one that cannot play. */
export function recoverFromErrors({
  platform: { clock, random },
  state,
  driver,
  playhead,
  transport,
  localCopies,
  reachability,
  toasts,
  signal,
}) {
  let failure = null;
  let unplayableInRow = 0;
  let cancelRetry = null;
  let isRetryWanted = false;

  function skipUnplayable() {
    const { current, next } = state.get();
    unplayableInRow += 1;
    const isTooMany = unplayableInRow >= MAX_UNPLAYABLE_IN_ROW;
    toasts.show({
      text: isTooMany ? 'player:tooManyUnplayable' : 'player:unplayable',
      values: { title: current.track.title },
    });
    transport.leave(() =>
      isTooMany || next === current
        ? transport.open({}, { play: false })
        : transport.advance(),
    );
  }

  function noteFailure() {
    const { current, queueId } = state.get();
    const place = `${queueId}/${current.id}`;
    const positionMs = playhead.positionMs();
    if (
      failure?.place !== place ||
      Math.abs(positionMs - failure.positionMs) > RECOVERED_AFTER_MS
    ) {
      failure = { place, positionMs, retries: 0, failuresOnline: 0 };
    }
    return failure;
  }

  function retry() {
    if (isRetryWanted) {
      transport.controls.play();
    }
  }

  async function retryLater() {
    const noted = noteFailure();
    state.change({ status: 'waiting' });
    isRetryWanted = true;
    await reachability.check();
    if (!isRetryWanted || noted !== failure) {
      return;
    }
    noted.failuresOnline += reachability.online.get() ? 1 : 0;
    if (noted.failuresOnline > MAX_FAILURES_ONLINE) {
      failure = null;
      skipUnplayable();
      return;
    }
    cancelRetry?.();
    cancelRetry = clock.after(retryDelayMs(noted.retries, random), retry);
    noted.retries += 1;
  }

  function stopRetrying() {
    isRetryWanted = false;
    cancelRetry?.();
  }

  driver.on('error', ({ kind }) => {
    const files = driver.localFiles();
    driver.release();
    if (!state.get().wantsSound) {
      state.change({ status: 'paused' });
    } else if (kind !== 'decode') {
      retryLater();
    } else if (
      files &&
      localCopies.distrust(state.get().current.track.id, files)
    ) {
      transport.controls.play();
    } else {
      skipUnplayable();
    }
  });
  driver.on('progress', () => {
    if (heardMs(playhead.listening()) > 0) {
      unplayableInRow = 0;
    }
  });
  state.watch(['status'], stopRetrying);
  state.watch(['wantsSound', 'queueId'], () => {
    unplayableInRow = 0;
  });
  reachability.online.subscribe(isOnline => isOnline && retry());
  signal.addEventListener('abort', stopRetrying);
}
