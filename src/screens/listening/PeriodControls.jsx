import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_LIMITS } from '../../../protocol/calendar.js';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { TabStrip } from '../../components/ui/TabStrip.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import {
  asKind,
  canStep,
  PERIOD_KINDS,
  stepped,
} from '../../listening/periods.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { CustomDays } from './CustomDays.jsx';
import { spanName } from './words.js';

function Stepper({
  period,
  today,
  firstDay = DAY_LIMITS.first,
  onChange,
  style,
}) {
  const styles = useStyles();
  const { t } = useTranslation('listening');
  const step = (words, later) => ({
    repeats: true,
    iconSize: 18,
    label: t(`period.${words}`, { context: period.kind }),
    onPress: () => onChange(stepped(period, later)),
  });
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={ChevronLeft}
        disabled={period.from <= (firstDay ?? today)}
        {...step('earlier', -1)}
      />
      <Text variant="row" aria-live="polite" style={styles.name}>
        {spanName(t, period)}
      </Text>
      <IconButton
        icon={ChevronRight}
        disabled={period.to >= today}
        {...step('later', 1)}
      />
    </View>
  );
}

/** Chooses a period, beside or under the page's `title`. `firstDay` is null without plays, and undefined until known. */
export function PeriodControls({ title, ...choice }) {
  const styles = useStyles();
  const { t } = useTranslation('listening');
  const { wide } = useLayout();
  const { period, today, firstDay, onChange } = choice;
  return (
    <>
      <View style={styles.line}>
        <View style={styles.title}>{title}</View>
        <View style={[styles.line, styles.controls, !wide && styles.across]}>
          <TabStrip
            label={t('period.label')}
            tabs={PERIOD_KINDS.map(value => ({
              value,
              title: t(`period.${value}`),
            }))}
            value={period.kind}
            onChange={kind =>
              onChange(asKind(kind, { from: firstDay, ...period }, today))
            }
            style={wide ? styles.tabs : styles.across}
          />
          {canStep(period) && (
            <Stepper {...choice} style={!wide && styles.across} />
          )}
        </View>
      </View>
      {period.kind === 'custom' && <CustomDays {...choice} />}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // As wide with the stepper as without, so that the tabs stay under the pointer.
  controls: { width: 650, flexShrink: 1 },
  across: { width: '100%' },
  tabs: { width: 370 },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  name: { flexGrow: 1, width: 130, fontSize: 14, textAlign: 'center' },
}));
