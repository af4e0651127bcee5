import { CoverTooLarge } from './CoverTooLarge.js';
import { mainColour } from './mainColour.js';
import { openPicture } from './openPicture.js';

const MAX_PIXELS = 10_000 * 10_000;
// Room for a progressive JPEG of 6,000 pixels a side.
const MAX_BYTES_HELD = 220e6;
const ALONE_FROM_PIXELS = 3000 * 3000;
const BYTES_PER_WHOLE_PIXEL = { webp: 4, gif: 4, tiff: 6, heif: 10, bmp: 10 };
const JPEG_QUALITY = 82;

const WRITERS = {
  picture: scaled => scaled.jpeg({ quality: JPEG_QUALITY }).toBuffer(),
  colour: async scaled =>
    Buffer.from(
      mainColour(await scaled.toColourspace('srgb').raw().toBuffer()),
    ),
};

/** A plain JPEG or PNG is decoded a few lines at a time. Any other picture is held whole. */
function bytesHeldPerPixel({ format, isProgressive, channels, depth }) {
  if (format in BYTES_PER_WHOLE_PIXEL) {
    return BYTES_PER_WHOLE_PIXEL[format];
  }
  const bytesPerSample = format === 'png' && depth === 'uchar' ? 1 : 2;
  return isProgressive ? channels * bytesPerSample : 0;
}

/**
 * A picture made to fit a square of `size` pixels, `as` a JPEG or as the text of its main colour.
 * Null if it is too large to scale unless `alone`.
 */
export async function scaleCover(bytes, { size, as = 'picture', alone }) {
  const { width, height, load, ...coding } = await openPicture(bytes);
  const pixels = width * height;
  if (
    pixels > Math.min(MAX_PIXELS, MAX_BYTES_HELD / bytesHeldPerPixel(coding))
  ) {
    throw new CoverTooLarge(`it has ${width} by ${height} pixels`);
  }
  if (pixels > ALONE_FROM_PIXELS && !alone) {
    return null;
  }
  const scaled = (await load())
    .resize(size, size, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  return WRITERS[as](scaled);
}
