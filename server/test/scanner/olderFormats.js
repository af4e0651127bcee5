import { bigEndian, bytes, littleEndian } from '../support/id3Tag.js';

const NO_GENRE = 255;
const APE_VERSION = 2000;
const [APE_TEXT, APE_BINARY] = [0, 2];
const DSD_RATE = 2_822_400;
const ASF_FIELDS = Buffer.from('40a4d0d207e3d21197f000a0c95ea850', 'hex');
const ASF_BINARY = 1;

export const id3v1Tag = ({ title, artist = '', album = '' }) =>
  bytes(
    'TAG',
    ...[title, artist, album].map(text => text.padEnd(30, '\0').slice(0, 30)),
    Buffer.alloc(34),
    [NO_GENRE],
  );

/** An APE tag with a footer and no header. Each value is a text or a picture. */
export function apeTag(fields) {
  const items = Object.entries(fields).map(([name, value]) => {
    const [kind, content] =
      typeof value === 'string'
        ? [APE_TEXT, bytes(value)]
        : [APE_BINARY, bytes('scan.jpg\0', value)];
    return bytes(
      littleEndian(content.length),
      littleEndian(kind),
      `${name}\0`,
      content,
    );
  });
  const body = bytes(...items);
  return bytes(
    body,
    'APETAGEX',
    ...[APE_VERSION, body.length + 32, items.length, 0, 0, 0].map(littleEndian),
  );
}

/** A second of mono DSDIFF that ends in an ID3 `tag`. */
export function dffFile(tag) {
  function chunk(id, ...parts) {
    const body = bytes(...parts);
    return bytes(
      id,
      bigEndian(0),
      bigEndian(body.length),
      body,
      Buffer.alloc(body.length % 2),
    );
  }
  return chunk(
    'FRM8',
    'DSD ',
    chunk('FVER', [1, 5, 0, 0]),
    chunk(
      'PROP',
      'SND ',
      chunk('FS  ', bigEndian(DSD_RATE)),
      chunk('CHNL', [0, 1], 'C   '),
      chunk('CMPR', 'DSD \x0enot compressed\0'),
    ),
    chunk('DSD ', Buffer.alloc(DSD_RATE / 8, 'noise')),
    chunk('ID3 ', tag),
  );
}

/** A WMA file with `[type, picture]` pairs added to the end of its header. */
export function withWmaPictures(wma, pictures) {
  const wide = text => Buffer.from(`${text}\0`, 'utf16le');
  const short = value => littleEndian(value).slice(0, 2);
  const sized = content => bytes(short(content.length), content);
  const fields = bytes(
    short(pictures.length),
    ...pictures.map(([type, picture]) =>
      bytes(
        sized(wide('WM/Picture')),
        short(ASF_BINARY),
        sized(
          bytes(
            [type],
            littleEndian(picture.length),
            wide('image/jpeg'),
            wide('A scan'),
            picture,
          ),
        ),
      ),
    ),
  );
  const added = bytes(
    ASF_FIELDS,
    littleEndian(24 + fields.length),
    littleEndian(0),
    fields,
  );
  const headerBytes = wma.readUInt32LE(16);
  const file = bytes(
    wma.subarray(0, headerBytes),
    added,
    wma.subarray(headerBytes),
  );
  file.writeUInt32LE(headerBytes + added.length, 16);
  file.writeUInt32LE(wma.readUInt32LE(24) + 1, 24);
  return file;
}
