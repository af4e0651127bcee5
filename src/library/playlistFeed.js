import { SHUFFLE_SEED } from '../../protocol/browsing.js';

const FEED = 'playlist';
const BATCH_TRACKS = 500;

const contextOf = ({ id, name }) => ({ kind: 'playlist', id, name });

/** Plays a playlist of any length, a batch at a time. Unlike a library list, it keeps repeats. */
export function createPlaylistFeed({ platform, player, currentSource }) {
  async function more({ id, seed, offset }, { signal } = {}) {
    const { items, total } = await currentSource().entries(
      id,
      { seed, offset, limit: BATCH_TRACKS },
      signal,
    );
    const reached = offset + items.length;
    return {
      tracks: items,
      state: reached < total ? { id, seed, offset: reached } : null,
    };
  }
  player.registerFeed(FEED, { more });

  const start = (playlist, { tracks, state }, options) =>
    player.playTracks(tracks, {
      context: contextOf(playlist),
      feed: state && { kind: FEED, state },
      ...options,
    });

  return {
    /** Starts at once on one of the entries that are `loaded`, which begin at the first. */
    playFrom(playlist, loaded, index) {
      const state =
        loaded.length < playlist.trackCount
          ? { id: playlist.id, offset: loaded.length }
          : null;
      start(playlist, { tracks: loaded, state }, { index });
    },

    async playAll(playlist, { shuffle }) {
      const isWanted = player.expectMusic();
      const seed = shuffle
        ? Math.floor(platform.random() * SHUFFLE_SEED.max)
        : null;
      const batch = await more({ id: playlist.id, seed, offset: 0 });
      if (isWanted()) {
        start(playlist, batch, { shuffle });
      }
    },
  };
}
