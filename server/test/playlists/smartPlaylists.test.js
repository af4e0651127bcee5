import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { after, test } from 'node:test';
import { createHousehold } from '../access/household.js';
import { connectApp } from '../subsonic/connectApp.js';
import { rescan, writeInto, writeMusic } from '../support/music.js';
import { connectAs } from '../support/testSocket.js';

const household = await createHousehold();
after(() => household.close());
const { server, member, otherMember, owner } = household;
const { main, private: hidden } = household.tracks;
const musicDir = server.variables.MUSIC_DIR;

const WELL_RATED = {
  all: [{ gt: { rating: 3 } }],
  sort: 'title',
  order: 'desc',
};
const pathOf = ({ id }) => `/api/playlists/${id}`;
const post = (person, fields) =>
  person.post('/api/playlists', { name: 'Smart', ...fields });
const make = async (...given) => (await post(...given)).body;
const read = async (person, playlist, rest = '') =>
  (await person.get(pathOf(playlist) + rest)).body;
const idsIn = async (person, playlist) =>
  (await read(person, playlist)).trackIds;
const rate = (person, { id }, rating) =>
  person.call('PUT', `/api/tracks/${id}/rating`, { rating });
const including = ({ id }) => ({ all: [{ inPlaylist: { id } }] });
const refusal = ({ status, body }) => `${status} ${body.error?.code}`;

test('a smart playlist follows marks at once, wherever its tracks show', async () => {
  const playlist = await make(member, { rules: WELL_RATED });
  assert.deepEqual([playlist.rules, playlist.trackIds], [WELL_RATED, []]);
  await rate(member, main, 80);
  await rate(member, hidden, 100);
  const expected = [hidden.id, main.id];
  const { trackIds, trackCount, artworkUrls } = await read(member, playlist);
  assert.deepEqual(
    [trackIds, trackCount, artworkUrls.length],
    [expected, 2, 2],
  );
  const { items } = await read(member, playlist, '/entries');
  assert.deepEqual(
    items.map(({ id }) => id),
    expected,
  );
  assert.match(
    `${await read(member, playlist, '/m3u8')}`,
    /private track.*main track/s,
  );
  const [exported] = (await member.get('/api/account/export')).body.playlists;
  assert.deepEqual(
    [exported.rules, exported.tracks.map(one => one.trackId)],
    [WELL_RATED, expected],
  );

  await rate(member, main, 20);
  const { body } = await member.post('/api/tracks/states', {
    ids: expected,
    playlistId: playlist.id,
  });
  const kept = body.states.filter(state => state.inPlaylist);
  assert.deepEqual(
    kept.map(({ id }) => id),
    [hidden.id],
  );
});

test('a shared one uses its owner’s marks, within the viewer’s folders', async () => {
  await rate(member, main, 80);
  await rate(otherMember, main, 20);
  const playlist = await make(member, { rules: WELL_RATED, shared: true });
  const seen = await read(otherMember, playlist);
  assert.deepEqual(
    [seen.trackIds, seen.artworkUrls],
    [[main.id], [main.artworkUrl]],
  );
  const rules = encodeURIComponent(JSON.stringify(including(playlist)));
  assert.equal(
    (await otherMember.get(`/api/tracks?rules=${rules}`)).body.total,
    1,
  );

  const copyBy = async person =>
    (await person.post(`${pathOf(playlist)}/copy`)).body;
  const theirs = await copyBy(otherMember);
  assert.deepEqual([theirs.rules, theirs.trackIds], [null, [main.id]]);
  assert.deepEqual((await copyBy(member)).rules, WELL_RATED);
});

test('those who see a shared one hear when its owner’s marks change it', async () => {
  await make(member, { rules: WELL_RATED, shared: true });
  const viewer = await connectAs(otherMember, server.url);
  await rate(member, main, 60);
  await viewer.latest('changed', ({ topic }) => topic === 'smartPlaylists');
  viewer.close();
});

test('a preview counts the tracks rule by rule', async () => {
  const members = [
    { is: { title: 'none' } },
    { contains: { title: 'main' } },
    { gt: { size: 0 } },
  ];
  const preview = async rules =>
    (await member.get(`/api/playlists/preview?rules=${JSON.stringify(rules)}`))
      .body;
  const { runningCounts, trackCount, artistCount } = await preview({
    any: members,
    limit: 1,
  });
  assert.deepEqual([runningCounts, trackCount, artistCount], [[0, 1, 2], 1, 1]);
  assert.deepEqual(
    (await preview({ all: members.toReversed() })).runningCounts,
    [2, 1, 0],
  );
});

