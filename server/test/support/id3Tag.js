const FRAMES = {
  TITLE: 'TIT2',
  ARTIST: 'TPE1',
  ALBUMARTIST: 'TPE2',
  ALBUM: 'TALB',
  GENRE: 'TCON',
  DATE: 'TDRC',
  TRACKNUMBER: 'TRCK',
  DISCNUMBER: 'TPOS',
  BPM: 'TBPM',
  COMPILATION: 'TCMP',
};
const [LATIN_1, UTF_16, UTF_8] = [0, 1, 3];
export const FRONT_COVER = 3;
export const TAG_PADDING = Buffer.alloc(512);

export const bytes = (...parts) =>
  Buffer.concat(parts.map(part => Buffer.from(part)));
export const bigEndian = value =>
  [24, 16, 8, 0].map(shift => (value >>> shift) & 255);
export const littleEndian = value => bigEndian(value).reverse();
const syncsafe = value => [21, 14, 7, 0].map(shift => (value >>> shift) & 127);

function encodeText(version, text) {
  if (version === 4) {
    return bytes([UTF_8], text);
  }
  return /[\u0100-\uffff]/.test(text)
    ? bytes([UTF_16], Buffer.from(`\ufeff${text}`, 'utf16le'))
    : bytes([LATIN_1], Buffer.from(text, 'latin1'));
}

/**
 * An ID3v2.3 or v2.4 block. Tags go by their Vorbis comment or frame names.
 * A list is several values, and a Buffer the whole body of a frame.
 */
export function id3Tag(tags, { version = 4, cover } = {}) {
  const size = version === 4 ? syncsafe : bigEndian;
  const frame = (id, body) => bytes(id, size(body.length), [0, 0], body);
  const frames = Object.entries(tags).map(([name, value]) => {
    const text = [value].flat().join('\0');
    const [ownId] = /^(T|MV|IP)\w{2,3}$/.exec(name) ?? [];
    const id =
      ownId ?? (name === 'DATE' && version === 3 ? 'TYER' : FRAMES[name]);
    if (Buffer.isBuffer(value)) {
      return frame(name, value);
    }
    if (name === 'LYRICS') {
      return frame('USLT', bytes([UTF_8], 'eng\0', text));
    }
    return frame(
      id ?? 'TXXX',
      encodeText(version, id ? text : `${name}\0${text}`),
    );
  });
  if (cover) {
    frames.push(
      frame('APIC', bytes([LATIN_1], 'image/jpeg', [0, FRONT_COVER, 0], cover)),
    );
  }
  const body = bytes(...frames, TAG_PADDING);
  return bytes('ID3', [version, 0, 0], syncsafe(body.length), body);
}
