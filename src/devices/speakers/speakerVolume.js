import isEqual from 'lodash/isEqual.js';
import { createStore } from '../../storage/store.js';

const NONE = { volume: 0, muted: false, isFixed: true };

/** A speaker's own volume, in the form that `player.volume` follows. */
export function createSpeakerVolume(connection) {
  const { get, set, merge, subscribe } = createStore(NONE);
  return {
    get,
    subscribe,
    merge(fields) {
      if (!get().isFixed) {
        merge(fields);
        const { volume, muted } = get();
        connection.command('volume', {
          percent: Math.round(volume * 100),
          muted,
        });
      }
    },
    onReport({ revision, volume }) {
      const reported = volume
        ? { volume: volume.percent / 100, muted: volume.muted }
        : NONE;
      if (
        revision >= connection.revisionOf(['volume']) &&
        !isEqual(reported, get())
      ) {
        set(reported);
      }
    },
  };
}
