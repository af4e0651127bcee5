import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFormat } from './facts.js';
import { Text } from '../ui/Text.jsx';
import { themedStyles } from '../../theme/theme.js';

export function FormatBadge({ tracks }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <Text variant="small" tone="secondary" style={styles.words}>
        {describeFormat(t, tracks)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
  },
  words: { letterSpacing: 0.4 },
}));
