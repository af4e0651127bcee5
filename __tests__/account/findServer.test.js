import { createFakePlatform } from '../../dev/fakes/fakePlatform.js';
import { findServer } from '../../src/account/findServer.js';

const PING = JSON.stringify({ id: 'one', name: 'Attic', version: '1.2.0' });

/** A network where the listed URLs answer, other paths on their hosts give a web page, and the rest fails. */
function networkOf(answers) {
  const origins = Object.keys(answers).map(url => new URL(url).origin);
  return createFakePlatform({
    async fetch(url) {
      if (!origins.includes(new URL(url).origin)) {
        throw new TypeError('Network request failed');
      }
      return new Response(answers[url] ?? '<!doctype html>');
    },
  });
}

describe('finding a server', () => {
  it('finds one behind a pasted deep link', async () => {
    const { server } = await findServer(
      networkOf({ 'http://nas/music/api/ping': PING }),
      'NAS/Music/albums/7',
    );
    expect(server).toMatchObject({
      id: 'one',
      name: 'Attic',
      url: 'http://nas/music',
    });
  });

  it('prefers https where both answer', async () => {
    const platform = networkOf({
      'http://nas:4440/api/ping': PING,
      'https://nas/api/ping': PING,
    });
    expect((await findServer(platform, 'nas')).server.url).toBe('https://nas');
  });

  it.each([
    ['not_a_server', 404],
    ['not_a_server', 500],
    ['unreachable', 502],
  ])('says %s for an error page with status %i', (code, status) => {
    const fetch = async () => new Response('<!doctype html>', { status });
    return expect(
      findServer(createFakePlatform({ fetch }), 'nas:1'),
    ).rejects.toMatchObject({ code });
  });

  it.each([
    ['unreachable', {}],
    ['not_a_server', { 'http://nas:1/other': '' }],
    ['not_a_server', { 'http://nas:1/api/ping': '{"status":"ok"}' }],
    ['not_a_server', { 'http://nas:1/api/ping': 'null' }],
    [
      'server_too_old',
      { 'http://nas:1/api/ping': '{"name":"Attic","version":"0.0.9"}' },
    ],
  ])('says %s for %j', (code, answers) =>
    expect(findServer(networkOf(answers), 'nas:1')).rejects.toMatchObject({
      code,
    }),
  );
});
