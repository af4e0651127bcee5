import { playingWave } from './playingWave.js';
import { addKeepOut, removeKeepOut } from './waveApi.js';

const COVERS = {
  track: (track, id) => track.id === id,
  album: (track, id) => track.albumId === id,
  artist: (track, id) => track.artistId === id,
  genre: (track, name) => track.genres.includes(name),
};

/** Both actions show their own toasts and never reject. */
export function createKeepOuts({ api, queryClient, player, toasts }) {
  const refresh = () =>
    queryClient.invalidateQueries({ queryKey: ['listening'] });

  async function clearFromQueue({ kind, id }) {
    const { current } = player.state.get();
    if (!playingWave(player.state.get())) {
      return;
    }
    await player.replaceFeedTail({ keepNext: false });
    const isStillOn = player.state.get().current === current;
    if (
      isStillOn &&
      current.source === 'wave' &&
      COVERS[kind](current.track, id)
    ) {
      player.next();
    }
  }

  /** `subject` is `{ kind, id }`, where a genre's id is its name. */
  async function keepOut(subject) {
    const entry = await addKeepOut(api, subject);
    const undo = () => letBackIn(entry).catch(toasts.showFailure);
    toasts.show({ text: 'wave:keptOut.done', values: entry, undo });
    await Promise.all([refresh(), clearFromQueue(subject)]);
  }

  async function letBackIn(entry) {
    await removeKeepOut(api, entry);
    toasts.show({ text: 'wave:keptOut.undone', values: entry });
    await refresh();
  }

  return {
    keepOut: subject => keepOut(subject).catch(toasts.showFailure),
    letBackIn: entry => letBackIn(entry).catch(toasts.showFailure),
  };
}
