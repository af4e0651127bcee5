import { createMarkField } from './markField.js';

const idOf = ({ trackId, mood }) => `${trackId}-${mood}`;

/** The tracks that the listener says are not in a mood. Each is a mark on a pair of track and mood. */
export function createMoodCorrections({
  platform: { clock },
  api,
  tables,
  outbox,
  changes,
  toasts,
}) {
  const field = 'isWrong';
  const choices = tables.inMemory('mood-corrections-1', row => field in row);
  const marks = createMarkField({
    field,
    choices,
    clock,
    outbox,
    isDownloaded: false,
  });

  changes.on(['moods'], async () => {
    const delivered = outbox.deliveredSequence();
    const { corrections } = await api.get('/marks/moods');
    await marks.loaded;
    const items = corrections.map(each => ({ ...each, id: idOf(each) }));
    marks.reconcile(items, delivered);
  });

  function set(track, mood, isWrong) {
    const event = { kind: 'correction', trackId: track.id, mood, isWrong };
    marks.setAll([{ id: idOf(event), value: isWrong, event }]);
  }

  function undo(track, mood) {
    set(track, mood, false);
    const values = { title: track.title };
    toasts.show({ text: 'wave:wrongMood.undone', values });
  }

  return {
    loaded: marks.loaded,
    subscribe: marks.subscribe,
    isWrong: (track, mood) =>
      marks.get({ id: idOf({ trackId: track.id, mood }) }) === true,
    undo,

    correct(track, mood) {
      set(track, mood, true);
      toasts.show({
        text: 'wave:wrongMood.done',
        values: { title: track.title, context: mood },
        undo: () => undo(track, mood),
      });
    },
  };
}
