import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { SubsonicAPI } from 'subsonic-api';

/**
 * A Subsonic app with a new secret of this person's. `client` is the library's own, `ask` gives an
 * answer, `call` one that must succeed, and `outcome` gives 'ok' or the error's code.
 */
export async function connectApp(server, person, options = {}) {
  const { name = 'Car', ...config } = options;
  const { id, secret } = (await person.post('/api/app-secrets', { name })).body;
  const { username } = person.user;
  const client = new SubsonicAPI({
    url: server.url,
    auth: { username, password: secret },
    ...config,
  });

  async function ask(endpoint, params) {
    const response = await client.custom(endpoint, params);
    const text = await response.text();
    assert.equal(response.status, 200);
    const isFile = !response.headers.get('content-type').includes('json');
    return isFile ? { status: 'ok' } : JSON.parse(text)['subsonic-response'];
  }

  return {
    id,
    secret,
    username,
    client,
    ask,
    async call(endpoint, params) {
      const answer = await ask(endpoint, params);
      assert.equal(answer.status, 'ok', answer.error?.message);
      return answer;
    },
    outcome: async (endpoint, params) =>
      (await ask(endpoint, params)).error?.code ?? 'ok',
  };
}

/** Woodnote's own id for a song, album, artist or playlist. */
export const ownId = ({ id }) => id.slice('tr-'.length);

export const finishInWoodnote = (person, song, at = new Date()) =>
  person.post('/api/events', {
    events: [{ id: randomUUID(), trackId: ownId(song), kind: 'finish', at }],
  });
