import { seekTo } from '../../ffmpeg/trimToExcerpt.js';
import { exactSource } from './exactSource.js';
import { SOUND_ONLY } from './ffmpegOptions.js';
import { readPacketList } from './packetList.js';

const ENDING_SECONDS = 3;
// A longer file is measured from a seek even where that can be a few milliseconds out.
const FULL_DECODE_MAX_SECONDS = 15 * 60;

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

async function measureFile(converter, track, demand) {
  const { file, canSeek } = await exactSource(converter, track, 0, demand);
  const statedSeconds = track.startSecond + track.durationMs / 1000;
  const maySeek = canSeek || statedSeconds > FULL_DECODE_MAX_SECONDS;
  const ending = Math.floor(statedSeconds) - ENDING_SECONDS;
  const second = maySeek ? Math.max(0, ending) : 0;
  const decoded = await decodeEnding(converter, file, second, demand);
  const frames =
    track.container === 'mp4'
      ? await converter.countMp4Frames(track, decoded)
      : decoded.frames;
  return frames / decoded.sampleRate;
}

/**
 * The second of its file at which a track ends, exact to the frame and without the encoder's
 * padding. The first answer is kept, since the size of an MP3 stream follows from it.
 */
export async function endInFile(converter, track, demand) {
  const { startSecond, endSecond, analysedSeconds } = track;
  if (endSecond) {
    return endSecond;
  }
  const text = await converter.bytesOf(track, 'seconds', demand, async job => {
    const second = analysedSeconds
      ? startSecond + analysedSeconds
      : await measureFile(converter, track, job);
    return Buffer.from(String(second));
  });
  return Number(text) || 0;
}
