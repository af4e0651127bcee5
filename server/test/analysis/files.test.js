import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { analyseFile } from '../../src/analysis/analyseFile.js';
import { FfmpegFailure } from '../../src/ffmpeg/runFfmpeg.js';
import { withoutMp4Padding } from '../../src/ffmpeg/mp4Padding.js';
import { writeHangingFfmpeg } from '../media/faultyFfmpeg.js';
import { SAMPLE_RATE, encode, signal, sine } from '../media/testSignals.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { temporaryFolder } from './analysisServer.js';
import { assertNear } from './madeMusic.js';

const FRAMES = 100_003;
const PADDED = { frames: FRAMES + 285, sampleRate: SAMPLE_RATE };
// By ITU-R BS.1770, a 997 Hz tone at -20 dB in one channel is -23 LUFS.
const TONE = signal(FRAMES / SAMPLE_RATE, sine(997, 0.1));

function box(type, ...contents) {
  const bytes = Buffer.concat(
    ['\0\0\0\0', type, ...contents].map(part => Buffer.from(part)),
  );
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

test('files of every shape', needsFfmpeg, async t => {
  const folder = await temporaryFolder(t);
  const file = name => path.join(folder, name);
  const analyse = name => analyseFile('ffmpeg', file(name));
  const analyseBytes = async (name, bytes) => {
    await writeFile(file(name), bytes);
    return analyse(name);
  };
  await encode(
    folder,
    TONE,
    [
      'tone.flac tone.mp3 tone.m4a tone.ogg',
      '-af pan=stereo|c0=c0|c1=c0 stereo.flac',
      '-af pan=stereo|c0=c0|c1=-1*c0 opposed.flac',
      '-af pan=5.1|FC=c0|LFE=c0|BL=c0 surround.flac',
      '-ar 192000 -c:a pcm_s24le high.wav',
      '-af volume=0 silent.flac',
      '-t 0.05 blip.wav',
      '-ar 44100 first.aac -ar 32000 second.aac',
    ].join(' '),
  );
  const flac = await readFile(file('tone.flac'));

  await t.test(
    "the frame count leaves out each encoder's padding",
    async () => {
      for (const name of ['tone.flac', 'tone.mp3', 'tone.m4a', 'tone.ogg']) {
        assert.equal((await analyse(name)).frameCount, FRAMES, name);
      }
    },
  );

  await t.test(
    'loudness counts every channel, at any sample rate',
    async () => {
      const expected = {
        'tone.flac': -23,
        'stereo.flac': -20,
        'opposed.flac': -20,
        'surround.flac': -19.2,
        'high.wav': -23,
      };
      for (const [name, lufs] of Object.entries(expected)) {
        assertNear((await analyse(name)).lufs, lufs, 0.11);
      }
    },
  );

  await t.test(
    'silence and a blip have a length, but no loudness or features',
    async () => {
      for (const [name, frames] of [
        ['silent.flac', FRAMES],
        ['blip.wav', 2205],
      ]) {
        const { frameCount, lufs, features, bpm } = await analyse(name);
        assert.deepEqual(
          [frameCount, lufs, features, bpm],
          [frames, null, null, null],
        );
      }
    },
  );

  await t.test('a cut-off file is measured as far as it goes', async () => {
    const heard = await analyseBytes(
      'cut.flac',
      flac.subarray(0, flac.length * 0.7),
    );
    assertNear(heard.lufs, -23, 0.11);
    assertNear(heard.frameCount, FRAMES * 0.65, FRAMES * 0.1);
  });

  await t.test(
    'a file whose rate changes part-way has no one frame count',
    async () => {
      const parts = await Promise.all(
        ['first.aac', 'second.aac'].map(name => readFile(file(name))),
      );
      const heard = await analyseBytes('both.aac', Buffer.concat(parts));
      assertNear(heard.lufs, -23, 0.3);
      assert.equal(heard.frameCount, null);
    },
  );

  await t.test('a name is only a name', async () => {
    const heard = await analyseBytes(`-y concat:it's "%d" $(x)\n.flac`, flac);
    assert.equal(heard.frameCount, FRAMES);
  });

  await t.test(
    'what holds no sound fails, a playlist in disguise included',
    async () => {
      const contents = [
        '',
        'not music',
        flac.subarray(0, 60),
        'ffconcat version 1.0\nfile tone.flac\n',
        '#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\ntone.mp3\n#EXT-X-ENDLIST\n',
      ];
      for (const content of contents) {
        await assert.rejects(analyseBytes('fake.mp3', content), FfmpegFailure);
      }
    },
  );

  await t.test('a hung ffmpeg is given up', async () => {
    const { command } = await writeHangingFfmpeg(folder);
    await assert.rejects(
      analyseFile(command, file('tone.flac'), { stallMs: 50 }),
      { hung: true },
    );
  });

  await t.test(
    'a damaged MP4 index gives a count, never an error',
    async () => {
      const sound = await readFile(file('tone.m4a'));
      const inIndex = fc.integer({
        min: sound.indexOf('moov') - 4,
        max: sound.length - 1,
      });
      await fc.assert(
        fc.asyncProperty(
          fc.array(fc.tuple(inIndex, fc.nat(255))),
          async changes => {
            const damaged = Buffer.from(sound);
            changes.forEach(([at, value]) => (damaged[at] = value));
            await writeFile(file('damaged.m4a'), damaged);
            const count = await withoutMp4Padding(file('damaged.m4a'), PADDED);
            assert.ok(Number.isSafeInteger(count) && count > 0);
          },
        ),
        { seed: 7, numRuns: 150 },
      );
    },
  );
});

test("Apple's gapless note gives an MP4's true length", async t => {
  const file = path.join(await temporaryFolder(t), 'bought.m4a');
  const note = box(
    '----',
    box('mean', '\0\0\0\0com.apple.iTunes'),
    box('name', '\0\0\0\0iTunSMPB'),
    box(
      'data',
      '\0\0\0\x01\0\0\0\0 00000000 00000840 0000011D 00000000000186A3 00000000',
    ),
  );
  const index = box(
    'moov',
    box('udta', box('meta', '\0\0\0\0', box('ilst', note))),
  );
  await writeFile(file, Buffer.concat([box('ftyp', 'M4A '), index]));
  assert.equal(await withoutMp4Padding(file, PADDED), FRAMES);
});
