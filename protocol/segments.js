import { fitsQuality, lossyKbps } from './media.js';

/** The rate of the browser's mix, and of every segment that is encoded afresh. */
export const MIX_SAMPLE_RATE = 44_100;
export const SEGMENT_MAX_SECONDS = 20;
/** The length of the segment that a pressed track waits for. */
export const FIRST_SEGMENT_SECONDS = 2;
/** A cut reaches this far past its span, which is where an encoder's padding is left. */
export const TAIL_SECONDS = 0.2;

const COPIED_FORMATS = [
  'mp3 in mp3',
  'aac in mp4',
  'aac in adts',
  'opus in ogg',
  'vorbis in ogg',
];

/** Whether a track's segments hold its own packets, `copied`. If not they are MP3 at `kbps`, or without that FLAC. */
export function segmentEncoding(track, { quality, format, packets = true }) {
  const isKept = !format && fitsQuality(track, quality);
  const canBeCopied =
    COPIED_FORMATS.includes(`${track.codec} in ${track.container}`) &&
    !(track.isJoined || track.channels > 2);
  return {
    copied: isKept && packets && canBeCopied,
    kbps: isKept && track.lossless ? null : lossyKbps(track, quality),
  };
}

// Each is a little-endian 32-bit number ahead of the encoded audio. That audio
// decodes to leadFrames, the segment's own frameCount, then tailFrames.
const HEADER_FIELDS = [
  'sampleRate',
  'leadFrames',
  'frameCount',
  'tailFrames',
  'isLast',
];
const FIELD_BYTES = 4;
const HEADER_BYTES = HEADER_FIELDS.length * FIELD_BYTES;

function segmentHeader(fields) {
  const view = new DataView(new ArrayBuffer(HEADER_BYTES));
  HEADER_FIELDS.forEach((name, index) =>
    view.setUint32(index * FIELD_BYTES, Number(fields[name]), true),
  );
  return new Uint8Array(view.buffer);
}

/**
 * The parts of a span's segment. The cut's `bytes` decode to the track's frames from
 * `startFrame` to `endFrame`. A span past the end is empty, and marked as last.
 */
export function segmentOfCut(cut, { fromSecond, toSecond }, lengthFrames) {
  const { bytes, sampleRate, startFrame, endFrame } = cut;
  const from = fromSecond * sampleRate;
  const wantedTo = toSecond * sampleRate;
  const to = Math.min(wantedTo, lengthFrames, endFrame);
  const header = segmentHeader({
    sampleRate,
    leadFrames: Math.max(0, from - startFrame),
    frameCount: Math.max(0, to - from),
    tailFrames: endFrame - to,
    isLast: lengthFrames <= wantedTo,
  });
  return to > from ? [header, bytes] : [header];
}

export function readSegmentHeader(buffer) {
  const view = new DataView(buffer);
  const fields = Object.fromEntries(
    HEADER_FIELDS.map((name, index) => [
      name,
      view.getUint32(index * FIELD_BYTES, true),
    ]),
  );
  return { ...fields, isLast: fields.isLast === 1 };
}

/** The header's fields, and a copy of the encoded `audio`, from an ArrayBuffer. */
export const readSegment = buffer => ({
  ...readSegmentHeader(buffer),
  audio: buffer.slice(HEADER_BYTES),
});
