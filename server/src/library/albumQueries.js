import sql from 'sql-template-tag';
import { trackHasGenre } from './genreQueries.js';
import { numberKey, textKey } from './listQueries.js';
import { artworkColumns, trackCredits } from './trackQueries.js';
import { trackIsVisible } from './visibilityQueries.js';

export const albumIsVisible = caller =>
  sql`(al.available and al.folder_id = any(${caller.folderIds}::bigint[]))`;

const hasTrack = (caller, condition) =>
  sql`al.id in (select t.album_id from tracks t where ${trackIsVisible(caller)} and ${condition})`;

const byId = numberKey(sql`al.id`);
const byTitle = textKey(sql`al.sort_title`);

export const ALBUM_ORDERS = {
  title: [byTitle, byId],
  artist: [
    textKey(sql`al.sort_artist`),
    numberKey(sql`coalesce(al.year, 0)`),
    byId,
  ],
  year: [numberKey(sql`-coalesce(al.year, 0)`), byTitle, byId],
  added: [numberKey(sql`newest_first(al.added_at)`), byId],
};

export const albumList = (caller, { sort, genre, artistId }) => ({
  id: sql`al.id`,
  from: sql`albums al`,
  conditions: [
    albumIsVisible(caller),
    genre && hasTrack(caller, trackHasGenre(genre)),
    artistId && hasTrack(caller, trackCredits(artistId)),
  ],
  keys: ALBUM_ORDERS[sort],
  whole: !genre && !artistId,
});

const albumColumns = sql`
  al.id, al.title, al.artist_id as "artistId", al.artist_name as "artistName", al.year,
  ${artworkColumns}`;

/** Albums in the order of `ids`, without those the caller may not see. */
export const findAlbums = (db, caller, ids) =>
  db.rows(
    sql`
      select ${albumColumns}
      from unnest(${ids}::bigint[]) with ordinality as wanted (id, place)
      join albums al using (id)
      left join artworks art on art.id = al.artwork_id
      where ${albumIsVisible(caller)}
      order by wanted.place`,
    'albums-by-id',
  );

/** The artist's own albums, then those they appear on, each newest first. */
export const findAlbumsOfArtist = (db, caller, artistId) =>
  db.rows(sql`
    select ${albumColumns}
    from albums al left join artworks art on art.id = al.artwork_id
    where ${albumIsVisible(caller)} and ${hasTrack(caller, trackCredits(artistId))}
    order by al.artist_id <> ${artistId}, al.year desc nulls last, al.sort_title, al.id`);
