import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

const ICONS = { band: [ChevronLeft, ChevronRight], gain: [Minus, Plus] };

/** Ten faders are too narrow for a thumb on a phone, so these step the `band` or its `gain`. */
export function BandStepper({ kind, text, onStep }) {
  const styles = useStyles();
  const { t } = useTranslation('player', { keyPrefix: 'sound.equalizer.step' });
  const [down, up] = ICONS[kind];
  return (
    <View style={styles.pill}>
      <IconButton
        repeats
        icon={down}
        label={t(`${kind}Down`)}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" variant="caption" style={styles.text}>
        {text}
      </Text>
      <IconButton
        repeats
        icon={up}
        label={t(`${kind}Up`)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  text: {
    flex: 1,
    marginHorizontal: -6,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
