import { isCutFromStream } from './oggPages.js';

const LOWEST_BITRATE = 6000;
const XING_HAS_FRAMES_AND_BYTES = 0b11;
const XING_SIZE_TOLERANCE = 0.02;

const startsWithFrame = (file, { start }) => file.textAt(start, 1) === '\xff';

// An MP3 that was cut off or joined keeps the length header of the original.
function xingHeaderFits(file, { start, end }) {
  const frame = file.bytesAt(start, 64);
  const at = frame.toString('latin1').search(/(Xing|Info|VBRI)[^]{12}/);
  if (at < 0) {
    return startsWithFrame(file, { start });
  }
  return (
    (frame[at + 7] & XING_HAS_FRAMES_AND_BYTES) === XING_HAS_FRAMES_AND_BYTES &&
    Math.abs(frame.readUInt32BE(at + 12) / (end - start) - 1) <=
      XING_SIZE_TOLERANCE
  );
}

const HEADER_CHECKS = {
  mp3: xingHeaderFits,
  adts: startsWithFrame,
  // An unfinished download has its header, and zeros where the first frame should be.
  flac: startsWithFrame,
  // The sound starts behind its own size, which counts 24 bytes of header.
  asf: (file, { start, end }) =>
    start < 24 ||
    file.bytesAt(start - 8, 8).readBigUInt64LE() <= end - start + 24,
  ogg: (file, span, codec) => !isCutFromStream(file, codec),
};

/** Whether the length in `format` can be believed without going through the file. */
export function hasCertainLength(file, span, { container, codec, seconds }) {
  // Cut-off files and radio recordings claim more time than their bytes can hold.
  const isPossible =
    seconds > 0 && ((span.end - span.start) * 8) / seconds > LOWEST_BITRATE;
  return isPossible && (HEADER_CHECKS[container]?.(file, span, codec) ?? true);
}
