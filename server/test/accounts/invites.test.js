import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { createHousehold } from '../access/household.js';
import { createApiCaller } from '../support/apiCaller.js';
import { titlesFor } from './householdSteps.js';

let household;
let server;
let owner;
before(async () => {
  household = await createHousehold();
  ({ server, owner } = household);
});
after(() => household.close());

const invite = async fields =>
  (await owner.post('/api/invites', fields)).body.code;
const accept = (code, username) =>
  server.nobody.post('/api/auth/invite/accept', {
    code,
    username,
    password: TEST_PASSWORD,
  });
const check = code => server.nobody.post('/api/auth/invite/check', { code });
const join = async (code, username) =>
  createApiCaller(server.url, (await accept(code, username)).body.token);

describe('invites', () => {
  it('give the main folder, or the folders that the owner chose', async () => {
    const extraId = server.context.folders.find(
      ({ kind }) => kind === 'extra',
    ).id;
    assert.deepEqual(await titlesFor(await join(await invite(), 'kitchen')), [
      'main track',
    ]);
    assert.deepEqual(
      await titlesFor(
        await join(await invite({ folderIds: [extraId] }), 'attic'),
      ),
      ['private track'],
    );
  });

  it('last 1 to 30 days, and never give the demo folder', async () => {
    const { body } = await owner.post('/api/invites', { expiresInDays: 30 });
    assert.equal(
      Math.round((Date.parse(body.expiresAt) - Date.now()) / 86_400_000),
      30,
    );
    const demoId = server.context.folders.find(
      ({ kind }) => kind === 'demo',
    ).id;
    for (const fields of [
      { expiresInDays: 0 },
      { expiresInDays: 31 },
      { folderIds: [demoId] },
    ]) {
      assert.equal((await owner.post('/api/invites', fields)).status, 400);
    }
  });

  it('answer used, expired, revoked and unknown codes alike', async () => {
    const [used, expired, revoked] = await Promise.all([
      invite(),
      invite(),
      invite(),
    ]);
    const { user } = (await accept(used, 'short stay')).body;
    await owner.delete(`/api/members/${user.id}`);
    await server.db.run(
      sql`update invites set expires_at = now() where code = ${expired}`,
    );
    await owner.delete(`/api/invites/${revoked.toLowerCase()}`);
    for (const code of [used, expired, revoked, 'UNKNOWN']) {
      const { status, body } = await accept(code, 'late');
      assert.deepEqual(
        [status, body.error.message],
        [410, 'Invite no longer valid'],
      );
      assert.deepEqual((await check(code)).body, body);
    }
  });

  it('make exactly one account when people race for a code', async () => {
    const code = await invite();
    const answers = await Promise.all(
      Array.from({ length: 6 }, (_, n) => accept(code, `racer ${n}`)),
    );
    assert.deepEqual(
      answers.map(({ status }) => status).sort(),
      [200, 410, 410, 410, 410, 410],
    );
    const racers = (await owner.get('/api/members')).body.items.filter(
      ({ username }) => username.startsWith('racer'),
    );
    const listed = (await owner.get('/api/invites')).body.items.find(
      each => each.code === code,
    );
    assert.deepEqual(
      racers.map(({ id }) => id),
      [listed.usedBy],
    );
  });

  it('are not used up by a check or a taken username', async () => {
    const code = await invite();
    assert.equal((await check(code.toLowerCase())).status, 204);
    assert.equal(
      (await accept(code, ` ${owner.user.username.toUpperCase()}`)).status,
      409,
    );
    assert.equal((await accept(code, 'second try')).status, 200);
  });
});
