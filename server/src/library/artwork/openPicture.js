import { decode } from 'bmp-ts';
import sharp from 'sharp';
import { pictureType } from '../../tags/picturesIn.js';

// Each picture is read once, and one that is really a document, such as SVG, not at all.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Tiff', 'Heif'].map(
    format => `VipsForeignLoad${format}`,
  ),
});

// sharp reads no BMP.
function openBitmap(bytes) {
  const width = bytes.readInt32LE(18);
  const height = Math.abs(bytes.readInt32LE(22));
  async function load() {
    const { data } = decode(bytes, { toRGBA: true });
    // The fourth byte of a pixel is mostly unused, and would read as transparent.
    const colours = await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .toBuffer();
    return sharp(colours, { raw: { width, height, channels: 3 } });
  }
  return { format: 'bmp', width, height, load };
}

/** A picture's size and coding as sharp describes them, and `load`, which gives it to sharp. */
export async function openPicture(bytes) {
  if (pictureType(bytes) === 'image/bmp') {
    return openBitmap(
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    );
  }
  const picture = sharp(bytes, {
    failOn: 'none',
    autoOrient: true,
    limitInputPixels: false,
  });
  return { ...(await picture.metadata()), load: () => picture };
}
