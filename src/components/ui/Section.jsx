import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { Tappable } from './Tappable.jsx';
import { Heading, Text } from './Text.jsx';

export function Section({ title, onSeeAll, action, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Heading level={2} variant="section" style={styles.title}>
          {title}
        </Heading>
        {onSeeAll && (
          <Tappable
            label={t('seeAllOf', { title })}
            onPress={onSeeAll}
            style={styles.seeAll}
          >
            <Text variant="label" tone="accent">
              {t('seeAll')}
            </Text>
          </Tappable>
        )}
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  seeAll: {
    minHeight: TOUCH_SIZE,
    marginVertical: -8,
    marginRight: -12,
    paddingHorizontal: 12,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
