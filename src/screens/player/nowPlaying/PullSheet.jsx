import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useClose } from '../../../hooks/useGoBack.js';
import { useOpenScreen } from '../../../hooks/useOpenScreen.js';
import { useSize } from '../../../hooks/useSize.js';
import { TIMING } from '../../../theme/motion.js';
import { projectDrag } from '../../../components/player/projectDrag.js';

const CLOSE_REACH = 180;
const QUEUE_REACH = -90;
const FADE_DISTANCE = 700;

/**
 * Pulled down it closes, and pushed up it opens the queue. Where its content
 * does not fit, as with large text, it scrolls instead.
 */
export function PullSheet({ children }) {
  const open = useOpenScreen();
  const close = useClose();
  const [{ height }, onLayout] = useSize();
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = contentHeight > height + 1;
  const pulled = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    opacity: 1 - pulled.value / FADE_DISTANCE,
    transform: [{ translateY: pulled.value }],
  }));

  const pull = Gesture.Pan()
    .runOnJS(true)
    .enabled(!overflows)
    .activeOffsetY([-24, 24])
    .failOffsetX([-24, 24])
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isComplete) => {
      const reach = isComplete ? projectDrag(translationY, velocityY) : 0;
      if (reach > CLOSE_REACH) {
        close();
        return;
      }
      pulled.set(withTiming(0, TIMING.open));
      if (reach < QUEUE_REACH) {
        open('Queue');
      }
    });

  return (
    <GestureDetector gesture={pull}>
      <Animated.View style={[styles.fill, following]}>
        <ScrollView
          scrollEnabled={overflows}
          onLayout={onLayout}
          onContentSizeChange={(_, measured) => setContentHeight(measured)}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
});
