import compact from 'lodash/compact.js';
import { MIX_SAMPLE_RATE } from '../../../../protocol/segments.js';
import { ALWAYS_STEREO } from '../../ffmpeg/filters.js';
import { decodeFrames } from './decodeFrames.js';
import { BARE_MP3_MUXER, asMp3 } from './ffmpegOptions.js';
import {
  SAMPLES_PER_FRAME,
  bytesOfFrames,
  framesForSamples,
  infoFrame,
} from './mp3Frames.js';
import { endInFile } from './trackLength.js';

// Padding repeats every 49 frames, so every full chunk has the same size.
const CHUNK_FRAMES = 49 * 8;
// Frames overlap their neighbours, so a chunk is encoded with some to spare on each side.
const SPARE_FRAMES = 3;

const sampleAt = second => Math.round(second * MIX_SAMPLE_RATE);

function chunkLayout(index, frameCount, kbps) {
  const first = index * CHUNK_FRAMES;
  const spare = Math.min(first, SPARE_FRAMES);
  const count = Math.min(CHUNK_FRAMES, frameCount - first);
  return {
    from: (first - spare) * SAMPLES_PER_FRAME,
    to: (first + count + SPARE_FRAMES) * SAMPLES_PER_FRAME,
    startByte: bytesOfFrames(spare, kbps),
    size: bytesOfFrames(spare + count, kbps) - bytesOfFrames(spare, kbps),
  };
}

async function encodeChunk(converter, track, layout, { kbps, gainDb }, demand) {
  const origin = sampleAt(track.startSecond);
  const [from, to] = [origin + layout.from, origin + layout.to];
  const { bytes } = await decodeFrames(converter, track, demand, {
    from,
    to,
    filters: compact([
      ALWAYS_STEREO,
      gainDb && `volume=${gainDb}dB`,
      `apad=whole_len=${to - from}`,
    ]),
    output: [
      // With no bit reservoir, no frame depends on the bytes of another.
      ...[...asMp3(kbps), '-reservoir', '0'],
      ...['-f', 'tee', `[f=${BARE_MP3_MUXER}]pipe:1`],
    ],
  });
  return Buffer.concat([bytes.subarray(layout.startByte)], layout.size);
}

/**
 * A track as one constant-bit-rate MP3 that is never made whole. Its size and
 * the place of every frame follow from the track's length, so any byte range can
 * be encoded when it is asked for. Gives `{ size, chunks(start, end) }`.
 */
export async function openMp3Stream(converter, track, conversion, demand) {
  const { kbps, gainDb, fromSecond = 0 } = conversion;
  const endSecond = await endInFile(converter, track, demand);
  const part = {
    ...track,
    startSecond: Math.min(track.startSecond + fromSecond, endSecond),
  };
  const samples = sampleAt(endSecond) - sampleAt(part.startSecond);
  const frameCount = framesForSamples(samples);
  const layoutOf = index => chunkLayout(index, frameCount, kbps);
  const chunkBytes = bytesOfFrames(CHUNK_FRAMES, kbps);
  const lastIndex = Math.ceil(frameCount / CHUNK_FRAMES) - 1;
  const audioBytes = lastIndex * chunkBytes + layoutOf(lastIndex).size;
  const header = infoFrame({ samples, audioBytes, kbps });

  async function* chunks(start, end) {
    const firstIndex = Math.floor((start - header.length) / chunkBytes);
    let pendingHeader = header.subarray(start, end);
    for (let index = Math.max(0, firstIndex); ; index++) {
      const offset = header.length + index * chunkBytes;
      if (offset >= end) {
        return yield pendingHeader;
      }
      const recipe = compact([
        `from${fromSecond}.part${index}`,
        gainDb && `${gainDb}dB`,
        kbps,
      ]).join('.');
      const bytes = await converter.bytesOf(track, recipe, demand, job =>
        encodeChunk(converter, part, layoutOf(index), conversion, job),
      );
      // The header waits for the first chunk, so that a failure is still an error reply.
      const wanted = bytes.subarray(Math.max(0, start - offset), end - offset);
      yield Buffer.concat([pendingHeader, wanted]);
      pendingHeader = Buffer.alloc(0);
    }
  }
  return { size: header.length + audioBytes, chunks };
}
