import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { Tappable } from './Tappable.jsx';
import { Heading, Text } from './Text.jsx';

/** A thumb's room around words that end a heading's line. It leaves the line as it is. */
export const HeadingAction = press => (
  <Tappable style={styles.action} {...press} />
);

/** A few words at the end of a Section's heading. */
export const SectionAction = ({ title, ...press }) => (
  <HeadingAction {...press}>
    <Text variant="label" tone="accent">
      {title}
    </Text>
  </HeadingAction>
);

/** A `title`, with any `count` of more than one, over its children. */
export function Section({ title, count, small, onSeeAll, action, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Heading
            level={2}
            variant={small ? 'sheet' : 'section'}
            style={styles.title}
          >
            {title}
          </Heading>
          {count > 1 && (
            <Text variant="row" tone="tertiary">
              {t('library:number', { count })}
            </Text>
          )}
        </View>
        {onSeeAll && (
          <SectionAction
            title={t('seeAll')}
            label={t('seeAllOf', { title })}
            onPress={onSeeAll}
          />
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
  words: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  title: { flexShrink: 1 },
  action: {
    minHeight: TOUCH_SIZE,
    marginVertical: -8,
    marginRight: -12,
    paddingHorizontal: 12,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
