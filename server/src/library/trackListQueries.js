import sql from 'sql-template-tag';
import { ALBUM_ORDERS } from './albumQueries.js';
import { trackHasGenre } from './genreQueries.js';
import { numberKey, textKey } from './listQueries.js';
import {
  bestRated,
  markFilters,
  recentlyLiked,
  orLast,
  withMarks,
} from './markTableQueries.js';
import { shuffleOrder } from './shuffleQueries.js';
import { trackCredits } from './trackQueries.js';
import { trackIsVisible } from './visibilityQueries.js';

const byId = numberKey(sql`t.id`);

const albumByAlbum = albumKeys => () => ({
  from: sql`tracks t join albums al on al.id = t.album_id and al.available`,
  keys: [...albumKeys, numberKey(sql`t.position`), byId],
  indexedKeys: albumKeys.length,
});

export const TRACK_ORDERS = {
  title: () => ({ keys: [textKey(sql`t.sort_title`), byId] }),
  artist: albumByAlbum(ALBUM_ORDERS.artist),
  album: albumByAlbum(ALBUM_ORDERS.title),
  year: albumByAlbum(ALBUM_ORDERS.year),
  added: () => ({
    keys: [
      numberKey(sql`newest_first(t.added_at)`),
      numberKey(sql`t.album_id`),
      numberKey(sql`t.position`),
      byId,
    ],
  }),
  liked: () => ({ keys: [recentlyLiked, byId] }),
  rating: () => ({ keys: [bestRated, byId] }),
  played: () => ({
    keys: [orLast(sql`newest_first(pt.last_played_at)`), byId],
  }),
  plays: () => ({ keys: [orLast(sql`-pt.plays`), byId] }),
  shuffle: shuffleOrder,
};

export function trackList(caller, choice, totals) {
  const { sort, seed, genre, artistId, composer, work, ids } = choice;
  const filters = [
    ...markFilters(choice),
    genre && trackHasGenre(genre),
    artistId && trackCredits(artistId),
    // The first condition lets the planner use the index, which leaves other tracks out.
    composer &&
      sql`t.composers <> '{}' and t.composers @> array[${composer}::text]`,
    work && sql`t.work = ${work}`,
    ids && sql`t.id = any(${ids})`,
  ];
  const whole = !filters.some(Boolean);
  const order = TRACK_ORDERS[sort]({
    seed,
    wholeLibraryTracks: whole ? totals.tracks : 0,
  });
  return {
    id: sql`t.id`,
    ...withMarks(order.from ?? sql`tracks t`, caller, 'track', choice),
    conditions: [trackIsVisible(caller), ...filters],
    keys: order.keys,
    indexedKeys: order.indexedKeys,
    whole,
  };
}
