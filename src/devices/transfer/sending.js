import { TRANSFER_WINDOW_MS } from '../../../protocol/devices.js';
import { createAttempt, onOutcomes, showOutcome } from './attempt.js';
import { packPlayback } from './packPlayback.js';

/** Engines report their position at least this often. */
const REPORT_AGE_MAX_MS = 1000;

/**
 * Returns the function that cancels a transfer. The message is lost while either
 * device is between two sockets, and both would play, so it is sent again.
 */
function createCanceller(messages) {
  let latest = null;

  function cancel(id, address) {
    latest = { type: 'transferCancel', id, to: address };
    messages.send(latest);
  }

  messages.on('welcome', () => latest && messages.send(latest));
  messages.on('transferOutcome', ({ id, from }) => {
    if (id === latest?.id && from.address !== latest.to) {
      cancel(id, from.address);
    }
  });
  return cancel;
}

/** Returns the function that hands playback to a device, and takes it back should that fail. */
export function createSender({ platform, messages, player, toasts, signal }) {
  const { clock } = platform;
  const cancel = createCanceller(messages);
  let reportedAt = clock.now();
  player.position.subscribe(() => {
    reportedAt = clock.now();
  });

  function snapshotOfNow() {
    const snapshot = player.snapshot();
    const { status, current } = player.state.get();
    const sinceMs = status === 'playing' ? clock.now() - reportedAt : 0;
    const positionMs = Math.min(
      snapshot.positionMs + Math.min(sinceMs, REPORT_AGE_MAX_MS),
      current.track.durationMs,
    );
    return { ...snapshot, positionMs };
  }

  return function send({ id, device }, onPlaying) {
    const attempt = createAttempt(signal);
    const { queueId, wantsSound: wasPlaying } = player.state.get();
    const snapshot = snapshotOfNow();
    const target = { ...device };
    const closesAt = clock.now() + TRANSFER_WINDOW_MS;
    let isPlayingThere = false;

    function giveUp() {
      attempt.end();
      cancel(id, target.address);
    }

    function takeBack(reason) {
      giveUp();
      const { listening } = snapshot;
      player.resumeFrom(
        { ...player.snapshot(), listening },
        { play: wasPlaying },
      );
      showOutcome(toasts, reason, device);
    }

    function onOutcome(outcome, from) {
      // A phone in a pocket can get messages while its timers stand still.
      const isSettled = isPlayingThere && clock.now() > closesAt;
      if (outcome === 'movedOn' || isSettled) {
        attempt.end();
      } else if (outcome === 'playing') {
        target.address = from.address;
        isPlayingThere = true;
        player.forgetHeard();
        showOutcome(toasts, outcome, device);
        onPlaying();
      } else {
        takeBack(outcome);
      }
    }

    // Sent first, since pausing redraws the screen.
    messages.send({
      type: 'transfer',
      id,
      to: target.address,
      playback: packPlayback(snapshot),
    });
    player.pause();
    attempt.until(
      ...onOutcomes(messages, { id, device: target }, onOutcome),
      clock.after(TRANSFER_WINDOW_MS, () =>
        isPlayingThere ? attempt.end() : takeBack('silent'),
      ),
      // Whoever plays something here meanwhile has settled the matter.
      player.state.subscribe(now => {
        if (now.wantsSound || now.queueId !== queueId || !now.current) {
          (isPlayingThere ? attempt.end : giveUp)();
        }
      }),
    );
    return attempt;
  };
}
