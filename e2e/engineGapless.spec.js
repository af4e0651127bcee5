import {
  SAMPLE_RATE,
  decode,
  lagAt,
  worstError,
} from '../server/test/media/testSignals.js';
import { gaplessPlan } from '../src/playback/sound/transitionPlan.js';
import { between, decibels, toneIn } from './support/audio/measures.js';
import { expect, test } from './support/audio/studioFixtures.js';
import {
  ALBUM,
  ALBUM_FORMATS,
  IMAGE_FORMATS,
  LONG_SWEEP,
  TONE_LEVEL,
} from './support/audio/studioMusic.js';

const JOIN_SECOND = ALBUM.joinFrame / SAMPLE_RATE;
const AFTER_FADE_IN = 2000;

async function playAlbum(studio, { format, plan, offline, ...source }) {
  const [first, second] = [`first.${format}`, `second.${format}`];
  if (offline) {
    await studio.download(first, source);
    await studio.download(second, source);
    studio.network.up = false;
  }
  studio.play(first, source);
  studio.engine.setNext(studio.item(second, source), plan);
  await studio.advance(11_200);
}

/** The frames lost or added at the join, and the worst error in dBFS against `expected`. */
async function measureJoin(record, options, expected = ALBUM.samples) {
  const plan = gaplessPlan({ durationMs: JOIN_SECOND * 1000 });
  const { left } = await record(playAlbum, { plan, ...options });
  const lag = lagAt(left, ALBUM.samples, 1);
  const heard = { from: AFTER_FADE_IN, to: ALBUM.samples.length - 100, lag };
  return {
    gap: lagAt(left, ALBUM.samples, JOIN_SECOND + 1) - lag,
    errorDb: decibels(worstError(left, expected, heard)),
  };
}

/** The two files as ffmpeg decodes them, laid end to end at the true join. */
async function decodedAlbum(folder, format) {
  const [first, second] = await Promise.all(
    ['first', 'second'].map(name => decode(`${folder}/${name}.${format}`)),
  );
  return ALBUM.samples.map((_, frame) =>
    frame < ALBUM.joinFrame ? first[frame] : second[frame - ALBUM.joinFrame],
  );
}

// AAC decoders make up their own noise, and Opus passes through two different resamplers.
const ERROR_DB = { flac: -120, mp3: -90, ogg: -90, m4a: -50, opus: -30 };

for (const format of ALBUM_FORMATS) {
  test(`${format} tracks join with no gap, streamed and downloaded`, async ({
    record,
    studioServer,
  }) => {
    const album = await decodedAlbum(studioServer.variables.MUSIC_DIR, format);
    for (const offline of [false, true]) {
      const join = await measureJoin(record, { format, offline }, album);
      expect(join.gap).toBe(0);
      expect(join.errorDb).toBeLessThan(ERROR_DB[format]);
    }
  });
}

test('the entries of a cue sheet join with no gap, streamed and downloaded', async ({
  record,
  studioServer,
}) => {
  for (const image of IMAGE_FORMATS) {
    const album = await decode(
      `${studioServer.variables.MUSIC_DIR}/${image}.${image}`,
    );
    for (const offline of [false, true]) {
      const options = { format: `image.${image}`, offline };
      const join = await measureJoin(record, options, album);
      const isEncodedAfresh = offline && image !== 'flac';
      expect(join.gap, image).toBe(0);
      expect(join.errorDb, image).toBeLessThan(
        isEncodedAfresh ? -20 : ERROR_DB[image],
      );
    }
  }
});

test('tracks join with no gap at the lowest quality', async ({ record }) => {
  for (const offline of [false, true]) {
    const options = { format: 'flac', quality: 'normal', offline };
    const join = await measureJoin(record, options);
    expect(join.gap).toBe(0);
    expect(join.errorDb).toBeLessThan(-20);
    expect(join.errorDb).toBeGreaterThan(ERROR_DB.flac);
  }
});

test('downloads at other sample rates join without a click', async ({
  record,
}) => {
  for (const format of ['48k.flac', '96k.flac']) {
    const join = await measureJoin(record, { format, offline: true });
    expect(join.gap, format).toBe(0);
    expect(join.errorDb, format).toBeLessThan(-55);
  }
});

test('an ordinary track is downloaded in one request', async ({ record }) => {
  const inParts = ['sweep.wv', 'first.96k.flac'];
  const whole = ALBUM_FORMATS.map(format => `sweep.${format}`);
  const { result } = await record(
    (studio, names) =>
      names.filter(name => {
        const { source } = studio.item(name);
        const parts = studio.engine.downloadParts(source.format, source);
        return parts.map(part => part.subPath).join() === '/stream';
      }),
    [...whole, ...inParts],
    { sound: false },
  );
  expect(result).toEqual(whole);
});

test('whole files join with no gap where the server has no ffmpeg', async ({
  record,
}) => {
  for (const format of ALBUM_FORMATS) {
    const offline = format === 'mp3';
    const options = { format, offline, serverConverts: false };
    expect((await measureJoin(record, options)).gap, format).toBe(0);
  }
});

test('a seek lands on its frame at first play, whatever the codec', async ({
  record,
}) => {
  const files = ['alac.m4a', 'sweep.wv', 'sweep.mka'].concat(
    ALBUM_FORMATS.map(format => `sweep.${format}`),
  );
  const expected = between(LONG_SWEEP, 23.45, 26);
  const lags = {};
  for (const file of files) {
    const { left } = await record(async (studio, name) => {
      studio.play(name, { positionMs: 23_450 });
      await studio.advance(2000);
    }, file);
    lags[file] = lagAt(left, expected, 0.5);
  }
  expect(Object.values(lags)).toEqual(files.map(() => lags['sweep.flac']));
  expect(lags['sweep.flac']).toBeLessThan(SAMPLE_RATE / 100);
});

test('a lossy codec that the browser lacks plays', async ({ record }) => {
  const { left } = await record(async studio => {
    studio.play('high.wma', { positionMs: 8000 });
    await studio.advance(6000);
  });
  const { level } = toneIn(between(left, 0.5, 5.5), 330);
  expect(Math.abs(decibels(level / TONE_LEVEL))).toBeLessThan(0.5);
});

test('a lossy file costs about its own size on the wire', async ({
  record,
  studioServer,
}) => {
  for (const file of ['sweep.mp3', 'sweep.m4a', 'sweep.opus']) {
    const { result } = await record(async (studio, name) => {
      studio.play(name);
      await studio.advance(1000);
      return studio.network.bytes;
    }, file);
    const ratio = result / studioServer.tracks[file].sizeBytes;
    expect(ratio, file).toBeGreaterThan(0.95);
    expect(ratio, file).toBeLessThan(1.15);
  }
});
