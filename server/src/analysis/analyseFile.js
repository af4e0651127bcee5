import { withoutMp4Padding } from '../ffmpeg/mp4Padding.js';
import { decode } from './decode.js';
import { createSoundAnalyser } from './soundAnalyser.js';

/** Everything that Woodnote measures of one file, from one pass of ffmpeg. */
export async function analyseFile(ffmpegPath, file, options) {
  const analyser = createSoundAnalyser();
  const { lufs, isMp4, ...decoded } = await decode(ffmpegPath, file, {
    ...options,
    onOutput: analyser.add,
  });
  const { features, ...music } = analyser.finish();
  return {
    ...music,
    lufs,
    frameCount:
      isMp4 && decoded.frames
        ? await withoutMp4Padding(file, decoded)
        : decoded.frames,
    frameRate: decoded.sampleRate,
    features:
      features && lufs !== null ? { ...features, loudness: lufs } : null,
  };
}
