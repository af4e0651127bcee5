// The acts have no members to show, so each is pictured by an instrument on a lit stage.
import times from 'lodash/times.js';
import {
  box,
  disc,
  fading,
  faint,
  glow,
  line,
  placed,
  ring,
  shape,
} from './shapes.js';

const INK = '#0d0b10';

const guitar = light =>
  placed(
    { x: 47, y: 66, turn: 14 },
    shape(
      'M0 -18 C15 -18 13 -7 11 -2 C9 3 17 6 17 14 C17 27 -17 27 -17 14 C-17 6 -9 3 -11 -2 C-13 -7 -15 -18 0 -18',
      INK,
    ),
    box(-2, -44, 4, 30, INK),
    box(-3, -52, 6, 9, INK, 1),
    times(3, peg => box(-4.6, -50.6 + 2.5 * peg, 9.2, 1.1, INK, 0.5)),
    faint(
      0.75,
      ring(0, -4, 4.4, light, 0.6),
      box(-5, 11, 10, 1.4, light, 0.6),
      times(6, string => line(`M${0.56 * string - 1.4} -43 V11`, light, 0.1)),
    ),
  );

const microphone = light => [
  box(39, 22, 22, 36, INK, 11),
  times(7, slot =>
    faint(
      0.7,
      [41.5, 51.5].map(x => box(x, 30 + 3.1 * slot, 7, 1.1, light, 0.5)),
    ),
  ),
  line('M34.5 44 V47 a15.5 15.5 0 0 0 31 0 V44 M50 63 V100', INK, 2.4),
];

const grandPiano = light => [
  shape(
    'M28 54 L79 26 L80 28 L33 54Z M17 59 H25 V54 H82 Q85 59 82 64 H17Z',
    INK,
  ),
  line('M69 33 L73 54', INK, 0.8),
  [24, 54, 77].map(x => shape(`M${x - 2} 63 h4 l-1.2 25 h-1.6Z`, INK)),
  line('M35 64 V83 H31', INK, 1.2),
  faint(0.8, box(17.5, 58, 7.5, 1, light)),
];

function mirrorBall(light, { between }) {
  const point = (row, column) => {
    const [down, across] = [row, column].map(step => (Math.PI * step) / 14);
    return `${50 - 24 * Math.sin(down) * Math.cos(across)} ${48 - 24 * Math.cos(down)}`;
  };
  const mirror = (row, column) =>
    faint(
      between(0.3, 1) ** 2 * (1 - (row + column) / 32),
      shape(
        `M${point(row, column)} L${point(row, column + 0.9)} L${point(row + 0.9, column + 0.9)} L${point(row + 0.9, column)}Z`,
        '#ffeef6',
      ),
    );
  return [
    line('M50 0 V25', INK, 0.7),
    disc(50, 48, 24.4, INK),
    times(14, row => times(14, column => mirror(row, column))),
    glow(40, 37, 11, light),
  ];
}

const drumKit = light => [
  [
    [21, 38, -10],
    [79, 33, 12],
  ].map(([x, y, turn]) => [
    placed({ x, y, turn }, shape('M-12 0 Q0 -4 12 0 Q0 1.4 -12 0', INK)),
    line(`M${x} ${y - 3} V80 l-6 8 m6 -8 l6 8`, INK, 0.8),
  ]),
  [
    [41, 9],
    [59, -9],
  ].map(([x, turn]) =>
    placed(
      { x, y: 46, turn },
      box(-7.5, -5.5, 15, 11, INK, 1),
      faint(0.6, box(-7.5, -4, 15, 0.5, light)),
    ),
  ),
  box(68, 60, 16, 19, INK, 1),
  box(16, 59, 16, 7, INK, 1),
  disc(50, 70, 18, INK),
  faint(
    0.7,
    ring(50, 70, 15.5, light, 0.6),
    line('M44 76 V69 a6 6 0 0 1 12 0 V76', light, 1.6),
  ),
];

const windChimes = light => [
  line('M50 0 V14 L30 24 M50 14 L70 24', INK, 0.4),
  box(27, 23, 46, 2.2, INK, 1),
  times(7, index => {
    const x = 32 + 6 * index;
    const length = 46 - 8 * Math.abs(index - 2.6);
    return [
      line(`M${x} 25 V31`, INK, 0.25),
      box(x - 1.5, 30, 3, length, INK, 1),
      faint(0.5, box(x - 0.9, 31, 0.4, length - 2, light)),
    ];
  }),
];

const onStage =
  (subject, { dark, haze, light }) =>
  chance => {
    const { between, pick } = chance;
    const farLight = () =>
      faint(
        between(0.05, 0.22),
        disc(
          between(0, 100),
          between(0, 80),
          between(1.5, 5.5),
          pick([haze, light]),
        ),
      );
    return [
      fading([dark, dark, INK]),
      glow(50, 48, 78, haze),
      glow(50, 48, 50, light),
      times(46, farLight),
      fading([`${INK}00`, INK, INK], fill => box(0, 76, 100, 24, fill)),
      subject(light, chance),
    ];
  };

/** By name: `chance => drawing`. */
export const PORTRAITS = {
  'The Salt Orchard': onStage(guitar, {
    dark: '#0d3036',
    haze: '#2f8078',
    light: '#f8cf90',
  }),
  'Paper Suns': onStage(microphone, {
    dark: '#6b1d33',
    haze: '#e2556a',
    light: '#ffdf9c',
  }),
  'Blue Meridian': onStage(grandPiano, {
    dark: '#0e1a3c',
    haze: '#3660b4',
    light: '#cfe0fb',
  }),
  'Velvet Acre': onStage(mirrorBall, {
    dark: '#25103f',
    haze: '#8c35a0',
    light: '#ffa9c4',
  }),
  Kiln: onStage(drumKit, {
    dark: '#35100c',
    haze: '#c0401f',
    light: '#ffc477',
  }),
  Understory: onStage(windChimes, {
    dark: '#10281b',
    haze: '#43803f',
    light: '#e8f0b4',
  }),
};
