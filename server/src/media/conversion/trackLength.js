import { SOUND_ONLY, seekTo, seeksExactly } from './ffmpegOptions.js';
import { readPacketList } from './packetList.js';

const ENDING_SECONDS = 3;
// A longer file is measured from a seek even where that can be a few milliseconds out.
const FULL_DECODE_MAX_MS = 15 * 60_000;

async function decodeEnding(converter, file, second, demand) {
  const counted = second === 0 ? ['-af', 'asetpts=N'] : [];
  const output = [...SOUND_ONLY, ...counted, '-f', 'framecrc', 'pipe:1'];
  const { bytes } = await converter.run(
    { file, input: seekTo(second), output },
    demand,
  );
  const { sampleRate, packets } = readPacketList(bytes.toString());
  if (packets.length === 0 && second > 0) {
    // The file is shorter than it claims.
    return decodeEnding(converter, file, 0, demand);
  }
  const { start = 0, length = 0 } = packets.at(-1) ?? {};
  return { sampleRate, frames: second * sampleRate + start + length };
}

async function measure(converter, track, demand) {
  const maySeek = seeksExactly(track) || track.durationMs > FULL_DECODE_MAX_MS;
  const ending = Math.floor(track.durationMs / 1000) - ENDING_SECONDS;
  const second = maySeek ? Math.max(0, ending) : 0;
  const decoded = await decodeEnding(converter, track.file, second, demand);
  const frames =
    track.container === 'mp4'
      ? await converter.countMp4Frames(track, decoded)
      : decoded.frames;
  return frames / decoded.sampleRate;
}

/**
 * A track's true length in seconds, exact to the frame and without the encoder's
 * padding. The first answer is kept, since the size of an MP3 stream follows from it.
 */
export async function trueSeconds(converter, track, demand) {
  const text = await converter.bytesOf(track, 'seconds', demand, async job =>
    Buffer.from(
      String(track.analysedSeconds ?? (await measure(converter, track, job))),
    ),
  );
  return Number(text) || 0;
}
