import sql from 'sql-template-tag';
import { albumList, firstYear } from '../../library/albumQueries.js';
import { artistIsVisible, artistList } from '../../library/artistQueries.js';
import { initialOf, numberKey } from '../../library/listQueries.js';
import { trackList } from '../../library/trackListQueries.js';
import { trackIsVisible } from '../../library/visibilityQueries.js';
import { ownAlbums } from '../items/itemQueries.js';

// These are the library's lists, with the orders and filters that only this protocol has.
const narrowed = (list, ...conditions) => ({
  ...list,
  conditions: [...list.conditions, ...conditions],
});
const sortedFirstBy = (list, value) => ({
  ...list,
  keys: [numberKey(value), ...list.keys],
});
const byTitle = caller => albumList(caller, { sort: 'title' });

// New music joins at the end, so that it shifts no page of a sync under way.
const inIdOrder = list => ({ ...list, keys: [numberKey(list.id)] });

export const wholeLibrary = caller => ({
  artists: inIdOrder(artistList(caller, { sort: 'name' })),
  albums: inIdOrder(byTitle(caller)),
  tracks: inIdOrder(trackList(caller, { sort: 'title' }, {})),
});

/** Newest first where `from` is the later year. */
export const albumsOfYears = (caller, from, to) =>
  sortedFirstBy(
    narrowed(
      byTitle(caller),
      sql`${firstYear} between symmetric ${from}::bigint and ${to}::bigint`,
    ),
    from > to ? sql`-${firstYear}` : firstYear,
  );

export const shuffledAlbums = (caller, seed) =>
  sortedFirstBy(byTitle(caller), sql`hashint8extended(al.id, ${seed})`);

const playedAlbums = key => caller => ({
  ...sortedFirstBy(byTitle(caller), sql`played.key`),
  from: sql`albums al join (
    select t.album_id, ${key} as key from play_totals pt join tracks t on t.id = pt.track_id
    where pt.user_id = ${caller.userId} and pt.plays > 0 and t.available group by 1
  ) played on played.album_id = al.id and played.key is not null`,
  personal: true,
});
export const mostPlayedAlbums = playedAlbums(sql`-sum(pt.plays)`);
export const lastPlayedAlbums = playedAlbums(
  sql`newest_first(max(pt.last_played_at))`,
);

const trackYear = sql`coalesce(t.original_year, t.year, 0)`;

export const withinYears = (tracks, from, to) =>
  narrowed(
    tracks,
    from && sql`${trackYear} >= ${from}::bigint`,
    to && sql`${trackYear} <= ${to}::bigint`,
  );

/** The `ids` of those who have albums of their own, under the `name` of each initial. */
export const findAlbumArtistsByInitial = (db, caller) =>
  db.rows(sql`
    select ${initialOf(sql`ar.sort_name`)} as name, array_agg(ar.id order by ar.sort_name, ar.id) as ids
    from artists ar where exists (select ${ownAlbums(caller)})
    group by 1 order by 1`);

export const findArtistByNameKey = (db, caller, key) =>
  db.row(sql`
    select ar.id from artists ar where ar.name_key = ${key} and ${artistIsVisible(caller)}
    order by ar.id limit 1`);

export const findGenreCounts = (db, caller) =>
  db.rows(sql`
    select value, sum(tracks)::integer as "songCount", count(distinct album_id)::integer as "albumCount"
    from (
      select album_id, genres, count(*) as tracks from tracks t where ${trackIsVisible(caller)} group by 1, 2
    ) alike, unnest(genres) as value
    group by value order by lower(value), value`);
