import assert from 'node:assert/strict';
import { test } from 'node:test';
import filter from 'lodash/filter.js';
import sql from 'sql-template-tag';
import { RELEASE_TYPES } from '../../../protocol/library.js';
import { eventOf, minutesAgo, send } from '../wave/waveLibrary.js';
import { listed, names, read, startLibraryServer } from './libraryServer.js';
import { plainPicture } from './pictures.js';

const release = (album, year, type, more) => ({
  path: `Heron/${album}/1.wav`,
  title: album,
  album,
  artist: 'Heron',
  year,
  genre: 'Folk',
  ...more,
  tags: { 'MusicBrainz Album Type': type, ...more?.tags },
});
const movement = (number, name, tags) => ({
  path: `Marsh/Quartets/${number}.wav`,
  title: `Quartet in D: ${name}`,
  album: 'Quartets',
  artist: 'Marsh',
  number,
  tags: { WORK: 'Quartet in D', MVNM: name, MVIN: `${number}/3`, ...tags },
});
const picture = await plainPicture('red', { width: 40 });
const server = await startLibraryServer({
  MUSIC_DIR: [
    release('Reeds', '2015', 'album', { tags: { TDOR: '1971' } }),
    release('Shallows', '1980', 'album'),
    release('Minnow', '1975', 'single', { genre: 'Blues' }),
    release('Duet', '1990', 'album', {
      path: 'Wren/Duet/1.wav',
      artist: 'Wren feat. Heron',
      albumArtist: 'Wren',
    }),
    movement(1, 'Allegro', { TCOM: 'Sorrel', TMCL: ['viola', 'Tansy'] }),
    movement(2, 'Largo', { TCOM: 'Sorrel', TMCL: ['cello', 'Vetch'] }),
    movement(3, 'Presto', {
      TCOM: 'Dock',
      TPE3: 'Yarrow',
      TMCL: ['cello', 'Vetch'],
    }),
    { path: 'Marsh/artist.png', content: picture },
    ...['Sampler One', 'Sampler Two'].map(album => ({
      album,
      artist: 'Moth',
      albumArtist: 'Various Artists',
    })),
  ],
  EXTRA_MUSIC_DIRS: [
    release('Private', '2000', 'album', { genre: 'Noise' }),
    { path: 'Heron/artist.png', content: picture },
  ],
});
const allFolders = server.context.folders.map(({ id }) => id);
const member = await server.addUser();

async function open(kind, name, user = member) {
  const { items } = await read(user, `/${kind}`);
  return read(user, `/${kind}/${items[names(items).indexOf(name)].id}`);
}

test('an album names its movements, and everyone on it, the busiest first', async () => {
  const { tracks, composers, conductors, performers } = await open(
    'albums',
    'Quartets',
  );
  assert.deepEqual(
    tracks.map(track => [
      track.work,
      track.movementNumber,
      track.movement,
      track.bitDepth,
    ]),
    ['Allegro', 'Largo', 'Presto'].map((name, at) => [
      'Quartet in D',
      at + 1,
      name,
      16,
    ]),
  );
  assert.deepEqual(
    { composers, conductors, performers },
    {
      composers: ['Sorrel', 'Dock'],
      conductors: ['Yarrow'],
      performers: [
        { name: 'Vetch', role: 'cello' },
        { name: 'Tansy', role: 'viola' },
      ],
    },
  );
});

test('more by an artist is their other releases in the listener’s folders, by original date', async () => {
  const moreBy = async title =>
    names((await open('albums', title)).moreByArtist);
  assert.deepEqual(await moreBy('Minnow'), ['Shallows', 'Reeds']);
  assert.deepEqual(await moreBy('Sampler One'), []);
});

test('the list of each shelf holds the same releases as the artist’s page', async () => {
  const { id: artistId, albums } = await open('artists', 'Heron');
  assert.deepEqual(names(albums), ['Shallows', 'Minnow', 'Reeds', 'Duet']);
  const shelves = RELEASE_TYPES.map(releaseType => ({
    own: true,
    releaseType,
  }));
  for (const shelf of [...shelves, { own: true }, { own: false }]) {
    assert.deepEqual(
      await listed(member, '/albums', { artistId, sort: 'year', ...shelf }),
      names(filter(albums, shelf)),
    );
  }
});

test('an artist’s picture, genres and plays come only from the listener’s folders and listening', async () => {
  const insider = await server.addUser('member', { folderIds: allFolders });
  const { items: tracks } = await read(insider, '/tracks');
  await send(
    insider,
    ...['Private', 'Reeds', 'Reeds', 'Duet'].map((title, at) =>
      eventOf(
        'finish',
        tracks.find(track => track.title === title),
        { at: minutesAgo(10 * at) },
      ),
    ),
  );
  async function seenBy(user) {
    const { hasPicture, genres, playCount } = await open(
      'artists',
      'Heron',
      user,
    );
    return [hasPicture, genres.join(), playCount];
  }
  assert.deepEqual(await seenBy(insider), [true, 'Folk,Blues,Noise', 4]);
  assert.deepEqual(await seenBy(member), [false, 'Folk,Blues', 0]);

  await server.db.run(sql`
    delete from folder_access where user_id = ${insider.user.id}
      and folder_id in (select id from music_folders where kind = 'extra')`);
  assert.deepEqual(await seenBy(insider), [false, 'Folk,Blues', 3]);
  assert.equal((await open('artists', 'Marsh')).hasPicture, true);
});
