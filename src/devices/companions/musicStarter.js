import isEmpty from 'lodash/isEmpty.js';
import { settingsOfSaved } from '../../wave/savedWaves.js';
import { ANY_MOOD_AND_ACTIVITY, moodAndActivityIn } from './moodAndActivity.js';
import { findMusic } from './voice/findMusic.js';

const LIKED_CONTEXT = { kind: 'library', nameKeys: ['library:liked.title'] };

const UNSHAPED = {
  ...ANY_MOOD_AND_ACTIVITY,
  rules: undefined,
  rulesName: undefined,
};

const PLAY = {
  // A mood that is asked for must not be at odds with the activity or the genres chosen earlier.
  wave: ({ wave }, feel) =>
    wave.start(isEmpty(feel) ? {} : { ...UNSHAPED, ...feel }),
  savedWave: ({ wave }, saved) => wave.startWith(settingsOfSaved(saved)),
  track: ({ library }, track) => library.play({ track }),
  album: ({ library }, album, shuffle) => library.play({ album }, { shuffle }),
  artist: ({ library }, artist) => library.play({ artist }, { shuffle: true }),
  playlist: ({ library }, playlist, shuffle) =>
    library.play({ playlist }, { shuffle }),
  genre: ({ library }, { name }) =>
    library.playAll(
      { genre: name },
      { context: { kind: 'genre', name }, shuffle: true },
    ),
  liked: ({ library }) =>
    library.playAll({ liked: true }, { context: LIKED_CONTEXT, shuffle: true }),
};

/**
 * Starts music for someone who is not looking at the app. The latest request wins,
 * and each start resolves with the toast that says why it failed, if it did.
 */
export function createMusicStarter(focus) {
  let latest = null;

  async function start(listener, find) {
    const { player, toasts, signal } = listener;
    const request = {};
    latest = request;
    await focus.catchUp();
    const { kind, item, shuffle, failure } = await find();
    if (failure || latest !== request || signal.aborted) {
      return failure;
    }
    const toastBefore = toasts.current.get();
    const { queueId } = player.state.get();
    await PLAY[kind](listener, item, shuffle);
    // Music for another device shows no new queue yet, so only a toast tells of a failure.
    const toast = toasts.current.get();
    const hasFailed =
      player.state.get().queueId === queueId && toast !== toastBefore;
    if (!hasFailed && latest === null) {
      player.pause();
    }
    return hasFailed ? toast : null;
  }

  const attempt = (listener, find) =>
    start(listener, find).catch(error => ({ error }));

  return {
    wave: (listener, fields) =>
      attempt(listener, () => ({
        kind: 'wave',
        item: moodAndActivityIn(fields),
      })),
    words: (listener, words) =>
      attempt(listener, () => findMusic(listener, words)),
    /** Whatever is still on its way will not sound. */
    cancel() {
      latest = null;
    },
  };
}
