/** A track has any number of such rows, told apart by `key`, and all of them move. */
const everyRow = (topic, key) => ({ topic, key });

/** A listener has one such row. Of two, the one with the greater `latest` holds, or else the successor's. */
const onePerListener = (topic, options) => ({ topic, ...options });

const NOT_HISTORY = null;

const keepOuts = kind =>
  onePerListener('keepOuts', { latest: 'at', idType: 'text', only: { kind } });

/**
 * Every column that names a track or an album, with how its rows are merged
 * and the topic that devices then hear of. Undoing follows from that.
 */
export const REFERENCES = {
  track: {
    'play_events.track_id': everyRow('plays', ['user_id', 'id']),
    'undated_plays.track_id': everyRow('plays', ['user_id', 'id']),
    'mood_corrections.track_id': everyRow('moods', ['user_id', 'id']),
    'import_items.track_id': everyRow('imports', ['import_id', 'number']),
    'playlist_entries.track_id': everyRow('playlists', ['playlist_id', 'id']),
    'likes.track_id': onePerListener('likes', { latest: 'at' }),
    'track_ratings.track_id': onePerListener('ratings', { latest: 'at' }),
    'resume_places.track_id': onePerListener('places', { latest: 'at' }),
    'saved_queue_entries.track_id': everyRow('places', ['user_id', 'id']),
    'wave_keep_outs.target': keepOuts('track'),
    // This follows play_events and undated_plays, by their triggers.
    'play_totals.track_id': NOT_HISTORY,
    // This describes a file's sound, and stays with the file.
    'track_analysis.track_id': NOT_HISTORY,
    // This says who may know of an id.
    'once_visible_tracks.track_id': NOT_HISTORY,
    // These name what a device is playing now, by the id that it was given.
    'wave_batches.track_ids': NOT_HISTORY,
    'wave_playlists.track_ids': NOT_HISTORY,
    'app_radios.track_ids': NOT_HISTORY,
    'parties.playing_track_id': NOT_HISTORY,
    'party_entries.track_id': NOT_HISTORY,
    'speaker_links.track_id': NOT_HISTORY,
  },
  album: {
    'album_likes.album_id': onePerListener('likes', { latest: 'at' }),
    'album_ratings.album_id': onePerListener('ratings', { latest: 'at' }),
    'import_items.album_id': everyRow('imports', ['import_id', 'number']),
    'wave_keep_outs.target': keepOuts('album'),
    'tracks.album_id': NOT_HISTORY,
  },
};
