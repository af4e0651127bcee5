import assert from 'node:assert/strict';
import { it } from 'node:test';
import groupBy from 'lodash/groupBy.js';
import { loadSongs } from '../../src/subsonic/items/songs.js';
import { startLibraryServer } from '../library/libraryServer.js';
import { plainPicture } from '../library/pictures.js';
import { trackIdsByPath } from '../media/trackIds.js';
import { ACCESS_TABLE } from './accessTable.js';
import { connectApp, finishInWoodnote } from './connectApp.js';

const cover = await plainPicture('red', { width: 16 });
const trackOf = (name, frequency) => ({
  path: `${name}/1.wav`,
  title: `${name} track`,
  artist: `${name} artist`,
  album: `${name} album`,
  genre: `${name} genre`,
  lyrics: `${name} words`,
  frequency,
  cover,
});
const server = await startLibraryServer({
  MUSIC_DIR: [trackOf('main', 330)],
  EXTRA_MUSIC_DIRS: [
    trackOf('private', 440),
    { ...trackOf('private too', 660), artist: 'main artist' },
  ],
  DEMO_MUSIC_DIR: [trackOf('demo', 550)],
});
const PRIVATE = /private|EXTRA_MUSIC_DIRS/i;
const folderId = kind =>
  server.context.folders.find(each => each.kind === kind).id;

async function songIn(name, kind) {
  const id = (await trackIdsByPath(server.db))[`${name}/1.wav`];
  const [song] = await loadSongs(server.db, { folderIds: [folderId(kind)] }, [
    id,
  ]);
  return { ...song, musicFolderId: folderId(kind) };
}
const songs = {
  main: await songIn('main', 'main'),
  private: await songIn('private', 'extra'),
  demo: await songIn('demo', 'demo'),
};

async function addFanOfPrivateMusic() {
  const person = await server.addUser('member', {
    folderIds: ['main', 'extra'].map(folderId),
  });
  const app = await connectApp(server, person);
  const { id, albumId, artistId } = songs.private;
  await app.call('star', { id, albumId, artistId });
  await app.call('setRating', { id: albumId, rating: 5 });
  await app.call('createBookmark', { id, position: 1 });
  await app.call('savePlayQueue', {
    id: Object.values(songs).map(song => song.id),
  });
  await app.call('getPlaylists');
  await app.call('reportPlayback', {
    mediaId: id,
    state: 'paused',
    positionMs: 1,
  });
  await finishInWoodnote(person, songs.private);
  return { ...app, userId: person.user.id };
}

const owner = await server.addUser('owner');
const apps = {
  nobody: await connectApp(server, owner),
  member: await addFanOfPrivateMusic(),
  formerMember: await addFanOfPrivateMusic(),
  owner: await connectApp(server, owner),
};
await owner.delete(`/api/app-secrets/${apps.nobody.id}`);
await owner.patch(`/api/members/${apps.formerMember.userId}`, {
  folderIds: [folderId('main')],
});

async function newPlaylist(isShared) {
  const { playlist } = await apps.member.call('createPlaylist', {
    name: 'Mixed',
    songId: [songs.private.id, songs.main.id],
  });
  await apps.member.call('updatePlaylist', {
    playlistId: playlist.id,
    public: isShared,
  });
  return playlist.id;
}

it('has a row for each endpoint, and no others', () => {
  assert.deepEqual(
    new Set(ACCESS_TABLE.map(({ endpoint }) => endpoint)),
    new Set(server.context.subsonic.endpointNames),
  );
});

async function checkRow({ endpoint, params, answers, listsPrivate }) {
  await server.db.run({ text: 'delete from attempts' });
  for (const [role, app] of Object.entries(apps)) {
    const sent = await params?.({ songs, apps, newPlaylist });
    const answer = await app.ask(endpoint, sent);
    const text = JSON.stringify(answer);
    const context = `${role} sent ${JSON.stringify(sent)} and got ${text}`;
    assert.equal(answer.error?.code ?? 'ok', answers[role], context);
    assert.doesNotMatch(text, /demo/i, context);
    if (role !== 'member' || listsPrivate) {
      assert.equal(PRIVATE.test(text), role === 'member', context);
    }
  }
}

const titleOf = ({ endpoint, about }) =>
  [endpoint, about].filter(Boolean).join(', ');

for (const [title, rows] of Object.entries(groupBy(ACCESS_TABLE, titleOf))) {
  it(title, async () => {
    for (const row of rows) {
      await checkRow(row);
    }
  });
}
