import { bestLyrics, parseCues, parseLyrics } from './parseLyrics.js';

// ID3v2.4 frames, section 4.9: stamps count milliseconds, or else MPEG frames.
const STAMPS_IN_FRAMES = 1;
const MPEG_FRAME_SAMPLES = 1152;

function linesOf(value, sampleRate) {
  if (value?.syncText) {
    const unitMs =
      value.timeStampFormat === STAMPS_IN_FRAMES
        ? (1000 * MPEG_FRAME_SAMPLES) / sampleRate
        : 1;
    return parseCues(
      value.syncText.map(({ text, timestamp }) => ({
        text,
        timeMs: Math.round(timestamp * unitMs),
      })),
    );
  }
  const text = value?.text ?? value;
  return typeof text === 'string' ? parseLyrics(text) : [];
}

/** The best lyrics among a file's `knownTags`. */
export const lyricsInTags = (tags, sampleRate = 44_100) =>
  bestLyrics(
    tags
      .filter(({ field }) => field === 'lyrics')
      .map(({ value }) => linesOf(value, sampleRate)),
  );
