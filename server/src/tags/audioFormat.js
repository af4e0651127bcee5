// Each pattern knows both music-metadata's and ffmpeg's name.
const CONTAINERS = Object.entries({
  adts: /^(adts|aac)/i,
  // In small letters, "mpeg" is ffmpeg's name for a video container.
  mp3: /^(MPEG|mp3)$/,
  flac: /^flac/i,
  ogg: /^ogg/i,
  wavpack: /^(wavpack|wv)/i,
  wav: /^wav/i,
  aiff: /^aif/i,
  asf: /^asf/i,
  matroska: /^(ebml|matroska)/i,
  ape: /^(monkey|ape)/i,
  musepack: /^(musepack|mpc)/i,
  dsf: /^dsf/i,
  dff: /^(dsdiff|iff)/i,
  mp4: /m4[ab]|mp4|iso[m\d]|dash|3gp|^qt/i,
});
const CODECS = Object.entries({
  mp3: /layer ?3|mp3|mpeg\/l3/i,
  mp2: /layer ?2|mp2|mpeg\/l2/i,
  aac: /aac/i,
  alac: /alac/i,
  flac: /flac/i,
  tta: /^tta$/,
  tak: /^tak$/,
  shorten: /^shorten$/,
  opus: /opus/i,
  vorbis: /vorbis/i,
  dsd: /^ds[dt]/i,
  pcm: /^pcm(?!_(a|mu)law)|float|not compressed/i,
});
const ONLY_CODEC = {
  asf: 'wma',
  wavpack: 'wavpack',
  ape: 'ape',
  musepack: 'musepack',
  dsf: 'dsd',
  dff: 'dsd',
};
const LOSSLESS = new Set(
  'alac flac pcm wavpack ape dsd tta tak shorten'.split(' '),
);

const ourName = (table, name = '') =>
  table.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other';

export const containerOf = ({ container }) => ourName(CONTAINERS, container);

// Their columns hold 32 bits, and a damaged header can claim anything.
const wholeNumber = value =>
  value >= 1 && value < 2 ** 31 - 1 ? Math.round(value) : undefined;

/** A reader's description of a file, in the names that the API uses. */
export function describeFormat(found) {
  const container = containerOf(found);
  const codec = ONLY_CODEC[container] ?? ourName(CODECS, found.codec);
  const lossless = LOSSLESS.has(codec) || /lossless/i.test(found.codec);
  return {
    container,
    codec,
    lossless,
    bitrate: wholeNumber(found.bitrate),
    sampleRate: wholeNumber(found.sampleRate),
    // A lossy file has no depth, whatever its header says.
    bitDepth: lossless ? wholeNumber(found.bitsPerSample) : undefined,
    channels: wholeNumber(found.numberOfChannels),
    seconds: found.duration,
  };
}

// A cover or a chapter's picture can be a video track of a frame or so.
const isMoving = ({ video, duration }) =>
  video && !(video.frameRate < 1 || video.frameRate * duration < 2);

export const hasMovingPicture = ({ hasVideo, trackInfo }) =>
  hasVideo && (trackInfo?.some(isMoving) ?? true);
