import { lookUpTracks } from '../../library/libraryApi.js';
import { QUEUE_EDITS, REMOTE_COMMANDS, withTracks } from './remoteCommands.js';
import { reportToRemotes } from './reporting.js';

/** More than a remote gives in the seconds for which it may send one again. */
const REMEMBERED_IDS = 500;

/** Carries out the commands of the listener's other devices on this one's own player, in the order given. */
export function obeyRemotes(services) {
  const { api, messages, player, transfers, toasts, signal } = services;
  const noteAnswered = reportToRemotes(services);
  let lastTurn = Promise.resolve();
  let recentIds = [];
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
      const { text = 'devices:remote.failed', values, verb, undo } = toast;
      if (undo) {
        undoable = { text, undo, queueId: player.state.get().queueId };
      }
      const canUndo = Boolean(undo);
      messages.send({ type: 'remoteToast', to, text, values, verb, canUndo });
    }
  }

  function run({ name, musicId }, value) {
    const isStale =
      QUEUE_EDITS.includes(name) && musicId !== player.state.get().musicId;
    if (isStale || !Object.hasOwn(commands, name) || signal.aborted) {
      return undefined;
    }
    player.noteUse();
    return commands[name](player, value);
  }

  const fetchTracks = async value =>
    withTracks(value, (await lookUpTracks(api, value.trackIds, signal)).tracks);

  async function carryOut(command, { address }) {
    const { id, value } = command;
    const isNew = !recentIds.includes(id);
    recentIds = [...recentIds.slice(-REMEMBERED_IDS), id];
    const before = toasts.current.get();
    let outcome;
    try {
      outcome =
        isNew &&
        run(command, value?.trackIds ? await fetchTracks(value) : value);
    } catch (error) {
      toasts.showFailure(error);
    }
    noteAnswered(address, id);
    // Not awaited, so that a Pause never waits for a move or for the wave.
    Promise.resolve(outcome).then(() => passOnToast(before, address));
  }

  messages.on('remoteCommands', ({ commands: given, from }) => {
    for (const command of given) {
      lastTurn = lastTurn.then(() => carryOut(command, from));
    }
  });
}
