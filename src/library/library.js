import { createPagedFeed } from '../playback/pagedFeed.js';
import {
  pageAround,
  readPage,
  readPlaylistAround,
} from '../../protocol/listPages.js';
import { createMarking, markedBy } from './marking.js';
import { artistTracksQuery, createSubjectContents } from './subjectContents.js';

/** What the player says that a subject is playing from. */
export function playContext({ album, artist, playlist, several }) {
  if (playlist) {
    return { kind: 'playlist', id: playlist.id, name: playlist.name };
  }
  if (album) {
    return { kind: 'album', id: album.id, name: album.title };
  }
  return artist
    ? { kind: 'artist', id: artist.id, name: artist.name }
    : several?.context;
}

/** The list by which a subject plays a page at a time, however long it is. */
function pagedListOf({ artist, playlist, several }) {
  if (playlist) {
    return { playlistId: playlist.id };
  }
  return artist ? artistTracksQuery(artist) : several?.query;
}

/**
 * What a listener can do with a subject: a `{ track }`, an `{ album }`, an `{ artist }`, a `{ playlist }`,
 * or `{ several }` tracks or albums from selection/selection.js.
 */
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

  const { itemsOf, tracksOf } = createSubjectContents({ source, toasts });
  const markAll = createMarking({
    clock: platform.clock,
    marks,
    likes,
    toasts,
  });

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
    const list = pagedListOf(subject);
    return list ? playAll(list, options) : playWhole(subject, options);
  }

  /** Takes up a playlist at `{ trackId, copy }`. */
  async function resumePlaylist(playlist, place, options) {
    const isWanted = player.expectMusic();
    const page = await readPlaylistAround(source.get(), playlist.id, place);
    if (isWanted()) {
      lists.playFrom(pagedListOf({ playlist }), page, options);
    }
  }

  /** An album or an artist is marked in its own right. */
  const marking = field =>
    showingFailure(async (subject, value) => {
      const { name, items } = markedBy(subject);
      markAll(
        name,
        subject.several ? await itemsOf(subject.several) : items,
        field,
        value,
      );
    });

  return {
    source,
    sorts: storage.store('library-sorts', { version: 1, initial: {} }),
    hiddenColumns: storage.store('hidden-columns', {
      version: 1,
      initial: ['genre', 'added', 'played'],
      isValid: Array.isArray,
    }),
    recentSearches: storage.store('recent-searches', {
      version: 1,
      initial: [],
      isValid: Array.isArray,
    }),
    itemsOf,
    tracksOf,
    play,
    playAll,
    resumePlaylist,
    /** Starts at once on `page.items[index]`, where `page` begins at `offset` in the list. */
    playFrom: (list, { page, context, ...place }) =>
      lists.playFrom(list, pageAround(page, place), { context }),
    playNext: queueing(player.playNext),
    addToQueue: queueing(player.add),
    queueBefore: (itemId, subject) =>
      queueing(tracks => player.addBefore(itemId, tracks))(subject),
    like: marking('liked'),
    rate: marking('rating'),
    likeAll: showingFailure(async (subject, liked) =>
      markAll('track', await tracksOf(subject), 'liked', liked),
    ),
  };
}
