import FastForward from 'lucide-react-native/icons/fast-forward';
import Heart from 'lucide-react-native/icons/heart';
import Rewind from 'lucide-react-native/icons/rewind';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Cover } from '../../../components/ui/Cover.jsx';
import { Icon } from '../../../components/ui/Icon.jsx';
import { useIsShown } from '../../../hooks/useIsShown.js';
import { usePlayer } from '../../../hooks/usePlayer.js';
import { useSize } from '../../../hooks/useSize.js';
import { RADIUS } from '../../../theme/metrics.js';
import { TIMING } from '../../../theme/motion.js';
import { BRAND, withAlpha } from '../../../theme/palettes.js';
import { themedStyles } from '../../../theme/theme.js';
import { useCoverGestures } from './useCoverGestures.js';

const GLIDE_DISTANCE = 56;

/** A new track's cover glides in from the side that it came from. */
function useGlide(offset) {
  const { state } = usePlayer();
  const isShown = useIsShown();
  useEffect(() => {
    function glide(now, before) {
      if (now.current?.id !== before.current?.id) {
        offset.set(now.index < before.index ? -GLIDE_DISTANCE : GLIDE_DISTANCE);
        offset.set(withTiming(0, TIMING.arrive));
      }
    }
    return isShown ? state.subscribe(glide) : undefined;
  }, [state, offset, isShown]);
}

/** The cover, as large as the room left for it allows. */
export function CoverStage({ track, style }) {
  const styles = useStyles();
  const [{ width, height }, onLayout] = useSize();
  const size = Math.floor(Math.min(width, height));
  const { gesture, offset, heart, seekDirection } = useCoverGestures(
    track,
    size,
  );
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  const swelling = useAnimatedStyle(() => ({
    opacity: heart.value,
    transform: [{ scale: 0.6 + 0.4 * heart.value }],
  }));
  useGlide(offset);

  return (
    <View onLayout={onLayout} style={[styles.centre, style]}>
      {size > 0 && (
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.centre, styles.loose, sliding]}>
            <Cover
              artworkUrl={track.artworkUrl}
              name={track.albumTitle}
              size={size}
              style={styles.cover}
            />
            <Animated.View style={[styles.loose, styles.badge, swelling]}>
              <Icon filled glyph={Heart} size={44} tone={BRAND.cream} />
            </Animated.View>
            {seekDirection !== 0 && (
              <View style={[styles.loose, styles.badge]}>
                <Icon
                  filled
                  glyph={seekDirection > 0 ? FastForward : Rewind}
                  size={32}
                  tone={BRAND.cream}
                />
              </View>
            )}
          </Animated.View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors, { dark }) => ({
  centre: { alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, or the cover would hold open the room that it is measured by.
  loose: { position: 'absolute' },
  cover: {
    borderRadius: RADIUS.input,
    boxShadow: `0 18px 44px ${withAlpha('#000000', dark ? 0.45 : 0.22)}`,
  },
  badge: {
    pointerEvents: 'none',
    padding: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.backdrop,
  },
}));
