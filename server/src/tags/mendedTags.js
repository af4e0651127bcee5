import { parseBuffer } from 'music-metadata';
import { ID3_HEADER_BYTES, id3TagBytes } from './audioSpan.js';
import { wholePages } from './oggPages.js';
import { FRONT_COVER, pictureStart } from './picturesIn.js';

const UNSYNCHRONISED = 0x80;
const EXTENDED = 0x40;
const OGG_FLAC = /^OggS[^]{24}\x7fFLAC/;
const OGG_FLAC_PREFIX_BYTES = 9;
const OGG_TAGS_MAX_BYTES = 32 * 1024 * 1024;
const ASF_HEADER_SIZE_AT = 16;
const ASF_PICTURE_NAME = Buffer.from('WM/Picture', 'utf16le');
const FRONT_COVER_CODE = 3;

// ID3v2.3, section 5: such a tag has a zero after each 0xFF byte. music-metadata
// leaves them in, which garbles Unicode text and pictures.
function resynchronise(tag) {
  const plain = Buffer.alloc(tag.length);
  plain.write(tag.toString('latin1').replaceAll('\xff\0', '\xff'), 'latin1');
  plain[5] -= UNSYNCHRONISED;
  return plain;
}

// Section 3.2 of each version: only in 2.4 does this header's size count its own
// four bytes. music-metadata loses its place behind most such headers.
function withoutExtendedHeader(tag) {
  const size = tag.readUInt32BE(ID3_HEADER_BYTES) + (tag[3] < 4 ? 4 : 0);
  const plain = Buffer.concat(
    [tag.subarray(0, ID3_HEADER_BYTES), tag.subarray(ID3_HEADER_BYTES + size)],
    tag.length,
  );
  plain[5] -= EXTENDED;
  return plain;
}

// Some taggers write version 2.4 with the frame sizes of 2.3, and all behind a long frame is lost.
const asVersion3 = tag => Buffer.from(tag).fill(3, 3, 4);

const lostItsPlace = ({ quality }) =>
  quality.warnings.some(({ message }) =>
    /^Invalid ID3v2.4 frame-header-ID: \0*[^\0]/.test(message),
  );

function id3Mender(head, parsed) {
  const [, , , version, , flags] = head;
  if (version < 4 && flags & UNSYNCHRONISED) {
    return resynchronise;
  }
  if (version > 2 && flags & EXTENDED) {
    return withoutExtendedHeader;
  }
  return version === 4 && lostItsPlace(parsed) ? asVersion3 : undefined;
}

// RFC 9639, section 10.1: behind a prefix, the pages ahead of the sound hold the
// start of a plain FLAC file. music-metadata reads only the first of them.
async function unwrapFlac(firstBytes, count = 128 * 1024) {
  const pages = [...wholePages(await firstBytes(count))];
  return pages.some(({ granule }) => granule > 0) || count >= OGG_TAGS_MAX_BYTES
    ? Buffer.concat(pages.map(({ body }) => body)).subarray(
        OGG_FLAC_PREFIX_BYTES,
      )
    : unwrapFlac(firstBytes, 16 * count);
}

// The field holds the picture's type, its size, two texts and then the picture.
function asfPicture(field) {
  const data = field.subarray(pictureStart(field));
  const frontOfThisSize = Buffer.alloc(5, FRONT_COVER_CODE);
  frontOfThisSize.writeUInt32LE(data.length, 1);
  return field.includes(frontOfThisSize)
    ? { data, type: FRONT_COVER }
    : { data };
}

// music-metadata loses the first bytes of a WMA's pictures, and misreads their types.
async function withWholePictures(parsed, firstBytes, head) {
  const header = await firstBytes(head.readUInt32LE(ASF_HEADER_SIZE_AT));
  let end = 0;
  const picture = parsed.common.picture.map(({ data }) => {
    const nameAt = header.indexOf(ASF_PICTURE_NAME, end);
    end = header.indexOf(data, nameAt) + data.length;
    return asfPicture(header.subarray(nameAt, end));
  });
  return { ...parsed, common: { ...parsed.common, picture } };
}

const tagCount = ({ native }) => Object.values(native).flat().length;

/** What music-metadata `parsed`, with the tags that it gets wrong as they lie read again. */
export async function mendedTags(parsed, firstBytes, options) {
  async function withTagsOf(plain, mimeType, others = parsed.native) {
    const mended = await parseBuffer(plain, mimeType, { ...options });
    const native = { ...others, ...mended.native };
    return { ...mended, native, format: parsed.format };
  }
  const head = await firstBytes(64);
  const mend =
    head.toString('latin1', 0, 3) === 'ID3' && id3Mender(head, parsed);
  if (mend) {
    const tag = await firstBytes(id3TagBytes(head));
    const others = { ...parsed.native, [`ID3v2.${head[3]}`]: [] };
    const mended = await withTagsOf(mend(tag), 'audio/mpeg', others);
    return tagCount(mended) >= tagCount(parsed) ? mended : parsed;
  }
  if (OGG_FLAC.test(head.toString('latin1'))) {
    return withTagsOf(await unwrapFlac(firstBytes), 'audio/flac');
  }
  return parsed.native.asf && parsed.common.picture
    ? withWholePictures(parsed, firstBytes, head)
    : parsed;
}
