import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { roughWidthOf } from '../../theme/typography.js';
import { Button } from '../ui/Button.jsx';
import { IconButton } from '../ui/IconButton.jsx';

const GAP = 6;
const AROUND_WORDS = 58;

/** The first of `titles` that leaves room on a phone's line for so many round buttons, if any does. */
function useFittingTitle(titles, rings) {
  const { width } = useWindowDimensions();
  const { gutter } = useLayout();
  const room = width - 2 * gutter - rings * (TOUCH_SIZE + GAP) - AROUND_WORDS;
  return titles.find(title => roughWidthOf(title) <= room);
}

/** Play and shuffle, then any more round buttons. `onPlay` gets `{ shuffle }`. */
export function PlayButtons({ playTitle, shuffleLabel, onPlay, children }) {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const { wide } = useLayout();
  const rings = 1 + Children.toArray(children).length;
  return (
    <View style={[styles.buttons, !wide && styles.close]}>
      <Button
        compact
        iconFilled
        icon={Play}
        title={useFittingTitle([playTitle, t('play')], rings)}
        label={playTitle}
        onPress={() => onPlay({ shuffle: false })}
        style={wide ? styles.play : styles.snugPlay}
      />
      <RingButton
        icon={Shuffle}
        label={shuffleLabel}
        onPress={() => onPlay({ shuffle: true })}
      />
      {children}
    </View>
  );
}

export function RingButton(button) {
  return <IconButton iconSize={19} style={useStyles().ring} {...button} />;
}

const useStyles = themedStyles(colors => ({
  buttons: {
    marginTop: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  close: { gap: GAP },
  play: { paddingRight: 20 },
  snugPlay: { minWidth: 72, paddingHorizontal: 15 },
  ring: { borderWidth: 1, borderColor: colors.outline },
}));
