import findKey from 'lodash/findKey.js';

const PICTURE_MAGIC = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/gif': /^GIF8/,
  'image/webp': /^RIFF[^]{4}WEBP/,
  'image/bmp': /^BM[^]{13}\0{3}/,
  'image/tiff': /^(II\*\0|MM\0\*)/,
  'image/avif': /^[^]{4}ftypavif/,
};

export const PICTURE_MAGIC_BYTES = 18;

/** The content type of the picture that these bytes begin, if it is one that can be drawn. */
export function pictureType(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, PICTURE_MAGIC_BYTES));
  return findKey(PICTURE_MAGIC, magic => magic.test(start));
}

export const isPicture = bytes => Boolean(pictureType(bytes));

const valuesOf = (tags = [], name) =>
  tags.filter(({ id }) => id.toUpperCase() === name).map(({ value }) => value);

/** The pictures that can be drawn in what music-metadata found, the front cover first. */
export function picturesIn({ common, native }) {
  const ofOlderOggTaggers = valuesOf(native.vorbis, 'COVERART').map(text => ({
    data: Buffer.from(text, 'base64'),
  }));
  const apeFronts = valuesOf(native.APEv2, 'COVER ART (FRONT)');
  const isFront = picture =>
    picture.type === 'Cover (front)' || apeFronts.includes(picture);
  return (common.picture ?? ofOlderOggTaggers)
    .filter(({ data }) => isPicture(data))
    .sort((one, other) => isFront(other) - isFront(one));
}
