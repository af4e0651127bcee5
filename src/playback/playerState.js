import { createStore } from '../storage/store.js';
import { EMPTY_QUEUE, neighbour } from './queue.js';

export const REPEAT_MODES = ['off', 'all', 'one'];

/** These choose their own order and never run out. */
export const isEndless = context => ['wave', 'party'].includes(context?.kind);

const SOURCES = ['wave', 'album', 'playlist', 'party'];

/** Queue items, but for their ids. `fields` is for all of them, or a list with those of each. */
export const toItems = (tracks, { kind }, fields) =>
  tracks.map((track, at) => ({
    source: SOURCES.includes(kind) ? kind : 'manual',
    ...(Array.isArray(fields) ? fields[at] : fields),
    track,
  }));

export const NOTHING_QUEUED = {
  queue: EMPTY_QUEUE,
  context: null,
  feed: null,
  status: 'idle',
  wantsSound: false,
};

/** A list at its end keeps its feed, for the sake of shuffle and repeat, and a dry one may fill again. */
const hasMore = ({ feed, repeat }) =>
  Boolean(feed) &&
  !feed.state.isDry &&
  (!feed.state.isAtEnd || repeat === 'all');

/** The player's state, with the fields that follow from the queue kept in step. */
export function createPlayerState({ canPlay, createId }) {
  const beside = ({ queue, repeat, feed }, step) =>
    neighbour(queue, { step, wraps: repeat === 'all' && !feed, canPlay });

  const complete = fields => ({
    ...fields,
    items: fields.queue.items,
    index: fields.queue.index,
    current: fields.queue.items[fields.queue.index] ?? null,
    next: beside(fields, 1),
    hasMore: hasMore(fields),
    shuffle: fields.queue.naturalOrder !== null,
    canShuffle: !isEndless(fields.context),
  });

  // `queueId` rises with each new queue, so late answers and undos can tell that theirs is gone.
  const store = createStore(
    complete({ ...NOTHING_QUEUED, queueId: 0, repeat: 'off' }),
  );

  // `musicId` names a queue wherever it goes: to another device or tab, or through a restart.
  const named = ({ queueId, context, musicId }) =>
    queueId !== undefined && {
      musicId: musicId ?? (context?.kind === 'party' ? context.id : createId()),
    };

  return {
    get: store.get,
    subscribe: store.subscribe,
    change: fields =>
      store.set(complete({ ...store.get(), ...fields, ...named(fields) })),
    watch: (names, watcher) =>
      store.subscribe((now, before) => {
        if (names.some(name => now[name] !== before[name])) {
          watcher();
        }
      }),
    previousItem: () => beside(store.get(), -1),
    canPlay,
  };
}
