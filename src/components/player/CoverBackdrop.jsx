import { Platform, StyleSheet, View } from 'react-native';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useTint } from '../../hooks/useTint.js';
import { fadeTo } from '../../theme/gradient.js';
import { themedStyles } from '../../theme/theme.js';

/** A cover's tint behind a screen, fading towards its foot. */
export function CoverBackdrop({ artworkUrl }) {
  const styles = useStyles();
  const tint = useTint(artworkUrl);
  // Fetched ahead, so that one tint turns straight into the next.
  useTint(usePlayerState(state => state.next?.track.artworkUrl));
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.ground,
        tint && { backgroundColor: tint },
      ]}
    >
      <View style={styles.fade} />
    </View>
  );
}

const useStyles = themedStyles(({ deep, background }) => ({
  ground: {
    backgroundColor: deep,
    ...Platform.select({
      web: {
        transitionProperty: 'background-color',
        transitionDuration: '600ms',
      },
    }),
  },
  fade: { flex: 1, ...fadeTo(background, { degrees: 165, from: 10 }) },
}));
