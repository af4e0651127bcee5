const PICTURE_MAGIC = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP)/;

/** Whether these bytes begin a picture that can be drawn. */
export const isPicture = bytes =>
  PICTURE_MAGIC.test(String.fromCharCode(...bytes.subarray(0, 12)));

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
