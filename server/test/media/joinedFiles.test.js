import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { hearSegments, hearStream } from './hearTrack.js';
import { startMediaServer } from './mediaServer.js';
import { SAMPLE_RATE, encode, pitchAt, signal, sine } from './testSignals.js';

const PART_SECONDS = 3;
const BARE = '-write_xing 0 -id3v2_version 0';
/** ffmpeg's options for each part of a file. */
const FILES = {
  'resampled.ogg': ['-ac 1', '-ar 22050 -ac 2'],
  'mixed.ogg': ['-c:a libvorbis', '-c:a libopus'],
  'chained.opus': ['-ac 1', '-ac 1'],
  'lossless.oga': ['-c:a flac', '-c:a flac'],
  'widened.mp3': [`-ar 22050 -b:a 32k ${BARE}`, `-ac 2 -b:a 128k ${BARE}`],
  'radio.aac': ['-ar 22050', '-ac 2'],
  // Its mono part lies between the places that a scan looks at.
  'interlude.mp3': [2, 1, 2, 2, 2].map(
    count => `-ac ${count} -b:a 96k ${BARE}`,
  ),
};
const pitchOf = index => 300 + 100 * index;

async function writeJoined(folder, [name, parts]) {
  const file = path.join(folder, name);
  const encoded = [];
  for (const [index, options] of parts.entries()) {
    await encode(
      folder,
      signal(PART_SECONDS, sine(pitchOf(index), 0.4)),
      `${options} ${name}`,
    );
    encoded.push(await readFile(file));
  }
  await writeFile(file, Buffer.concat(encoded));
}

describe('a file of several recordings end to end', needsFfmpeg, () => {
  let media;
  before(async () => {
    media = await startMediaServer(folder =>
      Promise.all(Object.entries(FILES).map(file => writeJoined(folder, file))),
    );
  });
  after(() => media.close());

  for (const [name, parts] of Object.entries(FILES)) {
    it(`has its whole length, and plays every part in its place: ${name}`, async () => {
      const { id, durationMs } = (
        await media.member.get(media.pathOf(name, '').slice(0, -1))
      ).body;
      const isWhole = seconds =>
        Math.abs(seconds / parts.length - PART_SECONDS) < 0.1;
      assert.ok(isWhole(durationMs / 1000), `${durationMs} ms`);
      for (const sound of [
        await hearStream(media.member, id, 'format=mp3'),
        await hearSegments(media.member, id),
      ]) {
        assert.ok(
          isWhole(sound.length / SAMPLE_RATE),
          `${sound.length} frames`,
        );
        assert.deepEqual(
          parts.map(
            (_, index) =>
              10 *
              Math.round(pitchAt(sound, (index + 1) * PART_SECONDS - 0.4) / 10),
          ),
          parts.map((_, index) => pitchOf(index)),
        );
      }
    });
  }
});
