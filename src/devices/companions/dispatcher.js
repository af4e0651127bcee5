import { errorText } from '../../i18n/errorText.js';
import { i18n } from '../../i18n/index.js';
import { PLAYER_COMMANDS } from '../../playback/commands.js';
import { readLink } from './links.js';
import { createMusicStarter } from './musicStarter.js';

const textOf = ({ error, text, values }) =>
  error ? errorText(i18n.t, error) : i18n.t(text, values);

const entryOf = (table, name) => Object.hasOwn(table, name) && table[name];

/**
 * Returns the function that takes every outside command. A command is `{ name }` with
 * more fields of text. The answer is empty, or the reason why nothing came of it.
 */
export function createDispatcher({
  account,
  toasts,
  snapshot,
  focus,
  screens,
}) {
  const starter = createMusicStarter(focus);

  const forListener = {
    play: listener =>
      listener.player.state.get().current
        ? PLAYER_COMMANDS.play(listener.player)
        : starter.wave(listener, {}),
    wave: starter.wave,
    playWords: (listener, { words = '' }) => starter.words(listener, words),
    pause({ player }) {
      starter.cancel();
      PLAYER_COMMANDS.pause(player);
    },
    refused({ ownPlayer }) {
      PLAYER_COMMANDS.pause(ownPlayer);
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
      const failure = wave && (await execute({ ...wave, name: 'wave' }));
      if (!failure) {
        screens.open(destination);
      }
      return failure;
    },
  };

  /** Gives the toast that says what went wrong, if anything did. */
  function execute(command) {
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
    const { downloads, remote } = account.listener.get() ?? {};
    await downloads?.ready;
    // Play must not start here what another device is still playing.
    if (remote?.wasFollowing()) {
      await remote.whenKnown();
    }
    const failure = await execute(command);
    if (!failure) {
      return '';
    }
    const reason = textOf(failure);
    toasts.current.set(failure);
    snapshot.say(reason);
    return reason;
  };
}
