import clamp from 'lodash/clamp.js';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSize } from '../../hooks/useSize.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

/** The range stops this far inside each end, so that a knob there is drawn whole. */
export const SLIDE_INSET = 11;

const DRAG_FROM = [-4, 4];
// VoiceOver cannot adjust a view whose role is "slider".
const SLIDER_ROLE = Platform.select({
  web: { role: 'slider' },
  default: { accessibilityRole: 'adjustable' },
});
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/**
 * What makes a slider work by touch, keys and screen reader. `children` draws
 * it, given the length of its range in points. While a drag lasts its values go
 * to `onSlide`, and the last one to `onChange`. A key press asks `onNudge` to move
 * it by `nudge`. `onGrab` and `onRelease` enclose every touch.
 */
export function SlideArea({
  label,
  value,
  valueText,
  min = 0,
  max,
  step = 1,
  nudge = step,
  vertical = false,
  onChange,
  onSlide = onChange,
  onNudge = change => onChange(clamp(value + change, min, max)),
  onGrab,
  onRelease,
  style,
  children,
}) {
  const styles = useStyles();
  const [{ width, height }, onLayout] = useSize();
  const length = Math.max(0, (vertical ? height : width) - 2 * SLIDE_INSET);

  function valueAt({ x, y }) {
    const share = ((vertical ? height - y : x) - SLIDE_INSET) / length;
    return clamp(
      min + Math.round((share * (max - min)) / step) * step,
      min,
      max,
    );
  }
  const moveBy = nudges => onNudge(nudges * nudge);

  function handleKey(event) {
    if (event.key in KEY_STEPS && !event.shiftKey && !event.altKey) {
      event.preventDefault();
      moveBy(KEY_STEPS[event.key]);
    }
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onBegin(() => onGrab?.())
    .onUpdate(point => onSlide(valueAt(point)))
    .onEnd((point, isComplete) => isComplete && onChange(valueAt(point)))
    .onFinalize(() => onRelease?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(point => onChange(valueAt(point)));
  const along = vertical
    ? drag.activeOffsetY(DRAG_FROM)
    : drag.activeOffsetX(DRAG_FROM);

  return (
    <GestureDetector
      gesture={Gesture.Race(along, tap)}
      touchAction={vertical ? 'none' : 'pan-y'}
    >
      <View
        accessible
        tabIndex={0}
        {...SLIDER_ROLE}
        aria-label={label}
        aria-orientation={vertical ? 'vertical' : 'horizontal'}
        aria-valuemin={min}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.floor(value)}
        aria-valuetext={valueText}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onKeyDown={handleKey}
        onLayout={onLayout}
        style={[styles.area, style]}
      >
        {length > 0 && children(length)}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(colors => ({
  area: Platform.select({
    web: {
      cursor: 'pointer',
      outlineColor: colors.accent,
      borderRadius: RADIUS.input,
    },
    default: {},
  }),
}));
