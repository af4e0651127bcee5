import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { FEATURE_NAMES, encodeFeatures } from '../../src/analysis/features.js';

const SILENCE = Object.fromEntries(FEATURE_NAMES.map(name => [name, 0]));

/** A new music folder that no scan touches, and a member who sees only it. */
export async function addListener(server) {
  const { id: folderId } = await server.db.row(sql`
    insert into music_folders (kind, path, in_use)
    values ('extra', ${randomUUID()}, true) returning id`);
  const user = await server.addUser('member', { folderIds: [folderId] });
  return { ...user, folderId };
}

/** Stores tracks given as `{ title, artist, album, genres, sound }`, and returns them with their ids. */
export async function addTracks(db, folderId, given) {
  const tracks = given.map((track, place) => {
    const { artist = `Artist ${place}`, album = `${artist} Live` } = track;
    return { title: randomUUID(), genres: [], ...track, artist, album, place };
  });
  const rows = sql`json_to_recordset(${JSON.stringify(tracks)})
    as given (place integer, title text, artist text, album text, genres text[])`;
  await db.run(sql`
    insert into artists (name, name_key, sort_name, search_text)
    select distinct artist, artist, artist, artist from ${rows} on conflict do nothing`);
  const stored = await db.rows(sql`
    with new_albums as (
      insert into albums (folder_id, title, artist_id, artist_name, sort_title, sort_artist, search_text)
      select distinct ${folderId}::bigint, album, ar.id, artist, album, artist, album
      from ${rows} join artists ar on ar.name_key = artist
      returning *
    )
    insert into tracks (folder_id, path, size_bytes, modified_ms, audio_key, container, codec, lossless,
      duration_ms, title, artist_id, artist_name, artist_ids, album_id, position, genres, sort_title, search_text)
    select folder_id, gen_random_uuid(), 1, 1, gen_random_uuid(), 'mp3', 'mp3', false,
      200000, given.title, artist_id, artist, array[artist_id], al.id, place, genres, given.title, given.title
    from ${rows} join new_albums al on al.title = album and al.artist_name = artist
    order by place
    returning id, artist_id as "artistId", album_id as "albumId"`);
  const added = tracks.map((track, place) => ({ ...track, ...stored[place] }));
  await analyse(
    db,
    added.filter(track => track.sound),
  );
  return added;
}

/** Stores each track's `sound`, which names some of its features, as its analysis. */
export const analyse = (db, tracks) =>
  db.run(sql`
    insert into track_analysis (track_id, audio_key, bpm, features)
    select id, audio_key, bpm, features
    from unnest(
      ${tracks.map(track => track.id)}::bigint[],
      ${tracks.map(track => track.sound.tempo)}::real[],
      ${tracks.map(track => encodeFeatures({ ...SILENCE, ...track.sound }))}::bytea[]
    ) as given (id, bpm, features) join tracks using (id)`);

export const eventOf = (kind, track, fields) => ({
  id: randomUUID(),
  trackId: track.id,
  kind,
  positionMs: kind === 'finish' ? 200_000 : 10_000,
  at: new Date().toISOString(),
  ...fields,
});

export const minutesAgo = minutes =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const send = async (user, ...events) =>
  (await user.post('/api/events', { events })).body;

export const idsOf = batch => batch.tracks.map(track => track.id);

export const startWave = async (user, request = {}) =>
  (await user.post('/api/wave', request)).body;

export async function nextBatch(user, { id, nextCursor }, droppedIds) {
  const dropped = droppedIds ? `&dropped=${droppedIds}` : '';
  const query = `cursor=${nextCursor}${dropped}`;
  return { id, ...(await user.get(`/api/wave/${id}/next?${query}`)).body };
}

/** Lasting taste, as a score by track id. */
export async function scoresOf(user) {
  const { items } = (await user.get('/api/wave/offline?size=500')).body;
  return Object.fromEntries(items.map(({ track, score }) => [track.id, score]));
}
