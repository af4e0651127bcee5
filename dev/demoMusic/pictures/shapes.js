// Drawings are nested lists of SVG text, on a square of 100 units.

export const join = (...parts) => parts.flat(Infinity).join('');

export const box = (x, y, width, height, fill, corner = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;
export const ground = fill => box(0, 0, 100, 100, fill);
export const disc = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
export const ring = (x, y, radius, stroke, width) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
export const shape = (outline, fill) => `<path d="${outline}" fill="${fill}"/>`;
export const line = (course, stroke, width) =>
  `<path d="${course}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

export const faint = (opacity, ...parts) =>
  `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${join(parts)}</g>`;

/** Parts drawn around the origin, put at a place. `turn` is in degrees, clockwise. */
export const placed = ({ x = 0, y = 0, turn = 0, scale = 1 }, ...parts) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${join(parts)}</g>`;

/** Points up from the origin. */
export const leaf = (length, width, fill) =>
  shape(
    `M0 0 Q${width} ${-0.4 * length} 0 ${-length} Q${-width} ${-0.4 * length} 0 0`,
    fill,
  );

function gradient(tag, direction, colours, draw) {
  const id = `${tag}${colours.join('').replaceAll('#', '')}`;
  const stops = colours.map(
    (colour, index) =>
      `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<${tag} id="${id}" ${direction}>${join(stops)}</${tag}>${draw(`url(#${id})`)}`;
}

/** What `draw(fill)` gives, in colours that run from its top to its bottom. */
export const fading = (colours, draw = ground) =>
  gradient('linearGradient', 'x2="0" y2="1"', colours, draw);

export const glow = (x, y, radius, colour) =>
  gradient(
    'radialGradient',
    '',
    ['ff', 'b0', '58', '1c', '00'].map(alpha => colour + alpha),
    fill => disc(x, y, radius, fill),
  );

/** A release's title over its artist's name. */
export const lettering = (
  { title, artist },
  { x = 50, y, fill, anchor = 'middle', font = 'Fraunces', size = 10 },
) => `<g fill="${fill}" text-anchor="${anchor}">
  <text x="${x}" y="${y}" font-family="${font}" font-size="${size}">${title}</text>
  <text x="${x}" y="${y + 6.5}" font-family="Hanken Grotesk" font-size="3" letter-spacing="0.9">${artist.toUpperCase()}</text></g>`;
