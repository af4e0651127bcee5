import { createFakePlatform } from '../../dev/fakes/fakePlatform.js';
import { createApiClient } from '../../src/api/client.js';

const neverAnswer = (_, { signal }) =>
  new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

function clientWith(fetch) {
  const platform = createFakePlatform({ fetch });
  const outcomes = [];
  const onOutcome = error => outcomes.push(error?.code ?? 'answered');
  return {
    api: createApiClient({
      platform,
      serverUrl: 'http://nas/music',
      token: 'abc',
      onOutcome,
    }),
    outcomes,
    ...platform,
  };
}

describe('the API client', () => {
  it('gives up after 15 s, even when the caller has a signal of its own', async () => {
    const { api, clock, outcomes } = clientWith(neverAnswer);
    const request = api
      .get('/tracks', { signal: new AbortController().signal })
      .catch(error => error.code);
    clock.advance(14_999);
    expect(
      await Promise.race([
        request,
        new Promise(resolve => setTimeout(resolve, 0, 'waiting')),
      ]),
    ).toBe('waiting');
    clock.advance(1);
    expect(await request).toBe('unreachable');
    expect(outcomes).toEqual(['unreachable']);
  });

  it('does not count a cancelled request as an outage', async () => {
    const { api, outcomes } = clientWith(neverAnswer);
    const caller = new AbortController();
    const request = api.get('/search', { signal: caller.signal });
    caller.abort();
    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
    expect(outcomes).toEqual([]);
  });

  it.each([
    ['a Wi-Fi login page', 200, '<html>Log in</html>', 'unreachable'],
    ['a proxy with no server behind it', 502, '', 'unreachable'],
    ['a tunnel that is down', 530, '', 'unreachable'],
    ['a proxy’s own JSON', 401, '{"error":{"code":401}}', 'unreachable'],
    [
      'a server with no database',
      503,
      '{"error":{"code":"unavailable"}}',
      'unreachable',
    ],
    [
      'a server with one silent music folder',
      503,
      '{"error":{"code":"folder_not_answering"}}',
      'folder_not_answering',
    ],
    ['a refusal', 409, '{"error":{"code":"username_taken"}}', 'username_taken'],
  ])('reads %s', (_, status, body, code) =>
    expect(
      clientWith(async () => new Response(body, { status })).api.get('/tracks'),
    ).rejects.toMatchObject({ status, code }),
  );

  it('keeps typed text as text in a query', async () => {
    const { api } = clientWith(
      async url => new Response(JSON.stringify([...new URL(url).searchParams])),
    );
    expect(
      await api.get('/search', {
        query: { q: 'R&B #1 + 100%?', cursor: null },
      }),
    ).toEqual([['q', 'R&B #1 + 100%?']]);
  });
});

describe('a request that creates something', () => {
  function creator() {
    const keys = [];
    const link = { losesAnswers: true };
    const { api, clock } = clientWith(async (_, { method, headers }) => {
      if (method === 'POST') {
        keys.push(headers['Idempotency-Key']);
      }
      return new Response('{}', { status: link.losesAnswers ? 504 : 200 });
    });
    const create = (name = 'Mix') =>
      api.postOnce('/playlists', { name }).catch(() => undefined);
    return { api, clock, link, create, keyCount: () => new Set(keys).size };
  }

  it('keeps its key while it is under way or unanswered, and no longer', async () => {
    const { link, create, keyCount } = creator();
    await Promise.all([create(), create()]);
    link.losesAnswers = false;
    await create();
    expect(keyCount()).toBe(1);
    await create();
    expect(keyCount()).toBe(2);
  });

  it('gets a new key for another body, after a removal, and much later', async () => {
    const { api, clock, create, keyCount } = creator();
    await create();
    await create('Other mix');
    await api.delete('/playlists/1').catch(() => undefined);
    await create();
    clock.advance(10 * 60 * 1000);
    await create();
    expect(keyCount()).toBe(4);
  });
});
