import path from 'node:path';
import { renderAsync } from '@resvg/resvg-js';
import { createChance } from '../chance.js';
import { COVERS } from './covers.js';
import { PORTRAITS } from './portraits.js';
import { join } from './shapes.js';

const PIXELS = 1200;
const fontFiles = ['Fraunces-Regular.ttf', 'HankenGrotesk-Bold.ttf'].map(file =>
  path.join(import.meta.dirname, '../../../assets/fonts', file),
);

async function toPng(drawing) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${PIXELS}" height="${PIXELS}">${join(drawing)}</svg>`;
  // Not sharp: the server turns off its SVG loader for the whole process.
  const image = await renderAsync(svg, {
    font: { loadSystemFonts: false, fontFiles },
  });
  return image.asPng();
}

export const drawCover = album =>
  toPng(COVERS[album.title](album, createChance(album.title)));

export const drawPortrait = ({ name }) =>
  toPng(PORTRAITS[name](createChance(name)));
