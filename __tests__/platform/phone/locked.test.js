import range from 'lodash/range.js';
import { EQ_PRESETS } from '../../../src/playback/sound/equalizer.js';
import { isIos } from './fakePhone.js';
import { createLockedPhone } from './lockedPhone.js';

const MINUTE_MS = 60_000;
const TRACK_MS = 40_000;
const THIRTY_IDS = range(1, 31).map(String);
/** What the fake iOS player takes to open a track. */
const JOIN_MS = isIos ? 500 : 0;

let phone;
beforeEach(async () => {
  phone = await createLockedPhone({ durationMs: TRACK_MS });
  if (!isIos) {
    phone.freezeTimers();
  }
});

async function expectThirtyTracks({ longestSilenceMs }) {
  for (let left = 31; left > 0 && phone.ear.trackIds.size <= 30; left -= 1) {
    await phone.pass(TRACK_MS);
  }
  await phone.pass(10_000);
  expect([...phone.ear.trackIds].slice(0, 30)).toHaveLength(30);
  expect(phone.ear.longestSilenceMs).toBeLessThanOrEqual(longestSilenceMs);
  expect(phone.server.events().slice(0, 30)).toMatchObject(
    [...phone.ear.trackIds]
      .slice(0, 30)
      .map(trackId => ({ kind: 'finish', trackId })),
  );
}

describe('on a phone that suspends a silent app, and as Android freezes its timers', () => {
  test('the wave plays 30 tracks, and the server hears of each', async () => {
    await phone.startWave();
    await expectThirtyTracks({ longestSilenceMs: JOIN_MS });
    expect([...phone.ear.trackIds].slice(0, 30)).toEqual(THIRTY_IDS);
  });

  test('30 tracks crossfade although the equalizer’s effect fails', async () => {
    phone.desk.isEffectBroken = true;
    phone.listener.soundSettings.merge({
      transition: 'crossfade',
      eqBands: EQ_PRESETS.bass,
    });
    await phone.startWave();
    await expectThirtyTracks({ longestSilenceMs: 0 });
    expect([...phone.ear.overlapped].slice(0, 29)).toEqual(THIRTY_IDS.slice(1));
  });

  test.each([
    ['no signal', 'none', 'gapless', JOIN_MS],
    ['a signal that carries nothing', 'dead', 'crossfade', 0],
  ])(
    '30 tracks play through ten minutes of %s',
    async (_, signal, transition, longestSilenceMs) => {
      phone.listener.soundSettings.merge({ transition });
      phone.server.setSignal('mobile');
      await phone.startWave();
      await phone.pass(MINUTE_MS);
      phone.server.setSignal(signal);
      await phone.pass(10 * MINUTE_MS);
      phone.server.setSignal('mobile');
      await expectThirtyTracks({ longestSilenceMs });
    },
  );

  if (!isIos) {
    test('after an outage that outlasts the files, the wave comes back by itself', async () => {
      await phone.startWave();
      await phone.pass(MINUTE_MS);
      phone.server.setSignal('none');
      await phone.pass(25 * MINUTE_MS);
      expect(phone.heard()).toEqual([]);

      phone.server.setSignal('mobile');
      await phone.pass(3000);
      expect(phone.heard()).toHaveLength(1);
    });
  }

  test('a pause lets the phone sleep', async () => {
    await phone.startWave();
    await phone.device.press('remote-pause');
    await phone.pass(30_000);
    expect([phone.isKeptAwake(), phone.isSuspended()]).toEqual([false, true]);
  });

  test('with nothing fetched yet, it stays awake for as long as the system allows', async () => {
    await phone.startWave();
    phone.server.setSignal('none');
    await phone.pass(isIos ? 25_000 : 20 * MINUTE_MS);
    expect(phone.heard()).toEqual([]);

    phone.server.setSignal('mobile');
    await phone.pass(3000);
    expect(phone.heard()).toHaveLength(1);
    expect([...phone.ear.trackIds]).toEqual(['1']);
  });
});
