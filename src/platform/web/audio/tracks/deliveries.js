import memoize from 'lodash/memoize.js';
import { conversionFor, fileKbps } from '../../../../../protocol/media.js';
import { readSegmentHeader } from '../../../../../protocol/segments.js';
import { WHOLE_FILE_RATES, decodeSegment, decodeWholeFile } from './pieces.js';

// Segments start short, so that sound comes at once, and double from there.
const STREAMED_SECONDS = { first: 2, longest: 10 };
// Stored downloads depend on all three of these.
const STORED_SECONDS = 20;
const STORED_EXTENSION = 'segment';
const CONVERTED_EXTENSION = 'converted';
// Decoded, this much sound takes about 250 MB.
const WHOLE_FILE_MAX_MS = 12 * 60_000;
// Denser than 24-bit stereo means surround sound, or 64-bit samples that no browser decodes.
const WHOLE_FILE_MAX_KBPS = 2400;

const PACKET_TYPES = {
  mp3: 'audio/mpeg',
  aac: 'audio/aac',
  opus: 'audio/ogg; codecs=opus',
  vorbis: 'audio/ogg; codecs=vorbis',
};
const FILE_TYPES = {
  'mp3 in mp3': PACKET_TYPES.mp3,
  'aac in mp4': 'audio/mp4; codecs=mp4a.40.2',
  'opus in ogg': PACKET_TYPES.opus,
  'vorbis in ogg': PACKET_TYPES.vorbis,
  'flac in flac': 'audio/flac',
  'pcm in wav': 'audio/wav',
};
const decodes = memoize((type = '') => new Audio().canPlayType(type) !== '');
const decodesPackets = codec => decodes(PACKET_TYPES[codec]);
const decodesFile = track =>
  decodes(FILE_TYPES[`${track.codec} in ${track.container}`]) &&
  track.sampleRate <= WHOLE_FILE_RATES.max &&
  fileKbps(track) <= WHOLE_FILE_MAX_KBPS;

const segmentPath = ({ fromSecond, toSecond }) =>
  `/segments/${fromSecond}-${toSecond}`;

const storedSpan = index => ({
  index,
  fromSecond: index * STORED_SECONDS,
  toSecond: (index + 1) * STORED_SECONDS,
});

/** What to store so that this browser can play a track offline. */
export function downloadParts(track, { quality, serverConverts }) {
  if (!serverConverts) {
    return [{ subPath: '/stream', query: {}, extension: track.container }];
  }
  const isConverted = conversionFor(track, { quality }) !== null;
  if (
    track.durationMs <= WHOLE_FILE_MAX_MS &&
    (isConverted || decodesFile(track))
  ) {
    const query = { quality, purpose: 'download' };
    const extension = isConverted ? CONVERTED_EXTENSION : track.container;
    return [{ subPath: '/stream', query, extension }];
  }
  // A stated duration can fall a little short of the sound.
  const length = Math.ceil((track.durationMs / 1000 + 1) / STORED_SECONDS);
  const packets = decodesPackets(track.codec);
  return Array.from({ length }, (_, index) => ({
    subPath: segmentPath(storedSpan(index)),
    query: { quality, packets, purpose: 'download' },
    extension: STORED_EXTENSION,
  }));
}

const readStored = async (files, name) =>
  (await files.read(name)).arrayBuffer();

function streamedSegments({ format }, { fetchAudio }) {
  let packets = decodesPackets(format.codec);
  return {
    spanAt(second, before) {
      const { first, longest } = STREAMED_SECONDS;
      const seconds = before ? Math.min(longest, before.seconds * 2) : first;
      // Ending on the same marks lets every listener share the server's cache.
      const nextMark = (Math.floor(second / longest) + 1) * longest;
      const toSecond = Math.min(second + seconds, nextMark);
      return { fromSecond: second, toSecond, seconds, packets };
    },
    fetch(source, span, { purpose, signal }) {
      const query = { quality: source.quality, packets: span.packets, purpose };
      return fetchAudio(source.url(segmentPath(span), query), { signal });
    },
    endsTrack: bytes => readSegmentHeader(bytes).isLast,
    decode: decodeSegment,
    // ffmpeg gets through damage and rare profiles that stop a browser's decoder.
    findOtherWay(failedSpan) {
      packets = false;
      return failedSpan.packets;
    },
  };
}

function storedSegments({ localFiles }, { files }) {
  const last = { ...storedSpan(localFiles.length - 1), toSecond: Infinity };
  return {
    spanAt: second =>
      second < last.fromSecond
        ? storedSpan(Math.floor(second / STORED_SECONDS))
        : { ...last },
    fetch: (source, { index }) => readStored(files, localFiles[index]),
    async decode(bytes, span) {
      const piece = await decodeSegment(bytes, span);
      return { ...piece, isLast: piece.isLast || span.index === last.index };
    },
  };
}

const wholeFile = ({ format, localFiles }, { fetchAudio, files }) => ({
  spanAt: () => ({ fromSecond: 0, toSecond: Infinity }),
  fetch: (source, span, { signal }) =>
    localFiles
      ? readStored(files, localFiles[0])
      : fetchAudio(source.url('/stream', {}), { signal }),
  decode: bytes =>
    decodeWholeFile(
      bytes,
      localFiles?.[0].endsWith(CONVERTED_EXTENSION) ? {} : format,
    ),
});

const comesInSegments = ({ localFiles, serverConverts }) =>
  localFiles ? localFiles[0].endsWith(STORED_EXTENSION) : serverConverts;

/** False for a whole file that is too long to hold in memory, decoded. */
export const canBeDecoded = ({ source, durationMs }) =>
  comesInSegments(source) || durationMs <= WHOLE_FILE_MAX_MS;

/**
 * How a track's sound reaches this browser: the span of seconds to ask for
 * (`spanAt`), how to `fetch` it and how to `decode` it.
 */
export function chooseDelivery(source, platform) {
  if (!comesInSegments(source)) {
    return wholeFile(source, platform);
  }
  return source.localFiles
    ? storedSegments(source, platform)
    : streamedSegments(source, platform);
}
