/** The rate of the browser's mix, and of every segment that is encoded afresh. */
export const MIX_SAMPLE_RATE = 44_100;
export const SEGMENT_MAX_SECONDS = 20;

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

export function segmentHeader(fields) {
  const view = new DataView(new ArrayBuffer(HEADER_BYTES));
  HEADER_FIELDS.forEach((name, index) =>
    view.setUint32(index * FIELD_BYTES, Number(fields[name]), true),
  );
  return new Uint8Array(view.buffer);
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
