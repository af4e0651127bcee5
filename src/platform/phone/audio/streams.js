import { conversionFor, streamExtension } from '../../../../protocol/media.js';

/** The codecs that each system plays, by container. */
const PLAYABLE = {
  ios: {
    mp3: ['mp3'],
    mp4: ['aac', 'alac'],
    adts: ['aac'],
    flac: ['flac'],
    wav: ['pcm'],
    aiff: ['pcm'],
  },
  android: {
    mp3: ['mp3'],
    mp4: ['aac', 'flac', 'opus'],
    adts: ['aac'],
    flac: ['flac'],
    wav: ['pcm'],
    ogg: ['vorbis', 'opus', 'flac'],
  },
};
const LOSSLESS_FORMAT = { ios: 'alac', android: 'flac' };
/** A lossless conversion is made whole before its first byte, which is too long a wait beyond this. */
const LONGEST_OPTIONAL_CONVERSION_MS = 20 * 60_000;

const formatToPlay = (os, { container, codec }) =>
  PLAYABLE[os][container]?.includes(codec) ? undefined : LOSSLESS_FORMAT[os];

// iOS misses by seconds when it seeks in streamed FLAC. Both systems miss in
// variable-bit-rate MP3, which is heard when the second player takes over.
function formatToSeek(os, track, withOverlaps) {
  if (track.container === 'mp3') {
    return withOverlaps ? 'mp3' : undefined;
  }
  const isWorthWaiting = track.durationMs <= LONGEST_OPTIONAL_CONVERSION_MS;
  return os === 'ios' && track.container === 'flac' && isWorthWaiting
    ? LOSSLESS_FORMAT.ios
    : undefined;
}

/**
 * Where a player finds an item. `scanToSeek` says that an exact position is
 * found only by reading the file up to it. Asking for `aheadUrl` makes the
 * server start a conversion.
 */
export function locateAudio(
  { os, files },
  { source, durationMs },
  withOverlaps,
) {
  if (source.localFiles) {
    return {
      url: files.uri(source.localFiles[0]),
      isLocal: true,
      scanToSeek: true,
      aheadUrl: null,
    };
  }
  const track = { ...source.format, durationMs };
  const format =
    formatToPlay(os, track) ?? formatToSeek(os, track, withOverlaps);
  const query = source.serverConverts
    ? { quality: source.quality, format }
    : {};
  const isConverted = conversionFor(track, query) !== null;
  return {
    url: source.url('/stream', query),
    isLocal: false,
    scanToSeek: !isConverted && ['mp3', 'flac'].includes(track.container),
    aheadUrl: isConverted
      ? source.url('/stream', { ...query, purpose: 'ahead' })
      : null,
  };
}

/** One file: the original where this system plays it and it fits the quality. */
export function downloadParts(os, track, { quality, serverConverts }) {
  const query = serverConverts
    ? { quality, format: formatToPlay(os, track), purpose: 'download' }
    : {};
  return [
    { subPath: '/stream', query, extension: streamExtension(track, query) },
  ];
}
