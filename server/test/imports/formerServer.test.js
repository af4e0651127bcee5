import assert from 'node:assert/strict';
import { it } from 'node:test';
import { jellyfinStandIn } from '../../../dev/formerServers/jellyfin.js';
import { plexStandIn } from '../../../dev/formerServers/plex.js';
import { serveFormerServer } from '../../../dev/formerServers/serveFormerServer.js';
import { subsonicStandIn } from '../../../dev/formerServers/subsonic.js';
import { read } from '../library/libraryServer.js';
import { startSharedServer } from '../support/sharedServer.js';
import { apply, settled } from './bring.js';
import { MUSIC, PLAYLISTS, allThatIsStored, household } from './household.js';
import { FERRY, listenerWithMusic } from './listener.js';

const server = await startSharedServer();
const owner = await server.addUser('owner');
const [{ password, token }] = household.people;
const byPassword = { username: ' Admin', password };

async function named(t, standIn) {
  const former = await serveFormerServer(standIn(household));
  t.after(former.close);
  const { body } = await owner.put('/api/imports/server', {
    address: former.url,
  });
  return { ...former, ...body.server };
}

const signIn = (person, { id }, login) =>
  person.post('/api/imports/server/read', { serverId: id, ...login });

const SOURCES = {
  subsonic: { standIn: subsonicStandIn, login: byPassword, likes: 3 },
  jellyfin: { standIn: jellyfinStandIn, login: byPassword, likes: 3 },
  plex: {
    standIn: plexStandIn,
    login: {
      password: `/library/metadata/7?checkFiles=1&X-Plex-Token=${token} `,
    },
    likes: 0,
    days: ['2024-06-01', '2024-06-02'],
  },
};

for (const [kind, { standIn, login, likes, days = [] }] of Object.entries(
  SOURCES,
)) {
  it(`brings a member's own data from ${kind}, and keeps no secret`, async t => {
    const former = await named(t, standIn);
    const person = await listenerWithMusic(server, MUSIC);
    assert.deepEqual(await read(person, '/imports/server'), {
      server: { id: former.id, kind },
    });
    const wrong = await signIn(person, former, { ...login, password: 'wröng' });
    assert.deepEqual(
      [wrong.status, wrong.body.error.code],
      [422, 'former_login_refused'],
    );

    const ready = await settled(person, await signIn(person, former, login));
    assert.deepEqual(
      [ready.message, ready.matched, ready.missing],
      [null, 3, 1],
    );
    assert.deepEqual(ready.totals, {
      plays: 12,
      likes,
      ratings: 3,
      playlists: 3,
    });
    await apply(person, ready);
    assert.deepEqual(await person.each('rating'), [100, 40, null, null]);
    assert.deepEqual(await person.each('playCount'), [12, 0, 0, 0]);
    assert.deepEqual(
      await person.history(),
      days.map(day => [FERRY.title, 'finish', `${day}T18:00:00.000Z`]),
    );
    assert.deepEqual(await person.playlists(), PLAYLISTS);

    const secrets = new RegExp(`${password}|${token}|enc:`);
    assert.doesNotMatch(await allThatIsStored(server.db), secrets);
    assert.doesNotMatch(
      JSON.stringify(former.requests.map(({ query }) => query)),
      secrets,
    );
  });
}

it('sends a password only to the server that it was typed for', async t => {
  const first = await named(t, subsonicStandIn);
  const second = await named(t, jellyfinStandIn);
  const asked = second.requests.length;
  const { body } = await signIn(owner, first, byPassword);
  assert.equal(body.error.code, 'former_server_changed');
  assert.equal(second.requests.length, asked);
});

it('stops a member who guesses at passwords', async t => {
  const former = await named(t, jellyfinStandIn);
  const member = await server.addUser();
  for (let guess = 0; guess < 10; guess++) {
    await signIn(member, former, { username: 'admin', password: `${guess}` });
  }
  assert.equal((await signIn(member, former, byPassword)).status, 429);
});
