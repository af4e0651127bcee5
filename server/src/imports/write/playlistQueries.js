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

/** A playlist as an earlier import made it, with this one's name and no track that this one lacks. */
export const findOutgrownPlaylist = (
  tx,
  { userId },
  importId,
  { name, trackIds },
) =>
  tx.row(sql`
    select p.id from playlists p join import_playlists link on link.playlist_id = p.id
    where p.owner_id = ${userId} and p.name = ${name} and p.rules is null and not p.edited and not exists (
      select track_id from playlist_entries where playlist_id = p.id except select unnest(${trackIds}::bigint[]))
    group by p.id having bool_or(link.is_imported) and not bool_or(link.import_id = ${importId}) limit 1`);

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

/** From the playlists that other imports keep. Gives those that lost any. */
export const deleteEntriesOnlyFrom = (tx, { userId }, importId) =>
  tx.rows(sql`
    with unedited as (
      select p.id from import_playlists own join playlists p on p.id = own.playlist_id
      where own.import_id = ${importId} and own.is_imported and p.owner_id = ${userId} and not p.edited
    ), unwanted as materialized (
      select playlist_id, track_id from playlist_entries where playlist_id in (table unedited)
      except
      select other.playlist_id, i.track_id
      from import_playlists other, unnest(item_numbers) as entry (number), import_items i
      where other.playlist_id in (table unedited) and other.import_id <> ${importId}
        and i.import_id = other.import_id and i.number = entry.number and i.taken
    ), deleted as (
      delete from playlist_entries where (playlist_id, track_id) in (table unwanted) returning playlist_id)
    select distinct playlist_id as id from deleted`);
