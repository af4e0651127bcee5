import { fetchAllPages } from '../api/fetchAllPages.js';
import { createPagedFeed } from '../playback/pagedFeed.js';
import { pageAround, readPage } from './listPages.js';

const artistTracksQuery = artist => ({
  artistId: artist.id,
  sort: 'year',
});

/** What the player says that a subject is playing from. */
export function playContext({ album, artist }) {
  if (album) {
    return { kind: 'album', id: album.id, name: album.title };
  }
  return artist && { kind: 'artist', id: artist.id, name: artist.name };
}

/** What a listener can do with a subject: a `{ track }`, an `{ album }` or an `{ artist }`. */
export function createLibrary({
  platform,
  storage,
  source,
  downloads,
  marks,
  likes,
  player,
  toasts,
}) {
  const lists = createPagedFeed({
    random: platform.random,
    player,
    readPage: (list, options) => readPage(source.get(), list, options),
    onlyDownloads: downloads.fallback,
    toasts,
  });
  const showingFailure =
    action =>
    (...given) =>
      action(...given).catch(toasts.showFailure);

  async function tracksOf({ track, album, artist }) {
    if (artist) {
      const { page } = source.get();
      return fetchAllPages(place =>
        page('tracks', { ...artistTracksQuery(artist), ...place }),
      );
    }
    if (album) {
      return (
        album.tracks ?? (await source.get().one('albums', album.id)).tracks
      );
    }
    return [track];
  }

  const queueing = add =>
    showingFailure(async subject => {
      player.unlock();
      add(await tracksOf(subject));
    });
  const playWhole = showingFailure(async (subject, options) => {
    const isWanted = player.expectMusic();
    const tracks = await tracksOf(subject);
    if (isWanted()) {
      player.playTracks(tracks, options);
    }
  });
  const playAll = showingFailure(lists.playAll);

  function play(subject, { shuffle } = {}) {
    const options = { context: playContext(subject), shuffle };
    return subject.artist
      ? playAll(artistTracksQuery(subject.artist), options)
      : playWhole(subject, options);
  }

  const offerUndo = (liked, count, undo) =>
    toasts.show({
      text: liked ? 'library:likedAll' : 'library:unliked',
      values: { count },
      undo,
    });

  const likeAll = showingFailure(async (subject, liked) => {
    const others = (tracks, wanted) =>
      tracks.filter(track => likes.isLiked(track) !== wanted);
    const tracks = await tracksOf(subject);
    const changed = others(tracks, liked);
    likes.toggleAll(changed);
    offerUndo(liked, tracks.length, () =>
      likes.toggleAll(others(changed, !liked)),
    );
  });

  /** An album or an artist is liked in its own right. */
  function like(subject, liked) {
    const [[name, item]] = Object.entries(subject);
    if (name === 'track') {
      likeAll(subject, liked);
    } else {
      marks[name].liked.set(item, liked);
      offerUndo(liked, 1, () => marks[name].liked.set(item, !liked));
    }
  }

  return {
    source,
    sorts: storage.store('library-sorts', { version: 1, initial: {} }),
    recentSearches: storage.store('recent-searches', {
      version: 1,
      initial: [],
      isValid: Array.isArray,
    }),
    tracksOf,
    play,
    playAll,
    /** Starts at once on `page.items[index]`, where `page` begins at `offset` in the list. */
    playFrom: (list, { page, context, ...place }) =>
      lists.playFrom(list, pageAround(page, place), { context }),
    playNext: queueing(player.playNext),
    addToQueue: queueing(player.add),
    like,
    likeAll,
  };
}
