import sql from 'sql-template-tag';
import { trackIsGiven } from '../../library/visibilityQueries.js';

export const findImportPlaylists = (tx, caller, importId) =>
  tx.rows(sql`
    select number, name, comment, shared, rules, item_numbers <> '{}' as "hasEntries", array_remove(array(
      select (
        select t.id from import_items i join tracks t on t.id = i.track_id
        where i.import_id = p.import_id and i.number = entry.number and i.taken and ${trackIsGiven(caller)})
      from unnest(item_numbers) with ordinality as entry (number, place) order by place), null) as "trackIds"
    from import_playlists p where import_id = ${importId} order by number`);

/**
 * The caller's playlist that stands for this one: another import brought just the same, whatever has become
 * of it since, or it has the name and all of the contents. None stands for two of one import.
 */
export const findSamePlaylist = (
  tx,
  { userId },
  importId,
  { name, rules, trackIds, digest },
) =>
  tx.row(sql`
    select p.id as "playlistId", coalesce(links.is_imported, false) as "isImported"
    from playlists p, lateral (
      select bool_or(is_imported) as is_imported, bool_or(digest = ${digest}) as was_same,
        bool_or(import_id = ${importId}) as is_claimed
      from import_playlists where playlist_id = p.id) links
    where p.owner_id = ${userId} and not p.deleted and is_claimed is not true and (was_same or (
      p.name = ${name} and p.rules::jsonb is not distinct from ${rules}::jsonb and not exists (
        select unnest(${trackIds}::bigint[]) except select track_id from playlist_entries where playlist_id = p.id)))
    order by was_same desc nulls last limit 1`);

export const linkPlaylist = (
  tx,
  importId,
  number,
  { playlistId, isImported, digest },
) =>
  tx.run(sql`
    update import_playlists set playlist_id = ${playlistId}, is_imported = ${isImported}, digest = ${digest}
    where import_id = ${importId} and number = ${number}`);

/** One that the listener has edited since is their own. */
export const findPlaylistsOnlyFrom = (tx, { userId }, importId) =>
  tx.rows(sql`
    select p.id from import_playlists own join playlists p on p.id = own.playlist_id
    where own.import_id = ${importId} and own.is_imported and p.owner_id = ${userId} and not p.edited
      and not exists (select from import_playlists where playlist_id = p.id and import_id <> ${importId})`);
