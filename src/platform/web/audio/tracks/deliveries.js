import memoize from 'lodash/memoize.js';
import {
  conversionFor,
  fileKbps,
  streamExtension,
} from '../../../../../protocol/media.js';
import {
  FIRST_SEGMENT_SECONDS,
  readSegment,
  readSegmentHeader,
} from '../../../../../protocol/segments.js';
import { WHOLE_FILE_RATES, decodeSegment } from './pieces.js';

// Segments start short, so that sound comes at once, and double from there.
const SEGMENT_SECONDS = { first: FIRST_SEGMENT_SECONDS, longest: 10 };
// Stored downloads depend on both of these.
const STORED_SECONDS = 20;
const STORED_EXTENSION = 'segment';
// A longer file is slow to fetch, and to seek in.
const WHOLE_FILE_MAX_MS = 12 * 60_000;
// Denser than 24-bit stereo means surround sound, or 64-bit samples that no browser decodes.
const WHOLE_FILE_MAX_KBPS = 2400;

const AS_MP3 = { format: 'mp3' };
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
/** A segment holds FLAC or the file's own packets, unless MP3 is asked for. */
const segmentType = ({ codec, lossless }) =>
  lossless ? FILE_TYPES['flac in flac'] : PACKET_TYPES[codec];
const segmentFormat = track => (decodes(segmentType(track)) ? {} : AS_MP3);
const decodesFile = track =>
  decodes(FILE_TYPES[`${track.codec} in ${track.container}`]) &&
  !track.isJoined &&
  track.sampleRate <= WHOLE_FILE_RATES.max &&
  fileKbps(track) <= WHOLE_FILE_MAX_KBPS;

function decodesStream(track, quality) {
  const { format } = conversionFor(track, { quality }) ?? {};
  const sent = format ? { ...track, codec: format, container: format } : track;
  return format === 'mp3' || decodesFile(sent);
}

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
  if (track.durationMs <= WHOLE_FILE_MAX_MS && decodesStream(track, quality)) {
    const query = { quality, purpose: 'download' };
    const extension = streamExtension(track, query);
    return [{ subPath: '/stream', query, extension }];
  }
  // A stated duration can fall a little short of the sound.
  const length = Math.ceil((track.durationMs / 1000 + 1) / STORED_SECONDS);
  return Array.from({ length }, (_, index) => ({
    subPath: segmentPath(storedSpan(index)),
    query: { quality, ...segmentFormat(track), purpose: 'download' },
    extension: STORED_EXTENSION,
  }));
}

/** The cutter is large, so it is not among the code that the first screen waits for. */
export const loadCutter = () => import('./fileCutter.js');

const GROWING_SEGMENTS = {
  spanAt(second, before) {
    const { first, longest } = SEGMENT_SECONDS;
    const seconds = before ? Math.min(longest, before.seconds * 2) : first;
    // Ending on the same marks lets every listener share the server's cache.
    const nextMark = (Math.floor(second / longest) + 1) * longest;
    const toSecond = Math.min(second + seconds, nextMark);
    return { fromSecond: second, toSecond, seconds };
  },
  endsTrack: bytes => readSegmentHeader(bytes).isLast,
  decode: decodeSegment,
};

function streamedSegments({ format }, { fetchAudio }) {
  let encoding = segmentFormat(format);
  return {
    ...GROWING_SEGMENTS,
    encoding: () => encoding,
    fetch(source, span, { purpose, signal }) {
      span.encoding = encoding;
      const query = { quality: source.quality, ...encoding, purpose };
      return fetchAudio(source.url(segmentPath(span), query), { signal });
    },
    // ffmpeg gets through damage and rare profiles that stop a browser's decoder.
    findOtherWay(failedSpan) {
      encoding = AS_MP3;
      return failedSpan.encoding !== AS_MP3;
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
    fetch: async (source, { index }) =>
      (await files.read(localFiles[index])).arrayBuffer(),
    async decode(bytes, span) {
      const piece = await decodeSegment(bytes, span);
      return { ...piece, isLast: piece.isLast || span.index === last.index };
    },
  };
}

/** A download, or a file from a server without ffmpeg. It is cut here, and never decoded whole. */
function wholeFile({ localFiles }, { fetchAudio, files }) {
  const request = new AbortController();
  let opening = null;

  const fetchFile = async source =>
    new Blob([await fetchAudio(source.url('/stream', {}), request)]);

  async function open(source) {
    try {
      const [{ openCutter }, file] = await Promise.all([
        loadCutter(),
        localFiles ? files.read(localFiles[0]) : fetchFile(source),
      ]);
      return await openCutter(file);
    } catch (error) {
      opening = null;
      throw error;
    }
  }

  return {
    ...GROWING_SEGMENTS,
    fetch: async (source, span) => (await (opening ??= open(source)))(span),
    close: () => request.abort(),
  };
}

const comesInSegments = ({ localFiles, serverConverts }) =>
  localFiles ? localFiles[0].endsWith(STORED_EXTENSION) : serverConverts;

/** False for what only an audio element can play. */
export const canBeDecoded = ({ source, durationMs, failedToDecode }) =>
  !failedToDecode &&
  (comesInSegments(source) || durationMs <= WHOLE_FILE_MAX_MS);

/** An element leaves a gap between segments, so it gets them only where nothing can be streamed. */
export const suitsElement = source =>
  !comesInSegments(source) || Boolean(source.localFiles && source.isOffline);

/**
 * The `url` of a file for an audio element that holds the track's `second`,
 * where in the track it starts, and from which second the next one takes over.
 */
export async function elementFileAt(source, { files }, second) {
  if (!comesInSegments(source)) {
    const url = source.localFiles
      ? URL.createObjectURL(await files.read(source.localFiles[0]))
      : source.url('/stream', {});
    return { url, startSecond: 0, nextSecond: Infinity };
  }
  const segments = storedSegments(source, { files });
  const span = segments.spanAt(second);
  const segment = readSegment(await segments.fetch(source, span));
  const type = segmentType(source.format);
  return {
    url: URL.createObjectURL(new Blob([segment.audio], { type })),
    startSecond: span.fromSecond - segment.leadFrames / segment.sampleRate,
    nextSecond: segment.isLast ? Infinity : span.toSecond,
  };
}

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
