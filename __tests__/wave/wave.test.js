import { ALBUMS } from '../../dev/standIn/cannedLibrary.js';
import { i18n } from '../../src/i18n/index.js';
import { json, manyTracks, refusal } from '../downloads/support/traveller.js';
import {
  BATCH_PATHS,
  createListener,
  numbers,
  playingWave,
} from './support/waveListener.js';
import { setRepeat } from '../playback/support/setRepeat.js';

describe('starting the wave', () => {
  it('plays the prepared batch without asking again, and only once', async () => {
    const phone = await createListener();
    await phone.act(({ wave, queryClient }) =>
      queryClient.fetchQuery({
        ...wave.preparedQuery(wave.settings.get()),
        gcTime: Infinity,
      }),
    );
    await phone.act(({ wave }) => wave.start());
    expect(phone.queuedIds()).toEqual(numbers(100, 10));
    expect(phone.timesAsked(/^\/wave\/1\/start$/)).toBe(1);

    await phone.act(({ wave }) => wave.start());
    expect(phone.queuedIds()[0]).toBe('200');
  });

  it('uses the saved settings, but not for a seed', async () => {
    const phone = await createListener();
    phone.listener.wave.settings.merge({ mood: 'calm' });
    await phone.restart();
    await phone.act(({ wave }) => wave.start());
    await phone.act(({ wave }) =>
      wave.startFrom({ kind: 'album', id: '2', name: 'Overlap' }),
    );
    expect(phone.requests[0].body.mood).toBe('calm');
    expect(phone.requests[1].body).toMatchObject({
      mood: 'any',
      seed: { kind: 'album', id: '2' },
    });
    expect(phone.listener.player.state.get().context.name).toBe('Overlap');
  });

  it('gives way to music chosen while it was loading', async () => {
    const phone = await createListener();
    const began = phone.listener.wave.start();
    phone.listener.player.playTracks(manyTracks(2, 7));
    expect(await began).toBe(false);
    expect(phone.queuedIds()).toEqual(['7', '8']);
  });

  it('says why it cannot start', async () => {
    const phone = await createListener();
    phone.answer(BATCH_PATHS, () => refusal(500, 'server_fault'));
    expect(await phone.listener.wave.start()).toBe(false);
    expect(phone.services.toasts.current.get().error.code).toBe('server_fault');
    await phone.setNetwork({ connected: false });
    expect(await phone.listener.wave.start()).toBe(false);
    expect(phone.toast()).toBe('wave:nothingOffline');
  });
});

describe('a playing wave', () => {
  it('asks for more when fewer than 3 tracks remain, also after a restart', async () => {
    const phone = await playingWave();
    const jumpTo = index =>
      phone.act(({ player }) => {
        // Past the middle of a track, leaving it is no skip.
        player.seek(0.7 * player.state.get().current.track.durationMs);
        player.jumpTo(player.state.get().items[index].id);
      });
    await jumpTo(6);
    expect(phone.requests).toHaveLength(1);
    await phone.restart();
    await jumpTo(7);
    expect(phone.requests[1].path).toBe('/wave/1/next?cursor=1');
    expect(phone.queuedIds()).toEqual([
      ...numbers(100, 10),
      ...numbers(200, 10),
    ]);
  });

  it.each([
    ['skip', ({ player }) => player.next(), 3],
    ['like', ({ player }) => player.toggleLike(), 2],
  ])(
    'sends a %s, then replaces what lies behind the next track',
    async (kind, action, kept) => {
      const phone = await playingWave();
      await phone.act(action);
      expect(phone.requests.slice(1)).toEqual([
        {
          path: `/wave/1/next?cursor=1&dropped=${numbers(100 + kept, 10 - kept)}`,
          eventsBefore: [kind],
        },
      ]);
      expect(phone.queuedIds()).toEqual([
        ...numbers(100, kept),
        ...numbers(200, 10),
      ]);
    },
  );

  it('leaves a track where it was dragged', async () => {
    const phone = await playingWave();
    await phone.act(({ player }) => player.move(player.state.get().next.id, 5));
    await phone.act(({ player }) => player.toggleLike());
    expect(phone.queuedIds()).toEqual([
      '100',
      '102',
      ...numbers(200, 3),
      '101',
      ...numbers(203, 7),
    ]);
  });

  it('gives back what is cleared unheard, unless that is undone', async () => {
    const phone = await playingWave();
    await phone.act(({ player }) => player.clearUpcoming());
    expect(phone.requests[1].path).toBe(
      `/wave/1/next?cursor=1&dropped=${numbers(101, 9)}`,
    );

    await phone.act(({ toasts }) => toasts.current.get().undo());
    expect(phone.queuedIds()).toEqual(numbers(100, 10));
    await phone.wait(7 * 62_000);
    expect(phone.requests[2].path).toBe('/wave/1/next?cursor=1');
  });

  it('keeps its old tail and cursor when the replacement fails', async () => {
    const phone = await playingWave();
    const recover = phone.answer(/next/, () => refusal(500, 'server_fault'));
    await phone.act(({ player }) => player.next());
    expect(phone.queuedIds()).toEqual(numbers(100, 10));
    recover();
    await phone.act(({ player }) => player.next());
    expect(phone.requests[1].path).toBe(
      `/wave/1/next?cursor=1&dropped=${numbers(104, 6)}`,
    );
  });

  it('carries on as a new wave when the server has forgotten it', async () => {
    const phone = await playingWave();
    phone.answer(/next/, () => refusal(404, 'not_found'));
    await phone.act(({ player }) => player.next());
    expect(phone.listener.player.state.get().items.at(-1)).toMatchObject({
      waveSessionId: '2',
      track: { id: '209' },
    });
  });

  it('turns to the downloads offline, and gives the unheard tracks back on its return', async () => {
    const phone = await playingWave();
    await phone.download({ album: ALBUMS[0] });
    await phone.setNetwork({ connected: false });
    expect(new Set(phone.queuedIds().slice(1))).toEqual(
      new Set(numbers(11, 4)),
    );

    await phone.setNetwork({ connected: true });
    expect(phone.requests[1].path).toBe(
      `/wave/1/next?cursor=1&dropped=${numbers(101, 9)}`,
    );
    expect(phone.queuedIds().slice(2)).toEqual(numbers(200, 10));
  });

  it('says once that it has widened, when the first such track plays', async () => {
    const phone = await createListener({ widenedFrom: 1 });
    const { toasts, wave, player } = phone.listener;
    wave.settings.merge({ mood: 'calm' });
    await phone.act(wave.start);
    expect(phone.toast()).toBeUndefined();
    await phone.act(player.next);
    const { text, values } = toasts.current.get();
    expect(i18n.t(text, values)).toBe(
      'Running low on Calm tracks, so the wave is widening',
    );
    toasts.dismiss();
    await phone.act(player.next);
    expect(phone.toast()).toBeUndefined();
  });
});

