import { renderAsync } from '@resvg/resvg-js';

const COVER_PIXELS = 1200;

// Drawings are SVG shapes on a square of 100 units.
const ground = colour => `<rect width="100" height="100" fill="${colour}"/>`;
const disc = (x, y, radius, colour, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}" opacity="${opacity}"/>`;
const shape = (outline, colour) => `<path d="${outline}" fill="${colour}"/>`;
const line = (course, colour, width) =>
  `<path d="${course}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
const hill = (ridge, colour) => shape(`${ridge} V100 H0 Z`, colour);

function arch(colour, index) {
  const radius = 44 - 11 * index;
  return shape(
    `M${50 - radius} 100 V62 a${radius} ${radius} 0 0 1 ${2 * radius} 0 V100 Z`,
    colour,
  );
}

function swell(index) {
  const y = 24 + 7 * index;
  const height = 17 - 1.6 * index;
  return line(
    `M-4 ${y} Q22 ${y - height} 49 ${y + 1} T104 ${y + 3}`,
    index % 4 === 0 ? '#e98f6c' : '#88a4cc',
    2.8,
  );
}

function leafPair(colour, index) {
  const y = 88 - 16 * index;
  const size = 32 - 6 * index;
  const leaf = reach =>
    `M50 ${y} q${reach * 0.2} ${-size * 0.7} ${reach} ${-size * 0.6} q${-reach * 0.2} ${size * 0.7} ${-reach} ${size * 0.6}`;
  return shape(`${leaf(size)} ${leaf(-size)}`, colour);
}

const DRAWINGS = {
  'Slack Water': [
    ground('#22403c'),
    disc(64, 38, 17, '#e8b96a'),
    hill('M0 66 Q25 48 50 66 T100 60', '#6f9c84'),
    hill('M0 84 Q32 69 58 83 T100 80', '#38594f'),
  ],
  Overlap: [
    ground('#e3c25e'),
    disc(38, 50, 26, '#2f2f2b'),
    disc(62, 50, 26, '#b0683a', 0.8),
  ],
  Crossings: [
    ground('#20304f'),
    ...Array.from({ length: 9 }, (_, index) => swell(index)),
  ],
  'Dusk Garden': [
    ground('#5c3a58'),
    disc(34, 34, 15, '#f0b6a8'),
    hill('M0 60 Q25 82 52 64 T100 64', '#b47089'),
    hill('M0 80 Q18 97 44 84 T100 85', '#744766'),
  ],
  Arcades: [
    ground('#b5482f'),
    ...['#f3d8af', '#b5482f', '#3a1e1c', '#f3d8af'].map(arch),
  ],
  'Green Hours': [
    ground('#7d9069'),
    ...['#3d4b36', '#f0ecd0', '#3d4b36', '#f0ecd0'].map(leafPair),
    line('M50 100 V24', '#3d4b36', 1.6),
    disc(50, 21, 5, '#3d4b36'),
  ],
};

/** The album's cover as PNG bytes. */
export async function drawCover(album) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${COVER_PIXELS}" height="${COVER_PIXELS}">${DRAWINGS[album.title].join('')}</svg>`;
  // Not sharp: the server turns off its SVG loader for the whole process.
  const image = await renderAsync(svg, { font: { loadSystemFonts: false } });
  return image.asPng();
}
