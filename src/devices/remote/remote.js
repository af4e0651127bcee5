import { createStore } from '../../storage/store.js';
import { showOutcome } from '../transfer/attempt.js';
import { reasonToStay } from '../transfer/transfers.js';
import { createFollowing } from './following.js';
import { createLink } from './link.js';
import { obeyRemotes } from './obeying.js';
import { createRemotePlayer } from './remotePlayer.js';
import { tellOfStillPlaying } from './stillPlaying.js';

/** Behind a proxy that stops the socket, it never becomes known. */
const KNOWN_WITHIN_MS = 3000;

/**
 * Makes this device a remote for the listener's others, and lets them be one for it.
 * `device` holds the `{ id, name, kind, isTab, isChosen, address }` whose `player` is in charge, or null.
 */
export function createRemote(services) {
  const { platform, devices, player: own, transfers, toasts } = services;
  const { target, choose, release } = createFollowing(services);
  const link = createLink({ ...services, target });
  const player = createRemotePlayer(services, link);
  const device = createStore(null);
  obeyRemotes(services);
  tellOfStillPlaying(services, device);
  transfers.onSent(choose);

  function update() {
    const isHeard = link.state.get() !== 'lost';
    const hasUse = player.state.get().current || target.get()?.isChosen;
    device.set(isHeard && hasUse ? target.get() : null);
  }
  [target, link.state, player.state].forEach(store => store.subscribe(update));

  const isBlocked = ({ status, wantsSound }) =>
    status === 'blocked' && !wantsSound;
  player.state.subscribe((now, before) => {
    if (isBlocked(now) && !isBlocked(before) && device.get()) {
      showOutcome(toasts, 'blocked', device.get());
    }
  });

  const isKnown = () =>
    own.state.get().wantsSound ||
    link.state.get() === 'live' ||
    (devices.get() !== null && !target.get()?.address);

  return {
    device,
    player,
    /** Whether a device was followed when this one last knew. */
    wasFollowing: () => target.get() !== null,

    /** Resolves once an app that has just started or woken knows what the others play. */
    whenKnown: () =>
      new Promise(resolve => {
        const check = () => isKnown() && finish();
        const stops = [
          platform.clock.after(KNOWN_WITHIN_MS, finish),
          devices.subscribe(check),
          link.state.subscribe(check),
        ];
        function finish() {
          stops.forEach(stop => stop());
          resolve();
        }
        check();
      }),

    /** Puts this device in charge again, with the other's music if that can move. Resolves with whether music has come. */
    async playHere() {
      if (device.get() && !reasonToStay(player.state.get())) {
        return transfers.bringFrom(device.get());
      }
      release();
      return false;
    },

    /** Moves the music that is in charge to `other`, where new music then starts too. Resolves with whether it is on its way. */
    async playOn(other) {
      const { id, name, address } = other;
      if (!device.get() && own.state.get().current) {
        return transfers.sendTo(other);
      }
      if (
        device.get() &&
        device.get().id !== id &&
        player.state.get().current
      ) {
        link.send({ name: 'moveTo', value: { id, name, address } });
      } else {
        toasts.show({ text: 'devices:remote.chosen', values: { name } });
      }
      choose(other);
      return true;
    },
  };
}
