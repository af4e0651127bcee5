import { createParty } from '../../src/devices/party/party.js';
import { createStore } from '../../src/storage/store.js';
import { createWaveFeed } from '../../src/wave/waveFeed.js';
import { aTrack, someTracks } from '../playback/support/testPlayer.js';
import { startDevice } from './testDevice.js';

const partyWith = (...numbers) => ({
  id: 'party',
  hostDeviceId: 'own-session',
  playing: null,
  tracks: numbers.map(number => aTrack(number)),
  queue: numbers.map(number => ({
    id: `entry-${number}`,
    addedBy: { id: 'member' },
    track: aTrack(number),
  })),
});

/** A TV whose server knows one party, and whose wave is `waveTracks`. */
function startTv(first, { waveTracks = someTracks(5, 100), ...options } = {}) {
  const server = {
    party: first,
    isDown: false,
    waves: [],
    reports: [],
    posts: [],
  };
  const answer = async () =>
    server.isDown ? Promise.reject(new Error('Down')) : { party: server.party };
  const batch = {
    id: 'wave',
    tracks: waveTracks,
    widened: waveTracks.map(() => []),
  };
  const routes = {
    get: async path => (path === '/party' ? answer() : batch),
    delete: answer,
    async post(path, body) {
      if (path !== '/wave') {
        server.posts.push(path);
        return answer();
      }
      server.waves.push(body);
      return batch;
    },
    async put(path, report) {
      const { party } = await answer();
      server.reports.push(report);
      const waits = ({ id }) => !report.playedEntryIds?.includes(id);
      server.party = {
        ...party,
        hostState: report.state,
        queue: party.queue.filter(waits),
      };
      return answer();
    },
  };
  const tv = startDevice(
    {
      api: ({ api }) => ({ ...api, ...routes }),
      outbox: ({ outbox }) => ({ ...outbox, flush: async () => {} }),
      waveFeed: ({ api, outbox, downloads: { fallback } }) =>
        createWaveFeed({
          api,
          outbox,
          fallback,
          keepOuts: { rulesOut: () => false },
        }),
      remote: () => ({
        device: createStore(null),
        player: {
          state: createStore({ context: { kind: 'party', id: 'party' } }),
        },
        whenKnown: async () => {},
      }),
      party: createParty,
    },
    options,
  );
  function change(party) {
    server.party = party && { hostState: server.party?.hostState, ...party };
    tv.push.emitParty(server.party);
    return tv.pass();
  }
  return { ...tv, server, change };
}

async function host(party, options) {
  const tv = startTv(party, options);
  await tv.party.host();
  await tv.pass();
  return tv;
}

