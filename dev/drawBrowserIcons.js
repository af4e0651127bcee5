// Redraws the installed browser app's icons from assets/icon.svg: node dev/drawBrowserIcons.js
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const rounded = await readFile('assets/icon.svg', 'utf8');
// A maskable icon fills its square, and the system cuts the shape.
const square = rounded.replace(/ rx="\d+"/, '');

const draw = (svg, pixels, name) =>
  sharp(Buffer.from(svg)).resize(pixels).toFile(`web/public/${name}.png`);

await Promise.all([
  draw(rounded, 192, 'icon-192'),
  draw(rounded, 512, 'icon-512'),
  draw(square, 512, 'icon-maskable'),
]);
