// RFC 3533, section 6.
const CAPTURE = 'OggS\0';
const FIXED_BYTES = 27;
const HEADER_MAX_BYTES = FIXED_BYTES + 255;
const FULL_SEGMENT = 255;
// A page holds at most 65,307 bytes, so the tail has a whole one.
const TAIL_BYTES = 140_000;
// The most samples that encoders usually put in a packet.
const PACKET_SAMPLES = { vorbis: 2048, opus: 2880 };

function headerAt(bytes, at) {
  const bodyStart = at + FIXED_BYTES + bytes[at + 26];
  const segments = bytes.subarray(at + FIXED_BYTES, bodyStart);
  return {
    granule: Number(bytes.readBigInt64LE(at + 6)),
    segments,
    bodyStart,
    bodyEnd: segments.reduce((sum, segment) => sum + segment, bodyStart),
  };
}

/** The last sound of an Ogg file, free of the page numbers that retagging changes. */
export function lastOggSound(file) {
  const bytes = file.bytesAt(
    Math.max(0, file.fileInfo.size - TAIL_BYTES),
    TAIL_BYTES,
  );
  let bodies = [];
  let at = bytes.indexOf(CAPTURE);
  while (at >= 0 && at + FIXED_BYTES <= bytes.length) {
    const { granule, bodyStart, bodyEnd } = headerAt(bytes, at);
    if (bodyEnd > bytes.length) {
      break;
    }
    if (granule === 0) {
      bodies = [];
    } else {
      bodies.push(bytes.subarray(bodyStart, bodyEnd));
    }
    at = bytes.indexOf(CAPTURE, bodyEnd);
  }
  return Buffer.concat(bodies);
}

/** A piece cut from a stream counts on from there, so its first page claims more than it holds. */
export function isCutFromStream(file, codec) {
  let at = 0;
  while (
    at + FIXED_BYTES <= file.fileInfo.size &&
    file.textAt(at, CAPTURE.length) === CAPTURE
  ) {
    const { granule, segments, bodyEnd } = headerAt(
      file.bytesAt(at, HEADER_MAX_BYTES),
      0,
    );
    if (granule > 0) {
      const packets = segments.filter(bytes => bytes < FULL_SEGMENT).length;
      return granule > packets * (PACKET_SAMPLES[codec] ?? Infinity);
    }
    at += bodyEnd;
  }
  return false;
}
