import { bestLyrics, parseCues, parseLyrics } from './parseLyrics.js';

// ID3v2.4 frames, section 4.9: stamps count milliseconds, or else MPEG frames.
const STAMPS_IN_FRAMES = 1;
const MPEG_FRAME_SAMPLES = 1152;

function linesOf(value, sampleRate, decode) {
  if (value?.syncText) {
    const unitMs =
      value.timeStampFormat === STAMPS_IN_FRAMES
        ? (1000 * MPEG_FRAME_SAMPLES) / sampleRate
        : 1;
    const texts = decode(value.syncText.map(({ text }) => text));
    return parseCues(
      value.syncText.map(({ timestamp }, at) => ({
        text: texts[at],
        timeMs: Math.round(timestamp * unitMs),
      })),
    );
  }
  const text = value?.text ?? value;
  return typeof text === 'string' ? parseLyrics(...decode([text])) : [];
}

/** The best lyrics among a file's `knownTags`. `decode` is given the raw texts of each version. */
export const lyricsInTags = (
  tags,
  sampleRate = 44_100,
  decode = texts => texts,
) =>
  bestLyrics(
    tags
      .filter(({ field }) => field === 'lyrics')
      .map(({ value }) => linesOf(value, sampleRate, decode)),
  );
