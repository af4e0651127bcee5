import { groupBy } from '../groupBy.js';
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

// music-metadata cuts the text of a custom ID3v2.3 frame at every slash.
const isPiece = ({ type, value }) =>
  type === 'ID3v2.3' && typeof value === 'string';

/** The best lyrics among a file's `knownTags`. */
export function lyricsInTags(tags, sampleRate = 44_100) {
  const lyrics = tags.filter(({ field }) => field === 'lyrics');
  const versions = [...groupBy(lyrics, ({ rank }) => rank).values()].flatMap(
    alike => {
      const values = alike.map(({ value }) => value);
      return alike.every(isPiece) ? values.join(' / ') : values;
    },
  );
  return bestLyrics(versions.map(value => linesOf(value, sampleRate)));
}
