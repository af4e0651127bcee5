import { i18n } from '../../i18n/index.js';
import { PLAYER_COMMANDS } from '../../playback/commands.js';
import { readLink } from './links.js';
import { createStarts } from './musicStarter.js';

const wordsOf = ({ error, text, values }) =>
  error
    ? i18n.t([`errors:${error.code}`, 'errors:unknown'], error.values)
    : i18n.t(text, values);

const entryOf = (table, name) => Object.hasOwn(table, name) && table[name];

/**
 * Returns the function that takes every outside command. A command is `{ name }` with
 * more fields of text. The answer is empty, or the reason why nothing came of it.
 */
export function createDispatcher(parts) {
  const { account, toasts, snapshot, focus, screens } = parts;
  const starts = createStarts(focus);

  const forListener = {
    play: listener =>
      listener.player.state.get().current
        ? PLAYER_COMMANDS.play(listener.player)
        : starts.wave(listener, {}),
    wave: starts.wave,
    playWords: (listener, { words = '' }) => starts.words(listener, words),
    pause({ player }) {
      starts.callOff();
      PLAYER_COMMANDS.pause(player);
    },
    refused({ player }) {
      PLAYER_COMMANDS.pause(player);
      return { text: 'companions:refused' };
    },
    // Unlike a heart, saying it twice must not take it back.
    likeThis({ player, likes }) {
      const { current } = player.state.get();
      if (current && !likes.isLiked(current.track)) {
        PLAYER_COMMANDS.like(player);
      }
      return !current && { text: 'companions:nothingPlaying' };
    },
  };

  const forDevice = {
    refresh: snapshot.resend,
    focus: focus.follow,
    async link({ url }) {
      const { wave, ...destination } = readLink(url);
      const setback = wave && (await obey({ ...wave, name: 'wave' }));
      if (!setback) {
        screens.open(destination);
      }
      return setback;
    },
  };

  /** Gives the toast that says what went wrong, if anything did. */
  function obey(command) {
    const { name, value } = command;
    const listener = account.listener.get();
    const act = entryOf(forListener, name);
    const press = entryOf(PLAYER_COMMANDS, name);
    if (!act && !press) {
      return entryOf(forDevice, name) && forDevice[name](command);
    }
    if (!listener) {
      return { text: 'companions:signInFirst' };
    }
    if (act) {
      return act(listener, command);
    }
    press(listener.player, Number.parseFloat(value));
    return null;
  }

  return async function dispatch(command) {
    // The command may be what launched the app.
    await account.restored;
    await account.listener.get()?.downloads.ready;
    const setback = await obey(command);
    if (!setback) {
      return '';
    }
    const reason = wordsOf(setback);
    toasts.current.set(setback);
    snapshot.say(reason);
    return reason;
  };
}
