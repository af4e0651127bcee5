import sql from 'sql-template-tag';
import { initialOf, naturalKey, numberKey, textKey } from '../listQueries.js';
import { mosaicOfTracks } from '../mosaicQueries.js';
import { inOwnFolders } from '../totalsQueries.js';
import { readableTrackPath } from '../trackQueries.js';
import { trackIsVisible } from '../visibilityQueries.js';

// A whole path can be too long for an index.
const indexedPart = path => sql`left(${path}, 200) collate "C"`;
const LAST_CHARACTER = sql`chr(1114111)`;

const prefixOf = path => (path === '' ? '' : `${path}/`);

const liesUnder = (folderId, prefix) => sql`(
  t.folder_id = ${folderId} and starts_with(${readableTrackPath}, ${prefix})
  and ${indexedPart(readableTrackPath)} between (${indexedPart(prefix)}) and (${indexedPart(prefix)}) || ${LAST_CHARACTER})`;

/** The name in a track's path that lies this many `levels` below a directory, or ''. */
const nameBelow = (directory, levels) =>
  sql`split_part(${readableTrackPath} collate "C", '/', ${prefixOf(directory).split('/').length - 1 + levels})`;

const liesDirectlyIn = directory => sql`${nameBelow(directory, 2)} = ''`;

/** True for a track `t` in the directory itself or, if `deep`, anywhere beneath it. */
export function isInDirectory({ musicFolderId, directory = '', deep }) {
  const under =
    directory === ''
      ? sql`t.folder_id = ${musicFolderId}`
      : liesUnder(musicFolderId, prefixOf(directory));
  return deep ? under : sql`${under} and ${liesDirectlyIn(directory)}`;
}

const fileName = sql`split_part(${readableTrackPath}, '/', -1)`;
const directoryName = sql`left(${readableTrackPath}, -length(${fileName}) - 1)`;
const DIGITS = sql`'0123456789'`;

/** By directory and file name, "CD2" before "CD10" and "2 Aria" before "10 Finale", without a slow regular expression. */
export const byPath = [
  textKey(sql`lower(rtrim(${directoryName}, ${DIGITS}) collate "C")`),
  numberKey(sql`length(${directoryName})`),
  textKey(sql`${directoryName} collate "C"`),
  numberKey(sql`length(${fileName}) - length(ltrim(${fileName}, ${DIGITS}))`),
  textKey(sql`lower(${fileName} collate "C")`),
];

const inOrder = directories => sql`
  select "musicFolderId", path, name, "trackCount", ${initialOf(sql`key`)} as initial
  from (select *, ${naturalKey(sql`name`)} as key from (${directories}) found offset 0) keyed
  order by key, name collate "C", "musicFolderId"`;

/** The caller's music folders that hold a track, each named by the end of its path. */
export const findMusicFolders = (db, caller) =>
  db.rows(
    inOrder(sql`
      select folder_id as "musicFolderId", '' as path, tracks as "trackCount",
        coalesce(substring(f.path from '[^/\\\\]+$'), f.path) as name
      from folder_totals join music_folders f on f.id = folder_id
      where tracks > 0 and ${inOwnFolders(caller)}`),
  );

/** The directories directly in one, with the tracks at any depth in each. Its own tracks come first, under no name. */
export function findContents(db, caller, { musicFolderId, path }) {
  const prefix = prefixOf(path);
  return db.rows(
    inOrder(sql`
      select ${musicFolderId}::bigint as "musicFolderId", ${prefix} || name as path, name, count(*)::integer as "trackCount"
      from (
        select case when ${liesDirectlyIn(path)} then '' else ${nameBelow(path, 1)} end as name
        from tracks t
        where ${trackIsVisible(caller)} and ${isInDirectory({ musicFolderId, directory: path, deep: true })}
      ) named group by name`),
  );
}

/** The `{ artworks }` of each of these directories, in their order. */
export const findMosaics = (db, caller, directories) =>
  db.rows(sql`
    select ${mosaicOfTracks(caller, liesUnder(sql`wanted.folder_id`, sql`wanted.prefix`))} as artworks
    from unnest(
      ${directories.map(({ musicFolderId }) => musicFolderId)}::bigint[],
      ${directories.map(({ path }) => prefixOf(path))}::text[]
    ) with ordinality as wanted (folder_id, prefix, place)
    order by wanted.place`);
