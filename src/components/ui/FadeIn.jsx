import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TIMING } from '../../theme/motion.js';

/** Fades in while rising a little. Reanimated's `entering` can crash phones on unmount, so it is not used. */
export function FadeIn({ timing = TIMING.arrive, style, ...rest }) {
  const shown = useSharedValue(0);
  const arrival = useAnimatedStyle(() => ({
    opacity: shown.value,
    transform: [{ translateY: 14 * (1 - shown.value) }],
  }));
  useEffect(() => {
    shown.value = withTiming(1, timing);
  }, [shown, timing]);
  return <Animated.View style={[style, arrival]} {...rest} />;
}