describe('a wave that has run dry', () => {
  let phone, player, toasts, left;
  const timesAsked = () => phone.timesAsked(BATCH_PATHS);
  const reachTheEnd = () =>
    phone.act(() => {
      player.jumpTo(player.state.get().items.at(-1).id);
      phone.listener.ownPlayer.passOver();
    });

  beforeEach(async () => {
    phone = await playingWave();
    ({ player, toasts } = phone.listener);
    left = [];
    phone.answer(BATCH_PATHS, () =>
      json({ tracks: left, nextCursor: '2', widened: left.map(() => []) }),
    );
  });

  it('says so once, promises no more and stops asking', async () => {
    await phone.act(() => player.replaceFeedTail());
    expect(phone.toast()).toBe('wave:nothing');
    expect(player.state.get()).toMatchObject({
      hasMore: false,
      wantsSound: true,
    });
    toasts.dismiss();
    await phone.act(() => player.replaceFeedTail());
    expect(phone.toast()).toBeUndefined();

    await reachTheEnd();
    const asked = timesAsked();
    await phone.wait(120_000);
    expect(timesAsked()).toBe(asked);
  });

  it('pauses at its end, and asks again at each press of Play', async () => {
    const paused = { status: 'paused', wantsSound: false, hasMore: false };
    await reachTheEnd();
    expect(player.state.get()).toMatchObject(paused);
    toasts.dismiss();
    await phone.act(() => player.play());
    expect(phone.toast()).toBe('wave:nothing');
    expect(player.state.get()).toMatchObject(paused);

    left = manyTracks(10, 500);
    await phone.act(() => player.play());
    expect(phone.currentId()).toBe('500');
    expect(player.state.get().wantsSound).toBe(true);
  });

  it('fills again when music comes back, and starts no sound', async () => {
    await reachTheEnd();
    left = manyTracks(10, 500);
    await phone.act(() =>
      phone.platform.push.emit({ type: 'changed', topic: 'library' }),
    );
    expect(phone.currentId()).toBe('500');
    expect(player.state.get()).toMatchObject({
      hasMore: true,
      wantsSound: false,
    });
  });

  it('lets a queue that it was to follow end as any other', async () => {
    await phone.act(() => {
      player.playTracks(manyTracks(2, 7));
      player.setCarryOn(true);
    });
    await reachTheEnd();
    expect(phone.currentId()).toBe('7');
    expect(player.state.get()).toMatchObject({
      status: 'paused',
      hasMore: false,
    });
  });
});

test('starting a wave turns repeat off', async () => {
  const phone = await createListener();
  await phone.act(({ player }) => setRepeat(player, 'one'));
  await phone.act(({ wave }) => wave.start());
  expect(phone.listener.player.state.get().repeat).toBe('off');
});
