import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { onAbort } from '../../storage/events.js';
import { createStore } from '../../storage/store.js';

/** After a pause this long the listener has moved on, and new music must not start in another room. */
export const FOLLOWED_FOR_MS = 30 * 60_000;

const SAVED = {
  version: 1,
  initial: null,
  isValid: ({ device, untilMs }) =>
    typeof device.name === 'string' && Number.isFinite(untilMs),
};

/**
 * Decides which of the listener's other devices this one follows while it is silent itself.
 * `target` holds null, or `{ id, name, kind, isTab, isChosen, address }`, with no address while it is away.
 */
export function createFollowing({
  platform: { clock },
  storage,
  session,
  messages,
  devices,
  player,
  signal,
}) {
  // Saved, so that Play still acts there after a reload.
  const followed = storage.store('followed-device', SAVED);
  const target = createStore(null);
  // A paused browser is listed under the tab that was used last, which need not hold the music.
  let tabAddress = null;
  let wasActive = false;
  let cancelLapse;

  const isTab = ({ id }) => id === session.get().deviceId;

  function otherDevices() {
    const keepsTab = ({ id, isActive }) =>
      tabAddress && !isActive && id === target.get()?.id;
    return (devices.get() ?? [])
      .map(each => (keepsTab(each) ? { ...each, address: tabAddress } : each))
      .filter(({ address }) => address !== messages.address());
  }

  const follow = (device, chosenId) =>
    followed.set({
      device: pick(device, 'id', 'name', 'kind'),
      musicId: device.playing?.musicId,
      chosenId,
      untilMs: clock.now() + FOLLOWED_FOR_MS,
    });

  /** The chosen device comes first, and then the one that is followed already. */
  function followActive(others) {
    const { device, chosenId, musicId, untilMs } = followed.get() ?? {};
    const active = others.filter(each => each.isActive);
    const [first] = [
      ...[chosenId, device?.id].flatMap(id =>
        active.filter(each => each.id === id),
      ),
      ...active,
    ];
    const hasLapsed = !wasActive && clock.now() >= untilMs;
    if (first) {
      // This device may have slept through hours of the music that it sent there.
      const keepsChoice = !hasLapsed || first.playing.musicId === musicId;
      follow(first, keepsChoice ? chosenId : undefined);
    } else if (hasLapsed || (device && isTab(device) && !tabAddress)) {
      followed.set(null);
    } else if (wasActive && device) {
      followed.merge({ untilMs: clock.now() + FOLLOWED_FOR_MS });
    }
    wasActive = Boolean(first);
  }

  function reconsider() {
    const others = player.state.get().wantsSound ? [] : otherDevices();
    followActive(others);
    cancelLapse?.();
    let next = null;
    if (followed.get()) {
      const { device, chosenId, untilMs } = followed.get();
      const listed = others.find(({ id }) => id === device.id);
      next = {
        ...device,
        ...pick(listed, 'name', 'kind', 'address'),
        isTab: isTab(device),
        isChosen: chosenId === device.id,
      };
      cancelLapse = clock.after(untilMs - clock.now(), reconsider);
    }
    tabAddress = next?.address;
    if (!isEqual(next, target.get())) {
      target.set(next);
    }
  }

  function release() {
    followed.set(null);
    reconsider();
  }

  devices.subscribe(list => {
    tabAddress = list && tabAddress;
    reconsider();
  });
  messages.on('left', ({ address }) => {
    tabAddress = address === tabAddress ? null : tabAddress;
  });
  player.state.subscribe(
    (now, before) => now.wantsSound !== before.wantsSound && release(),
  );
  onAbort(signal, () => cancelLapse?.());
  reconsider();

  return {
    target,
    release,
    /** New music is to start on `device`. */
    choose(device) {
      if (!player.state.get().wantsSound) {
        follow(device, device.id);
        reconsider();
      }
    },
  };
}
