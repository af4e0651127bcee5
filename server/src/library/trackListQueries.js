import sql from 'sql-template-tag';
import { ALBUM_ORDERS } from './albumQueries.js';
import { byPath, isInDirectory } from './directories/directoryQueries.js';
import { numberKey, textKey } from './listQueries.js';
import { bestRated, recentlyLiked, orLast } from './markTableQueries.js';
import { compileRule } from './rules/conditionQueries.js';
import { joinsNamed, joinsOf } from './rules/fieldQueries.js';
import { filtersOf, followsLibraryAlone } from './rules/listFilters.js';
import { shuffleOrder } from './shuffleQueries.js';
import { trackIsVisible } from './visibilityQueries.js';

const byId = numberKey(sql`t.id`);

// An album plays from its first track, whichever way the list runs.
const inPlayOrder = reverse =>
  numberKey(reverse ? sql`-t.position` : sql`t.position`);

const albumByAlbum =
  albumKeys =>
  ({ reverse }) => ({
    joins: ['album'],
    keys: [...albumKeys, inPlayOrder(reverse), byId],
    indexedKeys: albumKeys.length,
  });

// The marked tracks come from the marks' own index, and then the others by id.
const byMark = (join, isMarked, key) => () => ({
  joins: [join],
  keys: [key, byId],
  parts: [
    { condition: sql`${isMarked} and ${key.value} < 0`, keys: [key, byId] },
    {
      condition: sql`(${isMarked} and ${key.value} < 0) is not true`,
      keys: [byId],
    },
  ],
  personal: true,
});

export const TRACK_ORDERS = {
  title: () => ({ keys: [textKey(sql`t.sort_title`), byId] }),
  artist: albumByAlbum(ALBUM_ORDERS.artist),
  album: albumByAlbum(ALBUM_ORDERS.title),
  year: albumByAlbum(ALBUM_ORDERS.year),
  added: ({ reverse }) => ({
    keys: [
      numberKey(sql`newest_first(t.added_at)`),
      numberKey(sql`t.album_id`),
      inPlayOrder(reverse),
      byId,
    ],
  }),
  path: () => ({ keys: [...byPath, inPlayOrder(), byId] }),
  length: () => ({ keys: [numberKey(sql`-t.duration_ms`), byId] }),
  liked: byMark('like', sql`lk.liked`, recentlyLiked),
  rating: byMark('rating', sql`rt.rating > 0`, bestRated),
  played: byMark(
    'plays',
    sql`pt.plays > 0`,
    orLast(sql`newest_first(pt.last_played_at)`),
  ),
  plays: byMark('plays', sql`pt.plays > 0`, orLast(sql`-pt.plays`)),
  shuffle: shuffleOrder,
  rules: () => ({ keys: [numberKey(sql`chosen.place`)] }),
};

/** `scope` is what the choice's `rules` need. Rules with an order or a limit arrive worked out, as its `chosenIds`. */
export function trackList(caller, choice, totals, scope = { caller }) {
  const { sort, reverse, seed } = choice;
  const { chosenIds } = scope;
  const filter = { all: filtersOf('tracks', choice) };
  const whole = filter.all.length === 0 && !chosenIds && !choice.musicFolderId;
  const order = TRACK_ORDERS[sort]({
    seed,
    reverse,
    wholeLibraryTracks: whole && !choice.ids ? totals.tracks : 0,
  });
  const rows = chosenIds
    ? sql`unnest(${chosenIds}::bigint[]) with ordinality as chosen (id, place) join tracks t using (id)`
    : sql`tracks t`;
  const joins = [...(order.joins ?? []), ...joinsOf(filter)];
  return {
    id: sql`t.id`,
    from: sql`${order.from ?? rows} ${joinsNamed(joins, caller)}`,
    conditions: [
      trackIsVisible(caller),
      compileRule(filter, scope),
      choice.musicFolderId && isInDirectory(choice),
      choice.ids && sql`t.id = any(${choice.ids})`,
    ],
    keys: order.keys,
    parts: order.parts,
    indexedKeys: order.indexedKeys,
    length: sql`t.duration_ms`,
    personal: Boolean(
      order.personal || chosenIds || !followsLibraryAlone(filter),
    ),
    whole,
  };
}
