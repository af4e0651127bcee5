import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { themedStyles } from '../../theme/theme.js';
import { Button } from '../ui/Button.jsx';
import { IconButton } from '../ui/IconButton.jsx';

/** Play and shuffle, then any more round buttons. `onPlay` gets `{ shuffle }`. */
export function PlayButtons({ playTitle, shuffleLabel, onPlay, children }) {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const { cramped } = useLayout();
  return (
    <View style={styles.buttons}>
      <Button
        compact
        iconFilled
        icon={Play}
        title={cramped ? t('play') : playTitle}
        label={playTitle}
        onPress={() => onPlay({ shuffle: false })}
        style={styles.play}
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
  play: { paddingRight: 20 },
  ring: { borderWidth: 1, borderColor: colors.outline },
}));
