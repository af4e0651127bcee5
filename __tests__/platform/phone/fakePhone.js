import { Platform } from 'react-native';
import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { createFakeFiles } from '../../../dev/fakes/fakeFiles.js';
import { createFakeMixer } from '../../../dev/fakes/phone/fakeMixer.js';
import { createFakeTrackPlayer } from '../../../dev/fakes/phone/fakeTrackPlayer.js';
import { apiUrl } from '../../../src/api/client.js';
import { createPhoneEngine } from '../../../src/platform/phone/audio/phoneEngine.js';
import { planTransition } from '../../../src/playback/sound/transitionPlan.js';

export const isIos = Platform.OS === 'ios';
export const DURATION_MS = 40_000;

export const item = (trackId, { source, ...fields } = {}) => ({
  key: trackId,
  trackId,
  durationMs: DURATION_MS,
  gainDb: 0,
  title: `Title ${trackId}`,
  artist: 'The Salt Orchard',
  album: `Album ${trackId}`,
  artwork: null,
  liked: false,
  source: {
    url: (subPath, query) =>
      apiUrl('http://nas.test', `/tracks/${trackId}${subPath}`, query),
    format: {
      container: 'mp4',
      codec: 'aac',
      lossless: false,
      sizeBytes: 1_200_000,
    },
    quality: 'original',
    serverConverts: true,
    localFiles: null,
    ...source,
  },
  ...fields,
});

/** Overlaps last 6 s, but for the DJ mix: 120 into 125 beats a minute. */
export function plan(transition) {
  const track = {
    durationMs: DURATION_MS,
    bpmConfidence: 1,
    outroBeatMs: 30_000,
    introBeatMs: 500,
  };
  return planTransition(
    { ...track, bpm: 120 },
    { ...track, bpm: 125 },
    { transition, crossfadeSec: 6 },
    { overlap: true, tempo: true },
  );
}

const trackIdOf = url => url.match(/(?:tracks|downloads)\/(\w+)/)[1];

/**
 * The phone engine on a phone made of fakes. `faults[trackId]` is
 * `{ fromMs, code, status }`: how its stream breaks, and what the server then answers.
 */
export function createFakePhone({
  withMixer = true,
  stepMs = 50,
  leftInCache = [],
  ...speeds
} = {}) {
  const clock = createFakeClock();
  const faults = {};
  const requests = [];
  const events = [];
  const { trackPlayer, device } = createFakeTrackPlayer({
    os: Platform.OS,
    clock,
    ...speeds,
    faultAt(url, positionMs) {
      const { fromMs = 0, code } = faults[trackIdOf(url)] ?? {};
      return positionMs >= fromMs && code;
    },
  });
  const { mixer, desk, heard } = createFakeMixer({
    os: Platform.OS,
    clock,
    player: device.player,
  });
  // No prefetch ever arrives, so that every track is streamed.
  const cacheFiles = createFakeFiles(() => new Promise(() => {}), leftInCache);
  const engine = createPhoneEngine({
    os: Platform.OS,
    clock,
    trackPlayer,
    mixer: withMixer ? mixer : undefined,
    files: { uri: name => `file:///downloads/${name}` },
    cacheFiles,
    network: { get: () => ({ connected: true }) },
    async fetch(url, { method }) {
      requests.push(`${method} ${url}`);
      const { status = 200 } = faults[trackIdOf(url)] ?? {};
      if (status === null) {
        throw new TypeError('Network request failed');
      }
      return { status };
    },
  });
  for (const type of [
    'state',
    'progress',
    'advanced',
    'ended',
    'error',
    'command',
  ]) {
    engine.on(type, event => events.push({ type, event }));
  }

  async function pass(durationMs) {
    await new Promise(process.nextTick);
    for (let leftMs = durationMs; leftMs > 0; leftMs -= stepMs) {
      clock.advance(Math.min(stepMs, leftMs));
      await new Promise(process.nextTick);
    }
  }

  const sent = wanted =>
    events.filter(({ type }) => type === wanted).map(({ event }) => event);
  return {
    engine,
    trackPlayer,
    cacheFiles,
    clock,
    device,
    desk,
    faults,
    requests,
    pass,
    sent,
    state: () => sent('state').at(-1).state,
    heard: () =>
      heard().map(voice => ({ trackId: trackIdOf(voice.url), ...voice })),
    async start(first, { positionMs = 0, next, transition = 'gapless' } = {}) {
      engine.load(first, { positionMs, play: true });
      if (next) {
        engine.setNext(next, plan(transition));
      }
      await pass(1000);
    },
    /** Lets time pass until the given track is heard at that position. */
    async reach(trackId, positionMs) {
      const isThere = voice =>
        trackIdOf(voice.url) === trackId && voice.positionMs >= positionMs;
      for (let waitedMs = 0; !heard().some(isThere); waitedMs += stepMs) {
        if (waitedMs > 2 * DURATION_MS) {
          throw new Error(`${trackId} was never heard at ${positionMs} ms`);
        }
        await pass(stepMs);
      }
    },
  };
}