test('a download stays in it while its file is away', async () => {
  await writeMusic(musicDir, [
    { path: 'away/1.wav', title: 'Away', frequency: 700 },
  ]);
  await rescan(server);
  const { id, trackIds } = await make(member, {
    rules: { is: { title: 'away' } },
  });
  await rm(`${musicDir}/away`, { recursive: true });
  await rescan(server);
  const { body } = await member.post('/api/tracks/states', {
    ids: trackIds,
    playlistId: id,
  });
  assert.deepEqual(
    body.states.map(state => [state.available, state.inPlaylist]),
    [[false, true]],
  );
});

test('rules include only playlists that their owner can see', async () => {
  const plain = await make(otherMember, { trackIds: [main.id] });
  const rules = including(plain);
  assert.equal(refusal(await post(member, { rules })), '404 not_found');
  const listed = await member.get(`/api/tracks?rules=${JSON.stringify(rules)}`);
  assert.equal(refusal(listed), '404 not_found');

  await otherMember.patch(pathOf(plain), { shared: true });
  const smart = await make(member, { rules });
  assert.deepEqual(smart.trackIds, [main.id]);
  await otherMember.patch(pathOf(plain), { shared: false });
  assert.deepEqual(await idsIn(member, smart), []);
});

test('a playlist cannot include itself, directly or not', async () => {
  const first = await make(member, { rules: { all: [] } });
  const second = await make(member, { rules: including(first) });
  const third = await make(member, { rules: including(second) });
  assert.equal(third.trackCount, 2);
  for (const included of [first, third, { id: first.id.toUpperCase() }]) {
    const answer = await member.patch(pathOf(first), {
      rules: including(included),
    });
    assert.equal(refusal(answer), '400 playlist_includes_itself');
  }
});

test('only its rules fill it, in Subsonic apps too', async () => {
  const playlist = await make(member, {
    name: 'Read only',
    rules: { all: [], limit: 1 },
  });
  const trackIds = [hidden.id];
  for (const answer of [
    await member.patch(pathOf(playlist), { trackIds }),
    await member.post(`${pathOf(playlist)}/entries`, { trackIds }),
    await member.delete(`${pathOf(playlist)}/entries/${main.id}`),
  ]) {
    assert.equal(refusal(answer), '403 playlist_is_smart');
  }
  const app = await connectApp(server, member);
  const { playlists } = await app.call('getPlaylists');
  const { id, readonly } = playlists.playlist.find(
    ({ name }) => name === 'Read only',
  );
  const { entry } = (await app.call('getPlaylist', { id })).playlist;
  assert.deepEqual(
    [readonly, entry.map(({ title }) => title)],
    [true, [main.title]],
  );
  assert.equal(
    await app.outcome('updatePlaylist', {
      playlistId: id,
      songIndexToRemove: 0,
    }),
    50,
  );
});

test('an .nsp file becomes a smart playlist, and follows its file and the library', async () => {
  const nsp = (name, word) => `\ufeff// Written by hand
    { "name": "${name}", "all": [{ "contains": { "TITLE": "${word}" } },], "sort": "title" }`;
  const imported = async () =>
    (await owner.get('/api/playlists')).body.items
      .filter(({ ownerId }) => ownerId === owner.user.id)
      .map(({ name, trackCount }) => `${name} ${trackCount}`);
  await writeInto(musicDir, 'lists/one.nsp', nsp('Tracks', 'TRACK'));
  await writeInto(
    musicDir,
    'lists/odd.nsp',
    '{"all":[{"is":{"colour":"red"}}]}',
  );
  await writeInto(musicDir, 'lists/torn.nsp', '{"all":[{"is":');
  await rescan(server);
  assert.deepEqual(await imported(), ['Tracks 1']);
  const problems = (await owner.get('/api/library/problems')).body.items;
  assert.match(
    problems.map(({ reason }) => reason).join(),
    /no field “colour”.*damaged/,
  );

  await writeMusic(musicDir, [{ path: 'new/1.wav', title: 'New track' }]);
  await rescan(server);
  assert.deepEqual(await imported(), ['Tracks 2']);
  await writeInto(musicDir, 'lists/one.nsp', nsp('News', 'new'));
  await rescan(server);
  assert.deepEqual(await imported(), ['News 1']);
  await rm(`${musicDir}/lists/one.nsp`);
  await rescan(server);
  assert.deepEqual(await imported(), []);
});
