import assert from 'node:assert/strict';
import { it } from 'node:test';
import { navidromeFiles } from '../../../dev/formerServers/navidromeDatabase.js';
import { read } from '../library/libraryServer.js';
import { startSharedServer } from '../support/sharedServer.js';
import { apply, preview, settled } from './bring.js';
import { zipOf } from './exports.js';
import { MUSIC, PLAYLISTS, allThatIsStored, household } from './household.js';
import { FERRY, listenerWithMusic } from './listener.js';

const server = await startSharedServer();
const owner = await server.addUser('owner');
const files = await navidromeFiles(household);

const USERS = '/imports/navidrome-users';
const importsOf = async person => (await read(person, '/imports')).items;
const handOver = ({ id }, to) =>
  owner.put(`/api${USERS}/${id}`, { memberId: to.user.id });

it("hands each user's data to the member whom the owner names", async () => {
  const [person, mistaken] = await Promise.all([
    listenerWithMusic(server, MUSIC),
    server.addUser(),
  ]);
  const uploaded = await preview(owner, await zipOf(files));
  assert.equal(uploaded.problem, 'whose_is_whose', uploaded.message);
  assert.doesNotMatch(await allThatIsStored(server.db), /pässword/);
  const [admin, lodger] = (await read(owner, USERS)).items;
  assert.deepEqual(
    [lodger.name, lodger.totals],
    ['lodger', { plays: 1, likes: 1, playlists: 1 }],
  );

  for (const member of [mistaken, person, person]) {
    await handOver(admin, member);
  }
  assert.deepEqual(await importsOf(mistaken), []);
  const [body, ...others] = await importsOf(person);
  assert.deepEqual(others, []);
  const ready = await settled(person, { status: 200, body });
  assert.deepEqual(ready.totals, {
    plays: 12,
    likes: 3,
    ratings: 3,
    playlists: 3,
  });
  assert.deepEqual(ready.notes, [
    { code: 'rules_became_tracks', name: 'Catalogued' },
  ]);

  await apply(person, ready);
  assert.deepEqual(await person.each('rating'), [100, 40, null, null]);
  assert.deepEqual(await person.each('playCount'), [12, 0, 0, 0]);
  assert.deepEqual((await person.history())[0], [
    FERRY.title,
    'finish',
    '2024-06-01T18:00:00.000Z',
  ]);
  assert.deepEqual(await person.playlists(), PLAYLISTS);
  const smart = (await read(person, '/playlists')).items.filter(
    ({ rules }) => rules,
  );
  assert.deepEqual(
    smart.map(({ name }) => name),
    ['Best'],
  );

  assert.equal((await handOver(admin, mistaken)).status, 409);
  await owner.delete(`/api${USERS}`);
  assert.doesNotMatch(await allThatIsStored(server.db), /lodger/);
});

it("previews the user of the owner's own name at once, from an older database too", async () => {
  const { folderId, tracks } = await listenerWithMusic(server, MUSIC);
  const namesake = await server.addUser('owner', {
    username: 'Lodger',
    folderIds: [folderId],
  });
  const ready = await preview(
    namesake,
    await zipOf(await navidromeFiles(household, { isOld: true })),
  );
  await apply(namesake, ready);
  const { rating, lastPlayedAt } = await read(
    namesake,
    `/tracks/${tracks[3].id}`,
  );
  assert.deepEqual(
    [ready.matched, rating, lastPlayedAt],
    [1, 60, '2023-01-01T18:00:00.000Z'],
  );
});

it('refuses a member, and a -wal file by itself', async () => {
  const refused = await Promise.all([
    preview(await server.addUser(), files['navidrome.db']),
    preview(owner, files['navidrome.db-wal']),
  ]);
  assert.deepEqual(
    refused.map(({ problem }) => problem),
    ['database_needs_owner', 'database_missing'],
  );
});
