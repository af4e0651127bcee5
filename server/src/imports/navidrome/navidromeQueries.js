// These ask Navidrome's own SQLite file, in which tables and columns have come and gone between versions.

const has = (file, table, column) =>
  file.get('select 1 from pragma_table_info(?) where name = ?', [
    table,
    column,
  ]) !== null;

const firstOf = (file, table, ...columns) =>
  columns
    .filter(column => has(file, table, column))
    .map(column => `item.${column}`)[0] ?? 'null';

/** The common record's names for a row called `item`, as JSON. */
const NAMES = {
  media_file: file => `json_object(
    'title', item.title, 'artist', item.artist, 'album', item.album, 'path', item.path,
    'sizeBytes', item.size, 'durationMs', item.duration * 1000,
    'mbid', ${firstOf(file, 'media_file', 'mbz_recording_id', 'mbz_track_id')})`,
  album: file => `json_object(
    'title', item.name, 'artist', item.album_artist, 'mbid', ${firstOf(file, 'album', 'mbz_album_id')})`,
  artist: file =>
    `json_object('name', item.name, 'mbid', ${firstOf(file, 'artist', 'mbz_artist_id')})`,
};

function* rowsOf(file, query, values) {
  const statement = file.prepare(query);
  try {
    yield* statement.iterate(values);
  } finally {
    statement.finalize();
  }
}

export const isNavidrome = file =>
  has(file, 'annotation', 'item_type') && has(file, 'media_file', 'path');

export const findUsers = file =>
  file.all('select id, user_name as name from user order by user_name');

export const findAnnotations = (file, userId, table) =>
  has(file, table, 'id')
    ? rowsOf(
        file,
        `select a.*, ${NAMES[table](file)} as names from annotation a join ${table} item on item.id = a.item_id
    where a.user_id = ? and a.item_type = ?`,
        [userId, table],
      )
    : [];

export const findScrobbles = (file, userId) =>
  has(file, 'scrobbles', 'submission_time')
    ? rowsOf(
        file,
        `select ${NAMES.media_file(file)} as names, json_group_array(s.submission_time * 1000) as times
        from scrobbles s join media_file item on item.id = s.media_file_id where s.user_id = ? group by item.id`,
        [userId],
      )
    : [];

export const findBookmarks = (file, userId) =>
  has(file, 'bookmark', 'position')
    ? file.all(
        `select b.position, b.updated_at, ${NAMES.media_file(file)} as names
        from bookmark b join media_file item on item.id = b.item_id where b.user_id = ?`,
        [userId],
      )
    : [];

export const findPlaylists = (file, userId) =>
  file.all('select * from playlist where owner_id = ? order by name', [userId]);

export const findPlaylistTracks = (file, playlistId) =>
  file.all(
    `select ${NAMES.media_file(file)} as names from playlist_tracks entry
    join media_file item on item.id = entry.media_file_id where entry.playlist_id = ? order by entry.id`,
    [playlistId],
  );
