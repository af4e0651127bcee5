import { isUnreachable } from '../../api/ApiError.js';
import { createStore } from '../../storage/store.js';
import { createSpeakerEngine } from './speakerEngine.js';
import { beginCast, leaveCast, rejoinCast } from './speakersApi.js';

/** Where a restarted player's track is in the speaker's run, if it is. The app may have got to a `place` that the server never heard of. */
function indexInRun({ id }, { load, fromIndex, trackIds }, place) {
  const isAhead = place?.run === load?.revision && place?.index > fromIndex;
  if (isAhead && place.trackId === id) {
    return place.index;
  }
  return trackIds[0] === id ? fromIndex : undefined;
}

/** Moves the player's sound between this device and a network speaker. `current` holds that speaker, or null. */
export function createSpeakers({
  platform,
  api,
  storage,
  reachability,
  player,
  soundSettings,
  transfers,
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
  let isUnused = false;

  function attach(speaker, cast, rejoinsAt) {
    engine = createSpeakerEngine(
      { platform, api, player, soundSettings },
      {
        name: speaker.name,
        cast,
        rejoinsAt,
        onMoved: place => saved.merge({ place }),
        onOver: onCastEnded,
      },
    );
    saved.set({ id: cast.id, speaker });
    isUnused = rejoinsAt === undefined;
    player.switchEngine(engine, rejoinsAt === undefined ? {} : { play: true });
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

  async function rejoinOrLeave({ id, firstId = id, speaker, isLeft, place }) {
    const cast = isLeft ? { id } : await rejoinCast(api, firstId);
    const { current: item, wantsSound } = player.state.get();
    const index =
      item && cast.wish ? indexInRun(item.track, cast.wish, place) : undefined;
    if (index !== undefined && !wantsSound && !engine && !signal.aborted) {
      attach(speaker, cast, index);
      saved.merge({ firstId, place });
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

  player.state.subscribe(({ wantsSound }) => {
    isUnused &&= !wantsSound;
  });
  // A speaker that was left paused must not sound in this device's place, unless it has just been chosen.
  transfers.onMove(() => {
    if (!isUnused && !player.state.get().wantsSound) {
      playHere();
    }
  });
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
