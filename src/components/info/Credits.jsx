import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLink } from '../../hooks/useLink.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Tappable } from '../ui/Tappable.jsx';
import { GroupHeading, Text } from '../ui/Text.jsx';
import { creditsOf } from './creditsOf.js';

function PageLink({ name, screen, params, ending, onLeave, style }) {
  const link = useLink(screen, params);
  function open(event) {
    onLeave?.();
    link.onPress(event);
  }
  return (
    <Tappable
      {...link}
      label={name}
      onPress={open}
      style={[useStyles().link, style]}
    >
      <Text variant="row" tone="accent">
        {name + ending}
      </Text>
    </Tappable>
  );
}

/** The lines of creditsOf.js; one that `isCut` has more names than it shows. They are `dense` for a mouse. */
export function CreditList({ credits, dense, onLeave }) {
  const styles = useStyles();
  const spacing = dense && styles.dense;
  return (
    <View role="list">
      {credits.map(({ label, entries, isCut }, index) => {
        const ending = isCut ? '…' : '';
        return (
          <View
            key={index}
            role="listitem"
            style={[styles.credit, index > 0 && !dense && styles.ruled]}
          >
            <Text tone="secondary" style={[styles.label, spacing]}>
              {label}
            </Text>
            <View style={styles.entries}>
              {entries[0].screen ? (
                entries.map((entry, place) => (
                  <PageLink
                    key={place}
                    {...entry}
                    ending={entry === entries.at(-1) ? ending : ','}
                    onLeave={onLeave}
                    style={spacing}
                  />
                ))
              ) : (
                <Text selectable variant="row" style={[styles.plain, spacing]}>
                  {entries.map(({ name }) => name).join(', ') + ending}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** Who made a track, and what else its tags say. `onLeave` is called as a link is followed. */
export function Credits({ track, onLeave }) {
  const { t } = useTranslation('info');
  return (
    <View>
      <GroupHeading level={3}>{t('credits')}</GroupHeading>
      <CreditList credits={creditsOf(t, track)} onLeave={onLeave} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  credit: { flexDirection: 'row', gap: 8 },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  label: { width: '30%', minWidth: 88, paddingVertical: 12 },
  entries: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  plain: { flex: 1, paddingVertical: 12, paddingHorizontal: 2 },
  link: {
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 12,
    paddingHorizontal: 2,
    borderRadius: RADIUS.thumb,
  },
  dense: { paddingVertical: 4 },
}));
