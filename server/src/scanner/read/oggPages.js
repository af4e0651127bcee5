const HEADER_BYTES = 27;

/** The Ogg pages (RFC 3533, section 6) that lie within some bytes of a file. */
export function* wholePages(bytes) {
  let at = bytes.indexOf('OggS\0');
  while (at >= 0 && at + HEADER_BYTES <= bytes.length) {
    const bodyStart = at + HEADER_BYTES + bytes[at + 26];
    const segments = bytes.subarray(at + HEADER_BYTES, bodyStart);
    const bodyEnd = segments.reduce((sum, segment) => sum + segment, bodyStart);
    if (bodyEnd > bytes.length) {
      return;
    }
    yield {
      granule: Number(bytes.readBigInt64LE(at + 6)),
      serial: bytes.toString('latin1', at + 14, at + 18),
      segments,
      body: bytes.subarray(bodyStart, bodyEnd),
    };
    at = bytes.indexOf('OggS\0', bodyEnd);
  }
}
