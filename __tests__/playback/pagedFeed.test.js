import { LISTS, startLists } from './support/testLists.js';
import { someTracks, startPlayer } from './support/testPlayer.js';
import { setRepeat } from './support/setRepeat.js';

const TRACKS = someTracks(1000);
const IDS = TRACKS.map(track => track.id);
const sorted = ids => [...ids].sort((a, b) => a - b);

describe.each(Object.entries(LISTS))('a long %s', (name, list) => {
  it('goes on in its own order from the playing track once shuffle is off', async () => {
    const rig = startLists(TRACKS);
    await rig.playAll(list, true);
    const playingId = (await rig.skipIds(3)).at(-1);
    rig.player.playNext(someTracks(1, 9000));
    await rig.setShuffle(false);
    expect(rig.soundingId()).toBe(playingId);
    expect(await rig.skipIds()).toEqual(['9000', ...IDS.slice(playingId)]);
  });

  it('is mixed whole by shuffle, each track once', async () => {
    const rig = startLists(TRACKS);
    rig.tap(list, 0);
    await rig.setShuffle(true);
    const heard = await rig.skipIds();
    expect(sorted(heard)).toEqual(IDS.slice(1));
    const fifths = heard.slice(0, 30).map(id => Math.ceil(id / 200));
    expect(new Set(fifths).size).toBe(5);
  });

  it('repeats from its first track, unless repeat is turned off in time', async () => {
    const { player, tap, pass } = startLists(TRACKS);
    tap(list, 999);
    setRepeat(player, 'all');
    await pass();
    expect(player.state.get().next.track.id).toBe('1');
    setRepeat(player, 'off');
    expect(player.state.get()).toMatchObject({ next: null, hasMore: false });
  });

  it('rests on its first track after its last', async () => {
    const { player, tap, pass, skipIds } = startLists(TRACKS);
    tap(list, 999);
    await pass(201_000);
    const { current, status } = player.state.get();
    expect([current.track.id, status]).toEqual(['1', 'paused']);
    expect(await skipIds(2)).toEqual(['2', '3']);
  });

  it('keeps its place while tracks leave it', async () => {
    const tracks = someTracks(300);
    const rig = startLists(tracks);
    rig.tap(list, 0);
    tracks.splice(95, 10);
    tracks.splice(0, 20);
    expect((await rig.skipIds()).slice(99)).toEqual(IDS.slice(105, 300));
  });

  it('plays its downloads offline, and fills the gaps once the server is back', async () => {
    const downloaded = TRACKS.filter(({ id }) => id % 10 === 0);
    const rig = startLists(TRACKS, { downloaded });
    rig.tap(list, 0);
    rig.online.set(false);
    expect((await rig.skipIds(12)).slice(-3)).toEqual(['100', '110', '120']);
    rig.online.set(true);
    expect(await rig.skipIds(2)).toEqual(['121', '122']);
  });

  it.each([
    ['refuses', () => Promise.reject(new Error('unreachable'))],
    ['is silent', () => new Promise(() => {})],
  ])(
    'keeps its queue through a shuffle while a server that seems online %s',
    async (how, answer) => {
      const rig = startLists(TRACKS, { downloaded: [] });
      const working = { ...rig.server };
      rig.tap(list, 0);
      rig.server.answer = answer;
      await rig.setShuffle(true);
      expect(rig.queuedIds()).toEqual(IDS.slice(0, 100));

      rig.online.set(false);
      await rig.pass();
      expect(rig.queuedIds()).toEqual(IDS.slice(0, 100));
      expect(rig.toasts.current.get().text).toBe('player:orderWaitsForServer');

      Object.assign(rig.server, working);
      rig.online.set(true);
      await rig.pass();
      const heard = await rig.skipIds();
      expect(heard).not.toEqual(IDS.slice(1));
      expect(sorted(heard)).toEqual(IDS.slice(1));
    },
  );

  it('keeps its order when shuffle is off again before the server has answered', async () => {
    const rig = startLists(TRACKS);
    rig.tap(list, 0);
    const { items } = rig.player.state.get();
    rig.player.setShuffle(true);
    await rig.setShuffle(false);
    expect(rig.player.state.get().items).toEqual(items);
  });

  it('brings back no removed or moved track with a shuffle, unless that was undone', async () => {
    const { player, tap, toasts, restart } = startLists(TRACKS);
    tap(list, 0);
    const [, second, third, fourth, fifth] = player.state.get().items;
    player.remove(third.id);
    toasts.undo();
    player.remove(second.id);
    player.move(fifth.id, 1);
    const rig = restart();
    await rig.setShuffle(true);
    expect(rig.queuedIds()).not.toContain(fourth.track.id);
    expect(sorted(await rig.skipIds())).toEqual(IDS.slice(2));
  });

  it('waits for the server where nothing is downloaded', async () => {
    const rig = startLists(TRACKS, { downloaded: [] });
    rig.tap(list, 0);
    rig.online.set(false);
    rig.player.jumpTo(rig.player.state.get().items[99].id);
    await rig.pass();
    rig.player.next();
    rig.online.set(true);
    await rig.pass();
    expect(rig.soundingId()).toBe('101');
  });
});

