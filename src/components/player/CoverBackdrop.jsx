import { Image, Platform, StyleSheet, View } from 'react-native';
import { useArtworkUrl } from '../../hooks/useArtworkUrl.js';
import { gradient } from '../../theme/gradient.js';
import { themedStyles } from '../../theme/theme.js';

const PICTURE_SIZE = 64;
// Phones blur the small picture and browsers the enlarged one. Older Androids crash above 25.
const BLUR_RADIUS = Platform.select({ web: 70, default: 14 });

/** A wash of the cover's colours behind a screen. */
export function CoverBackdrop({ artworkUrl }) {
  const styles = useStyles();
  const uri = useArtworkUrl(artworkUrl, PICTURE_SIZE);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ground]}>
      {uri && (
        <Image
          source={{ uri }}
          blurRadius={BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.picture]}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </View>
  );
}

const useStyles = themedStyles(({ deep, background, scrim }) => ({
  ground: { overflow: 'hidden', backgroundColor: deep },
  picture: { transform: [{ scale: 1.3 }] },
  scrim: gradient(`linear-gradient(180deg, ${scrim} 45%, ${background} 92%)`),
}));
