import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListMusic from 'lucide-react-native/icons/list-music';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChosenChips } from '../../components/filters/ChosenChips.jsx';
import { WrappedChips } from '../../components/ui/Chip.jsx';
import { Icon } from '../../components/ui/Icon.jsx';
import { Tappable } from '../../components/ui/Tappable.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { chipKey } from '../../library/chips.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

const ICONS = { genre: Tags, decade: Calendar, playlist: ListMusic };

/** The row opens its choices. Its chips lie over that button, since one button cannot hold another. */
function FromRow({ kind, isFirst, chips, onChange, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation('wave');
  return (
    <View style={styles.row}>
      {!isFirst && <View style={styles.rule} />}
      {onOpen && (
        <Tappable
          label={t('from.choose', { context: kind })}
          dataSet={{ focusName: `from-${kind}` }}
          onPress={() => onOpen(kind)}
          style={[StyleSheet.absoluteFill, styles.press]}
        />
      )}
      <View style={styles.name}>
        <Icon glyph={ICONS[kind] ?? ListFilter} size={18} tone="secondary" />
        <Text variant="row">{t(`from.${kind}`)}</Text>
      </View>
      <WrappedChips style={styles.chips}>
        <ChosenChips
          chipStyle={styles.chip}
          chips={chips}
          onChange={onChange}
        />
      </WrappedChips>
      {onOpen && (
        <View style={[styles.name, styles.end]}>
          {chips.length === 0 && <Text tone="secondary">{t('from.any')}</Text>}
          <Icon glyph={ChevronRight} size={18} tone="secondary" />
        </View>
      )}
    </View>
  );
}

/** What a wave is held to. Filters that came with it from a list have a row of their own. */
export function FromRows({ from: { chips, change }, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation('wave');
  const rowOf = ({ kind }) => (kind in ICONS ? kind : 'other');
  const kinds = new Set([...Object.keys(ICONS), ...chips.map(rowOf)]);
  const keepInRow = kind => left =>
    change(
      chips.filter(
        chip =>
          rowOf(chip) !== kind || left.map(chipKey).includes(chipKey(chip)),
      ),
    );
  return (
    <View role="group" aria-label={t('from.title')} style={styles.group}>
      <Text variant="label" tone="secondary">
        {t('from.title')}
      </Text>
      <View style={styles.card}>
        {[...kinds].map((kind, place) => (
          <FromRow
            key={kind}
            kind={kind}
            isFirst={place === 0}
            chips={chips.filter(chip => rowOf(chip) === kind)}
            onChange={keepInRow(kind)}
            onOpen={kind in ICONS && onOpen}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { gap: 8 },
  card: { borderRadius: RADIUS.card, backgroundColor: colors.background },
  row: {
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  rule: {
    position: 'absolute',
    top: 0,
    left: 14,
    right: 14,
    height: 1,
    backgroundColor: colors.hairline,
  },
  press: { borderRadius: RADIUS.card },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'none',
  },
  chip: { flexShrink: 1 },
  end: { gap: 4 },
  chips: {
    flex: 1,
    justifyContent: 'flex-end',
    columnGap: 6,
    pointerEvents: 'box-none',
  },
}));
