import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { encodeMusic } from '../scanner/encodedMusic.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { bytes } from '../support/id3Tag.js';
import { rescan } from '../support/music.js';
import { listed, names, read, startLibraryServer } from './libraryServer.js';

const RECORDING = '11111111-2222-4333-8444-555555555555';
const RELEASE = '66666666-2222-4333-8444-555555555555';

// Each format's names for the same tags, as Picard writes them.
const [ID3, VORBIS, APE, WMA] = [1, 2, 3, 4];
const TAGS = [
  ['2013-05-06', 'TDRC', 'DATE', 'Year', 'WM/Year'],
  [
    '1959-08-17',
    'TDOR',
    'ORIGINALDATE',
    'Originaldate',
    'WM/OriginalReleaseTime',
  ],
  [
    'ep',
    'MusicBrainz Album Type',
    'RELEASETYPE',
    'MUSICBRAINZ_ALBUMTYPE',
    'MusicBrainz/Album Type',
  ],
  ['Lantern', 'TPUB', 'LABEL', 'Label', 'WM/Publisher'],
  ['LN 7/8', 'CATALOGNUMBER', 'CATALOGNUMBER', 'CatalogNumber', 'WM/CatalogNo'],
  ['Dawn', 'TSST', 'DISCSUBTITLE', 'DiscSubtitle', 'WM/SetSubTitle'],
  ['Sorrel', 'TCOM', 'COMPOSER', 'Composer', 'WM/Composer'],
  ['Yarrow', 'TPE3', 'CONDUCTOR', 'Conductor', 'WM/Conductor'],
  ['Quartet in D', 'WORK', 'WORK', 'Work', 'WM/Work'],
  ['Calm', 'TMOO', 'MOOD', 'Mood', 'WM/Mood'],
  [
    RELEASE,
    'MusicBrainz Album Id',
    'MUSICBRAINZ_ALBUMID',
    'MUSICBRAINZ_ALBUMID',
    'MusicBrainz/Album Id',
  ],
];
const tagsIn = format =>
  Object.fromEntries(TAGS.map(row => [row[format], row[0]]));
const IN_EVERY_FORMAT = {
  year: 2013,
  date: '2013-05-06',
  originalYear: 1959,
  originalDate: '1959-08-17',
  labels: ['Lantern'],
  catalogNumbers: ['LN 7/8'],
};
const ON_TRACK = {
  ...IN_EVERY_FORMAT,
  composers: ['Sorrel'],
  conductors: ['Yarrow'],
  work: 'Quartet in D',
  moods: ['Calm'],
  channels: 1,
};
const ON_ALBUM = {
  ...IN_EVERY_FORMAT,
  releaseType: 'ep',
  musicBrainzId: RELEASE,
  discSubtitles: [{ number: 1, subtitle: 'Dawn' }],
};

const single = (title, artist, more) => ({
  title,
  album: title,
  artist,
  ...more,
});
const server = await startLibraryServer({
  MUSIC_DIR: [
    single('Largo', 'Marsh Quartet', {
      path: 'Marsh/Largo.wav',
      genre: 'Chamber',
      tags: {
        ...tagsIn(ID3),
        ALBUMVERSION: 'Mono',
        MVNM: 'Largo',
        MVIN: '2/4',
        TMCL: ['viola', 'Tansy', 'cello', 'Vetch'],
        COMM: bytes([3], 'eng\0First pressing'),
        UFID: bytes('http://musicbrainz.org\0', RECORDING),
        POPM: bytes('someone@example.com\0', [1, 0, 0, 0, 12]),
      },
    }),
    single('Older', 'Salt Lamps', {
      id3Version: 3,
      year: '1966',
      tags: {
        TDAT: '0703',
        TORY: '1966',
        TCOM: 'Rue/Sage',
        IPLS: ['producer', 'Dock', 'bass', 'Rue'],
        'MusicBrainz Album Type': 'album/live',
      },
    }),
    single('Reissue', 'Salt Lamps', {
      year: '2001',
      tags: { TDOR: '1966-06' },
    }),
    single('Thaw - Single', 'Salt Lamps', { year: '1966-11-20' }),
    single('1972', 'Kilns'),
    single('カタツムリ', 'Kilns'),
    single('Sorted', 'White Ash', {
      tags: { TSOP: 'Ash, White', TSOT: 'Aaa' },
    }),
    single('Duet', 'Heron feat. Wren', { albumArtist: 'Heron' }),
    single('Copy', 'White Ash Tribute'),
  ],
  EXTRA_MUSIC_DIRS: [
    single('Private', 'Kilns', { tags: { TCOM: 'Hidden', TPUB: 'Hidden' } }),
  ],
});
const member = await server.addUser();
const search = q => read(member, '/search', { q });
async function details(title) {
  const [{ id, albumId }] = (await search(title)).tracks;
  return Promise.all([
    read(member, `/tracks/${id}`),
    read(member, `/albums/${albumId}`),
  ]);
}
const assertHas = (item, fields) =>
  assert.deepEqual(item, { ...item, ...fields });