test('a short list is queued whole, and has its own order back after a shuffle', async () => {
  const { player, playAll, queuedIds } = startLists(someTracks(8));
  await playAll(LISTS.playlist, true);
  player.setShuffle(false);
  expect(queuedIds()).toEqual(IDS.slice(0, 8));
  expect(player.state.get().feed).toBeNull();
});

test('a list longer than a saved queue loses nothing to a restart', async () => {
  const before = startLists(someTracks(5200));
  before.tap(LISTS.playlist, 5198);
  setRepeat(before.player, 'all');
  expect(await before.restart().skipIds(3)).toEqual(['5200', '1', '2']);
});

describe.each([
  ['playlist', { id: '7', offset: 3 }],
  [
    'track-list',
    {
      sourceName: 'server',
      query: { sort: 'album' },
      from: 0,
      place: { cursor: 'abc' },
    },
  ],
])('a queue that 0.1.0 saved with a %s feed', (kind, state) => {
  function openSaved(trackIds, { seed, naturalOrder }, options) {
    const { storage, keyValue } = startPlayer();
    const { write } = storage.scope('queue');
    const rows = trackIds.map((id, at) => [
      { id: at + 1, source: 'manual', pinned: id === '9000' || undefined },
      [id, 200_000],
    ]);
    write('page', { fields: ['id', 'durationMs'], rows });
    write('order', { pageNames: ['page'], ids: [1, 2, 3, 4], naturalOrder });
    const place = {
      context: { kind: 'library' },
      feed: { kind, state: { ...state, seed } },
      repeat: 'off',
      positionMs: 20_000,
      listening: { fromMs: 0, spans: [] },
    };
    write('place', { version: 1, orderName: 'order', itemId: 1, place });
    const rig = startLists(TRACKS.slice(0, 250), { keyValue, ...options });
    expect(rig.queuedIds()).toEqual(trackIds);
    expect(rig.player.position.get().positionMs).toBe(20_000);
    return rig;
  }

  it('goes on in order', async () => {
    const order = { seed: null, naturalOrder: null };
    const rig = openSaved(['1', '9000', '2', '3'], order);
    expect(await rig.skipIds()).toEqual(['9000', ...IDS.slice(1, 250)]);
  });

  it('waits for the server if it is opened offline', async () => {
    const order = { seed: null, naturalOrder: null };
    const rig = openSaved(['1', '2', '3', '4'], order, { downloaded: [] });
    rig.online.set(false);
    await rig.skip(4);
    rig.online.set(true);
    expect(await rig.skipIds(2)).toEqual(['5', '6']);
  });

  it('goes on shuffled, and misses no track', async () => {
    const order = { seed: 5, naturalOrder: [3, 1, 2, 4] };
    const heard = await openSaved(['70', '9000', '9', '201'], order).skipIds();
    expect(heard.slice(0, 3)).toEqual(['9000', '9', '201']);
    expect(sorted(heard.slice(3))).toEqual(IDS.slice(0, 250));
    expect(heard.slice(3)).not.toEqual(IDS.slice(0, 250));
  });
});
