import sharp from 'sharp';

export const plainPicture = (
  background,
  { width = 1500, height = width } = {},
) =>
  sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();

/** A picture in words, such as "jpeg 128x128 red". */
export async function describePicture(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  const [red, , blue] = await sharp(bytes).raw().toBuffer();
  return `${format} ${width}x${height} ${red > blue ? 'red' : 'blue'}`;
}
