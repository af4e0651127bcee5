import sql, { empty } from 'sql-template-tag';
import { albumIsVisible } from './albumQueries.js';
import { numberKey, textKey, wantedIds } from './listQueries.js';
import {
  joinLike,
  joinPlays,
  likeColumns,
  recentlyLiked,
  withMarks,
} from './markTableQueries.js';
import { mosaicOf } from './mosaicQueries.js';
import { inOwnFolders } from './totalsQueries.js';
import { artworkColumns, commonestOf, trackCredits } from './trackQueries.js';
import { trackIsVisible } from './visibilityQueries.js';

const ownTotals = caller =>
  sql`from artist_totals where artist_id = ar.id and tracks > 0 and ${inOwnFolders(caller)}`;

export const artistIsVisible = caller =>
  sql`exists (select ${ownTotals(caller)})`;

const byName = [textKey(sql`ar.sort_name`), numberKey(sql`ar.id`)];

export const ARTIST_ORDERS = {
  name: byName,
  size: [numberKey(sql`-size.tracks`), ...byName],
  liked: [recentlyLiked, ...byName],
};

const withSize = caller =>
  sql`cross join lateral (select sum(tracks)::integer as tracks ${ownTotals(caller)}) size`;

export const artistList = (caller, choice) => ({
  id: sql`ar.id`,
  ...withMarks(
    choice.sort === 'size'
      ? sql`artists ar ${withSize(caller)}`
      : sql`artists ar`,
    caller,
    'artist',
    choice,
  ),
  conditions: [artistIsVisible(caller), choice.liked && sql`lk.liked`],
  keys: ARTIST_ORDERS[choice.sort],
});

const fromOwnFolder = (caller, column) => sql`(
  select ${column} from artist_folders
  where artist_id = ar.id and ${column} is not null and ${inOwnFolders(caller)} order by id limit 1)`;

// Their own picture, or the cover of their newest album, or else of one that they appear on.
const portraitId = caller => sql`coalesce(
  ${fromOwnFolder(caller, sql`artwork_id`)},
  (select al.artwork_id from albums al
    where al.artist_id = ar.id and al.artwork_id is not null and ${albumIsVisible(caller)}
    order by al.year desc nulls last, al.id limit 1),
  (select min(al.artwork_id) from albums al where al.id = any(array(
    select t.album_id from tracks t where ${trackCredits(sql`ar.id`)} and ${trackIsVisible(caller)}))))`;

export const joinPortrait = caller =>
  sql`left join lateral (select * from artworks where id = ${portraitId(caller)} limit 1) art on true`;

const artistsById = (caller, ids, moreColumns = empty) => sql`
  select ar.id, ar.name, size.tracks as "trackCount", ${artworkColumns}, ${likeColumns}
    ${moreColumns}
  from ${wantedIds(ids)}
  join artists ar using (id) ${withSize(caller)} ${joinLike(caller, 'artist')}
  ${joinPortrait(caller)}
  where size.tracks > 0
  order by wanted.place`;

/** Artists in the order of `ids`, without those who have no track that the caller may see. */
export const findArtists = (db, caller, ids) =>
  db.rows(artistsById(caller, ids), 'artists-by-id');

/** As findArtists, with the covers of their albums for those who have no picture. */
export function findListedArtists(db, caller, ids) {
  const covers = mosaicOf(sql`
    select al.artwork_id from albums al
    where al.artist_id = ar.id and ${albumIsVisible(caller)} and ${fromOwnFolder(caller, sql`artwork_id`)} is null`);
  return db.rows(
    artistsById(caller, ids, sql`, ${covers} as artworks`),
    'listed-artists',
  );
}

/** What a single Artist has beyond a list's row. */
export const findArtistDetails = (db, caller, id) =>
  db.row(
    sql`
      select ar.sort_tag as "sortName", ar.mbid as "musicBrainzId",
        ${fromOwnFolder(caller, sql`biography`)} as biography,
        ${fromOwnFolder(caller, sql`artwork_id`)} is not null as "hasPicture"
      from artists ar where ar.id = ${id}`,
    'artist-details',
  );

/** The `genres` of the artist's tracks that the caller may see, and the caller's `playCount` of those. */
export function findArtistTotals(db, caller, id) {
  const theirs = sql`${trackCredits(id)} and ${trackIsVisible(caller)}`;
  return db.row(sql`
    select ${commonestOf(sql`t.genres`, theirs)} as genres, coalesce(sum(pt.plays), 0)::integer as "playCount"
    from tracks t ${joinPlays(caller)} where ${theirs}`);
}

/** The artists that this one was split into or renamed to, and theirs in turn. */
export async function findSuccessorIds(db, id) {
  const rows = await db.rows(sql`
    with recursive line (id) as (
      select ${id}::bigint
      union select to_id from successors join line on kind = 'artist' and from_id = id)
    select id from line where id <> ${id} order by id`);
  return rows.map(row => row.id);
}
