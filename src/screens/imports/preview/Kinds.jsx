import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IMPORT_KINDS } from '../../../../protocol/imports.js';
import { Icon } from '../../../components/ui/Icon.jsx';
import { Tappable } from '../../../components/ui/Tappable.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { countAgreed, withKindToggled } from '../../../imports/choices.js';
import { RADIUS, TOUCH_SIZE } from '../../../theme/metrics.js';
import { themedStyles } from '../../../theme/theme.js';

export function Kinds({ found, choices, onChoices }) {
  const styles = useStyles();
  const { t } = useTranslation('imports');
  const agreed = countAgreed(choices, found);
  // The totals are of matched tracks, so an agreed one may bring a kind that has none.
  const offered = IMPORT_KINDS.filter(
    kind => agreed > 0 || found.totals[kind] > 0,
  );
  return (
    offered.length > 0 && (
      <View role="group" aria-label={t('kinds.label')} style={styles.kinds}>
        {offered.map(kind => {
          const isOn = choices.kinds.includes(kind);
          return (
            <Tappable
              key={kind}
              repeats
              role="checkbox"
              aria-checked={isOn}
              onPress={() => onChoices(withKindToggled(choices, kind))}
              style={styles.kind}
            >
              <Icon
                glyph={isOn ? SquareCheck : Square}
                size={20}
                tone={isOn ? 'accent' : 'tertiary'}
              />
              <Text variant="row" tone={isOn ? 'text' : 'secondary'}>
                {t(`kinds.${kind}`, { count: found.totals[kind] })}
              </Text>
            </Tappable>
          );
        })}
        {agreed > 0 && (
          <Text variant="caption" tone="secondary" style={styles.agreed}>
            {t('kinds.agreed', { count: agreed })}
          </Text>
        )}
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  kinds: {
    padding: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  kind: {
    flexGrow: 1,
    minWidth: 140,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.cover,
  },
  agreed: { width: '100%', paddingHorizontal: 12, paddingBottom: 8 },
}));
