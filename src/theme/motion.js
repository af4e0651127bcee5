import { Easing } from 'react-native-reanimated';

// Reanimated jumps to the end of each of these where the system asks for reduced motion.
export const TIMING = {
  arrive: { duration: 420, easing: Easing.bezier(0.2, 0.7, 0.2, 1) },
  open: { duration: 340, easing: Easing.bezier(0.215, 0.61, 0.355, 1) },
  leave: { duration: 200, easing: Easing.bezier(0.4, 0, 0.2, 1) },
};
