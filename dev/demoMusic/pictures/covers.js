import times from 'lodash/times.js';
import {
  box,
  disc,
  fading,
  faint,
  glow,
  ground,
  leaf,
  lettering,
  line,
  placed,
  shape,
} from './shapes.js';

function slackWater(album, { between }) {
  const glint = row => {
    const width = between(0.7, 1.1) * (30 - 1.5 * row);
    const x = 62 - width / 2 + between(-3, 3);
    return faint(
      1 - row / 15,
      box(x, 66 + 2.4 * row, width, 0.8, '#f6cd8b', 0.4),
    );
  };
  const lantern = index => {
    const x = 6 + 11 * index;
    const y = 28.6 + 28 * (x / 100) * (1 - x / 100);
    const colour = index % 3 === 1 ? '#f08a5d' : '#ffe0a3';
    return [
      faint(0.6, glow(x, y, 5, colour)),
      box(x - 1, y - 1.4, 2, 2.8, colour, 0.9),
    ];
  };
  return [
    fading(['#12383f', '#1c4d50', '#4f8272', '#eab66e'], fill =>
      box(0, 0, 100, 65, fill),
    ),
    glow(62, 54, 32, '#f3c27d'),
    disc(62, 54, 13, '#fbd99c'),
    shape('M0 54 Q14 46 27 56 T54 65 H0Z M74 65 Q88 56 100 57 V65Z', '#25565a'),
    fading(['#23595b', '#0b272d'], fill => box(0, 64, 100, 36, fill)),
    times(14, glint),
    line('M0 27 Q50 41 100 27', '#0b272d', 0.3),
    times(9, lantern),
    shape(
      'M14 80 H33 L29.5 84 H17Z M23 79 V60 L15.500 79Z M24 79 V64 L31 79Z',
      '#081c21',
    ),
    lettering(album, { y: 15, fill: '#fbeed3' }),
  ];
}

function overlap(album) {
  const dot = index => {
    const row = Math.floor(index / 30);
    const x = 34 + 2.2 * ((index % 30) + (row % 2) / 2);
    const y = 31 + 1.9 * row;
    return Math.hypot(x - 63, y - 59) < 27
      ? disc(x, y, 0.3 + (x - 36) / 60, '#d92f4b')
      : '';
  };
  return [
    ground('#f6b9bd'),
    fading(['#fff4d6', '#fbc757'], fill => disc(38, 59, 27, fill)),
    times(900, dot),
    lettering(album, {
      x: 8,
      y: 16,
      anchor: 'start',
      font: 'Hanken Grotesk',
      size: 12,
      fill: '#3a1620',
    }),
  ];
}

function crossings(album) {
  const swell = row => {
    const points = times(53, step => {
      const x = 2 * step - 2;
      const rise =
        Math.sin(x / 13 + row / 4.5) + 0.4 * Math.sin(x / 6.5 - row / 3);
      return `${x} ${42 + 2 * row + rise * (1.5 + row / 6)}`;
    });
    return line(
      `M${points.join(' L')}`,
      row % 6 === 3 ? '#f09a76' : '#7fa3dc',
      0.25 + row / 50,
    );
  };
  return [
    fading(['#0e1733', '#1f3568', '#14224a']),
    faint(0.45, glow(77, 21, 26, '#7fa3dc')),
    disc(77, 21, 7, '#f5ead2'),
    times(34, swell),
    lettering(album, { x: 8, y: 21, anchor: 'start', fill: '#f5ead2' }),
  ];
}

function duskGarden(album, { between }) {
  const ink = '#22102f';
  const seedHead = ([x, y, radius]) => [
    line(`M${x} ${y} Q${x + 3} 80 ${x + between(-4, 4)} 100`, ink, 0.5),
    times(34, index => {
      const length = radius * between(0.65, 1);
      return placed(
        { x, y, turn: (index * 360) / 34 },
        line(`M0 0 V${length}`, ink, 0.16),
        disc(0, length, 0.5, ink),
      );
    }),
  ];
  const blade = index =>
    placed(
      { x: index * 1.7, y: 103, turn: between(-22, 22) },
      leaf(between(12, 28), 2.2, ink),
    );
  const firefly = () => {
    const [x, y] = [between(4, 96), between(36, 86)];
    return [
      faint(0.7, glow(x, y, 2.4, '#ffe2a8')),
      disc(x, y, 0.35, '#fff6dc'),
    ];
  };
  return [
    fading(['#2b1650', '#6d2a72', '#cf5580', '#f9a97f']),
    glow(60, 72, 40, '#ffd2a6'),
    [
      [17, 56, 9],
      [39, 68, 6],
      [60, 50, 12],
      [85, 63, 8],
    ].map(seedHead),
    times(60, blade),
    times(14, firefly),
    lettering(album, { y: 17, fill: '#ffe9dc' }),
  ];
}

