import { View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { SLIDE_INSET, SlideArea } from './SlideArea.jsx';

const RAIL = 4;
const KNOB = 20;

/** A straight slider that fills from `origin`. It takes the props of SlideArea. */
export function Slider({ min = 0, origin = min, style, ...area }) {
  const styles = useStyles();
  const { value, max, vertical } = area;

  function draw(length) {
    const offsetOf = each =>
      SLIDE_INSET + ((each - min) / (max - min)) * length;
    const stretch = (from, size, thickness) =>
      vertical
        ? { bottom: from, height: size, width: thickness }
        : { left: from, width: size, height: thickness };
    const fillFrom = offsetOf(Math.min(origin, value));
    const fillTo = offsetOf(Math.max(origin, value));
    return (
      <>
        <View
          style={[styles.part, styles.rail, stretch(SLIDE_INSET, length, RAIL)]}
        />
        <View
          style={[
            styles.part,
            styles.fill,
            stretch(fillFrom, fillTo - fillFrom, RAIL),
          ]}
        />
        <View
          style={[
            styles.part,
            styles.knob,
            stretch(offsetOf(value) - KNOB / 2, KNOB, KNOB),
          ]}
        />
      </>
    );
  }

  return (
    <SlideArea
      min={min}
      style={[vertical ? styles.upright : styles.level, style]}
      {...area}
    >
      {draw}
    </SlideArea>
  );
}

const useStyles = themedStyles(colors => ({
  level: { height: TOUCH_SIZE, justifyContent: 'center' },
  upright: { height: 168, alignItems: 'center' },
  part: { position: 'absolute', borderRadius: RADIUS.pill },
  rail: { backgroundColor: colors.outline },
  fill: { backgroundColor: colors.accent },
  knob: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
