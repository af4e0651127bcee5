import { playAlbum } from './support/testPlayer.js';

test('a track that cannot play gets a message and the next track, and no skip', async () => {
  const { engine, pass, toasts, soundingId, events } = playAlbum(2);
  engine.fail('1', 'decode');
  await pass(1000);
  expect(toasts.current.get()).toMatchObject({
    text: 'player:unplayable',
    values: { title: 'Track 1' },
  });
  expect([soundingId(), events]).toEqual(['2', []]);
});

test('three unplayable tracks in a row stop the music', async () => {
  const { player, engine, pass, toasts } = playAlbum(5);
  ['1', '2', '3'].forEach(trackId => engine.fail(trackId, 'decode'));
  await pass(5000);
  expect(player.state.get()).toMatchObject({ index: 2, wantsSound: false });
  expect(toasts.current.get().text).toBe('player:tooManyUnplayable');
});

test('pressing Next on a track that failed is no skip', async () => {
  const { player, engine, pass, soundingId, events } = playAlbum(5);
  ['1', '2', '3'].forEach(trackId => engine.fail(trackId, 'decode'));
  await pass(5000);
  player.next();
  expect([soundingId(), events]).toEqual(['4', []]);
});

test('a track that plays in between starts the count again', () => {
  const { engine, clock, soundingId } = playAlbum(6);
  ['1', '2', '4', '5'].forEach(trackId => engine.fail(trackId, 'decode'));
  clock.advance(210_000);
  expect(soundingId()).toBe('6');
});

test('a damaged download is streamed instead, and passed over if that fails too', () => {
  const { engine, clock, soundingId } = playAlbum(2, { downloadedIds: ['1'] });
  engine.fail('1', 'decode');
  clock.advance(250);
  expect(engine.inspect().item).toMatchObject({
    trackId: '1',
    source: { localFiles: null },
  });
  clock.advance(250);
  expect(soundingId()).toBe('2');
});

test('a track whose download is removed while it plays streams on from its place', () => {
  const { engine, clock, downloads, soundingId } = playAlbum(2, {
    downloadedIds: ['1'],
  });
  clock.advance(40_000);
  downloads.playable.set([]);
  engine.on('error', () => engine.fail('1', null));
  engine.fail('1', 'decode');
  clock.advance(1000);
  expect(soundingId()).toBe('1');
  expect(engine.inspect().item.source.localFiles).toBeNull();
  expect(engine.inspect().positionMs).toBeGreaterThanOrEqual(40_000);
});

test('after two minutes without the server, the track resumes in place unaided', async () => {
  const { player, engine, online, pass, events } = playAlbum(2);
  await pass(40_000);
  engine.fail('1', 'network');
  online.set(false);
  await pass(120_000);
  expect(player.state.get()).toMatchObject({ index: 0, wantsSound: true });

  engine.fail('1', null);
  online.set(true);
  expect(engine.inspect()).toMatchObject({
    state: 'playing',
    item: { trackId: '1' },
    positionMs: 40_000,
  });
  expect(events).toEqual([]);
});

test('a pause during an outage is not undone by the server coming back', async () => {
  const { player, engine, online, pass, soundingId } = playAlbum(2);
  engine.fail('1', 'network');
  online.set(false);
  await pass(3000);
  player.pause();
  engine.fail('1', null);
  online.set(true);
  await pass(30_000);
  expect(soundingId()).toBeNull();
});

test('an expired media key is renewed, and the track goes on', async () => {
  const { engine, reachability, pass, soundingId, toasts } = playAlbum(2);
  engine.fail('1', 'auth');
  reachability.check = async () => engine.fail('1', null);
  await pass(2000);
  expect([soundingId(), toasts.current.get()]).toEqual(['1', null]);
});

test('a track that keeps failing while the server answers is passed over', async () => {
  const { engine, pass, soundingId } = playAlbum(2);
  engine.fail('1', 'network');
  await pass(15_000);
  expect(soundingId()).toBe('2');
});

test('offline, tracks that are not downloaded are passed over in both directions', () => {
  const { player, engine, online, soundingId } = playAlbum(5, {
    downloadedIds: ['1', '4'],
  });
  online.set(false);
  expect(engine.inspect().next.item).toMatchObject({
    trackId: '4',
    source: { localFiles: ['4.flac'] },
  });
  player.next();
  expect([soundingId(), engine.inspect().next.item.trackId]).toEqual([
    '4',
    '5',
  ]);
  player.previous();
  online.set(true);
  expect([soundingId(), engine.inspect().next.item.trackId]).toEqual([
    '1',
    '2',
  ]);
});

test('a download that is removed while it is preloaded is streamed instead', () => {
  const { engine, downloaded } = playAlbum(2, { downloadedIds: ['2'] });
  downloaded.set([]);
  expect(engine.inspect().next.item.source.localFiles).toBeNull();
});

test('a stream that runs dry offline gives way to the next download', async () => {
  const { engine, online, pass, soundingId, events } = playAlbum(3, {
    downloadedIds: ['3'],
  });
  online.set(false);
  engine.fail('1', 'network');
  await pass(2000);
  expect([soundingId(), events]).toEqual(['3', []]);
});

test('the device stays awake through an outage, until a pause or half an hour of silence', async () => {
  const { player, engine, online, pass } = playAlbum(2);
  const isAwake = () => engine.inspect().isAwake;
  engine.fail('1', 'network');
  online.set(false);
  await pass(1000);
  // From here on, a load never comes to sound.
  engine.load = () => {};
  await pass(29 * 60_000);
  expect(isAwake()).toBe(true);
  await pass(2 * 60_000);
  expect(isAwake()).toBe(false);

  player.pause();
  player.play();
  expect(isAwake()).toBe(true);
  player.pause();
  expect(isAwake()).toBe(false);
});
