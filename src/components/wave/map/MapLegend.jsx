import Circle from 'lucide-react-native/icons/circle';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';

const MARKS = {
  playing: { glyph: Circle, size: 11, tone: 'accent' },
  library: { glyph: Circle, size: 5, tone: 'tertiary' },
};
const LIKED = { glyph: Heart, size: 13, tone: 'accent' };

export function MapLegend({ hasLikes }) {
  const { t } = useTranslation('wave');
  const marks = hasLikes ? { ...MARKS, liked: LIKED } : MARKS;
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(marks).map(([name, mark]) => (
        <View key={name} style={styles.entry}>
          <Icon filled {...mark} />
          <Text variant="caption" tone="secondary">
            {t(`map.legend.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    paddingHorizontal: 4,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
