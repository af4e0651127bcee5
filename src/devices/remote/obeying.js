import { lookUpTracks } from '../../library/libraryApi.js';
import { QUEUE_EDITS, REMOTE_COMMANDS, withTracks } from './remoteCommands.js';
import { reportToRemotes } from './reporting.js';

/** Carries out the commands of the listener's other devices on this one's own player, in the order given. */
export function obeyRemotes(services) {
  const { api, messages, player, transfers, toasts, signal } = services;
  const noteAnswered = reportToRemotes(services);
  const waiting = [];
  let undoable = null;

  const commands = {
    ...REMOTE_COMMANDS,
    moveTo: (_, device) => transfers.sendTo(device),
    undo() {
      if (undoable?.queueId === player.state.get().queueId) {
        const { text, undo } = undoable;
        undoable = null;
        toasts.withdraw(text);
        undo();
      }
    },
  };

  /** What a command makes this device say is for the one that it came from. */
  function passOnToast(before, to) {
    const toast = toasts.current.get();
    if (toast && toast !== before) {
      const { text = 'devices:remote.failed', values, undo } = toast;
      if (undo) {
        undoable = { text, undo, queueId: player.state.get().queueId };
      }
      const canUndo = Boolean(undo);
      messages.send({ type: 'remoteToast', to, text, values, canUndo });
    }
  }

  async function carryOut({ name, value, musicId }, from) {
    const isStale =
      QUEUE_EDITS.includes(name) && musicId !== player.state.get().musicId;
    if (isStale || !Object.hasOwn(commands, name)) {
      return;
    }
    const before = toasts.current.get();
    let outcome;
    try {
      const found =
        value?.trackIds && (await lookUpTracks(api, value.trackIds, signal));
      player.noteUse();
      outcome = commands[name](
        player,
        found ? withTracks(value, found.tracks) : value,
      );
    } catch (error) {
      toasts.showFailure(error);
    }
    // Not awaited, so that a Pause never waits for a move or for the wave.
    Promise.resolve(outcome).then(() => passOnToast(before, from.address));
  }

  async function work() {
    while (waiting.length > 0 && !signal.aborted) {
      const { commands: given, number, from } = waiting[0];
      for (const command of given) {
        await carryOut(command, from);
      }
      noteAnswered(from.address, number);
      waiting.shift();
    }
  }

  messages.on('remoteCommands', message => {
    waiting.push(message);
    if (waiting.length === 1) {
      work();
    }
  });
}
