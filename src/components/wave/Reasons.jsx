import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme.js';
import { Text } from '../ui/Text.jsx';
import { reasonLabels } from './reasonLabels.js';

/** The weightiest reason as a headline, over the others. */
export function Reasons({ details, reasons = [] }) {
  const styles = useStyles();
  const { t } = useTranslation('wave');
  const lines = details.map((reason, place) =>
    reasonLabels(t, reason, reasons[place]),
  );
  return (
    <View role="list" aria-label={t('picked.reasons')}>
      {lines.map(({ title, caption }, place) => (
        <View
          accessible
          key={place}
          role="listitem"
          style={place === 0 ? styles.first : styles.other}
        >
          <Text variant={place === 0 ? 'headline' : 'row'}>{title}</Text>
          {caption && caption !== lines[place - 1]?.caption ? (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  first: { gap: 4, paddingBottom: 6 },
  other: {
    marginTop: 12,
    paddingTop: 12,
    gap: 1,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
