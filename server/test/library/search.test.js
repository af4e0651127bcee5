import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rescan, writeMusic } from '../support/music.js';
import { names, read, startLibraryServer } from './libraryServer.js';

const by = (artist, album, titles) =>
  titles.map(title => ({ title, artist, album }));
const server = await startLibraryServer({
  MUSIC_DIR: [
    ...by('Señor Azul', 'Dessert', [
      'Crème Brûlée',
      'Blå Fjørd',
      'Große Straße',
    ]),
    ...by('紙飛行機楽団', '東', [
      '雨の図書館で待つ',
      '푸른새벽기차',
      'ฝนตกที่หน้าต่าง',
    ]),
    ...by('HI/LO', 'Signs', [
      'Don’t Wake',
      '100% Wool',
      '!!!',
      'L’Amour',
      'Ёлка',
      'Οδυσσέας',
    ]),
    ...by('Moss', 'Banks', [
      'Down by the River',
      'Riverside',
      'River',
      'Old Riverboat',
    ]),
    ...by('Salt & Sedge', 'Marsh', [
      'Curlew',
      '하얀 겨울 바다',
      'ソラ・ノオト',
    ]),
    ...by('River Choir', 'Hymns', ['Amen']),
    ...by('Fieldhouse', 'Harbour Light', ['Low Tide Lanterns', 'Lantern']),
  ],
});
const member = await server.addUser();
const search = (q, more) => read(member, '/search', { q, ...more });

const FOUND_BY = {
  'Crème Brûlée': [
    'creme brulee',
    'CRÈME',
    'azul bru',
    'dess crem senor',
    '  cre\u0300me  ',
  ],
  'Blå Fjørd': ['bla fjord'],
  'Große Straße': ['grosse strasse', 'STRAẞE'],
  雨の図書館で待つ: ['図書館', '館', 'つ', '飛行機 待つ'],
  푸른새벽기차: ['새벽', '새벽'.normalize('NFD')],
  ฝนตกที่หน้าต่าง: ['หน้าต่าง'],
  'Don’t Wake': [
    "don't wake",
    'dont wake',
    'hilo wake',
    'hi-lo wake',
    'ｗａｋｅ',
  ],
  '100% Wool': ['100%', '"wool"'],
  '!!!': ['!!'],
  'L’Amour': ['amour', 'lamour'],
  Curlew: ['salt and sedge curlew', 'salt & sedge cur'],
  '하얀 겨울 바다': ['하얀겨울바다'],
  'ソラ・ノオト': ['ラノオ', 'ｿﾗ'],
  Ёлка: ['елка'],
  Οδυσσέας: ['ΟΔΥΣ', 'οδυσσεασ'],
};
for (const [title, queries] of Object.entries(FOUND_BY)) {
  test(`finds ${title} however it is typed`, async () => {
    for (const query of queries) {
      const { tracks, corrected } = await search(query);
      assert.deepEqual([names(tracks), corrected], [[title], false], query);
    }
  });
}

test('the best match comes first, and titles before artists', async () => {
  const { tracks, albums, artists } = await search('river');
  assert.deepEqual(names(tracks), [
    'River',
    'Riverside',
    'Down by the River',
    'Old Riverboat',
    'Amen',
  ]);
  assert.deepEqual(
    [names(albums), names(artists)],
    [['Hymns'], ['River Choir']],
  );
  assert.deepEqual(names((await search('river', { limit: 1 })).tracks), [
    'River',
  ]);
});

test('forgives any one slip in a word', async () => {
  const word = 'lanterns';
  const slips = [...word].flatMap((letter, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
    return [
      head + tail,
      `${head}x${tail}`,
      `${head}x${letter}${tail}`,
      head + tail.slice(0, 1) + letter + tail.slice(1),
    ];
  });
  for (const slip of slips) {
    assert.deepEqual(
      names((await search(`tide ${slip}`)).tracks),
      ['Low Tide Lanterns'],
      slip,
    );
  }
});

test('forgives a missing or stray space, and a slip in a half-typed word', async () => {
  for (const query of ['harbourlight', 'field house', 'feildh']) {
    const { albums, corrected } = await search(query);
    assert.deepEqual(
      [names(albums), corrected],
      [['Harbour Light'], true],
      query,
    );
  }
});

test('guesses nothing while something matches, or past one slip', async () => {
  assert.deepEqual(names((await search('lanterns')).tracks), [
    'Low Tide Lanterns',
  ]);
  for (const query of [
    'tdie lantrens',
    'lxnterxs',
    'erns',
    'zz',
    '%',
    '',
    ' ',
  ]) {
    assert.deepEqual(
      await search(query),
      {
        tracks: [],
        albums: [],
        artists: [],
        composers: [],
        works: [],
        labels: [],
        genres: [],
        playlists: [],
        corrected: false,
      },
      query,
    );
  }
});

test('forgives a typo in music that has just arrived', async () => {
  assert.deepEqual((await search('marmalde')).tracks, []);
  await writeMusic(server.variables.MUSIC_DIR, [
    { path: 'New/1.wav', title: 'Marmalade' },
  ]);
  await rescan(server);
  assert.deepEqual(names((await search('marmalde')).tracks), ['Marmalade']);
});

test('any text is only ever text, and an overlong one is refused', async () => {
  const syntax = fc.constantFrom(...'\'"\\:*&|!()<->%_.[^$ \0a雨', 'river');
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ unit: syntax }), fc.string({ unit: 'binary' })),
      async query => Array.isArray((await search(query)).tracks),
    ),
    { seed: 31, numRuns: 200 },
  );
  assert.equal(
    (await member.get(`/api/search?q=${'a'.repeat(201)}`)).status,
    400,
  );
});
