import chunk from 'lodash/chunk.js';
import { isBlank } from '../../../../protocol/blankText.js';
import {
  PLAYLIST_NAME_MAX,
  PLAYLIST_TRACKS_MAX,
  tidyPlaylistName,
} from '../../../../protocol/playlists.js';
import { usableRules } from './usableRules.js';

function nameOfPart(given = '', index) {
  const name = isBlank(given) ? 'Playlist' : tidyPlaylistName(given);
  const suffix = index > 0 ? ` (${index + 1})` : '';
  const kept = [...name].slice(0, PLAYLIST_NAME_MAX - suffix.length);
  return kept.join('').trim() + suffix;
}

/** The `rows` of import_playlists, with `notes` on those that cannot come as they were. */
export function playlistRows(importId, playlists, numbersOf) {
  const [rows, notes] = [[], []];
  for (const playlist of playlists) {
    const rules = playlist.rules ? usableRules(playlist.rules) : null;
    const numbers = playlist.entries.flatMap(numbersOf);
    const parts = rules ? [] : chunk(numbers, PLAYLIST_TRACKS_MAX);
    const name = nameOfPart(playlist.name, 0);
    const hasLostRules = playlist.rules && !rules;
    if (hasLostRules && parts.length === 0) {
      notes.push({ code: 'playlist_left_out', name });
      continue;
    }
    if (hasLostRules) {
      notes.push({ code: 'rules_became_tracks', name });
    }
    if (parts.length > 1) {
      notes.push({ code: 'playlist_divided', name, count: parts.length });
    }
    (parts.length > 0 ? parts : [[]]).forEach((part, index) =>
      rows.push({
        import_id: importId,
        number: rows.length + 1,
        name: nameOfPart(name, index),
        comment: playlist.comment,
        shared: playlist.shared,
        rules: rules && JSON.stringify(rules),
        former_id: playlist.formerId,
        item_numbers: part.map(String),
      }),
    );
  }
  return { rows, notes };
}
