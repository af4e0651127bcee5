import fc from 'fast-check';
import { PREFETCH_MAX_BYTES } from '../../../src/platform/phone/audio/prefetchList.js';
import { createLockedPhone } from './lockedPhone.js';
import { trackIdOf } from './waveServer.js';

const MINUTE_MS = 60_000;
const SONG = { durationMs: 4 * MINUTE_MS, sizeBytes: 25_000_000 };

let phone;

async function listenFor(durationMs, { track = SONG, prepare } = {}) {
  phone = await createLockedPhone(track);
  prepare?.();
  await phone.startWave();
  await phone.pass(durationMs);
}

const storedIds = () =>
  [...phone.fileSystem.sizes]
    .filter(([, size]) => size > 0)
    .map(([path]) => trackIdOf(path))
    .sort();
const fetchedIds = () => phone.server.downloads.map(({ trackId }) => trackId);

async function playToNextTrack() {
  phone.listener.player.seek(SONG.durationMs - 1000);
  await phone.pass(3000);
}

test('fifteen minutes are fetched ahead, the next track first, and each only once', async () => {
  await listenFor(MINUTE_MS);
  expect(fetchedIds()).toEqual(['2', '1', '3', '4', '5']);

  await playToNextTrack();
  await playToNextTrack();
  await phone.pass(30_000);
  expect(phone.heard()[0].url).toMatch(/^file:.*\/3\.flac$/);
  expect(fetchedIds().slice(5)).toEqual(['6', '7']);
  expect(storedIds()).toEqual(['2', '3', '4', '5', '6', '7']);
});

test('on mobile data they come at the mobile quality, and what Wi-Fi brought is kept', async () => {
  await listenFor(25_000);
  phone.server.setSignal('mobile');
  await phone.pass(MINUTE_MS);
  expect(phone.server.downloads).toMatchObject([
    { trackId: '2', quality: 'original', purpose: 'ahead' },
    { trackId: '1', quality: 'original' },
    { trackId: '3', quality: 'original', signal: 'wifi' },
    { trackId: '3', quality: 'normal' },
    { trackId: '4', quality: 'normal' },
    { trackId: '5', quality: 'normal' },
  ]);
  expect(phone.fileSystem.stopped.size).toBe(1);
});

test('back on Wi-Fi, the next track plays at the full quality', async () => {
  await listenFor(30_000, { prepare: () => phone.server.setSignal('mobile') });
  phone.server.setSignal('wifi');
  await phone.pass(15_000);
  await playToNextTrack();
  expect(phone.heard()[0].url).toMatch(/2\.flac$/);
});

test('quick skips fetch no further than the next track', async () => {
  await listenFor(3000, { prepare: () => phone.server.setSignal('mobile') });
  for (let skips = 0; skips < 4; skips += 1) {
    await phone.device.press('remote-next');
    await phone.pass(5000);
  }
  expect(phone.server.downloads).toHaveLength(5);
});

test.each(['none', 'dead'])(
  'a stream that breaks off goes on in place from its file (signal: %s)',
  async signal => {
    await listenFor(30_000);
    const [{ positionMs }] = phone.heard();
    phone.server.setSignal(signal);
    await phone.pass(2000);
    expect(phone.heard()[0].url).toMatch(/^file:.*\/1\.flac$/);
    expect(phone.heard()[0].positionMs - positionMs).toBeGreaterThan(1000);
    expect(phone.heard()[0].positionMs - positionMs).toBeLessThanOrEqual(2000);
  },
);

test('a signal that comes and goes costs none of the files', async () => {
  await listenFor(30_000, { prepare: () => phone.server.setSignal('mobile') });
  for (const signal of ['none', 'mobile', 'none', 'mobile']) {
    phone.server.setSignal(signal);
    await phone.pass(10_000);
  }
  expect(storedIds()).toEqual(['1', '2', '3', '4', '5']);
  expect(phone.server.downloads).toHaveLength(5);
});

test('a file that the system has cleared away is streamed', async () => {
  await listenFor(MINUTE_MS);
  phone.fileSystem.sizes.clear();
  await playToNextTrack();
  expect(phone.heard()[0].url).toMatch(/tracks\/2\/stream/);
});

test('a track that the server has lost holds up none behind it', async () => {
  await listenFor(MINUTE_MS, {
    prepare: () => phone.server.missingIds.add('2'),
  });
  expect(fetchedIds()).toEqual(['2', '1', '3', '4', '5']);
  expect(storedIds()).toEqual(['1', '3', '4', '5']);
});

test('very large files stay within the limit', async () => {
  await listenFor(3 * MINUTE_MS, { track: { ...SONG, sizeBytes: 120e6 } });
  expect(storedIds()).toEqual(['1', '2']);
  expect(phone.fileSystem.usedBytes()).toBeLessThan(PREFETCH_MAX_BYTES);
});

test.each([
  ['a two-hour mix', { track: { ...SONG, durationMs: 120 * MINUTE_MS } }],
  [
    'a phone that is nearly full',
    { prepare: () => (phone.fileSystem.capacityBytes = 100e6) },
  ],
])('with %s, the music is streamed', async (_, options) => {
  await listenFor(30_000, options);
  expect(phone.server.downloads).toEqual([]);
  expect(phone.heard()).toHaveLength(1);
});

test('no file outlasts the queue', async () => {
  await listenFor(25_000);
  phone.listener.player.stop();
  await phone.pass(200);
  expect([...phone.fileSystem.sizes]).toEqual([]);
});

const step = fc.record({
  signal: fc.constantFrom('wifi', 'mobile', 'mobile', 'none', 'dead'),
  action: fc.constantFrom('next', 'previous', 'toggle', 'toggleLike', 'seek'),
  transition: fc.constantFrom('gapless', 'crossfade'),
  thenWaitMs: fc.oneof(fc.nat(1000), fc.nat(40_000)),
});

test('whatever the signal does and is pressed, the shown track ends up sounding and no file is left over', async () => {
  const recovers = fc.asyncProperty(fc.array(step), async steps => {
    phone = await createLockedPhone(SONG);
    const { player, soundSettings, wave } = phone.listener;
    await Promise.all([wave.start(), phone.pass(2000)]);
    for (const { signal, action, transition, thenWaitMs } of steps) {
      phone.server.setSignal(signal);
      soundSettings.merge({ transition });
      player[action](SONG.durationMs - 20_000);
      await phone.pass(thenWaitMs);
    }
    phone.server.setSignal('mobile');
    player.play();
    await phone.pass(MINUTE_MS);
    expect(phone.heard().map(({ url }) => trackIdOf(url))).toEqual([
      player.state.get().current.track.id,
    ]);
    expect(storedIds()).toContain(player.state.get().next.track.id);

    player.stop();
    await phone.pass(20_000);
    expect([...phone.fileSystem.sizes]).toEqual([]);
  });
  await fc.assert(recovers, { seed: 3, numRuns: 20 });
});
