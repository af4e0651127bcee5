import {
  QUALITIES,
  conversionFor,
  fitsQuality,
  isPlainFile,
  streamExtension,
} from '../../../../protocol/media.js';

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
const ROUGH_STREAMS = { ios: ['mp3', 'flac'], android: ['mp3'] };
const LOSSLESS_FORMAT = { ios: 'alac', android: 'flac' };
/** A lossless conversion is made whole before its first byte, which is too long a wait beyond this. */
const LONGEST_OPTIONAL_CONVERSION_MS = 20 * 60_000;

const formatToPlay = (os, track) =>
  isPlainFile(track) && PLAYABLE[os][track.container]?.includes(track.codec)
    ? undefined
    : LOSSLESS_FORMAT[os];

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

const trackOf = ({ source, durationMs }) => ({ ...source.format, durationMs });

/** The query for an item, converted to `format` unless it needs another to play at all. */
function requestFor(os, item, format) {
  const { quality, serverConverts } = item.source;
  const track = trackOf(item);
  const query = serverConverts
    ? { quality, format: formatToPlay(os, track) ?? format }
    : {};
  const isConverted = conversionFor(track, query) !== null;
  const aheadUrl = item.source.url('/stream', { ...query, purpose: 'ahead' });
  return { query, isConverted, aheadUrl };
}

/** Android's main player goes by an MP3's coarse seek table, even in a file. Ours has none. */
const asFile = (os, isOriginalMp3) => ({
  isLocal: true,
  scanToSeek: true,
  seeksRoughly: os === 'android' && isOriginalMp3,
  aheadUrl: null,
});

/**
 * Where a player finds an item. `scanToSeek` says that an exact position is
 * found only by reading the file up to it, and `seeksRoughly` that track-player
 * does not. Asking for `aheadUrl` makes the server start a conversion.
 */
export function locateAudio({ os, files }, item, withOverlaps) {
  const { source } = item;
  const { container } = source.format;
  if (source.localFiles) {
    const url = files.uri(source.localFiles[0]);
    return { ...asFile(os, container === 'mp3'), url };
  }
  const { query, isConverted, aheadUrl } = requestFor(
    os,
    item,
    formatToSeek(os, trackOf(item), withOverlaps),
  );
  const seeksRoughly = !isConverted && ROUGH_STREAMS[os].includes(container);
  return {
    url: source.url('/stream', query),
    query,
    isLocal: false,
    scanToSeek: seeksRoughly,
    seeksRoughly,
    aheadUrl: isConverted ? aheadUrl : null,
  };
}

/** How to fetch an item to a file, and the `audio` that the file will be. iOS seeks exactly in any file. */
export function prefetchRequest(os, item, withOverlaps) {
  const track = trackOf(item);
  const { query, isConverted, aheadUrl } = requestFor(
    os,
    item,
    os === 'ios' ? undefined : formatToSeek(os, track, withOverlaps),
  );
  return {
    url: aheadUrl,
    name: `${item.trackId}.${streamExtension(track, query)}`,
    audio: { ...asFile(os, !isConverted && track.container === 'mp3'), query },
  };
}

const servedQuality = item =>
  item.source.serverConverts && !fitsQuality(trackOf(item), item.source.quality)
    ? item.source.quality
    : 'original';

/** Higher for an item that the server sends at a better quality. */
export const qualityRank = item => -QUALITIES.indexOf(servedQuality(item));

/** About how large an item's file will be. */
export function prefetchBytes(item) {
  const track = trackOf(item);
  const kbps = conversionFor(track, { quality: servedQuality(item) })?.kbps;
  return kbps ? (kbps * track.durationMs) / 8 : track.sizeBytes;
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
