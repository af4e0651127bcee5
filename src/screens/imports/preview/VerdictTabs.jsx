import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VERDICTS } from '../../../../protocol/imports.js';
import { Icon } from '../../../components/ui/Icon.jsx';
import { Tappable } from '../../../components/ui/Tappable.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { RADIUS } from '../../../theme/metrics.js';
import { themedStyles, useTheme } from '../../../theme/theme.js';

const LOOKS = {
  matched: { glyph: CircleCheck, tone: 'success' },
  unsure: { glyph: CircleQuestionMark, tone: 'accent' },
  missing: { glyph: CircleDashed, tone: 'tertiary' },
};

function Shares({ found }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.shares}>
      {VERDICTS.filter(verdict => found[verdict] > 0).map(verdict => (
        <View
          key={verdict}
          style={[
            styles.share,
            {
              flexGrow: found[verdict],
              backgroundColor: colors[LOOKS[verdict].tone],
            },
          ]}
        />
      ))}
    </View>
  );
}

export function VerdictTabs({ found, verdict: chosen, hasColumns, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('imports');
  return (
    <>
      <Shares found={found} />
      <View role="tablist" aria-label={t('verdicts.label')} style={styles.tabs}>
        {VERDICTS.map(verdict => (
          <Tappable
            key={verdict}
            role="tab"
            aria-selected={verdict === chosen}
            onPress={() => onChange(verdict)}
            style={[
              styles.tab,
              hasColumns && styles.roomy,
              verdict === chosen && styles.chosen,
            ]}
          >
            <View style={styles.name}>
              {hasColumns && <Icon size={16} {...LOOKS[verdict]} />}
              <Text variant="caption" tone={LOOKS[verdict].tone}>
                {t(`verdicts.${verdict}.title`)}
              </Text>
            </View>
            <Text variant={hasColumns ? 'page' : 'sheet'}>
              {t('number', { value: found[verdict] })}
            </Text>
            {hasColumns && (
              <Text variant="caption" tone="secondary">
                {t(`verdicts.${verdict}.${found.state}`)}
              </Text>
            )}
          </Tappable>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  shares: { marginTop: 4, flexDirection: 'row', gap: 3 },
  share: { height: 5, minWidth: 8, borderRadius: RADIUS.pill },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tab: {
    flexGrow: 1,
    padding: 10,
    gap: 1,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  roomy: { flexBasis: 0, padding: 14 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tinted },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
