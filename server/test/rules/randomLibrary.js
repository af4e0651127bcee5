import fc from 'fast-check';
import sql, { raw } from 'sql-template-tag';
import { DAY_MS } from '../../../protocol/calendar.js';
import { FEATURE_NAMES } from '../../src/analysis/features.js';
import { addListener, analyse } from '../wave/waveLibrary.js';

export const NAMES =
  "Jazz|Acid Jazz|Björk|ÉTÉ|Οδός|Кино|100%|a_b|back\\slash|it's|夜".split('|');
export const daysAgo = days => new Date(Date.now() - days * DAY_MS);

const name = fc.constantFrom(...NAMES);
const names = fc.subarray(NAMES, { maxLength: 2 });
const maybe = arbitrary => fc.option(arbitrary, { freq: 3 });
const small = fc.integer({ min: 1, max: 5 });
const stars = maybe(small.map(count => count * 20));
// Half a day off, so that no rule's edge passes one while the test runs.
const moment = fc.nat(40).map(days => daysAgo(days + 0.5));
const tagDate = maybe(fc.constantFrom('1969', '1975-08', '1975-08-17', '2003'));

const ARTISTS = NAMES.map((one, at) => ({ id: at + 1, name: one }));
const artistIds = fc.shuffledSubarray(
  ARTISTS.map(({ id }) => id),
  { minLength: 1, maxLength: 3 },
);

const album = fc.record({
  title: name,
  artist_name: name,
  artist_ids: artistIds,
  labels: names,
  catalog_numbers: names,
  edition: maybe(name),
  release_type: fc.constantFrom('album', 'ep', 'compilation'),
  artwork_id: maybe(small),
});
const track = fc.record({
  title: name,
  artist_name: name,
  artist_ids: artistIds,
  own_artists: fc.integer({ min: 1, max: 2 }),
  path: fc
    .tuple(name, name, fc.constantFrom('mp3', 'FLAC'))
    .map(([folder, file, type]) =>
      `${folder}/${file}.${type}`.normalize('NFD'),
    ),
  codec: fc.constantFrom('mp3', 'flac'),
  genres: names,
  composers: names,
  conductors: names,
  performers: names,
  tag_moods: names,
  work: maybe(name),
  movement: maybe(name),
  disc_subtitle: maybe(name),
  comment: maybe(name),
  release_date: tagDate,
  original_date: tagDate,
  track_number: maybe(small),
  disc_number: maybe(small),
  bit_rate_kbps: maybe(small),
  bit_depth: maybe(small),
  sample_rate: maybe(small),
  channels: maybe(small),
  size_bytes: small,
  duration_ms: fc.integer({ min: 500, max: 5000 }),
  tag_bpm: maybe(fc.constantFrom(2.25, 120)),
  lossless: fc.boolean(),
  has_lyrics: fc.boolean(),
  spoken: fc.boolean(),
  added_at: moment,
  modified_ms: moment.map(Number),
});
const like = fc.record({ liked: fc.boolean(), at: moment });
const rating = fc.record({ rating: stars, at: moment });
const plays = fc.record({
  plays: fc.nat(4),
  skips: fc.nat(4),
  last_played_at: maybe(moment),
});
const sound = fc.record(
  Object.fromEntries(
    FEATURE_NAMES.map(feature => [
      feature,
      feature === 'tempo'
        ? fc.integer({ min: 60, max: 160 })
        : fc.integer({ min: -100, max: 100 }).map(value => value / 100),
    ]),
  ),
);

const insert = (db, table, rows) =>
  db.run(sql`
    insert into ${raw(table)} (${raw(Object.keys(rows[0]).join())})
    select ${raw(Object.keys(rows[0]).join())}
    from json_populate_recordset(null::${raw(table)}, ${JSON.stringify(rows)})`);

/** A listener whose library, marks and playlist are drawn at random, with the rows of each table. */
export async function addRandomLibrary(server) {
  const { db } = server;
  const listener = await addListener(server);
  const stranger = await addListener(server);
  let seed = 0;
  const draw = (arbitrary, numRuns) =>
    fc.sample(arbitrary, { numRuns, seed: (seed += 1), unbiased: true });
  const yearOf = date => date && parseInt(date, 10);
  const stored = (row, at) => ({
    ...row,
    id: at + 1,
    folder_id: listener.folderId,
    artist_id: row.artist_ids[0],
    sort_title: row.title.toLowerCase(),
    search_text: 'x',
  });
  const albums = draw(album, 30).map((row, at) => ({
    ...stored(row, at),
    sort_artist: row.artist_name,
  }));
  const tracks = draw(track, 90).map((row, at) => ({
    ...stored(row, at),
    album_id: 1 + (at % albums.length),
    position: at,
    audio_key: `${at}`,
    container: row.codec,
    year: yearOf(row.release_date),
    original_year: yearOf(row.original_date),
  }));
  const hidden = { ...tracks[0], id: 999, folder_id: stranger.folderId };
  await insert(
    db,
    'artists',
    ARTISTS.map(artist => ({
      ...artist,
      name_key: artist.name,
      sort_name: artist.name,
      search_text: 'x',
    })),
  );
  await insert(db, 'albums', albums);
  await insert(db, 'tracks', [...tracks, hidden]);
  await analyse(
    db,
    draw(sound, 50).map((one, at) => ({ id: at + 1, sound: one })),
  );

  /** Marks two in three of the rows, and others for the stranger. Gives the listener's by id. */
  async function mark(table, key, arbitrary, rows, more) {
    const marksOf = ({ user }) =>
      draw(arbitrary, rows.length)
        .map((one, at) => ({
          ...one,
          ...more,
          user_id: user.id,
          [key]: at + 1,
        }))
        .filter((one, at) => (at + seed) % 3 > 0);
    const own = marksOf(listener);
    await insert(db, table, [...own, ...marksOf(stranger)]);
    return new Map(own.map(one => [one[key], one]));
  }
  const untaught = { finishes: 0, teaching_finishes: 0, teaching_skips: 0 };
  const { body: playlist } = await listener.post('/api/playlists', {
    name: 'Some',
    trackIds: ['3', '5', '5', '8', '40'],
  });
  return {
    listener,
    playlist,
    artists: ARTISTS,
    albums,
    tracks,
    likes: await mark('likes', 'track_id', like, tracks),
    albumLikes: await mark('album_likes', 'album_id', like, albums),
    artistLikes: await mark('artist_likes', 'artist_id', like, ARTISTS),
    ratings: await mark('track_ratings', 'track_id', rating, tracks),
    albumRatings: await mark('album_ratings', 'album_id', rating, albums),
    plays: await mark('play_totals', 'track_id', plays, tracks, untaught),
  };
}