describe('the device that hosts a party', () => {
  it('drops a removed track at the press, and takes it back if the server does not hear of it', async () => {
    const tv = await host(partyWith());
    await tv.change(partyWith(1, 2));
    const waiting = () =>
      tv.party.state.get().queue.map(({ track }) => track.id);
    tv.server.isDown = true;
    const removal = tv.party.remove({ id: 'entry-1' });
    expect(waiting()).toEqual(['2']);
    await removal;
    expect(waiting()).toEqual(['1', '2']);
  });

  it('puts back all that were removed in a row with one Undo', async () => {
    const tv = await host(partyWith());
    await tv.change(partyWith(1, 2));
    tv.server.party = partyWith();
    await tv.party.remove({ id: 'entry-1' });
    await tv.party.remove({ id: 'entry-2' });
    tv.toasts.undo();
    await tv.pass();
    expect(tv.server.posts.slice(-2)).toEqual([
      '/party/queue/entry-2/restore',
      '/party/queue/entry-1/restore',
    ]);
  });

  it("plays what people add ahead of the host's party wave, and learns nothing", async () => {
    const tv = await host(partyWith());
    expect(tv.server.waves).toMatchObject([{ activity: 'party' }]);
    await tv.change(partyWith(1, 2));
    expect(tv.queuedIds().slice(0, 4)).toEqual(['100', '1', '2', '101']);

    tv.player.next();
    await tv.pass(401_000);
    expect(tv.server.reports.map(({ entryId }) => entryId)).toEqual([
      null,
      'entry-1',
      'entry-2',
      null,
    ]);
    expect(tv.soundingId()).toBe('101');
    expect(tv.events).toEqual([]);
  });

  it('does not let the wave repeat a track that someone added', async () => {
    const tv = await host(partyWith());
    await tv.change(partyWith(102));
    expect(tv.queuedIds().filter(id => id === '102')).toHaveLength(1);
  });

  it('drops a removed track even though it was cued', async () => {
    const tv = await host(partyWith(1, 2, 3));
    expect(tv.engine.inspect().next.item.trackId).toBe('2');
    await tv.change(partyWith(3));
    expect(tv.engine.inspect().next.item.trackId).toBe('3');
  });

  it('plays on while the server is down, and repeats nothing afterwards', async () => {
    const tv = await host(partyWith(1, 2, 3, 4));
    tv.server.isDown = true;
    await tv.pass(401_000);
    tv.server.isDown = false;
    await tv.change(partyWith(2, 3, 4));
    expect(tv.server.reports.at(-1).playedEntryIds).toEqual([
      'entry-2',
      'entry-3',
    ]);
    expect(tv.queuedIds().slice(0, 5)).toEqual(['1', '2', '3', '4', '100']);
  });

  it('takes up its place after a reload, and says nothing until it plays', async () => {
    const before = await host(partyWith(1, 2));
    await before.pass(30_000);
    before.signOut();
    const tv = startTv(null, { keyValue: before.keyValue });
    await tv.change(partyWith(7, 2));
    expect(tv.server.reports).toEqual([]);
    await tv.party.play();
    expect(tv.queuedIds().slice(0, 3)).toEqual(['1', '7', '2']);
    expect(tv.engine.inspect().positionMs).toBeGreaterThan(27_000);
  });

  it("starts with the first added track where the host's library is empty", async () => {
    const tv = await host(partyWith(), { waveTracks: [] });
    expect(tv.soundingId()).toBeNull();
    await tv.change(partyWith(1));
    await tv.pass(201_000);
    await tv.change(partyWith(2));
    expect(tv.engine.inspect().played.map(({ trackId }) => trackId)).toEqual([
      '1',
      '2',
    ]);
  });

  it('skips once for two presses that name the same track', async () => {
    const tv = await host(partyWith(1, 2, 3));
    tv.push.emit({ type: 'partySkip', trackId: '1' });
    tv.push.emit({ type: 'partySkip', trackId: '1' });
    expect(tv.soundingId()).toBe('2');
  });

  it('skips while it is still paused after a reload', async () => {
    const before = await host(partyWith(1, 2));
    before.signOut();
    const tv = startTv(null, { keyValue: before.keyValue });
    await tv.change(partyWith(2));
    tv.push.emit({ type: 'partySkip', trackId: '1' });
    await tv.pass();
    expect(tv.server.reports.at(-1)).toMatchObject({ entryId: 'entry-2' });
  });

  it('skips to the next track once other music has been paused', async () => {
    const tv = await host(partyWith(1, 2));
    const playing = { ...partyWith(1).queue[0], positionMs: 0 };
    await tv.change({ ...tv.server.party, playing });
    tv.player.playTracks(someTracks(2, 50));
    tv.player.pause();
    tv.push.emit({ type: 'partySkip', trackId: '1' });
    await tv.pass();
    expect(tv.soundingId()).toBe('2');
  });

  it('reports a seek, a pause and other music, and nothing while it simply plays', async () => {
    const tv = await host(partyWith(1, 2));
    await tv.pass(60_000);
    for (const act of [
      () => tv.player.seek(10_000),
      () => tv.player.pause(),
      () => tv.player.playTracks(someTracks(2, 50)),
    ]) {
      act();
      await tv.pass(5000);
    }
    const seconds = ({ positionMs }) =>
      positionMs && Math.round(positionMs / 1000);
    expect(
      tv.server.reports.map(each => [each.state, each.trackId, seconds(each)]),
    ).toEqual([
      ['playing', '1', 0],
      ['playing', '1', 10],
      ['paused', '1', 15],
      ['otherMusic', undefined, undefined],
    ]);
  });

  it('says that it plays on as soon as its socket is lost', async () => {
    const tv = await host(partyWith(1));
    tv.server.party.hostState = 'away';
    tv.push.disconnect();
    await tv.pass();
    expect(tv.server.party.hostState).toBe('playing');
  });

  it('corrects a server that believes it paused at once, and then at a calm pace', async () => {
    const tv = await host(partyWith(1));
    const mishear = async () => {
      await tv.change({ ...tv.server.party, hostState: 'paused' });
      return tv.server.party.hostState;
    };
    expect([await mishear(), await mishear()]).toEqual(['playing', 'paused']);
    await tv.pass(3000);
    expect(tv.server.party.hostState).toBe('playing');
  });

  it.each([
    ['carries on with the playing track', 90_000, ['1', '2'], 90],
    ['does not repeat a track that was over', 200_000, ['2', '100'], 0],
  ])('%s when the party moves to it', async (_, positionMs, ids, seconds) => {
    const {
      queue: [first, ...queue],
      ...party
    } = partyWith(1, 2);
    const tv = await host({
      ...party,
      queue,
      playing: { ...first, positionMs },
    });
    expect(tv.queuedIds().slice(0, 2)).toEqual(ids);
    expect(Math.floor(tv.engine.inspect().positionMs / 1000)).toBe(seconds);
  });

  it.each([
    ['takes over from a device that still plays the party', false, '1'],
    ['stays silent beside a tab that plays the party', true, null],
  ])('%s', async (_, isTab, soundingId) => {
    const tv = startTv(partyWith(1));
    tv.remote.device.set({ isTab });
    await tv.party.host();
    await tv.pass();
    expect(tv.soundingId()).toBe(soundingId);
  });

  it("gives the host's own queue back, paused at its place, even after a reload", async () => {
    const before = startTv(partyWith(1, 2));
    before.player.playTracks(someTracks(3, 50), { index: 1 });
    await before.pass(40_000);
    await before.party.host();
    await before.pass(10_000);
    before.signOut();
    const tv = startTv(null, { keyValue: before.keyValue });
    await tv.change(null);
    expect([tv.soundingId(), tv.queuedIds()]).toEqual([
      null,
      ['50', '51', '52'],
    ]);
    expect(tv.player.state.get().index).toBe(1);
    expect(tv.player.position.get().positionMs).toBeGreaterThan(38_000);
    expect(before.events).toEqual([]);
  });

  it.each([
    ['ends', null],
    ['moves to another device', { ...partyWith(2), hostDeviceId: 'other' }],
  ])('stops, and keeps no lent track, when the party %s', async (_, party) => {
    const tv = await host(partyWith(1, 2));
    await tv.change(party);
    expect([tv.soundingId(), tv.queuedIds()]).toEqual([null, []]);
  });

  it('leaves alone other music that its listener puts on', async () => {
    const tv = await host(partyWith(), { waveTracks: [] });
    tv.player.playTracks(someTracks(2, 50));
    await tv.change(partyWith(1));
    await tv.change(null);
    expect([tv.soundingId(), tv.queuedIds()]).toEqual(['50', ['50', '51']]);
  });

  it('keeps up by asking where the socket cannot connect', async () => {
    const tv = await host(partyWith());
    tv.push.disconnect();
    tv.server.party = partyWith(1);
    await tv.pass(3000);
    expect(tv.player.state.get().next.track.id).toBe('1');
  });
});
