import { MIX_SAMPLE_RATE } from '../../../../protocol/segments.js';

// ISO/IEC 11172-3, layer III, at 44.1 kHz in stereo.
export const SAMPLES_PER_FRAME = 1152;
// A frame's header names its bit rate by its place here, counted from 1.
export const MP3_KBPS = [
  32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const ENCODER_DELAY = 576;
const DECODER_DELAY = 529;

// Where the "Info" tag and its LAME extension keep each field.
const TAG = { name: 36, flags: 40, frames: 44, bytes: 48 };
const LAME = { version: 0, delayAndPadding: 21, bytes: 28, end: 36 };
// A seek table is exact only to 1/256 of a track, yet ExoPlayer prefers it to the bit rate.
const ALL_FIELDS_BUT_SEEK_TABLE = 0x0b;
// ffmpeg reads the extension right after those fields, ExoPlayer where a table would put it.
const LAME_OFFSETS = [56, 156];

const frameBytesTimesRate = kbps => (SAMPLES_PER_FRAME / 8) * kbps * 1000;

/** How many bytes LAME's first `frameCount` frames take. It pads all but the first as soon as it falls behind. */
export function bytesOfFrames(frameCount, kbps) {
  const unpadded = Math.floor(frameBytesTimesRate(kbps) / MIX_SAMPLE_RATE);
  const rest = ((frameCount - 1) * frameBytesTimesRate(kbps)) / MIX_SAMPLE_RATE;
  return frameCount === 0 ? 0 : unpadded + Math.ceil(rest);
}

export const framesForSamples = samples =>
  Math.ceil((ENCODER_DELAY + DECODER_DELAY + samples) / SAMPLES_PER_FRAME);

/** The silent first frame that tells players the length, and what to trim for a gapless join. */
export function infoFrame({ samples, audioBytes, kbps }) {
  const frame = Buffer.alloc(bytesOfFrames(1, kbps));
  const frameCount = framesForSamples(samples);
  const padding = frameCount * SAMPLES_PER_FRAME - ENCODER_DELAY - samples;
  const size = frame.length + audioBytes;

  frame.set([0xff, 0xfb, (MP3_KBPS.indexOf(kbps) + 1) << 4, 0x44]);
  frame.write('Info', TAG.name);
  frame.writeUInt32BE(ALL_FIELDS_BUT_SEEK_TABLE, TAG.flags);
  frame.writeUInt32BE(frameCount, TAG.frames);
  frame.writeUInt32BE(size, TAG.bytes);
  // Below 64 kbit/s, a frame has room only for the first.
  for (const offset of LAME_OFFSETS.filter(
    at => at + LAME.end <= frame.length,
  )) {
    const lame = frame.subarray(offset);
    lame.write('LAME3.100', LAME.version);
    lame.writeUIntBE((ENCODER_DELAY << 12) | padding, LAME.delayAndPadding, 3);
    lame.writeUInt32BE(size, LAME.bytes);
  }
  return frame;
}
