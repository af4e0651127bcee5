import { TRANSFER_WINDOW_MS } from '../../../protocol/devices.js';
import { CLOSE_WATCH } from '../../../protocol/socket.js';
import { answer, createAttempt, hurryReconnection } from './attempt.js';
import { completeQueue, resumePlayback } from './resumePlayback.js';

const NOTICES = { playing: 'devices:arrived', blocked: 'devices:blockedHere' };
/** A sender that gives up at its last moment is heard here a little later. */
const CANCELLABLE_MS = 2 * TRANSFER_WINDOW_MS;

/** What the player's state says of the item that it was handed, or undefined while that is open. */
function outcomeOf({ status, wantsSound, current }, handedId) {
  if (status === 'playing' || status === 'blocked') {
    return status;
  }
  return current?.id === handedId && wantsSound ? undefined : 'unplayable';
}

/**
 * Calls `onDropped` when this device has been off the network for so long that the server tells
 * the sender, who resumes. A socket that the server closed is no such case: the sender then waits.
 */
function watchForDrop({ clock, network }, messages, onDropped) {
  const closesAt = clock.now() + TRANSFER_WINDOW_MS;
  let cancel = () => {};

  function expectWord() {
    cancel();
    cancel = clock.after(CLOSE_WATCH.restMs + CLOSE_WATCH.patienceMs, () => {
      const isCutOff = messages.connected.get() || !network.get().connected;
      if (isCutOff && clock.now() < closesAt) {
        onDropped();
      }
    });
  }
  return [
    messages.on('heartbeat', expectWord),
    network.subscribe(({ connected }) => connected || expectWord()),
    messages.on('welcome', () => cancel()),
    () => cancel(),
  ];
}

/**
 * Plays what another device hands over, and tells it how that went. If it goes
 * wrong, or the sender takes it back, the queue that was here before returns.
 */
export function receive(
  { id, from, playback, tracks },
  { platform, api, messages, player, toasts, signal },
) {
  const report = outcome => answer(messages, { id, from }, outcome);
  const before = player.snapshot();
  const { wantsSound: wasPlaying, context, carriesOn } = player.state.get();

  if (context?.kind === 'party') {
    report('hostingParty');
    return undefined;
  }
  // First, or the wave that is lined up behind the queue would be called off.
  player.setCarryOn(playback.carriesOn ?? carriesOn);
  if (!resumePlayback(player, playback, tracks)) {
    player.setCarryOn(carriesOn);
    report('unplayable');
    return undefined;
  }
  const attempt = createAttempt(signal);
  const { queueId } = player.state.get();
  let hasSounded = false;
  let fetching;

  function restoreQueue() {
    attempt.end();
    player.setCarryOn(carriesOn);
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
      const rest = completeQueue(playback, { platform, api, player, signal });
      fetching = rest?.then(() => (fetching = undefined));
    } else {
      attempt.end();
      // Once the player has finished the move that it is in the middle of.
      Promise.resolve().then(restoreQueue);
    }
    if (outcome in NOTICES) {
      toasts.show({ text: NOTICES[outcome], values: { name: from.name } });
    }
  }

  function follow(state) {
    const outcome = outcomeOf(state, playback.currentId);
    if (state.queueId !== queueId) {
      moveOn();
    } else if (outcome && !hasSounded) {
      settle(outcome);
    }
  }

  attempt.until(
    player.state.subscribe(follow),
    player.on('used', () => hasSounded && moveOn()),
    ...watchForDrop(platform, messages, restoreQueue),
    hurryReconnection(platform, messages),
    messages.on(
      'transferCancel',
      message => message.id === id && restoreQueue(),
    ),
    // The sender may have taken the lost socket for a lost device.
    messages.on('welcome', () => hasSounded && report('playing')),
    platform.clock.after(
      TRANSFER_WINDOW_MS,
      () => hasSounded || restoreQueue(),
    ),
    platform.clock.after(CANCELLABLE_MS, attempt.end),
  );
  follow(player.state.get());
  return { moveOn, restOfQueue: () => fetching };
}
