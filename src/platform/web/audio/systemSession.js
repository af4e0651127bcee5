import once from 'lodash/once.js';
import { createMediaControls } from './mediaControls.js';
import { createSilentElement } from './silentElement.js';

/**
 * Shows the system what the engine is doing, and follows what the system does to it.
 * Any stop, for a call or for unplugged headphones, becomes the player's pause.
 */
export function createSystemSession({ deck, output, onCommand }) {
  const controls = createMediaControls(onCommand);
  const element = once(() =>
    createSilentElement({
      onStopped,
      onResumed,
      // At each loop, WebKit replaces the lock screen's position with the element's.
      onLooped: refresh,
    }),
  );
  let isAwake = false;
  let isInterrupted = false;

  const wantsSound = () => isAwake || deck.status().wantsSound;

  function refresh() {
    const status = deck.status();
    // Where sound waits for a tap, the lock screen's Play button can give it.
    const isPlaying = wantsSound() && status.state !== 'blocked';
    element().setPlaying(isPlaying);
    controls.show({ ...status, isPlaying });
    if (!wantsSound()) {
      output.rest();
    }
  }

  function onStopped() {
    if (wantsSound()) {
      onCommand({ name: 'pause' });
      isInterrupted = true;
    }
  }

  function onResumed() {
    if (isInterrupted) {
      isInterrupted = false;
      onCommand({ name: 'play' });
    }
    refresh();
  }

  output.on('stopped', ({ mayResume }) => {
    onStopped();
    // The end of a later call must not start what unplugged headphones have stopped.
    isInterrupted &&= mayResume;
  });
  output.on('resumed', onResumed);

  return {
    refresh,
    setAwake(isNeeded) {
      isAwake = isNeeded;
      // The player says so at start too, when there is nothing to show.
      if (isAwake || deck.status().item) {
        queueMicrotask(refresh);
      }
    },
    /** What the listener stops during a call stays stopped after it. */
    cancelResume() {
      isInterrupted = false;
    },
    /** Started once inside a tap, the device and the element may later start without one. */
    unlock() {
      isInterrupted = false;
      output.wake();
      element().setPlaying(true);
      refresh();
    },
  };
}
