import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayer, usePlayerState } from '../../hooks/usePlayer.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';
import { IconButton } from '../ui/IconButton.jsx';
import { toggleState } from '../ui/toggleState.js';
import { ModeButton } from './ModeButton.jsx';
import { PlayButton } from './PlayButton.jsx';

export function ShuffleButton() {
  const { t } = useTranslation('player');
  const { setShuffle } = usePlayer();
  const isOn = usePlayerState(state => state.shuffle);
  const canShuffle = usePlayerState(state => state.canShuffle);
  return (
    <ModeButton
      icon={Shuffle}
      label={t('shuffle')}
      isOn={isOn}
      disabled={!canShuffle}
      onPress={() => setShuffle(!isOn)}
      {...toggleState(isOn)}
    />
  );
}

export function RepeatButton() {
  const { t } = useTranslation('player');
  const { cycleRepeat } = usePlayer();
  const repeat = usePlayerState(state => state.repeat);
  return (
    <ModeButton
      icon={repeat === 'one' ? RepeatOne : Repeat}
      label={t(`repeat.${repeat}`)}
      isOn={repeat !== 'off'}
      onPress={cycleRepeat}
    />
  );
}

/** Previous, Play and Next; `withModes` flanks them with Shuffle and Repeat. */
export function TransportButtons({ large, withModes }) {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const { previous, next } = usePlayer();
  const hasNext = usePlayerState(state => state.next !== null || state.hasMore);
  const skip = large ? { size: 56, iconSize: 28 } : { iconSize: 20 };
  return (
    <View style={styles.row}>
      {withModes && <ShuffleButton />}
      <IconButton
        repeats
        filled
        icon={SkipBack}
        label={t('previous')}
        onPress={previous}
        {...skip}
      />
      <PlayButton size={large ? 72 : 52} style={large && styles.glow} />
      <IconButton
        repeats
        filled
        icon={SkipForward}
        label={t('next')}
        disabled={!hasNext}
        onPress={next}
        {...skip}
      />
      {withModes && <RepeatButton />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
  glow: { boxShadow: `0 6px 30px ${withAlpha(colors.glow, 0.4)}` },
}));
