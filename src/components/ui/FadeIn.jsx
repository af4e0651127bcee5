import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';

const RISE = { inputRange: [0, 1], outputRange: [14, 0] };

/** Fades in while rising a little. */
export function FadeIn({ duration = 420, style, ...rest }) {
  const isReduced = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(isReduced ? 1 : 0));
  useEffect(() => {
    const arrival = Animated.timing(shown, {
      toValue: 1,
      duration,
      easing: Easing.bezier(0.2, 0.7, 0.2, 1),
      useNativeDriver: Platform.OS !== 'web',
    });
    arrival.start();
    return arrival.stop;
  }, [shown, duration]);
  const transform = [{ translateY: shown.interpolate(RISE) }];
  return (
    <Animated.View style={[style, { opacity: shown, transform }]} {...rest} />
  );
}
