import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, it } from 'node:test';
import Ajv from 'ajv';
import {
  DEMO_MUSIC_DIR,
  composeDemoMusic,
} from '../../../dev/demoMusic/composeDemoMusic.js';
import { SIGNED_IN_ROUTES } from '../../../dev/standIn/cannedRoutes.js';
import { createStandIn } from '../../../dev/standIn/standIn.js';
import { answerOverHttp } from '../../../dev/standIn/standInHttp.js';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { createApiCaller } from '../support/apiCaller.js';
import { scanned } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';

const ajv = new Ajv({ strict: false, validateFormats: false });
const LIKE = {
  id: 'one-like',
  kind: 'like',
  positionMs: 0,
  at: '2027-01-01T12:00:00.000Z',
};

describe('the contract that the stand-in shares with the real server', () => {
  const urls = {};
  let real;
  let standIn;

  before(async () => {
    await composeDemoMusic().everything;
    real = await startTestServer({ MUSIC_DIR: DEMO_MUSIC_DIR });
    const owner = await real.addUser('owner', { username: 'owner' });
    await owner.post('/api/playlists', { name: 'Mix' });
    await owner.post('/api/party');
    await scanned(real);
    const canned = createStandIn();
    standIn = createServer((...exchange) =>
      answerOverHttp(canned, DEMO_MUSIC_DIR, ...exchange),
    );
    await once(standIn.listen(0, '127.0.0.1'), 'listening');
    urls['the real server'] = real.url;
    urls['the stand-in'] = `http://127.0.0.1:${standIn.address().port}`;
  });
  after(async () => {
    standIn.close().closeAllConnections();
    await real.close();
  });

  /** Calls a route, and holds the answer to the real route's schema. */
  async function call(caller, route, { id, query = '', body } = {}) {
    const [method, path] = route.split(' ');
    const answer = await caller.call(
      method,
      `/api${path.replace(':id', id)}${query}`,
      body,
    );
    assert.ok(answer.status < 300, `${route} answered ${answer.status}`);
    const { schema } = real.routes.find(
      each => each.method.includes(method) && each.url === `/api${path}`,
    );
    if (!Buffer.isBuffer(answer.body)) {
      assert.ok(
        ajv.validate(schema.response[answer.status], answer.body),
        `${route}: ${ajv.errorsText()}`,
      );
    }
    return answer.body;
  }

  async function signIn(url) {
    const body = { username: ' Owner ', password: TEST_PASSWORD };
    const { token } = await call(createApiCaller(url), 'POST /auth/login', {
      body,
    });
    return createApiCaller(url, token);
  }

  for (const name of ['the real server', 'the stand-in']) {
    it(`${name} refuses strangers`, async () => {
      const nobody = createApiCaller(urls[name]);
      await call(nobody, 'GET /ping');
      const refusals = await Promise.all([
        nobody.get('/api/tracks'),
        nobody.post('/api/auth/login', {
          username: 'owner',
          password: 'wrong',
        }),
        nobody.post('/api/auth/invite/accept', {
          code: 'NOPE',
          username: 'new',
          password: TEST_PASSWORD,
        }),
      ]);
      assert.deepEqual(
        refusals.map(({ status, body }) => `${status} ${body.error.code}`),
        ['401 sign_in_needed', '401 wrong_login', '410 invite_invalid'],
      );
    });

    it(`${name} answers every canned route in the same shape`, async () => {
      const owner = await signIn(urls[name]);
      await call(owner, 'GET /auth/session');
      const wave = await call(owner, 'POST /wave', { body: {} });
      // A batch that ends with a work is longer.
      assert.ok(wave.tracks.length >= 10);
      const [track] = wave.tracks;
      const ids = {
        tracks: track.id,
        albums: track.albumId,
        artists: track.artistId,
        artwork: /\d+/.exec(track.artworkUrl)[0],
        wave: wave.id,
        playlists: (await owner.get('/api/playlists')).body.items[0].id,
      };
      const inputs = {
        'GET /party/ended': { query: '?code=ABCDEF' },
        'GET /search': { query: '?q=low' },
        'GET /search/chips': { query: '?q=folk' },
        'GET /wave/:id/next': { query: `?cursor=${wave.nextCursor}` },
        'POST /tracks/lookup': { body: { ids: [track.id] } },
        'POST /tracks/states': { body: { ids: [track.id] } },
        'POST /wave': { body: {} },
        'POST /app-secrets': { body: { name: 'Car' } },
        'POST /events': { body: { events: [] } },
      };
      for (const route of Object.keys(SIGNED_IN_ROUTES)) {
        await call(owner, route, {
          id: ids[route.split('/')[1]],
          ...inputs[route],
        });
      }
    });

    it(`${name} finds a track, streams a range of it, and counts a repeated event once`, async () => {
      const owner = await signIn(urls[name]);
      const { tracks } = await call(owner, 'GET /search', {
        query: '?q=low+tide',
      });
      assert.equal(tracks[0].title, 'Low Tide Lanterns');

      const range = await owner.get(`/api/tracks/${tracks[0].id}/stream`, {
        range: 'bytes=0-3',
      });
      assert.deepEqual([range.status, String(range.body)], [206, 'fLaC']);
      assert.equal((await owner.get('/api/tracks/999')).status, 404);

      const body = { events: [{ ...LIKE, trackId: tracks[0].id }] };
      await call(owner, 'POST /events', { body });
      assert.deepEqual(await call(owner, 'POST /events', { body }), {
        accepted: 0,
        duplicates: 1,
        rejected: 0,
      });
      assert.equal((await call(owner, 'GET /events')).total, 1);
    });
  }
});
