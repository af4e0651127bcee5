import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLink } from '../../hooks/useLink.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Tappable } from '../ui/Tappable.jsx';
import { GroupHeading, Text } from '../ui/Text.jsx';
import { creditsOf } from './creditsOf.js';

function PageLink({ name, screen, params, isLast, onLeave }) {
  const link = useLink(screen, params);
  function open(event) {
    onLeave();
    link.onPress(event);
  }
  return (
    <Tappable {...link} label={name} onPress={open} style={useStyles().link}>
      <Text variant="row" tone="accent">
        {isLast ? name : `${name},`}
      </Text>
    </Tappable>
  );
}

/** Who made a track, and what else its tags say. `onLeave` is called as a link is followed. */
export function Credits({ track, onLeave }) {
  const styles = useStyles();
  const { t } = useTranslation('info');
  return (
    <View>
      <GroupHeading level={3}>{t('credits')}</GroupHeading>
      <View role="list">
        {creditsOf(t, track).map(({ label, entries }, index) => (
          <View
            key={index}
            role="listitem"
            style={[styles.credit, index > 0 && styles.ruled]}
          >
            <Text tone="secondary" style={styles.label}>
              {label}
            </Text>
            <View style={styles.entries}>
              {entries[0].screen ? (
                entries.map((entry, place) => (
                  <PageLink
                    key={place}
                    {...entry}
                    isLast={entry === entries.at(-1)}
                    onLeave={onLeave}
                  />
                ))
              ) : (
                <Text selectable variant="row" style={styles.plain}>
                  {entries.map(({ name }) => name).join(', ')}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  credit: { flexDirection: 'row', gap: 8 },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  label: { width: '30%', paddingVertical: 12 },
  entries: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  plain: { flex: 1, paddingVertical: 12, paddingHorizontal: 2 },
  link: {
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 12,
    paddingHorizontal: 2,
    borderRadius: RADIUS.thumb,
  },
}));
