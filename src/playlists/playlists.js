import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import remove from 'lodash/remove.js';
import { playContext } from '../library/library.js';
import { downloadedPlaylists } from './downloadedPlaylists.js';
import { serverPlaylists } from './playlistsApi.js';

export const ENTRIES_PER_PAGE = 100;

/** Under 'library', so that they are fetched again when the downloads change. */
export const playlistsKey = (sourceName, ...rest) => [
  'library',
  sourceName,
  'playlists',
  ...rest,
];

const idsOf = tracks => tracks.map(({ id }) => id);

export function createPlaylists({
  platform,
  api,
  user,
  queryClient,
  library,
  downloads,
  toasts,
}) {
  const server = serverPlaylists(api);
  let lastEdit = Promise.resolve();
  // An entry that is put back gets a new id, by which the one behind it must find its place.
  const restoredAs = new Map();
  const sources = {
    server: {
      ...server,
      one(id, signal) {
        downloads.fallback.noteOpening({ playlist: { id } });
        return server.one(id, signal);
      },
      // Or rows that were moved at once would jump back until the server had the edit.
      entries: (...page) => lastEdit.then(() => server.entries(...page)),
    },
    downloads: downloadedPlaylists(downloads),
  };

  /** Sends edits one after another, then refreshes what shows the playlist. `shown` entries need no refetch. */
  function send(playlist, request, { shown = false } = {}) {
    const edit = lastEdit.then(request);
    const refresh = keepEntries => {
      queryClient.invalidateQueries({
        queryKey: playlistsKey('server'),
        predicate: ({ queryKey }) =>
          !(keepEntries && queryKey.includes('entries')),
      });
      if (playlist) {
        downloads.refresh({ playlist });
      }
    };
    lastEdit = edit.then(
      () => refresh(shown),
      () => refresh(false),
    );
    return edit;
  }

  /** Lets `rearrange` change the loaded entries in place, ahead of the server, and returns its result. */
  function showAtOnce(id, rearrange) {
    const queryKey = playlistsKey('server', id, 'entries');
    queryClient.cancelQueries({ queryKey });
    const { pages } = queryClient.getQueryData(queryKey);
    const entries = pages.flatMap(({ items }) => items);
    const unloaded = pages.at(-1).total - entries.length;
    const result = rearrange(entries);
    const lots = entries.length > 0 ? chunk(entries, ENTRIES_PER_PAGE) : [[]];
    queryClient.setQueryData(queryKey, {
      pages: lots.map(items => ({ items, total: entries.length + unloaded })),
      pageParams: lots.map((_, index) => index * ENTRIES_PER_PAGE),
    });
    return result;
  }

  const takeOut = (entries, { entryId }) => {
    const index = entries.findIndex(each => each.entryId === entryId);
    entries.splice(index, index < 0 ? 0 : 1);
    return index;
  };
  const idBefore = (entries, index) => entries[index - 1]?.entryId ?? null;

  const create = (name, tracks) =>
    send(null, () => server.create({ name, trackIds: idsOf(tracks) }));

  const offerUndo = (playlist, tracks, request) =>
    toasts.show({
      text: 'playlists:added',
      values: { name: playlist.name, count: tracks.length },
      undo: () => send(playlist, request).catch(toasts.showFailure),
    });

  async function addSubject(playlist, subject) {
    const tracks = await library.tracksOf(subject);
    const { entryIds } = await send(playlist, () =>
      server.addEntries(playlist.id, { trackIds: idsOf(tracks) }),
    );
    offerUndo(playlist, tracks, () =>
      server.removeEntries(playlist.id, entryIds),
    );
  }

  /** Those that stood together go back together. */
  async function putBack(id, { removed }) {
    for (const run of Object.values(groupBy(removed, 'afterEntryId'))) {
      const [{ afterEntryId }] = run;
      const { entryIds } = await server.addEntries(id, {
        trackIds: run.map(({ trackId }) => trackId),
        afterEntryId: restoredAs.get(afterEntryId) ?? afterEntryId,
      });
      run.forEach(({ entryId }, at) => restoredAs.set(entryId, entryIds[at]));
    }
  }

  return {
    sources,
    /** Starts at once on one of the loaded `items`, which begin at the first entry. */
    playFrom(playlist, items, index) {
      const page = { items, total: playlist.trackCount };
      const context = playContext({ playlist });
      library.playFrom({ playlistId: playlist.id }, { page, index, context });
    },
    create,
    createSmart: fields => send(null, () => server.create(fields)),
    copy: ({ id }) => send(null, () => server.copy(id)),
    change: (playlist, fields) =>
      send(playlist, () => server.change(playlist.id, fields)),
    remove: playlist => send(playlist, () => server.remove(playlist.id)),
    takesTracks: ({ ownerId, rules }) => ownerId === user.id && !rules,
    addSubject: (...given) => addSubject(...given).catch(toasts.showFailure),

    async createFrom(name, subject) {
      const tracks = await library.tracksOf(subject);
      const playlist = await create(name, tracks);
      offerUndo(playlist, tracks, () => server.remove(playlist.id));
    },

    moveEntry(id, entry, toIndex) {
      const afterEntryId = showAtOnce(id, entries => {
        takeOut(entries, entry);
        entries.splice(toIndex, 0, entry);
        return idBefore(entries, toIndex);
      });
      send({ id }, () => server.moveEntry(id, entry.entryId, afterEntryId), {
        shown: true,
      }).catch(toasts.showFailure);
    },

    removeEntries(id, unwanted) {
      const entryIds = new Set(unwanted.map(({ entryId }) => entryId));
      const shown = showAtOnce(id, entries =>
        remove(entries, ({ entryId }) => entryIds.has(entryId)),
      );
      const removal = send(
        { id },
        () => server.removeEntries(id, [...entryIds]),
        {
          shown: shown.length === entryIds.size,
        },
      );
      toasts.show({
        text: 'playlists:removed',
        values: { count: entryIds.size },
        addsUp: true,
        undo: () =>
          send({ id }, async () => putBack(id, await removal)).catch(
            toasts.showFailure,
          ),
      });
      removal.catch(toasts.showFailure);
    },

    async saveAsFile({ id, name }) {
      await platform.sharing.saveFile({
        name: `${name}.m3u8`,
        type: 'audio/x-mpegurl',
        text: await server.asM3u8(id),
      });
    },
  };
}
