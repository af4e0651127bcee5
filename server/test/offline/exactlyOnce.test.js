import assert from 'node:assert/strict';
import { setMaxListeners } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { scanned, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import { LINKS, createFlakyPhone } from './flakyPhone.js';

const TRACK_COUNT = 2;
// Node takes the many parts that wait for one sign-in's end for a leak.
setMaxListeners(100);

let musicDir;
let server;
before(async () => {
  musicDir = await mkdtemp(path.join(tmpdir(), 'woodnote-music-'));
  await writeMusic(
    musicDir,
    Array.from({ length: TRACK_COUNT }, (_, index) => ({
      path: `Kiln/Arcades/${index}.wav`,
      title: `Arcade ${index}`,
      frequency: 200 + index * 100,
    })),
  );
  server = await startTestServer({ MUSIC_DIR: musicDir });
  await scanned(server);
});
after(async () => {
  await server.close();
  await rm(musicDir, { recursive: true });
});

const steps = fc.array(
  fc.record({
    phone: fc.nat(1),
    track: fc.nat(TRACK_COUNT - 1),
    action: fc.constantFrom(
      'like',
      'like',
      'skip',
      'send',
      'kill',
      'link',
      'link',
    ),
    link: fc.constantFrom(...LINKS),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

test('whatever befalls two phones, the server ends with each event once, and the later like wins', async () => {
  let resent = 0;

  async function travel(journey) {
    const member = await server.addUser();
    const tracks = (await member.get('/api/tracks')).body.items;
    const clock = createFakeClock(Date.now() - 3_600_000);
    const phones = await Promise.all(
      [0, 1].map(() => createFlakyPhone(server.url, member, clock)),
    );
    const done = [];
    const lastChoices = new Map();

    for (const [positionMs, step] of journey.entries()) {
      const phone = phones[step.phone];
      const track = tracks[step.track];
      const { likes, outbox } = phone.listener();
      const actions = {
        like() {
          likes.toggle(track, { positionMs });
          lastChoices.set(track.id, likes.isLiked(track));
          done.push([
            positionMs,
            likes.isLiked(track) ? 'like' : 'unlike',
            track.id,
          ]);
        },
        skip() {
          outbox.record({ kind: 'skip', trackId: track.id, positionMs });
          done.push([positionMs, 'skip', track.id]);
        },
        send: outbox.flush,
        kill: phone.killAndRestart,
        link: () => phone.setLink(step.link),
      };
      clock.advance(10);
      await actions[step.action]();
    }
    for (const phone of phones) {
      await phone.land();
    }

    const { items: events } = (await member.get('/api/events')).body;
    assert.deepEqual(
      events
        .reverse()
        .map(event => [event.positionMs, event.kind, event.trackId]),
      done,
    );
    const expected = tracks.map(({ id }) => lastChoices.get(id) ?? false);
    for (const phone of phones) {
      const { api, likes, close } = phone.listener();
      const { items } = await api.get('/tracks');
      assert.deepEqual(
        items.map(({ liked }) => liked),
        expected,
      );
      assert.deepEqual(tracks.map(likes.isLiked), expected);
      resent += phone.resentEvents();
      close();
    }
  }

  await fc.assert(fc.asyncProperty(steps, travel), { seed: 22, numRuns: 25 });
  assert.ok(resent > 20, `only ${resent} events were ever sent twice`);
});
