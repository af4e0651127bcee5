import { withoutMp4Padding } from '../ffmpeg/mp4Padding.js';
import { decode } from './decode.js';
import { describeSound } from './describeSound.js';
import { createSoundCollector } from './soundCollector.js';

/** Everything that Woodnote measures of a file, or of its `options.excerpt`, from one pass of ffmpeg. */
export async function analyseFile(
  ffmpegPath,
  file,
  { describe = describeSound, ...options } = {},
) {
  const collector = createSoundCollector();
  const { lufs, peakDb, isMp4, ...decoded } = await decode(ffmpegPath, file, {
    ...options,
    onOutput: collector.add,
  });
  const { features, ...music } = await describe(collector.finish());
  const skipped = Math.round(
    (options.excerpt?.startSecond ?? 0) * decoded.sampleRate,
  );
  const reached = { ...decoded, frames: skipped + decoded.frames };
  return {
    ...music,
    lufs,
    peakDb,
    frameCount:
      isMp4 && decoded.frames
        ? (await withoutMp4Padding(file, reached)) - skipped
        : decoded.frames,
    frameRate: decoded.sampleRate,
    features:
      features && lufs !== null ? { ...features, loudness: lufs } : null,
  };
}
