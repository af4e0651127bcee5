import assert from 'node:assert/strict';
import { SubsonicAPI } from 'subsonic-api';

/**
 * A Subsonic app with a new secret of this person's. `client` is the library's own, `call` gives an
 * answer that must succeed, and `outcome` gives 'ok' or the error's code.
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

  return {
    id,
    secret,
    username,
    client,
    async call(endpoint, params) {
      const answer = await client.customJSON(endpoint, params);
      assert.equal(answer.status, 'ok', answer.error?.message);
      return answer;
    },
    async outcome(endpoint, params) {
      const response = await client.custom(endpoint, params);
      const text = await response.text();
      assert.equal(response.status, 200);
      return response.headers.get('content-type').includes('json')
        ? (JSON.parse(text)['subsonic-response'].error?.code ?? 'ok')
        : 'ok';
    },
  };
}
