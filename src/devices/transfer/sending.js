import { TRANSFER_WINDOW_MS } from '../../../protocol/devices.js';
import {
  createAttempt,
  hurryReconnection,
  onOutcomes,
  showOutcome,
} from './attempt.js';
import { packPlayback } from './packPlayback.js';

/** After a longer outage, music that starts by itself would be a surprise. */
const OUTAGE_MAX_MS = 30_000;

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
export function createSender({
  platform,
  messages,
  devices,
  player,
  toasts,
  signal,
}) {
  const { clock } = platform;
  const cancel = createCanceller(messages);

  return function send({ id, device }, onPlaying) {
    const attempt = createAttempt(signal);
    const { queueId, carriesOn, wantsSound: wasPlaying } = player.state.get();
    const snapshot = {
      ...player.snapshot(),
      positionMs: player.exactPositionMs(),
    };
    const target = { ...device };
    const sentFrom = messages.address();
    const closesAt = clock.now() + TRANSFER_WINDOW_MS;
    let isPlayingThere = false;
    let mayHaveMissedAnswer = false;
    let cancelDeadline;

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

    function notePlaying() {
      isPlayingThere = true;
      player.forgetHeard();
      showOutcome(toasts, 'playing', device);
      onPlaying();
    }

    function onDeadline() {
      if (isPlayingThere) {
        attempt.end();
      } else if (messages.connected.get()) {
        takeBack('silent');
      } else {
        // The target may well be sounding, and nobody could stop it.
        attempt.end();
        showOutcome(toasts, 'cutOff', device);
      }
    }

    function waitFor(lengthMs) {
      cancelDeadline?.();
      cancelDeadline = clock.after(lengthMs, onDeadline);
    }

    /** Silence means nothing while either side has no socket, so the wait starts afresh. */
    function onBreak() {
      mayHaveMissedAnswer = true;
      if (isPlayingThere) {
        attempt.end();
      } else {
        waitFor(messages.connected.get() ? TRANSFER_WINDOW_MS : OUTAGE_MAX_MS);
      }
    }

    const soundsIt = ({ address, playing }) =>
      address !== sentFrom && playing?.musicId === snapshot.musicId;

    function onOutcome(outcome, from) {
      // A phone in a pocket can get messages while its timers stand still.
      const isSettled = isPlayingThere && clock.now() > closesAt;
      if (outcome === 'movedOn' || isSettled) {
        attempt.end();
      } else if (outcome === 'reconnecting') {
        onBreak();
      } else if (outcome === 'playing') {
        target.address = from.address;
        notePlaying();
      } else {
        takeBack(outcome);
      }
    }

    // Sent first, since pausing redraws the screen.
    messages.send({
      type: 'transfer',
      id,
      to: target.address,
      playback: { ...packPlayback(snapshot), carriesOn },
    });
    player.pause();
    waitFor(TRANSFER_WINDOW_MS);
    attempt.until(
      ...onOutcomes(messages, { id, device: target }, onOutcome),
      () => cancelDeadline(),
      messages.connected.subscribe(onBreak),
      hurryReconnection(platform, messages),
      devices.subscribe(list => {
        if (mayHaveMissedAnswer && list?.some(soundsIt)) {
          notePlaying();
          attempt.end();
        }
      }),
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