function arcades(album) {
  const arch = (colour, index) => {
    const radius = 42 - 6.4 * index;
    return shape(
      `M${50 - radius} 100 V72 a${radius} ${radius} 0 0 1 ${2 * radius} 0 V100Z`,
      colour,
    );
  };
  const stair = index =>
    box(
      40 - 3.2 * index,
      88 + 3 * index,
      20 + 6.4 * index,
      3.1,
      index % 2 ? '#e59a55' : '#f7dfb4',
    );
  return [
    fading(['#bb452a', '#8f2f1f']),
    ['#f7dfb4', '#e59a55', '#c9592f', '#6e2a1e', '#2b1514', '#fbc66d'].map(
      arch,
    ),
    faint(0.5, glow(50, 78, 24, '#fbc66d')),
    disc(50, 75, 4.5, '#fff6dc'),
    times(4, stair),
    lettering(album, { y: 16, fill: '#fbeed3' }),
  ];
}

function fern(length, colour) {
  const at = share => ({ x: 9 * share ** 2, y: -length * share });
  const pair = index => {
    const share = 0.12 + index / 24;
    const size = 0.27 * length * (1.04 - share);
    return [-66, 66].map(turn =>
      placed(
        { ...at(share), turn: turn + 18 * share },
        leaf(size, 0.9 + size / 9, colour),
      ),
    );
  };
  return [
    line(`M0 0 Q0 ${-length / 2} 9 ${-length}`, colour, 0.45),
    times(22, pair),
  ];
}

const greenHours = album => [
  fading(['#12261c', '#24472f']),
  faint(0.4, glow(55, 70, 55, '#6f9c5a')),
  [
    [4, -4, 58, '#33603f'],
    [92, -14, 62, '#33603f'],
    [34, -20, 68, '#79a866'],
    [68, 14, 56, '#4f8552'],
    [52, -3, 74, '#dfe8b0'],
  ].map(([x, turn, length, colour]) =>
    placed({ x, y: 104, turn }, fern(length, colour)),
  ),
  lettering(album, { y: 15, fill: '#f0f0d2' }),
];

function marigold(album) {
  const petals = (colour, layer) =>
    times(12, index =>
      placed(
        { turn: 30 * index + 15 * layer, scale: 1 - 0.24 * layer },
        shape('M0 0 C-15 -36 15 -36 0 0', colour),
      ),
    );
  const bloom = (place, colours) =>
    placed(place, colours.map(petals), disc(0, 0, 4, '#3d2412'));
  return [
    ground('#f2bc2e'),
    [-105, -150, 160].map(turn =>
      placed({ x: 60, y: 36, turn }, leaf(44, 13, '#2c4a32')),
    ),
    bloom({ x: 62, y: 35, scale: 1.1 }, ['#c23a1c', '#e8691f', '#f9a23b']),
    bloom({ x: 18, y: 19, scale: 0.45 }, ['#fff3d2', '#fbdc8a']),
    bloom({ x: 86, y: 80, scale: 0.34 }, ['#c23a1c', '#fff3d2']),
    lettering(album, {
      x: 8,
      y: 85,
      anchor: 'start',
      size: 12,
      fill: '#33200f',
    }),
  ];
}

function totality(album, { between }) {
  const star = () =>
    faint(
      between(0.2, 0.9),
      disc(between(0, 100), between(0, 76), between(0.1, 0.25), '#ffffff'),
    );
  const ray = index =>
    placed(
      { x: 50, y: 41, turn: 1.5 * index },
      faint(between(0.15, 0.6), leaf(between(25, 36), 0.7, '#ffd9b8')),
    );
  return [
    fading(['#07070f', '#191327']),
    times(90, star),
    glow(50, 41, 44, '#f0764a'),
    times(240, ray),
    disc(50, 41, 21.5, '#fff0dc'),
    disc(49.8, 41.2, 21.1, '#07070f'),
    glow(65, 26, 8, '#ffffff'),
    lettering(album, {
      y: 86,
      font: 'Hanken Grotesk',
      size: 8,
      fill: '#fbe6d4',
    }),
  ];
}

/** By title: `(album, chance) => drawing`. */
export const COVERS = {
  'Slack Water': slackWater,
  Overlap: overlap,
  Crossings: crossings,
  'Dusk Garden': duskGarden,
  Arcades: arcades,
  'Green Hours': greenHours,
  Marigold: marigold,
  Totality: totality,
};
