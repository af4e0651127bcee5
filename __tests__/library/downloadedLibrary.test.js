import { chipsIn, filterOf } from '../../src/library/chips.js';
import { aTrack } from '../playback/support/testPlayer.js';
import { libraryOf } from './someLibrary.js';

const credit = (role, id, name) => ({
  [`${role}Id`]: id,
  [`${role}Name`]: name,
});
const ROOMS = {
  albumId: '1',
  albumTitle: 'Rooms',
  year: 1999,
  genres: ['Rock'],
  ...credit('albumArtist', '1', 'The Kiln'),
  ...credit('artist', '1', 'The Kiln'),
};
const SAMPLER = {
  albumId: '2',
  albumTitle: 'Sampler',
  year: 2011,
  genres: [],
  ...credit('albumArtist', '2', 'Various Artists'),
};
const library = libraryOf([
  aTrack(2, { ...ROOMS, title: 'Attic Crème', liked: true }),
  aTrack(1, { ...ROOMS, title: '雨の図書館' }),
  aTrack(3, {
    ...SAMPLER,
    ...credit('artist', '1', 'The Kiln'),
    title: '9 Coins',
  }),
  aTrack(4, {
    ...SAMPLER,
    ...credit('artist', '3', 'HI/LO'),
    title: 'Crème Brûlée',
  }),
]);
const names = items => items.map(item => item.title ?? item.name);
const filtered = (list, params) => filterOf(list, chipsIn(list, params));

test.each([
  [
    'tracks',
    { sort: 'title' },
    ['9 Coins', 'Attic Crème', 'Crème Brûlée', '雨の図書館'],
  ],
  [
    'tracks',
    { sort: 'year', artistId: '1' },
    ['9 Coins', '雨の図書館', 'Attic Crème'],
  ],
  ['tracks', { sort: 'liked', liked: true }, ['Attic Crème']],
  [
    'tracks',
    { sort: 'year', reverse: true },
    ['雨の図書館', 'Attic Crème', '9 Coins', 'Crème Brûlée'],
  ],
  [
    'tracks',
    filtered('tracks', {
      genre: 'rock',
      decade: ['1980', '1990'],
      liked: 'true',
    }),
    ['Attic Crème'],
  ],
  [
    'albums',
    filtered('albums', { decade: ['2010', 'soon'], mood: 'x' }),
    ['Sampler'],
  ],
  ['albums', { sort: 'artist' }, ['Rooms', 'Sampler']],
  ['albums', { sort: 'added', genre: 'Rock' }, ['Rooms']],
  ['albums', { artistId: '1', own: true }, ['Rooms']],
  ['albums', { artistId: '1', own: false }, ['Sampler']],
  ['artists', { sort: 'name' }, ['HI/LO', 'The Kiln', 'Various Artists']],
  ['artists', { sort: 'size' }, ['The Kiln', 'Various Artists', 'HI/LO']],
  ['genres', { sort: 'name' }, ['Rock']],
])('lists %s for %j', async (kind, query, expected) => {
  const { items, total } = await library.page(kind, { ...query, limit: 10 });
  expect([names(items), total]).toEqual([expected, expected.length]);
});

test('counts the chips that downloads can answer', async () => {
  const { chips } = await library.chips(
    'tracks',
    filtered('tracks', { genre: 'Rock' }),
  );
  expect(
    chips.filter(({ kind }) => !['format', 'lossless'].includes(kind)),
  ).toEqual([
    { kind: 'genre', value: 'Rock', count: 2 },
    { kind: 'decade', value: 1990, count: 2 },
    { kind: 'liked', value: true, count: 1 },
  ]);
});

test.each([
  ['tracks', filtered('tracks', { genre: 'Rock', label: 'Lantern' })],
  ['tracks', { musicFolderId: '1', directory: 'Kiln' }],
  ['composers', {}],
])('needs the server to list %s for %j', (kind, query) =>
  expect(library.page(kind, query)).rejects.toMatchObject({
    code: 'unreachable',
  }),
);

test('lists each artist of a shared credit', async () => {
  const credits = [
    { id: '1', name: 'The Kiln' },
    { id: '5', name: 'Wren' },
  ];
  const shared = libraryOf([
    aTrack(1, { ...ROOMS, artistName: 'The Kiln feat. Wren', credits }),
  ]);
  const { items } = await shared.page('artists', { sort: 'name', limit: 10 });
  expect(names(items)).toEqual(['The Kiln', 'Wren']);
  expect(names((await shared.one('artists', '5')).albums)).toEqual(['Rooms']);
});

test('lists liked tracks of the offline wave too, and in order once Liked is downloaded', async () => {
  const [first, second, third] = [1, 2, 3].map(id =>
    aTrack(id, { liked: true }),
  );
  const withLiked = libraryOf([first, second], {
    waveTracks: [third, aTrack(4)],
    likedIds: ['2', '1'],
  });
  const { items } = await withLiked.page('tracks', {
    liked: true,
    sort: 'liked',
    limit: 10,
  });
  expect(items).toEqual([third, second, first]);
  const sorts = ['liked', 'title', 'added', 'plays'];
  expect(sorts.filter(withLiked.canSort)).toEqual(['liked', 'title']);
  expect(sorts.filter(library.canSort)).toEqual(['title']);
});

test('says where each initial begins', async () => {
  const { initials } = await library.index('tracks', { sort: 'title' });
  expect(initials.map(({ label, offset }) => label + offset)).toEqual([
    '#0',
    'A1',
    'C2',
    '…3',
  ]);
});

test('opens what is downloaded, and nothing else', async () => {
  expect(names((await library.one('albums', '1')).tracks)).toEqual([
    '雨の図書館',
    'Attic Crème',
  ]);
  expect(names((await library.one('artists', '1')).albums)).toEqual([
    'Sampler',
    'Rooms',
  ]);
  await expect(library.one('albums', '9')).rejects.toMatchObject({
    status: 404,
  });
});

test.each([
  ['CREME', ['Crème Brûlée', 'Attic Crème']],
  ['kiln samp', ['9 Coins']],
  ['hilo', ['Crème Brûlée']],
  ['図書', ['雨の図書館']],
  ['ttic', []],
  [' ', []],
])('searches for "%s" by the rules of the server', async (query, expected) => {
  expect(names((await library.search({ q: query, limit: 30 })).tracks)).toEqual(
    expected,
  );
});
