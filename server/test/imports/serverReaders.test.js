import assert from 'node:assert/strict';
import { it } from 'node:test';
import { jellyfinStandIn } from '../../../dev/formerServers/jellyfin.js';
import { plexStandIn } from '../../../dev/formerServers/plex.js';
import { serveFormerServer } from '../../../dev/formerServers/serveFormerServer.js';
import { subsonicStandIn } from '../../../dev/formerServers/subsonic.js';
import { allPages, listOf } from '../../src/imports/formerServer/allPages.js';
import {
  addressesFor,
  findServer,
} from '../../src/imports/formerServer/findServer.js';
import { SERVER_KINDS, talkTo } from '../../src/imports/formerServer/kinds.js';
import { parseTime } from '../../src/imports/read/parseTime.js';
import { ATTIC, household } from './household.js';

const [admin, lodger] = household.people;

async function serve(t, answer) {
  const former = await serveFormerServer(answer);
  t.after(former.close);
  return former;
}

const recordsFrom = (
  kind,
  { url },
  { password = admin.password, withinMs = 60_000 } = {},
) =>
  talkTo(url, withinMs, async server => {
    const records = [];
    const { signIn, read } = SERVER_KINDS[kind];
    const login = await signIn(server, { username: admin.name, password });
    await read(server, login, {
      add: record => records.push(record),
      progress() {},
    });
    return records;
  });

it('reads the same from a Subsonic server that takes no token and lists nothing for an empty search', async t => {
  const older = subsonicStandIn(household, {
    takesTokens: false,
    listsAll: false,
  });
  assert.deepEqual(
    await recordsFrom('subsonic', await serve(t, older)),
    await recordsFrom('subsonic', await serve(t, subsonicStandIn(household))),
  );
});

it("reads the history of someone who is not Plex's owner", async t => {
  const records = await recordsFrom(
    'plex',
    await serve(t, plexStandIn(household)),
    { password: lodger.token },
  );
  assert.deepEqual(
    records.filter(({ listen }) => listen).map(({ track }) => track.title),
    [ATTIC.title],
  );
});

it('signs out of Jellyfin, even after a failure', async t => {
  const answer = jellyfinStandIn(household);
  const former = await serve(t, request =>
    request.path === '/Artists' ? 500 : answer(request),
  );
  await assert.rejects(recordsFrom('jellyfin', former), /the error 500/);
  assert.equal(former.requests.at(-1).path, '/Sessions/Logout');
});

it('follows no redirect', async t => {
  const target = await serve(t, subsonicStandIn(household));
  const former = await serve(t, ({ path }, response) => {
    response.writeHead(307, { location: target.url + path }).end();
  });
  const refusal = { code: 'former_server_redirects' };
  await assert.rejects(findServer(former.url), refusal);
  await assert.rejects(recordsFrom('subsonic', former), refusal);
  assert.deepEqual(target.requests, []);
});

it('gives up on an answer that is too long, never ends, or has another shape', async t => {
  const long = await serve(t, () => ({ padding: ' '.repeat(33 * 2 ** 20) }));
  await assert.rejects(recordsFrom('subsonic', long), /over 32 MB/);
  const endless = await serve(t, (request, response) => {
    response.write('{');
  });
  await assert.rejects(
    recordsFrom('subsonic', endless, { withinMs: 50 }),
    /took too long/,
  );
  const other = await serve(t, () => ({}));
  await assert.rejects(recordsFrom('jellyfin', other), /cannot read/);
  await assert.rejects(
    findServer(other.url),
    /not as a Subsonic, Jellyfin or Plex/,
  );
});

it('takes an address as people type or paste it', async t => {
  const meanings = {
    ' NAS:4533/ ': ['http://nas:4533', 'https://nas:4533'],
    nas: ['https://nas', 'http://nas'],
    'http://nas:4533/music/app/#/album/all': ['http://nas:4533/music'],
    'https://me:secret@nas/web/index.html#!/home': ['https://nas'],
    'http://nas/airsonic/index.view': ['http://nas/airsonic'],
    'ftp://nas': [],
    '': [],
  };
  for (const [typed, urls] of Object.entries(meanings)) {
    assert.deepEqual(addressesFor(typed), urls);
  }
  const { url } = await serve(t, plexStandIn(household));
  assert.deepEqual(await findServer(`${new URL(url).host}/web`), {
    kind: 'plex',
    url,
  });
});

it('ends a list whose server ignores the offset', async () => {
  assert.deepEqual(await listOf(allPages(() => ({ items: [1, 2] }))), [1, 2]);
});

it('reads times as servers write them', () => {
  const at = Date.UTC(2021, 2, 5, 18, 40);
  for (const time of [
    at,
    '2021-03-05T18:40:00',
    '2021-03-05T18:40:00.0000000Z',
    '2021-03-05 19:40:00.000000000+01:00',
    '2021-03-05 13:40:00 -0500 EST',
  ]) {
    assert.equal(parseTime(time), at, time);
  }
});
