import sql from 'sql-template-tag';
import { naturalKey, numberKey, textKey } from './listQueries.js';
import { mosaicOfTracks } from './mosaicQueries.js';
import { inOwnFolders } from './totalsQueries.js';
import { trackIsVisible } from './visibilityQueries.js';

const byName = [
  textKey(naturalKey(sql`coalesce(tag.sort_tag, tag.name)`)),
  textKey(sql`tag.name collate "C"`),
];

export const TAG_ORDERS = {
  name: byName,
  size: [numberKey(sql`-tag.tracks`), ...byName],
};

/** A kind of list whose rows are the values of a tag. `valuesOf` selects each `name` with its `sort_tag` and its count of `tracks`. */
const tagKind = ({ valuesOf, columnsOf, personal }) => ({
  list: (caller, choice) => ({
    id: sql`tag.name`,
    from: sql`(${valuesOf(caller, choice)}) tag`,
    conditions: [sql`true`],
    keys: TAG_ORDERS[choice.sort],
    personal,
  }),
  find: (db, caller, names, choice) =>
    db.rows(sql`
      select name, tag.tracks as "trackCount", ${columnsOf(caller)}
      from unnest(${names}::text[]) with ordinality as wanted (name, place)
      join (${valuesOf(caller, choice)}) tag using (name)
      order by wanted.place`),
});

const isComposedBy = name =>
  sql`t.composers <> '{}' and t.composers @> array[${name}::text]`;

export const genres = tagKind({
  valuesOf: caller => sql`
    select genre as name, null as sort_tag, sum(tracks)::integer as tracks
    from genre_totals where tracks > 0 and ${inOwnFolders(caller)} group by genre`,
  columnsOf: caller =>
    sql`${mosaicOfTracks(caller, sql`t.genres @> array[tag.name]`)} as artworks`,
});

export const composers = tagKind({
  valuesOf: caller => sql`
    select name, max(sort_tag) as sort_tag, sum(tracks)::integer as tracks
    from tag_totals where kind = 'composers' and ${inOwnFolders(caller)} group by name`,
  columnsOf: caller =>
    sql`${mosaicOfTracks(caller, isComposedBy(sql`tag.name`))} as artworks`,
  // A scan counts them after its last change to the library's revision.
  personal: true,
});

export const works = tagKind({
  valuesOf: (caller, { composer }) => sql`
    select t.work as name, null as sort_tag, count(*)::integer as tracks, count(distinct t.album_id)::integer as albums
    from tracks t
    where ${trackIsVisible(caller)} and t.work is not null
      and ${composer ? isComposedBy(composer) : sql`true`}
    group by t.work`,
  columnsOf: () => sql`tag.albums as "recordingCount"`,
});
