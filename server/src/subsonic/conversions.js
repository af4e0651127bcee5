import {
  conversionFor,
  extensionOf,
  fileKbps,
  lossyKbps,
} from '../../../protocol/media.js';
import { MP3_KBPS } from '../media/conversion/mp3Frames.js';

const isInFormat = (track, format) =>
  !format || [track.codec, extensionOf(track)].includes(format);

function kbpsWithin(track, maxKbps) {
  const most = Math.min(maxKbps, lossyKbps(track));
  return MP3_KBPS.findLast(kbps => kbps <= most) ?? MP3_KBPS[0];
}

/**
 * The conversion for what an app asks, or null for the file itself. MP3 stands in for any format that
 * is not made here: it starts at once, from any second, and every app plays it.
 */
export function chooseConversion(track, { format, maxKbps, fromSecond }) {
  const fits = !fromSecond && (track.bitRate ?? fileKbps(track)) <= maxKbps;
  if (
    format === 'raw' ||
    (fits && !track.isExcerpt && isInFormat(track, format))
  ) {
    return conversionFor(track, {});
  }
  if (fits && track.lossless && (!format || format === 'flac')) {
    return conversionFor(track, { format: 'flac' });
  }
  return { format: 'mp3', kbps: kbpsWithin(track, maxKbps), fromSecond };
}
