import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { isoTime } from './formerHousehold.js';

const tables = isOld => `
  create table user (id, user_name, password);
  create table media_file (id, title, artist, album, path, size, duration, ${isOld ? 'mbz_track_id' : 'mbz_recording_id'});
  create table album (id, name, album_artist);
  create table artist (id, name);
  create table annotation (user_id, item_id, item_type, starred, starred_at, rating, play_count, play_date);
  create table playlist (id, name, comment, owner_id, public, rules);
  create table playlist_tracks (id, playlist_id, media_file_id);
  ${isOld ? '' : 'create table scrobbles (user_id, media_file_id, submission_time)'}`;

const asZonedText = ms =>
  isoTime(ms + 3_600_000)
    .replace('T', ' ')
    .replace('Z', '000000+01:00');

function fill(database, { songs, people }, isOld) {
  const insert = (table, ...values) =>
    database.run(
      `insert into ${table} values (${values.map(() => '?')})`,
      values.map(value => value ?? null),
    );
  const time = ms => (ms && isOld ? asZonedText(ms) : ms);
  for (const song of songs) {
    insert(
      'media_file',
      song.id,
      song.title,
      song.artist,
      song.album,
      song.path,
      0,
      song.durationMs / 1000,
      '',
    );
  }
  for (const { name: user, ...person } of people) {
    const annotate = (type, id, { likedAt, stars = 0, plays = 0, playedAt }) =>
      insert(
        'annotation',
        user,
        id,
        type,
        Boolean(likedAt),
        time(likedAt),
        stars,
        plays,
        time(playedAt),
      );
    insert('user', user, user, person.password);
    Object.entries(person.marks).forEach(mark =>
      annotate('media_file', ...mark),
    );
    for (const one of person.albums) {
      insert('album', one.id, one.album, one.artist);
      annotate('album', one.id, one);
    }
    for (const one of person.artists) {
      insert('artist', one.id, one.artist);
      annotate('artist', one.id, one);
    }
    for (const { song, at } of isOld ? [] : person.listens) {
      insert('scrobbles', user, song.id, at / 1000);
    }
    for (const { id, name, rules, songs: entries } of person.playlists) {
      insert('playlist', id, name, '', user, false, JSON.stringify(rules));
      entries.forEach((song, place) =>
        insert('playlist_tracks', place + 1, id, song.id),
      );
    }
  }
}

/**
 * The files of a running Navidrome by name, with only the columns that are read. All rows are still in the
 * -wal file. One that `isOld` has no scrobbles, and its times are text.
 */
export async function navidromeFiles(household, { isOld = false } = {}) {
  const dir = await mkdtemp(path.join(tmpdir(), 'woodnote-navidrome-'));
  const file = path.join(dir, 'navidrome.db');
  const database = new sqlite.Database(file);
  database.exec(`pragma synchronous = off; ${tables(isOld)}`);
  database.exec(
    'pragma locking_mode = exclusive; pragma journal_mode = wal; pragma wal_autocheckpoint = 0; begin',
  );
  fill(database, household, isOld);
  database.exec('commit');
  const files = {
    'navidrome.db': await readFile(file),
    'navidrome.db-wal': await readFile(`${file}-wal`),
  };
  database.close();
  await rm(dir, { recursive: true });
  return files;
}