test('a track and its album have all that ID3v2.4 says', async () => {
  const [track, album] = await details('Largo');
  assertHas(track, {
    ...ON_TRACK,
    path: 'Marsh/Largo.wav',
    movement: 'Largo',
    movementNumber: 2,
    comment: 'First pressing',
    musicBrainzId: RECORDING,
    performers: [
      { name: 'Tansy', role: 'viola' },
      { name: 'Vetch', role: 'cello' },
    ],
    bitRate: 128,
    bitDepth: 16,
  });
  assertHas(album, { ...ON_ALBUM, edition: 'Mono' });
  assert.deepEqual(
    await server.db.row(
      sql`select tag_rating, tag_play_count from tracks where id = ${track.id}`,
    ),
    { tag_rating: 20, tag_play_count: 12 },
  );
});

test('a listed track names each artist of a shared credit', async () => {
  const [duet] = (await search('Duet')).tracks;
  const [solo] = (await search('Largo')).tracks;
  assert.deepEqual(
    duet.credits.map(({ name }) => name),
    ['Heron', 'Wren'],
  );
  assert.equal(solo.credits, null);
});

test('ID3v2.3 lists with slashes, and keeps the day apart from the year', async () => {
  const [track, album] = await details('Older');
  assertHas(track, {
    date: '1966-03-07',
    composers: ['Rue', 'Sage'],
    performers: [{ name: 'Rue', role: 'bass' }],
  });
  assert.equal(album.releaseType, 'live');
});

test("an artist's releases stand by original date, each with its type", async () => {
  const [{ artistId }] = await details('Older');
  const { albums } = await read(member, `/artists/${artistId}`);
  assert.deepEqual(
    await listed(member, '/albums', {
      artistId,
      own: true,
      releaseType: 'live',
    }),
    ['Older'],
  );
  assert.deepEqual(
    await listed(member, '/albums', { artistId, own: false }),
    [],
  );
  assert.deepEqual(
    albums.map(({ title, releaseType }) => [title, releaseType]),
    [
      ['Thaw - Single', 'single'],
      ['Reissue', 'album'],
      ['Older', 'live'],
    ],
  );
});

test('a sort name orders lists, and the name itself still leads a search', async () => {
  assert.equal((await listed(member, '/artists'))[0], 'White Ash');
  assert.equal(
    (await listed(member, '/albums', { sort: 'artist' }))[0],
    'Sorted',
  );
  assert.equal((await listed(member, '/tracks'))[1], 'Sorted');
  assert.deepEqual(names((await search('white ash')).artists), [
    'White Ash',
    'White Ash Tribute',
  ]);
});

test('search finds composers, works, labels and genres, and their music', async () => {
  for (const [query, kind, name, list, filter] of [
    ['sorr', 'composers', 'Sorrel', '/tracks', 'composer'],
    ['sorrel quartet', 'works', 'Quartet in D', '/tracks', 'work'],
    ['lanetrn', 'labels', 'Lantern', '/albums', 'label'],
    ['chamber', 'genres', 'Chamber', '/tracks', 'genre'],
  ]) {
    const found = await search(query);
    assert.deepEqual(
      [names(found[kind]), names(found.tracks)],
      [[name], ['Largo']],
    );
    assert.deepEqual(await listed(member, list, { [filter]: name }), ['Largo']);
  }
});

test("search finds no names or playlists beyond the listener's own", async () => {
  const other = await server.addUser();
  await other.post('/api/playlists', { name: 'Hidden walks' });
  await other.post('/api/playlists', { name: 'Évening walks', shared: true });
  assertHas(await search('hidden'), {
    composers: [],
    labels: [],
    playlists: [],
  });
  assert.deepEqual(names((await search('evening wal')).playlists), [
    'Évening walks',
  ]);
});

test('search corrects no number, needs no "The", and takes either kana', async () => {
  assert.deepEqual((await search('1975')).tracks, []);
  assert.deepEqual(names((await search('kilsn 1972')).tracks), ['1972']);
  assert.deepEqual(names((await search('The Kilns')).artists), ['Kilns']);
  for (const query of ['かたつむり', 'ｶﾀﾂﾑﾘ']) {
    assert.deepEqual(names((await search(query)).tracks), ['カタツムリ']);
  }
});

test('the other tag formats say the same', needsFfmpeg, async () => {
  const formats = Object.entries({
    flac: VORBIS,
    opus: VORBIS,
    wv: APE,
    wma: WMA,
  });
  await encodeMusic(
    server.context.folders[0].path,
    formats.map(([ending, format]) => ({
      path: `${ending}/song.${ending}`,
      tags: { title: ending, album: ending, ...tagsIn(format) },
    })),
  );
  await rescan(server);
  for (const [ending] of formats) {
    const [track, album] = await details(ending);
    assertHas(track, ON_TRACK);
    assertHas(album, ON_ALBUM);
  }
});
