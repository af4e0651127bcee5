import sql from 'sql-template-tag';
import { albumIsVisible } from './albumQueries.js';
import { numberKey, textKey } from './listQueries.js';
import { inOwnFolders } from './totalsQueries.js';
import { artworkColumns, trackCredits } from './trackQueries.js';
import { trackIsVisible } from './visibilityQueries.js';

const ownTotals = caller =>
  sql`from artist_totals where artist_id = ar.id and tracks > 0 and ${inOwnFolders(caller)}`;

export const artistIsVisible = caller =>
  sql`exists (select ${ownTotals(caller)})`;

const byName = [textKey(sql`ar.sort_name`), numberKey(sql`ar.id`)];

export const ARTIST_ORDERS = {
  name: byName,
  size: [numberKey(sql`-size.tracks`), ...byName],
};

const withSize = caller =>
  sql`cross join lateral (select sum(tracks)::integer as tracks ${ownTotals(caller)}) size`;

export const artistList = (caller, { sort }) => ({
  id: sql`ar.id`,
  from: sort === 'size' ? sql`artists ar ${withSize(caller)}` : sql`artists ar`,
  conditions: [artistIsVisible(caller)],
  keys: ARTIST_ORDERS[sort],
});

// The cover of their newest album, or else of one that they appear on.
const portraitId = caller => sql`coalesce(
  (select al.artwork_id from albums al
    where al.artist_id = ar.id and al.artwork_id is not null and ${albumIsVisible(caller)}
    order by al.year desc nulls last, al.id limit 1),
  (select min(al.artwork_id) from albums al where al.id = any(array(
    select t.album_id from tracks t where ${trackCredits(sql`ar.id`)} and ${trackIsVisible(caller)}))))`;

/** Artists in the order of `ids`, without those who have no track that the caller may see. */
export const findArtists = (db, caller, ids) =>
  db.rows(
    sql`
      select ar.id, ar.name, ar.sort_tag as "sortName", ar.mbid as "musicBrainzId",
        size.tracks as "trackCount", ${artworkColumns}
      from unnest(${ids}::bigint[]) with ordinality as wanted (id, place)
      join artists ar using (id) ${withSize(caller)}
      left join lateral (select * from artworks where id = ${portraitId(caller)} limit 1) art on true
      where size.tracks > 0
      order by wanted.place`,
    'artists-by-id',
  );
