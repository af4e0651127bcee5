import sharp from 'sharp';
import { musicFilePath } from '../../files/musicFiles.js';
import { picturesIn } from '../../tags/picturesIn.js';
import { readRawTags } from '../../tags/readRawTags.js';

const MAX_SOURCE_PIXELS = 10_000 * 10_000;
const JPEG_QUALITY = 82;

// Each picture is read once, and one that is really a document, such as SVG, not at all.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
    format => `VipsForeignLoad${format}`,
  ),
});

async function embeddedPicture(file) {
  const [front] = picturesIn(await readRawTags(file));
  return front?.data;
}

/** The cover as a JPEG that fits a square of `size` pixels. Rejects if it cannot be read. */
export async function drawCover({ folderPath, path, embedded }, size) {
  const file = await musicFilePath(folderPath, path);
  return sharp(embedded ? await embeddedPicture(file) : file, {
    failOn: 'none',
    autoOrient: true,
    limitInputPixels: MAX_SOURCE_PIXELS,
  })
    .resize(size, size, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
