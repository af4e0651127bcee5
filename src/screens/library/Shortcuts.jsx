import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon.jsx';
import { Tappable } from '../../components/ui/Tappable.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import {
  RADIUS,
  READABLE_WIDTH,
  TOUCH_SIZE,
  WIDE_GUTTER,
} from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

const SHORTCUTS = [
  { screen: 'Liked', icon: Heart, words: 'liked.title' },
  { screen: 'RecentlyAdded', icon: Sprout, words: 'sorts.added' },
  { screen: 'History', icon: Clock, words: 'history.title' },
  { screen: 'Genres', icon: Tags, words: 'genres.title' },
];

export function Shortcuts() {
  const styles = useStyles();
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { wide } = useLayout();
  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ screen, icon, words }) => (
        <Tappable
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={[styles.shortcut, wide && styles.inLine]}
        >
          <Icon glyph={icon} size={18} tone="accent" />
          <Text variant="caption">{t(words)}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  shortcuts: {
    maxWidth: READABLE_WIDTH - 2 * WIDE_GUTTER,
    paddingTop: 3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  shortcut: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 4,
    paddingVertical: 7,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  inLine: { flexDirection: 'row', gap: 8, borderRadius: RADIUS.pill },
}));
