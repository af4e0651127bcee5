import isEmpty from 'lodash/isEmpty.js';
import { NO_FEEL, feelIn } from './moodAndActivity.js';
import { findMusic } from './voice/findMusic.js';

const LIKED_CONTEXT = { kind: 'library', nameKeys: ['library:liked.title'] };

const PLAY = {
  // A mood that is asked for must not be at odds with a saved activity.
  wave: ({ wave }, feel) =>
    wave.start(isEmpty(feel) ? {} : { ...NO_FEEL, ...feel }),
  track: ({ library }, track) => library.play({ track }),
  album: ({ library }, album, shuffle) => library.play({ album }, { shuffle }),
  artist: ({ library }, artist) => library.play({ artist }, { shuffle: true }),
  playlist: ({ playlists }, playlist, shuffle) =>
    playlists.playAll(playlist, { shuffle }),
  genre: ({ library }, { name }) =>
    library.playAll(
      { genre: name },
      { context: { kind: 'genre', name }, shuffle: true },
    ),
  liked: ({ library }) =>
    library.playAll({ liked: true }, { context: LIKED_CONTEXT, shuffle: true }),
};

/**
 * Starts music for someone who is not looking at the app. The latest wish wins,
 * and each start resolves with the toast that says why it failed, if it did.
 */
export function createStarts(focus) {
  let latest = null;

  async function start(listener, find) {
    const { player, toasts, signal } = listener;
    const wish = {};
    latest = wish;
    await focus.catchUp();
    const { kind, item, shuffle, setback } = await find();
    if (setback || latest !== wish || signal.aborted) {
      return setback;
    }
    const toastBefore = toasts.current.get();
    const { queueId } = player.state.get();
    await PLAY[kind](listener, item, shuffle);
    if (player.state.get().queueId === queueId) {
      return toasts.current.get() !== toastBefore && toasts.current.get();
    }
    if (latest === null) {
      player.pause();
    }
    return null;
  }

  const attempt = (listener, find) =>
    start(listener, find).catch(error => ({ error }));

  return {
    wave: (listener, fields) =>
      attempt(listener, () => ({ kind: 'wave', item: feelIn(fields) })),
    words: (listener, words) =>
      attempt(listener, () => findMusic(listener, words)),
    /** Whatever is still on its way will not sound. */
    callOff() {
      latest = null;
    },
  };
}
