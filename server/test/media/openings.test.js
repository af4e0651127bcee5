import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { readSegment } from '../../../protocol/segments.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { writeFailingFfmpeg } from './faultyFfmpeg.js';
import { hearSegments } from './hearTrack.js';
import { startMediaServer } from './mediaServer.js';
import { encode, lagAt, signal, sweep, worstError } from './testSignals.js';
import { trackIdsByPath } from './trackIds.js';

const SOUND = signal(3, sweep);
const CODEC_BLUR_FRAMES = 2;
const PLAIN = ['a.flac', 'a.mp3', 'a.m4a', 'a.opus', 'a.ogg'];
const ODD = ['padded.mp3', 'trimmed.opus', 'late.opus'];

async function writeMusic(cwd) {
  await encode(
    cwd,
    SOUND,
    `${PLAIN.join(' ')} padded.mp3 -output_ts_offset 100 late.opus`,
  );
  const trim = '-v error -ss 0.1 -i a.opus -c copy -metadata:s title=Trimmed';
  execFileSync('ffmpeg', [...trim.split(' '), 'trimmed.opus'], { cwd });
  const padded = path.join(cwd, 'padded.mp3');
  const mp3 = await readFile(padded);
  const soundAt = mp3.indexOf(0xff);
  await writeFile(padded, [
    mp3.subarray(0, soundAt),
    Buffer.alloc(3000),
    mp3.subarray(soundAt),
  ]);
}

describe("a track's first segment", needsFfmpeg, () => {
  let media;
  before(async () => {
    media = await startMediaServer(writeMusic);
  });
  after(() => media.close());

  const hear = async name =>
    hearSegments(media.member, (await trackIdsByPath(media.server.db))[name]);

  test('needs no ffmpeg in the common formats', async t => {
    const FFMPEG_PATH = await writeFailingFfmpeg(media.scratch);
    await media.server.restart({ FFMPEG_PATH });
    t.after(() => media.server.restart());
    for (const name of PLAIN) {
      const { status, body } = await media.get(name, 'segments/0-2');
      assert.equal(status, 200, name);
      const segment = readSegment(new Uint8Array(body).buffer);
      assert.equal(segment.frameCount, 2 * segment.sampleRate, name);
    }
  });

  test('meets the next to the sample in a lossless file', async () => {
    assert.ok(worstError(await hear('a.flac'), SOUND) < 1e-6);
  });

  for (const name of ['a.mp3', 'a.m4a', 'a.opus', 'a.ogg', ...ODD]) {
    test(`meets the next without a jump in ${name}`, async () => {
      const heard = await hear(name);
      const jump = lagAt(heard, SOUND, 1.2) - lagAt(heard, SOUND, 2.25);
      assert.ok(Math.abs(jump) <= CODEC_BLUR_FRAMES, `${jump} frames`);
    });
  }
});
