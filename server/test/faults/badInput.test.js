import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import uniqBy from 'lodash/uniqBy.js';
import { createHousehold } from '../access/household.js';
import { ACCESS_TABLE, requestOf } from '../access/table.js';
import { connectAs } from '../support/testSocket.js';

const AWKWARD = [
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    "'; --",
    '\\',
    '%',
    '<b>&|!:*(',
    '../..',
    '__proto__',
    'x'.repeat(3000),
  ],
  ...[
    -1,
    0,
    1.5,
    2 ** 31,
    1e18,
    1e300,
    '9'.repeat(18),
    true,
    null,
    [],
    [null],
    [['1']],
    {},
    { toString: 1 },
  ],
];
const VALUES = [
  ...AWKWARD,
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 23, numRuns: 5 }),
];

const inUrl = value =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );
const fieldsOf = schema => Object.keys(schema?.properties ?? {});

/** Every copy of `original` with one part of it, at any depth, replaced by `value`. */
function replacements(original, value, moreFields = []) {
  if (typeof original !== 'object' || original === null) {
    return [value];
  }
  const fields = new Set([...Object.keys(original), ...moreFields]);
  const withField = (field, part) =>
    Object.assign(structuredClone(original), { [field]: part });
  return [
    value,
    ...[...fields].flatMap(field =>
      replacements(original[field], value).map(part => withField(field, part)),
    ),
  ];
}

/** A working request, spoilt in one place at a time. */
function spoil({ path, body }, { url, schema }, value) {
  const [pathname, search = ''] = path.split('?');
  const parts = pathname.split('/');
  const others = field =>
    search.split('&').filter(pair => !pair.startsWith(`${field}=`));
  return [
    ...url.split('/').flatMap((part, index) =>
      part.startsWith(':')
        ? {
            path: `${parts.with(index, inUrl(value)).join('/')}?${search}`,
            body,
          }
        : [],
    ),
    ...fieldsOf(schema.querystring).map(field => ({
      path: `${pathname}?${[...others(field), `${field}=${inUrl(value)}`].join('&')}`,
      body,
    })),
    ...(schema.body
      ? replacements(body ?? {}, value, fieldsOf(schema.body)).map(spoilt => ({
          path,
          body: spoilt,
        }))
      : []),
  ];
}

describe('bad input', () => {
  let household;
  before(async () => {
    household = await createHousehold();
  });
  after(() => household.close());

  for (const row of uniqBy(ACCESS_TABLE, 'route')) {
    it(`never faults ${row.route}`, async () => {
      const { server } = household;
      const role =
        ['member', 'owner', 'guest'].find(each => row.answers[each] < 300) ??
        'owner';
      const person = await server.addSession(household[role].user.id);
      const { method, ...working } = await requestOf(row, household, person);
      const route = server.routes.find(
        each =>
          each.method.includes(method) && row.route.endsWith(` ${each.url}`),
      );
      const faults = [];
      for (const value of VALUES) {
        const requests = spoil(working, route, value).map(
          async ({ path, body }) => {
            const answer = await person.call(method, path, body);
            if (answer.status === 429) {
              await server.db.run({ text: 'delete from attempts' });
            }
            if (
              answer.status >= 500 ||
              (answer.status >= 400 && !answer.body.error?.message)
            ) {
              faults.push(
                `${answer.status} ${path} ${JSON.stringify(body)}`.slice(
                  0,
                  200,
                ),
              );
            }
          },
        );
        await Promise.all(requests);
      }
      assert.deepEqual(faults, []);
    });
  }

  it('refuses a body that is broken or not JSON', async () => {
    const send = async (body, type = 'application/json') => {
      const response = await fetch(`${household.server.url}/api/auth/login`, {
        method: 'POST',
        body,
        headers: { 'content-type': type },
      });
      return [response.status, (await response.json()).error.code];
    };
    assert.deepEqual(await send('{"username":'), [400, 'bad_request']);
    assert.deepEqual(await send('a=b', 'application/x-www-form-urlencoded'), [
      415,
      'bad_request',
    ]);
  });

  it('refuses JSON that is nested without end, also on the socket', async () => {
    const { server, guest } = household;
    const deep = '['.repeat(100_000) + ']'.repeat(100_000);
    const response = await fetch(`${server.url}/api/events`, {
      method: 'POST',
      body: `{"events":${deep}}`,
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${guest.token}`,
      },
    });
    assert.match((await response.json()).error.message, /nested/);
    const socket = await connectAs(guest, server.url);
    socket.raw.send(
      `{"type":"transfer","id":"1","to":"${socket.address}","playback":{"items":[{"trackId":"1"}],"more":${deep}}}`,
    );
    assert.match((await socket.latest('refused')).reason, /nested/);
  });

  it('refuses a body that is too large before any of it is sent', async () => {
    const asking = request(`${household.server.url}/api/auth/login`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'content-length': 2 ** 20 + 1,
      },
    });
    asking.flushHeaders();
    const [response] = await once(asking, 'response');
    assert.deepEqual(
      [response.statusCode, (await json(response)).error.code],
      [413, 'bad_request'],
    );
  });
});
