import { readSegment } from '../../../../../protocol/segments.js';
import { FRAMES_PER_SECOND } from '../units.js';
import { resample } from './resample.js';

// Decoders drop up to this many frames of their own at the start of a stream.
const DECODER_PRIMING_MAX_FRAMES = 4224;

export const WHOLE_FILE_RATES = { min: 8000, max: 48_000 };

// Decoding resamples to the context's rate, so each rate needs its own context.
const decode = (bytes, sampleRate) =>
  new OfflineAudioContext({ length: 1, sampleRate }).decodeAudioData(bytes);

/** Decoded sound, read at the mix rate. Its frame 0 lies at `origin` of `channels`. */
function createPiece({ channels, sampleRate, origin, frameCount, isLast }) {
  return {
    channelCount: channels.length,
    sizeBytes: channels.length * channels[0].byteLength,
    frameCount: Math.round((frameCount * FRAMES_PER_SECOND) / sampleRate),
    isLast,
    copyTo(output, channel, fromFrame) {
      const samples = channels[channel] ?? channels[0];
      resample({ samples, sampleRate, origin }, fromFrame, output);
    },
  };
}

const channelsOf = (buffer, from, to) =>
  Array.from({ length: buffer.numberOfChannels }, (_, channel) =>
    buffer.getChannelData(channel).subarray(from, to),
  );

export async function decodeSegment(bytes, { fromSecond }) {
  const { audio, leadFrames, tailFrames, ...segment } = readSegment(bytes);
  if (segment.frameCount === 0) {
    const channels = [new Float32Array(1)];
    return createPiece({ ...segment, channels, origin: 0 });
  }
  const buffer = await decode(audio, segment.sampleRate);
  // Browsers differ in what they drop at the start, so count from the end.
  const end = buffer.length - tailFrames;
  const origin = end - segment.frameCount;
  if (Math.abs(leadFrames - origin) > DECODER_PRIMING_MAX_FRAMES) {
    throw new Error('The browser decoded only a part of the segment');
  }
  // The margins feed the resampler, except where they are the encoder's padding.
  const from = fromSecond === 0 ? Math.max(0, origin) : 0;
  return createPiece({
    ...segment,
    channels: channelsOf(buffer, from, segment.isLast ? end : buffer.length),
    origin: Math.max(0, origin - from),
  });
}

/** The file's own rate where that is sure, since the browser's resampling clicks at a join. */
export function rateToDecodeAt(codec, sampleRate) {
  // HE-AAC may state half of its true rate.
  const min = codec === 'aac' ? FRAMES_PER_SECOND : WHOLE_FILE_RATES.min;
  return sampleRate >= min && sampleRate <= WHOLE_FILE_RATES.max
    ? sampleRate
    : FRAMES_PER_SECOND;
}
