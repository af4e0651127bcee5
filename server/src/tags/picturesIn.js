const PICTURE_MAGIC = /\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP/;
const MAGIC_WITHIN_BYTES = 1024;

export const FRONT_COVER = 'Cover (front)';

/** Where a picture that can be drawn begins among the first of these bytes, or -1. */
export const pictureStart = bytes =>
  Buffer.from(bytes.subarray(0, MAGIC_WITHIN_BYTES))
    .toString('latin1')
    .search(PICTURE_MAGIC);

const valuesOf = (tags = [], name) =>
  tags.filter(({ id }) => id.toUpperCase() === name).map(({ value }) => value);

/** The pictures that can be drawn in what music-metadata found, the front cover first. */
export function picturesIn({ common, native }) {
  const ofOlderOggTaggers = valuesOf(native.vorbis, 'COVERART').map(text => ({
    data: Buffer.from(text, 'base64'),
  }));
  const apeFronts = valuesOf(native.APEv2, 'COVER ART (FRONT)');
  const isFront = picture =>
    picture.type === FRONT_COVER || apeFronts.includes(picture);
  return (common.picture ?? ofOlderOggTaggers)
    .filter(({ data }) => pictureStart(data) === 0)
    .sort((one, other) => isFront(other) - isFront(one));
}
