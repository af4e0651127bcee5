import { StyleSheet } from 'react-native';
import { useLink } from '../../hooks/useLink.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { Tappable } from '../ui/Tappable.jsx';

/** Makes one line of text lead to an artist's page. */
export function ArtistLink({ artistId, style, children }) {
  return (
    <Tappable
      {...useLink('Artist', { id: artistId })}
      feedback="shrink"
      style={[styles.line, style]}
    >
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A thumb's height, reaching over the lines round it.
  line: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minWidth: TOUCH_SIZE,
    paddingVertical: 11,
    marginVertical: -11,
  },
});
