import { MIX_SAMPLE_RATE } from '../../../../protocol/segments.js';
import { findOuterTags } from '../../files/outerTags.js';

const AAC_LOW_COMPLEXITY = 'mp4a.40.2';
const MP3_SYNC_BYTE = 0xff;
// A file that starts anywhere else was trimmed, or recorded in mid-stream.
const ENCODER_DELAY_FRAMES = {
  mp3: [0, 1105],
  aac: [0, 1024, 2048, 2112],
  opus: [312, 356, 3840],
  vorbis: [0, 128],
  flac: [0],
};

const HAS_PLAIN_HEADER = {
  // Behind padding or junk, ffmpeg overlooks the header that states the delay.
  async mp3({ read }) {
    const { start } = await findOuterTags(read, 0);
    return (await read(start, 1))[0] === MP3_SYNC_BYTE;
  },
  // HE-AAC may state half of its channels, and Apple's note can be left over from another encode.
  async aac({ decoderConfig, input, delayFrames }) {
    const note = (await input.getMetadataTags()).raw?.iTunSMPB;
    return (
      decoderConfig.codec === AAC_LOW_COMPLEXITY &&
      (!note || parseInt(note.trim().split(' ')[1], 16) === delayFrames)
    );
  },
};

/**
 * Whether the `cutter` and ffmpeg count a file's sound from the same frame, so that their
 * cuts meet without a jump. `read(position, length)` gives the file's bytes.
 */
export async function isPlainFile(cutter, read) {
  const { codec, decoderConfig, startSecond } = cutter;
  const delayFrames = Math.round(-startSecond * decoderConfig.sampleRate);
  return (
    decoderConfig.numberOfChannels <= 2 &&
    decoderConfig.sampleRate >= MIX_SAMPLE_RATE &&
    ENCODER_DELAY_FRAMES[codec].includes(delayFrames) &&
    (HAS_PLAIN_HEADER[codec]?.({ ...cutter, delayFrames, read }) ?? true)
  );
}
