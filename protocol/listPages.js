import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { AFTER_IDS_MAX } from './browsing.js';
import { indexOfCopy } from './recentQueues.js';
import { shuffleRank } from './shuffle.js';

const PAGE_TRACKS = 100;

/** The offset behind the first of `values` that some item has as its `field`, or 0. */
export function offsetAfter(items, field, values) {
  const offsets = new Map(items.map((item, at) => [item[field], at + 1]));
  return offsets.get(values.find(value => offsets.has(value))) ?? 0;
}

/** An entry's key is its track's id, numbered where a playlist holds the track again. */
function toEntries(tracks) {
  const counts = new Map();
  return tracks.map(track => {
    const copy = counts.get(track.id) ?? 0;
    counts.set(track.id, copy + 1);
    return { track, copy, key: copy ? `${track.id}#${copy}` : track.id };
  });
}

/** Fills in entries that know only their tracks' ids. */
async function withTracks(source, entries, signal) {
  const ids = entries.map(({ track }) => track.id);
  const tracks = keyBy(await source.lookUp(ids, signal), 'id');
  return entries
    .map(({ key, track }) => ({ key, track: tracks[track.id] }))
    .filter(({ track }) => track);
}

/** A playlist is put in order here, since its downloads know nothing of the server's entries. */
async function readPlaylist(source, id, { seed, after, limit, signal }) {
  const trackIds = await source.playlistTrackIds(id, signal);
  const inOrder = toEntries(trackIds.map(trackId => ({ id: trackId })));
  const rank = ({ track, copy }) => shuffleRank(track.id, seed + copy);
  const all = seed === null ? inOrder : sortBy(inOrder, rank);
  const start = offsetAfter(all, 'key', after);
  return {
    entries: await withTracks(source, all.slice(start, start + limit), signal),
    total: all.length,
    isLast: start + limit >= all.length,
  };
}

/**
 * A page `{ entries, total, isLast }` of a `{ playlistId }` or of a query for tracks, shuffled
 * unless `seed` is null. It starts behind the first of the keys in `after` that the list holds.
 */
export async function readPage(
  source,
  list,
  { seed, after = [], limit = PAGE_TRACKS, signal },
) {
  if (list.playlistId) {
    return readPlaylist(source, list.playlistId, {
      seed,
      after,
      limit,
      signal,
    });
  }
  const query = {
    ...list,
    ...(seed !== null && { sort: 'shuffle', seed, reverse: undefined }),
    after: after.slice(0, AFTER_IDS_MAX).join() || undefined,
    limit,
  };
  const page = await source.page('tracks', query, signal);
  const { items, total, nextCursor } = page;
  return { entries: toEntries(items), total, isLast: !nextCursor };
}

/** The page round `items[index]`, out of the items that a screen has loaded from `offset` on. */
export function pageAround({ items, total }, { offset = 0, index }) {
  const start = Math.max(0, index - PAGE_TRACKS);
  const entries = toEntries(items).slice(start, index + PAGE_TRACKS);
  const isLast = offset + start + entries.length >= total;
  return { entries, total, isLast, index: index - start };
}

/** The page of a playlist round one `{ trackId, copy }`. Its `index` is -1 where that track has left it. */
export async function readPlaylistAround(source, id, place) {
  const trackIds = await source.playlistTrackIds(id);
  const items = trackIds.map(trackId => ({ id: trackId }));
  const page = pageAround(
    { items, total: items.length },
    { index: indexOfCopy(trackIds, place) },
  );
  const entries = await withTracks(source, page.entries);
  const wantedKey = page.entries[page.index]?.key;
  const index = entries.findIndex(({ key }) => key === wantedKey);
  return { ...page, entries, index };
}
