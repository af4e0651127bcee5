import { SHUFFLE_SEED } from '../../protocol/browsing.js';

const FEED = 'track-list';
const BATCH_TRACKS = 50;

/**
 * Plays a list of tracks of any length, a batch at a time. A feed's state holds the list's
 * source and `query`, the offset that it was started `from`, and the `place` that it has reached.
 */
export function createListFeed({ platform, player, toasts, source }) {
  const newSeed = () => Math.floor(platform.random() * SHUFFLE_SEED.max);

  const startState = (query, from, place) => ({
    sourceName: source.get().name,
    query,
    from,
    seed: null,
    place,
  });

  function inOrderOrShuffled(state, { shuffle, replacing = [] }) {
    if (shuffle === (state.seed !== null) && replacing.length === 0) {
      return state;
    }
    return shuffle
      ? { ...state, seed: newSeed(), place: {} }
      : { ...state, seed: null, place: { offset: state.from } };
  }

  async function nextBatch(list, options) {
    const { signal, shuffle, queued = [], replacing = [] } = options;
    const { sourceName, query, seed, place } = list;
    const order = shuffle && { sort: 'shuffle', seed };
    const { items, nextCursor } = await source.named[sourceName].page(
      'tracks',
      { ...query, ...order, ...place, limit: BATCH_TRACKS },
      signal,
    );
    const staying = new Set(
      queued
        .filter(item => !replacing.includes(item))
        .map(item => item.track.id),
    );
    const tracks = items.filter(track => !staying.has(track.id));
    const state = nextCursor && { ...list, place: { cursor: nextCursor } };
    return state && tracks.length === 0
      ? nextBatch(state, options)
      : { tracks, state };
  }

  const more = (state, options) =>
    nextBatch(inOrderOrShuffled(state, options), options);

  player.registerFeed(FEED, { more });
  // Shuffle has to draw on the whole list, not just on the part that is queued.
  player.state.subscribe((now, before) => {
    const toggled =
      now.queueId === before.queueId && now.shuffle !== before.shuffle;
    if (toggled && now.feed?.kind === FEED) {
      player.replaceFeedTail({ keepNext: false });
    }
  });

  return {
    /** Starts at once on `page.items[index]`, where `page` begins at `offset` in the list. */
    playFrom(query, { page, offset, index, context }) {
      const { items, nextCursor, total } = page;
      const place = nextCursor ? { cursor: nextCursor } : { offset: total };
      const state = startState(query, offset + index + 1, place);
      const feed = items.length < total ? { kind: FEED, state } : null;
      player.playTracks(items, { index, context, feed });
    },

    async playAll(query, { context, shuffle = false }) {
      const isWanted = player.expectMusic();
      const { tracks, state } = await more(startState(query, 0, {}), {
        shuffle,
      });
      if (tracks.length === 0) {
        toasts.show({ text: 'library:nothingToPlay' });
      } else if (isWanted()) {
        const feed = state && { kind: FEED, state };
        player.playTracks(tracks, { index: 0, context, shuffle, feed });
      }
    },
  };
}
