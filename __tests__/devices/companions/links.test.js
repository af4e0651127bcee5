import fc from 'fast-check';
import { readLink } from '../../../src/devices/companions/links.js';

const withServer = server =>
  `woodnote://invite/ab12-cd34?server=${encodeURIComponent(server)}`;

test.each([
  ['http://nas.test:4440', 'http://nas.test:4440/invite/AB12CD34'],
  ['https://home.test/music/', 'https://home.test/music/invite/AB12CD34'],
  ['nas.test', 'nas.test/invite/AB12CD34'],
  ['http://nas.test@other.test/?a#b', 'http://other.test/invite/AB12CD34'],
  ['file:///etc/hosts', ''],
  ['', ''],
])('an invite to %j offers the address %j', (server, address) => {
  expect(readLink(withServer(server))).toEqual({ address });
});

test('a wave link carries only a known mood and activity', () => {
  expect(
    readLink(
      'WOODNOTE://Wave/?mood=calm&activity=x&character=discover&name=like',
    ).wave,
  ).toEqual({ mood: 'calm' });
});

test.each([
  'trackplayer://notification.click',
  'woodnote://like',
  'woodnote://constructor',
  'woodnote://invite/../../admin',
  `woodnote://wave?${'a'.repeat(5000)}`,
])('%#: any other link asks for nothing', url => {
  expect(readLink(url)).toEqual({});
});

test('no link throws, or opens more than the party and the player', () => {
  const place = fc.constantFrom('invite', 'party/', 'wave', 'invite/A?server=');
  fc.assert(
    fc.property(place, fc.string({ unit: 'binary' }), (start, rest) => {
      expect([undefined, 'Party', 'NowPlaying']).toContain(
        readLink(`woodnote://${start}${rest}`).screen?.name,
      );
    }),
    { seed: 9, numRuns: 500 },
  );
});
