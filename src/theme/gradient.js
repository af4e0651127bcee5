import { Platform } from 'react-native';
import { withAlpha } from './palettes.js';

/** A style that paints a CSS gradient. */
export const gradient = css =>
  Platform.select({
    web: { backgroundImage: css },
    default: { experimental_backgroundImage: css },
  });

// A straight fade shows an edge where it begins and ends.
const EASED = [0, 0.1, 0.35, 0.65, 0.9, 1];

/** A style that fades from clear, `from` a percentage of the way, to a hex colour. It runs downwards, or towards `degrees`. */
export function fadeTo(hex, { degrees = 180, from = 0 }) {
  const step = (100 - from) / (EASED.length - 1);
  const stops = EASED.map(
    (opacity, at) =>
      `${withAlpha(hex, opacity)} ${Math.round(from + at * step)}%`,
  );
  return gradient(`linear-gradient(${degrees}deg, ${stops.join(', ')})`);
}
