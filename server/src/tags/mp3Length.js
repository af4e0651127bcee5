const PLACES_CHECKED = [0.3, 0.6, 0.9];
const XING_HAS_FRAMES_AND_BYTES = 0b11;
const SIZE_TOLERANCE = 0.02;

function declaredBytes(firstFrame) {
  const at = firstFrame.toString('latin1').search(/(Xing|Info)[^]{12}/);
  const isComplete =
    (firstFrame[at + 7] & XING_HAS_FRAMES_AND_BYTES) ===
    XING_HAS_FRAMES_AND_BYTES;
  return at >= 0 && isComplete ? firstFrame.readUInt32BE(at + 12) : undefined;
}

// At a constant bitrate, every frame starts within a byte or two of where arithmetic puts it.
function hasConstantBitrate(file, { start, end }, format) {
  const [sync, layout, rates] = file.bytesAt(start, 3);
  const isHalfFrame = format.codec === 'mp3' && format.sampleRate < 32_000;
  const frameBytes =
    ((isHalfFrame ? 72 : 144) * format.bitrate) / format.sampleRate;
  const startsFrame = (byte, at, near) =>
    byte === 0xff &&
    near[at + 1] === layout &&
    near[at + 2] >> 2 === rates >> 2;
  return (
    sync === 0xff &&
    frameBytes > 0 &&
    PLACES_CHECKED.every(share => {
      const frame = Math.floor((share * (end - start)) / frameBytes);
      const expected = start + Math.round(frame * frameBytes);
      return file.bytesAt(expected - 2, 7).some(startsFrame);
    })
  );
}

/**
 * An MP3's length in seconds, or undefined where only counting every frame can
 * tell. Without a length header, music-metadata guesses from four frames.
 */
export function mp3Seconds(file, span, format) {
  const bytes = span.end - span.start;
  const declared = declaredBytes(file.bytesAt(span.start, 64));
  if (Math.abs(declared - bytes) <= bytes * SIZE_TOLERANCE) {
    return format.seconds;
  }
  return hasConstantBitrate(file, span, format)
    ? (bytes * 8) / format.bitrate
    : undefined;
}
