import invoke from 'lodash/invoke.js';
import pick from 'lodash/pick.js';
import property from 'lodash/property.js';
import set from 'lodash/set.js';
import { createLikeToggle } from '../../playback/likeToggle.js';
import { createStore } from '../../storage/store.js';
import { createSwitchingStore } from '../../storage/switchingStore.js';
import { PLAIN_ACTIONS } from './remoteCommands.js';

const STORES = [
  'state',
  'position',
  'blend',
  'volume',
  'sleep.state',
  'replacedQueue.kept',
];

const ACTIONS = [
  ...PLAIN_ACTIONS,
  ...['play', 'pause', 'toggle', 'next', 'previous', 'seek', 'cycleRepeat'],
  ...['playNow', 'playNext', 'add', 'addBefore', 'move', 'clearUpcoming'],
  ...['sleep.start', 'sleep.startForTrack', 'sleep.cancel'],
  ...['volume.merge', 'replacedQueue.restore'],
];

/**
 * The player that screens, keys, the watch and the widgets talk to: that of `remote.device`
 * while there is one, and otherwise this device's `own`.
 */
export function createPlayerInCharge({ own, remote, likes, signal }) {
  const inCharge = createStore(own);
  remote.device.subscribe(device => inCharge.set(device ? remote.player : own));

  // Whatever is not listed above, such as `prepare`, concerns this device alone.
  const player = { ...own, sleep: {}, replacedQueue: {} };
  for (const path of STORES) {
    set(player, path, createSwitchingStore(inCharge, property(path), signal));
  }
  for (const path of ACTIONS) {
    set(player, path, (...given) => {
      own.noteUse();
      return invoke(inCharge.get(), path, ...given);
    });
  }

  // A lock screen shows this device's own track, so its buttons follow only that music.
  own.sendButtonsTo(() =>
    remote.device.get()?.isChosen ||
    player.state.get().musicId === own.state.get().musicId
      ? player
      : own,
  );

  // A like is the listener's and not a device's, and the server passes it on.
  const toggleLike = createLikeToggle(player, likes);
  return Object.assign(player, {
    soundPath: track => (remote.device.get() ? null : own.soundPath(track)),

    toggleLike(track) {
      own.noteUse();
      toggleLike(track);
    },

    playTracks(tracks, options) {
      if (remote.device.get()?.isChosen) {
        // Music that was asked for earlier, and is still on its way, has lost.
        own.expectMusic();
        remote.player.playTracks(tracks, options);
      } else {
        own.playTracks(tracks, options);
      }
    },
  });
}

/** For the services that start music and feed it: they hand it to the player in charge, and top up only this device's queue. */
export const playerForFeeds = (own, inCharge) => ({
  ...own,
  ...pick(inCharge, 'playTracks', 'playNext', 'add', 'addBefore'),
});
