// RFC 3533, section 6.
const CAPTURE = 'OggS\0';
const FIXED_BYTES = 27;
const HEADER_MAX_BYTES = FIXED_BYTES + 255;

function headerAt(bytes, at) {
  const bodyStart = at + FIXED_BYTES + bytes[at + 26];
  const segments = bytes.subarray(at + FIXED_BYTES, bodyStart);
  return {
    granule: Number(bytes.readBigInt64LE(at + 6)),
    serial: bytes.toString('latin1', at + 14, at + 18),
    segments,
    bodyStart,
    bodyEnd: segments.reduce((sum, segment) => sum + segment, bodyStart),
  };
}

/** The Ogg pages that lie within some bytes of a file. */
export function* wholePages(bytes) {
  let at = bytes.indexOf(CAPTURE);
  while (at >= 0 && at + FIXED_BYTES <= bytes.length) {
    const { bodyStart, bodyEnd, ...page } = headerAt(bytes, at);
    if (bodyEnd > bytes.length) {
      return;
    }
    yield { ...page, body: bytes.subarray(bodyStart, bodyEnd) };
    at = bytes.indexOf(CAPTURE, bodyEnd);
  }
}

/** The header of the first page that ends some sound. Tags of any size are stepped over. */
export function firstSoundHeader(file) {
  let at = 0;
  while (
    at + FIXED_BYTES <= file.fileInfo.size &&
    file.textAt(at, CAPTURE.length) === CAPTURE
  ) {
    const header = headerAt(file.bytesAt(at, HEADER_MAX_BYTES), 0);
    if (header.granule > 0) {
      return header;
    }
    at += header.bodyEnd;
  }
  return null;
}
