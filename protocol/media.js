export const QUALITIES = ['original', 'high', 'normal'];
export const QUALITY_KBPS = { high: 256, normal: 128 };

/** What `/stream` can convert to, for a device that lacks a file's codec. */
export const STREAM_FORMATS = ['mp3', 'aac', 'alac', 'flac'];
const LOSSLESS_FORMATS = ['alac', 'flac'];
export const LOSSLESS_RATE_MAX = 96_000;
const CONVERTED_EXTENSIONS = { aac: 'm4a', alac: 'm4a' };

/** Why audio is asked for, most urgent first. The server converts in this order. */
export const PURPOSES = ['play', 'ahead', 'download'];

const LOSSY_KBPS = [128, 160, 192, 256, 320];
// A second lossy encoding needs more bits than the first to add nothing audible.
const REENCODING_HEADROOM = 1.5;
// Tags, a cover and the container make a file look denser than its sound is.
const PACKAGING_ALLOWANCE = 1.15;

const CONTAINER_EXTENSIONS = {
  mp4: 'm4a',
  adts: 'aac',
  asf: 'wma',
  matroska: 'mka',
  wavpack: 'wv',
  musepack: 'mpc',
};

export const fileKbps = ({ sizeBytes, durationMs }) =>
  (sizeBytes * 8) / Math.max(1, durationMs);

/** False where a track is only a part of its file, or where players would stop or stumble part-way through that. */
export const isPlainFile = ({ isExcerpt, isJoined }) => !isExcerpt && !isJoined;

/** True where the file is as small as `quality` asks, so that converting could only harm it. */
export const fitsQuality = (track, quality) =>
  quality === 'original' ||
  fileKbps(track) <= QUALITY_KBPS[quality] * PACKAGING_ALLOWANCE;

/** The bit rate at which a track is given a lossy encoding. */
export function lossyKbps(track, quality) {
  const ceiling = QUALITY_KBPS[quality] ?? Math.max(...LOSSY_KBPS);
  const needed = track.lossless
    ? ceiling
    : Math.min(ceiling, fileKbps(track) * REENCODING_HEADROOM);
  return LOSSY_KBPS.find(kbps => kbps >= needed);
}

/**
 * How `/stream` answers a query for a track: null for the file itself, else
 * `{ format, kbps }`. A lossless format is kept only for a lossless file that
 * fits the quality; anything else would grow several times over, so it is MP3.
 * An excerpt has no file of its own, and is sent as if FLAC were asked for.
 */
export function conversionFor(track, { quality = 'original', ...query }) {
  const format = query.format ?? (track.isExcerpt && 'flac');
  const fits = fitsQuality(track, quality);
  if (fits && !format) {
    return null;
  }
  if (fits && track.lossless && LOSSLESS_FORMATS.includes(format)) {
    return { format, kbps: null };
  }
  return {
    format: format === 'aac' ? 'aac' : 'mp3',
    kbps: lossyKbps(track, quality),
  };
}

/** FLAC is an excerpt's original, so it is neither resampled nor mixed down as other conversions are. */
export const keepsEverySample = (track, format) =>
  format === 'flac' && Boolean(track.isExcerpt) && track.codec !== 'dsd';

/** The file extension, without its dot, of a track as it is or after a `conversion`. */
export function extensionOf(track, conversion) {
  const format = conversion?.format;
  return format
    ? (CONVERTED_EXTENSIONS[format] ?? format)
    : (CONTAINER_EXTENSIONS[track.container] ?? track.container);
}

/** The file extension of what `/stream` answers. */
export const streamExtension = (track, query) =>
  extensionOf(track, conversionFor(track, query));
