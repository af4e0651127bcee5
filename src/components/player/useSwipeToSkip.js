import { useMemo, useState } from 'react';
import { Animated, PanResponder, Platform, StyleSheet } from 'react-native';
import { usePlayer } from '../../hooks/usePlayer.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { skipOfSwipe } from './projectDrag.js';

const SWIPE_FROM = 12;
const SETTLE_MS = 240;
const FADE = { inputRange: [-120, 0, 120], outputRange: [0, 1, 0] };

/**
 * A sideways swipe that skips, on the view that gets `handlers` and `areaStyle`.
 * What has `followingStyle` goes with the finger.
 */
export function useSwipeToSkip() {
  const player = usePlayer();
  const isReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  const { panHandlers } = useMemo(() => {
    const currentId = () => player.state.get().current?.id;
    let swipedId;
    function settle() {
      setSwiping(false);
      Animated.timing(offset, {
        toValue: 0,
        duration: isReduced ? 0 : SETTLE_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > Math.max(SWIPE_FROM, Math.abs(dy)),
      onPanResponderGrant() {
        swipedId = currentId();
        setSwiping(true);
      },
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderRelease(_, { dx, vx }) {
        // A track that began under the finger is not the one that was swiped away.
        const skip = swipedId === currentId() && skipOfSwipe(dx, vx * 1000);
        if (skip) {
          player[skip]();
          offset.setValue(-dx);
        }
        settle();
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
    });
  }, [player, offset, isReduced]);

  return {
    handlers: panHandlers,
    areaStyle: [styles.area, isSwiping && styles.swiping],
    followingStyle: {
      opacity: offset.interpolate(FADE),
      transform: [{ translateX: offset }],
    },
  };
}

const styles = StyleSheet.create({
  area: Platform.select({
    web: { touchAction: 'none', userSelect: 'none' },
    default: {},
  }),
  // A browser would otherwise click the button on which a mouse's swipe ends.
  swiping: { pointerEvents: 'box-only' },
});
