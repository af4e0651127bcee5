import sql, { empty } from 'sql-template-tag';
import { ALBUM_ORDERS } from './albumQueries.js';
import { trackHasGenre } from './genreQueries.js';
import { numberKey, textKey } from './listQueries.js';
import { shuffleOrder } from './shuffleQueries.js';
import { trackCredits } from './trackQueries.js';
import { trackIsVisible } from './visibilityQueries.js';

const byId = numberKey(sql`t.id`);

const albumByAlbum = albumKeys => () => ({
  from: sql`tracks t join albums al on al.id = t.album_id and al.available`,
  keys: [...albumKeys, numberKey(sql`t.position`), byId],
  indexedKeys: albumKeys.length,
});

const personal = (value, needs) => ({
  keys: [numberKey(sql`coalesce(${value}, 0)`), byId],
  ...needs,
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
  liked: () => personal(sql`newest_first(lk.at)`, { likes: true }),
  played: () => personal(sql`newest_first(pt.last_played_at)`, { plays: true }),
  plays: () => personal(sql`-pt.plays`, { plays: true }),
  shuffle: shuffleOrder,
};

const joinLikes = caller =>
  sql`left join likes lk on lk.track_id = t.id and lk.user_id = ${caller.userId} and lk.liked`;

const joinPlays = caller =>
  sql`left join play_totals pt on pt.track_id = t.id and pt.user_id = ${caller.userId}`;

export function trackList(
  caller,
  { sort, seed, liked, played, genre, artistId, composer, work, ids },
  totals,
) {
  const filters = [
    liked && sql`lk.liked`,
    played && sql`pt.plays > 0`,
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
  const needsLikes = liked || order.likes;
  const needsPlays = played || order.plays;
  return {
    id: sql`t.id`,
    from: sql`${order.from ?? sql`tracks t`}
      ${needsLikes ? joinLikes(caller) : empty} ${needsPlays ? joinPlays(caller) : empty}`,
    conditions: [trackIsVisible(caller), ...filters],
    keys: order.keys,
    indexedKeys: order.indexedKeys,
    personal: needsLikes || needsPlays,
    whole,
  };
}
