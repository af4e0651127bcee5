import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArtworkUrl } from '../../hooks/useArtworkUrl.js';
import { shownName } from '../../i18n/index.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Picture } from './Picture.jsx';
import { Text } from './Text.jsx';

export const initialOf = name => [...shownName(name).trim()][0]?.toUpperCase();

export const coverRadius = size => (size > 72 ? RADIUS.cover : RADIUS.thumb);

/** A square picture from an `artworkUrl`; where there is none, the initial of `name`. */
export function Cover({ artworkUrl, name = '', size, round, style }) {
  const styles = useStyles();
  const uri = useArtworkUrl(artworkUrl, size);
  const [failedUri, setFailedUri] = useState(null);
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? size / 2 : coverRadius(size),
  };
  const letter = { fontSize: size * 0.4, lineHeight: size * 0.52 };
  const hasPicture = uri && uri !== failedUri;
  return (
    <View
      aria-hidden
      style={[styles.frame, !hasPicture && styles.edged, shape, style]}
    >
      {hasPicture ? (
        <Picture artworkUrl={artworkUrl} uri={uri} onFailure={setFailedUri} />
      ) : (
        <Text
          variant="row"
          tone="accent"
          allowFontScaling={false}
          style={letter}
        >
          {initialOf(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors, { dark }) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tinted,
    // A dark cover would otherwise have no edge on the dark ground.
    borderWidth: dark ? StyleSheet.hairlineWidth : 0,
    borderColor: colors.tinted,
  },
  // The playing row has the same tint.
  edged: { borderWidth: 1, borderColor: colors.hairline },
}));
