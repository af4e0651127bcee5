import { isUnreachable } from '../../api/ApiError.js';
import { createStore } from '../../storage/store.js';
import { createSpeakerEngine } from './speakerEngine.js';
import { beginCast, leaveCast, rejoinCast } from './speakersApi.js';

/** Moves the player's sound between this device and a network speaker. `current` holds that speaker, or null. */
export function createSpeakers({
  platform,
  api,
  storage,
  reachability,
  player,
  toasts,
  signal,
}) {
  const current = createStore(null);
  const saved = storage.store('cast', {
    version: 1,
    initial: null,
    isValid: ({ id, speaker }) =>
      typeof id === 'string' && typeof speaker.name === 'string',
  });
  // A cast from before a restart, or one whose end the server has yet to hear of.
  let unsettled = saved.get();
  let engine = null;

  function attach(speaker, cast, { rejoins = false } = {}) {
    engine = createSpeakerEngine(
      { clock: platform.clock, api, sleep: player.sleep },
      { cast, rejoins, onOver: onCastEnded },
    );
    saved.set({ id: cast.id, speaker });
    player.switchEngine(engine, rejoins ? { play: true } : {});
    current.set(speaker);
  }

  function disconnect({ leaves = true } = {}) {
    if (engine && leaves) {
      saved.merge({ isLeft: true });
      unsettled = saved.get();
    }
    engine?.close();
    engine = null;
    settle();
  }

  function playHere(options) {
    if (engine) {
      disconnect(options);
      player.switchEngine(platform.audio, options);
      current.set(null);
    }
  }

  function onCastEnded(reason) {
    toasts.show({ text: `speakers:over.${reason}`, values: current.get() });
    playHere({ play: false, leaves: reason !== 'takenOver' });
  }

  async function rejoinOrLeave({ id, speaker, isLeft }) {
    const cast = isLeft ? { id } : await rejoinCast(api, id);
    const { current: item, wantsSound } = player.state.get();
    const isSameMusic = item && item.track.id === cast.wish?.trackIds[0];
    if (isSameMusic && !wantsSound && !engine && !signal.aborted) {
      attach(speaker, cast, { rejoins: true });
    } else {
      await leaveCast(api, cast.id);
    }
  }

  async function settle() {
    const record = unsettled;
    unsettled = null;
    if (!record) {
      return;
    }
    const error = await rejoinOrLeave(record).catch(failure => failure);
    if (isUnreachable(error)) {
      unsettled ??= record;
    } else if (saved.get() === record && !signal.aborted) {
      saved.set(null);
    }
  }

  reachability.online.subscribe(isOnline => isOnline && settle());
  signal.addEventListener('abort', () => engine && disconnect());
  settle();

  return {
    current,
    playHere,

    /** Rejects, with the music where it was, if the speaker cannot be had. */
    async playOn({ id, name }) {
      const cast = await beginCast(api, id);
      if (!signal.aborted) {
        disconnect();
        attach({ id, name }, cast);
      }
    },
  };
}
