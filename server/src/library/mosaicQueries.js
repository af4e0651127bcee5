import sql, { raw } from 'sql-template-tag';
import { MOSAIC_COVERS } from '../../../protocol/browsing.js';
import { trackIsVisible } from './visibilityQueries.js';

// Enough to span several albums, and the same work for a genre of any size.
const SAMPLED_TRACKS = sql`120`;

/** The `artworks` of a mosaic: the first few covers among the ids that a query selects. */
export const mosaicOf = artworkIds => sql`(
  select coalesce(json_agg(json_build_object('artworkId', id::text, 'artworkRevision', revision) order by id), '[]')
  from (select * from artworks where id = any(array(${artworkIds})) order by id limit ${raw(MOSAIC_COVERS)}) shown)`;

/** A mosaic of the albums that the caller's tracks `t` with this `condition` are on. */
export const mosaicOfTracks = (caller, condition) =>
  mosaicOf(sql`
    select artwork_id from albums where id = any(array(
      select t.album_id from tracks t where ${trackIsVisible(caller)} and ${condition} limit ${SAMPLED_TRACKS}))`);
