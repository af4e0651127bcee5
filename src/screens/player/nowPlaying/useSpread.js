import clamp from 'lodash/clamp.js';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout.js';

/** The window that the spread's sizes are given for. */
const DRAWN_FOR = { width: 1440, height: 900 };
const MIN_HEIGHT = 600;

/** Null unless cover, words and side panel fit side by side. Then `scaled(size)` suits a size to the window. */
export function useSpread() {
  const { width, height } = useWindowDimensions();
  const { fullRail, upright } = useLayout();
  if (!fullRail || upright || height < MIN_HEIGHT) {
    return null;
  }
  const scale = clamp(
    Math.min(width / DRAWN_FOR.width, height / DRAWN_FOR.height),
    0.6,
    1.5,
  );
  return (size, least = 0) => Math.max(least, Math.round(size * scale));
}
