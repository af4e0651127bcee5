import { useEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useLiked } from '../../../components/listening/useLiked.js';
import { usePlayer } from '../../../hooks/usePlayer.js';
import { TIMING } from '../../../theme/motion.js';
import { skipOfSwipe } from '../../../components/player/projectDrag.js';

const SEEK_STEP_MS = 5000;
const SEEK_EVERY_MS = 400;

/**
 * On the cover, a swipe skips, a double tap likes, and holding one half winds
 * that way. `offset` and `heart` are shared values; `seekDirection` is -1, 0 or 1.
 */
export function useCoverGestures(track, size) {
  const player = usePlayer();
  const isLiked = useLiked(track);
  const offset = useSharedValue(0);
  const heart = useSharedValue(0);
  const swipedId = useRef(null);
  const [seekDirection, setSeekDirection] = useState(0);

  useEffect(() => {
    if (seekDirection === 0) {
      return undefined;
    }
    const seekStep = () => player.seekBy(seekDirection * SEEK_STEP_MS);
    seekStep();
    const timer = setInterval(seekStep, SEEK_EVERY_MS);
    return () => clearInterval(timer);
  }, [player, seekDirection]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-14, 14])
    .onBegin(() => {
      swipedId.current = track.id;
    })
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isComplete) => {
      // A track that began under the finger is not the one that was swiped away.
      const counts = isComplete && swipedId.current === track.id;
      const skip = counts && skipOfSwipe(translationX, velocityX);
      offset.set(withTiming(0, TIMING.open));
      if (skip) {
        player[skip]();
      }
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => {
      heart.set(
        withSequence(withTiming(1, TIMING.arrive), withTiming(0, TIMING.leave)),
      );
      if (!isLiked) {
        player.toggleLike();
      }
    });

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .onStart(({ x }) => setSeekDirection(x < size / 2 ? -1 : 1))
    .onFinalize(() => setSeekDirection(0));

  return {
    gesture: Gesture.Race(swipe, doubleTap, hold),
    offset,
    heart,
    seekDirection,
  };
}
