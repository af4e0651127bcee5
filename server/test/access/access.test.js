import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createHousehold } from './household.js';
import { ACCESS_TABLE, requestOf } from './table.js';

const ROLES = [
  'nobody',
  'visitor',
  'guest',
  'member',
  'otherMember',
  'tv',
  'owner',
];

describe('every route, in every role', () => {
  let household;
  before(async () => {
    household = await createHousehold();
  });
  after(() => household.close());

  // A new session each time, since some routes end the caller's.
  function personIn(role) {
    const { server, owner } = household;
    if (role === 'visitor') {
      return household.addVisitor();
    }
    if (role === 'tv') {
      return server.addSession(owner.user.id, { sharedScreen: true });
    }
    return role === 'nobody'
      ? server.nobody
      : server.addSession(household[role].user.id);
  }

  it('has a row for each route, and no others', () => {
    const served = household.server.routes
      .flatMap(({ method, url }) =>
        [method].flat().map(each => `${each} ${url}`),
      )
      .filter(route => !route.startsWith('HEAD '));
    const listed = new Set(ACCESS_TABLE.map(({ route }) => route));
    assert.deepEqual([...listed].sort(), served.sort());
  });

  for (const row of ACCESS_TABLE) {
    it([row.route, row.about].filter(Boolean).join(', '), async () => {
      const answers = {};
      for (const role of ROLES) {
        const person = await personIn(role);
        const { method, path, body } = await requestOf(row, household, person);
        const answer = await person.call(method, path, body);
        answers[role] = answer.status;
        if (answer.status >= 400) {
          const { values, ...error } = answer.body.error;
          assert.deepEqual(Object.keys(error), ['code', 'message']);
        }
      }
      assert.deepEqual(answers, row.answers);
    });
  }
});
