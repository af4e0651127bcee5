import { TRANSFER_WINDOW_MS } from '../../../protocol/devices.js';
import { createEvents } from '../../storage/events.js';
import { createStore } from '../../storage/store.js';
import { answer, createAttempt, onOutcomes, showOutcome } from './attempt.js';
import { createPrefetchHints } from './prefetchHints.js';
import { receive } from './receiving.js';
import { createSender } from './sending.js';

/** Why a player has nothing to hand over, or undefined. A party stays with the device that hosts it. */
export function reasonToStay({ current, context }) {
  if (!current) {
    return 'nothingPlaying';
  }
  return context.kind === 'party' ? 'hostingParty' : undefined;
}

/** Moves playback between this device and the listener's others, one move at a time. */
export function createTransfers(services) {
  const { platform, messages, player, toasts, signal } = services;
  const send = createSender(services);
  const events = createEvents();
  // The address of the device that a move is waiting on.
  const awaited = createStore(null);
  // A device that was asleep answers late, when nobody expects music here any more.
  const abandonedIds = new Set();
  let askedId;
  let arrival;

  /** Resolves with whether the music has moved. `begin` calls its argument once it has. */
  function move(device, begin) {
    awaited.set(device.address);
    return new Promise(resolve => {
      begin(() => resolve(true)).until(() => resolve(false));
    }).finally(() => awaited.set(null));
  }

  async function handOver(transfer) {
    const passedOn = arrival;
    // A long queue that has only just arrived must not be passed on in part.
    if (passedOn?.restOfQueue()) {
      awaited.set(transfer.device.address);
      await passedOn.restOfQueue();
      awaited.set(null);
    }
    if (reasonToStay(player.state.get())) {
      return false;
    }
    return move(transfer.device, onMoved => {
      const attempt = send(transfer, () => {
        passedOn?.moveOn();
        events.emit('sent', transfer.device);
        // By then, music that was taken back is playing here again.
        attempt.until(() => Promise.resolve().then(() => events.emit('move')));
        onMoved();
      });
      return attempt;
    });
  }

  function ask(device, onMoved) {
    const id = platform.createId();
    const attempt = createAttempt(signal);
    function fail(reason) {
      attempt.end();
      abandonedIds.add(id);
      showOutcome(toasts, reason, device);
    }
    askedId = id;
    player.unlock();
    messages.send({ type: 'transferRequest', id, to: device.address });
    attempt.until(
      ...onOutcomes(messages, { id, device }, outcome =>
        fail(outcome === 'reconnecting' ? 'offline' : outcome),
      ),
      platform.clock.after(TRANSFER_WINDOW_MS, () => fail('silent')),
      messages.on('transfer', message => {
        if (message.id === id) {
          onMoved();
          attempt.end();
        }
      }),
    );
    return attempt;
  }

  messages.on('transfer', transfer => {
    if (abandonedIds.delete(transfer.id)) {
      answer(messages, transfer, 'tooLate');
    } else if (awaited.get() && transfer.id !== askedId) {
      answer(messages, transfer, 'busy');
    } else {
      events.emit('move');
      arrival = receive(transfer, services);
    }
  });
  messages.on('transferRequest', ({ id, from }) => {
    const outcome = awaited.get() ? 'busy' : reasonToStay(player.state.get());
    if (outcome) {
      answer(messages, { id, from }, outcome);
    } else {
      handOver({ id, device: from });
    }
  });

  return {
    awaited,
    /** `handler` is given each device that the music has moved to from here. */
    onSent: handler => events.on('sent', handler),
    /** `handler` is called just before music arrives, and once music that left can no longer come back. */
    onMove: handler => events.on('move', handler),
    ...createPrefetchHints({ platform, messages, player }),
    sendTo: async device =>
      !awaited.get() && handOver({ id: platform.createId(), device }),
    bringFrom: async device =>
      !awaited.get() && move(device, onMoved => ask(device, onMoved)),
  };
}
