import { TRANSFER_WINDOW_MS } from '../../../protocol/devices.js';
import { answer, createAttempt } from './attempt.js';
import { takeUp } from './resumePlayback.js';

const NOTICES = { playing: 'devices:arrived', blocked: 'devices:blockedHere' };
/** A sender that gives up at its last moment is heard here a little later. */
const CANCELLABLE_MS = 2 * TRANSFER_WINDOW_MS;

/** What the player's state says of the item that it was handed, or undefined while that is open. */
function judge({ status, wantsSound, current }, handedId) {
  if (status === 'playing' || status === 'blocked') {
    return status;
  }
  return current?.id === handedId && wantsSound ? undefined : 'unplayable';
}

/**
 * Plays what another device hands over, and tells it how that went. If it goes
 * wrong, or the sender takes it back, the queue that was here before returns.
 */
export function receive(listener, { id, from, playback, tracks }) {
  const { platform, player, messages, toasts, signal } = listener;
  const report = outcome => answer(messages, { id, from }, outcome);
  const before = player.snapshot();
  const { wantsSound: wasPlaying, context } = player.state.get();

  if (context?.kind === 'party') {
    report('hostingParty');
    return undefined;
  }
  const fetchTheRest = takeUp(listener, { playback, tracks });
  if (!fetchTheRest) {
    report('unplayable');
    return undefined;
  }
  const attempt = createAttempt(signal);
  const { queueId } = player.state.get();
  let hasSounded = false;
  let fetching;

  function putBack() {
    attempt.end();
    if (!player.resumeFrom(before, { play: wasPlaying })) {
      // What the sender heard is still its own to record.
      player.forgetHeard();
      player.stop();
    }
  }

  /** The music is this device's affair now, and must not start up at the sender again. */
  function moveOn() {
    if (!attempt.isOver()) {
      attempt.end();
      report('movedOn');
    }
  }

  function settle(outcome) {
    report(outcome);
    hasSounded = outcome === 'playing';
    if (hasSounded) {
      fetching = fetchTheRest()?.then(() => (fetching = undefined));
    } else {
      attempt.end();
      // Once the player has finished the move that it is in the middle of.
      Promise.resolve().then(putBack);
    }
    if (outcome in NOTICES) {
      toasts.show({ text: NOTICES[outcome], values: { name: from.name } });
    }
  }

  function follow(state) {
    const outcome = judge(state, playback.currentId);
    if (state.queueId !== queueId) {
      moveOn();
    } else if (outcome && !hasSounded) {
      settle(outcome);
    }
  }

  attempt.until(
    player.state.subscribe(follow),
    messages.on('transferCancel', news => news.id === id && putBack()),
    // The sender may have taken the lost socket for a lost device.
    messages.on('welcome', () => hasSounded && report('playing')),
    platform.clock.after(TRANSFER_WINDOW_MS, () => hasSounded || putBack()),
    platform.clock.after(CANCELLABLE_MS, attempt.end),
  );
  follow(player.state.get());
  return { moveOn, restOfQueue: () => fetching };
}
