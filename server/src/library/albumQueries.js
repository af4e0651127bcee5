import partition from 'lodash/partition.js';
import sql from 'sql-template-tag';
import { numberKey, textKey, wantedIds } from './listQueries.js';
import {
  bestRated,
  joinLike,
  likeColumns,
  joinRating,
  recentlyLiked,
  withMarks,
} from './markTableQueries.js';
import { compileRule } from './rules/conditionQueries.js';
import { isAboutAlbums, joinsNamed, joinsOf } from './rules/fieldQueries.js';
import { filtersOf, followsLibraryAlone } from './rules/listFilters.js';
import {
  artistLinks,
  artworkColumns,
  commonestOf,
  trackCredits,
} from './trackQueries.js';
import { trackIsVisible } from './visibilityQueries.js';

export const albumIsVisible = caller =>
  sql`(al.available and al.folder_id = any(${caller.folderIds}::bigint[]))`;

const hasTrack = (caller, condition, joins = []) => sql`al.id in (
  select t.album_id from tracks t ${joinsNamed(joins, caller)} where ${trackIsVisible(caller)} and ${condition})`;

const byId = numberKey(sql`al.id`);
const byTitle = textKey(sql`al.sort_title`);
export const firstYear = sql`coalesce(al.original_year, al.year, 0)`;

export const ALBUM_ORDERS = {
  title: [byTitle, byId],
  artist: [textKey(sql`al.sort_artist`), numberKey(firstYear), byId],
  year: [numberKey(sql`-${firstYear}`), byTitle, byId],
  added: [numberKey(sql`newest_first(al.added_at)`), byId],
  liked: [recentlyLiked, byId],
  rating: [bestRated, byTitle, byId],
};

const isOwnOf = artistId => sql`(${artistId} = any(al.artist_ids))`;

/** An album fits if one of its tracks does. */
export function albumList(caller, choice, totals, scope = { caller }) {
  const { chosenIds } = scope;
  const filters = filtersOf('albums', choice);
  const [ofAlbum, ofTrack] = partition(filters, isAboutAlbums).map(all => ({
    all,
  }));
  const marks = joinsOf(ofAlbum).filter(name => name !== 'album');
  const { from, personal } = withMarks(
    sql`albums al ${joinsNamed(marks, caller)}`,
    caller,
    'album',
    { sort: choice.sort },
  );
  return {
    id: sql`al.id`,
    from,
    conditions: [
      albumIsVisible(caller),
      compileRule(ofAlbum, scope),
      ofTrack.all.length > 0 &&
        hasTrack(caller, compileRule(ofTrack, scope), joinsOf(ofTrack)),
      chosenIds && hasTrack(caller, sql`t.id = any(${chosenIds}::bigint[])`),
    ],
    keys: ALBUM_ORDERS[choice.sort],
    personal: Boolean(
      personal || chosenIds || !followsLibraryAlone({ all: filters }),
    ),
    whole: filters.length === 0 && !chosenIds,
  };
}

export const albumColumns = sql`
  al.id, al.title, al.artist_id as "artistId", al.artist_name as "artistName", al.year,
  al.original_year as "originalYear", al.release_type as "releaseType", al.edition, al.added_at as "addedAt",
  ${artworkColumns}, ${likeColumns}, rt.rating`;

export const albumJoins = caller => sql`
  left join artworks art on art.id = al.artwork_id ${joinLike(caller, 'album')} ${joinRating(caller, 'album')}`;

/** What a single Album has beyond a list's row. */
export const albumDetailColumns = sql`
  ${artistLinks(sql`al.artist_ids`)} as artists, al.sort_tag as "sortName",
  al.release_date as date, al.original_date as "originalDate",
  al.labels, al.catalog_numbers as "catalogNumbers", al.mbid as "musicBrainzId",
  (select coalesce(json_agg(disc order by number), '[]') from (
    select coalesce(disc_number, 1) as number, mode() within group (order by disc_subtitle) as subtitle
    from tracks where album_id = al.id and available and disc_subtitle is not null group by 1
  ) disc) as "discSubtitles"`;

const tracksOfAlbum = sql`t.album_id = al.id and t.available`;

/** Everyone whom the album's tracks name, those on the most tracks first. */
const albumCreditColumns = sql`
  ${commonestOf(sql`t.composers`, tracksOfAlbum)} as composers,
  ${commonestOf(sql`t.conductors`, tracksOfAlbum)} as conductors,
  (select coalesce(json_agg(performer), '[]') from (
    select name, nullif(role, '') as role
    from tracks t, unnest(t.performers, t.performer_roles) with ordinality as named (name, role, place)
    where ${tracksOfAlbum} group by 1, 2 order by count(*) desc, min(t.position), min(place)
  ) performer) as performers`;

export const findAlbumDetails = (db, caller, id) =>
  db.row(
    sql`
      select ${albumColumns}, ${albumDetailColumns}, ${albumCreditColumns}
      from albums al ${albumJoins(caller)}
      where al.id = ${id} and ${albumIsVisible(caller)}`,
    'album-details',
  );

/** Albums in the order of `ids`, without those the caller may not see. */
export const findAlbums = (db, caller, ids) =>
  db.rows(
    sql`
      select ${albumColumns}
      from ${wantedIds(ids)}
      join albums al using (id) ${albumJoins(caller)}
      where ${albumIsVisible(caller)}
      order by wanted.place`,
    'albums-by-id',
  );

// ID3v2.3 keeps only the year of an original date, so a date within that year says more.
const firstDate = sql`case when starts_with(al.release_date, al.original_date)
  then al.release_date else coalesce(al.original_date, al.release_date) end`;

const newestFirst = sql`
  ${firstYear} desc, ${firstDate} desc nulls last, al.release_date desc nulls last, al.sort_title, al.id`;

/** The artist's own albums, then those they appear on, each newest first by original date. */
export const findAlbumsOfArtist = (db, caller, artistId) =>
  db.rows(sql`
    select ${albumColumns}, ${isOwnOf(artistId)} as own
    from albums al ${albumJoins(caller)}
    where ${albumIsVisible(caller)} and ${hasTrack(caller, trackCredits(artistId))}
    order by own desc, ${newestFirst}`);

/** The newest `limit` releases of an album's artist, other than that album. */
export const findMoreByArtist = (db, caller, { id, artistId }, limit) =>
  db.rows(sql`
    select ${albumColumns}
    from albums al ${albumJoins(caller)}
    where ${albumIsVisible(caller)} and ${hasTrack(caller, trackCredits(artistId))}
      and ${isOwnOf(artistId)} and al.id <> ${id}
    order by ${newestFirst} limit ${limit}`);
