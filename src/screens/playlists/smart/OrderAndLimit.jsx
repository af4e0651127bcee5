import union from 'lodash/union.js';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sortKeysOf } from '../../../../protocol/rules/fields.js';
import { Row, RowButton } from '../../../components/ui/Row.jsx';
import { Select } from '../../../components/ui/Select.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { FieldNote } from '../../../components/ui/TextField.jsx';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { ORDERS } from '../../../playlists/smart/choices.js';
import { hasBadLimit } from '../../../playlists/smart/draft.js';
import { BoxedInput } from './BoxedInput.jsx';

/** An order from a file may be none of those offered. */
const nameOfOrder = (t, sort) =>
  ORDERS.includes(sort)
    ? t(`orders.${sort}`)
    : joinFacts(
        ...sortKeysOf({ sort }).map(({ field, descending }) =>
          t(descending ? 'falling' : 'rising', {
            name: t([`fields.${field}`, `orders.${field}`]),
          }),
        ),
      );

export function OrderAndLimit({ draft, showsProblems, onChange }) {
  const { t } = useTranslation('rules');
  const { sort, limit, limitUnit, offset } = draft;
  const invalid = showsProblems && hasBadLimit(draft);
  return (
    <View style={styles.whole}>
      <View style={styles.parts}>
        <View style={[styles.part, styles.order]}>
          <Text variant="row" style={styles.label}>
            {t('order')}
          </Text>
          <Select
            label={t('order')}
            options={union(ORDERS, [sort]).map(value => ({
              value,
              title: nameOfOrder(t, value),
            }))}
            value={sort}
            onChange={chosen => onChange({ sort: chosen })}
            style={styles.fill}
          />
        </View>
        <View style={styles.part}>
          <Text variant="row" style={styles.label}>
            {t('limit')}
          </Text>
          <BoxedInput
            label={t('limit')}
            invalid={invalid}
            inputMode="numeric"
            placeholder={t('noLimit')}
            value={limit}
            onChangeText={typed => onChange({ limit: typed })}
            style={styles.fill}
          />
          <Select
            label={t('limitUnit')}
            options={['limit', 'limitPercent'].map(value => ({
              value,
              title: t(`limitUnits.${value}`),
            }))}
            value={limitUnit}
            onChange={chosen => onChange({ limitUnit: chosen })}
          />
        </View>
      </View>
      <FieldNote error={invalid && t(`problems.${limitUnit}`)} />
      {offset > 0 && (
        <Row
          title={t('offset', { count: offset })}
          action={
            <RowButton
              icon={X}
              label={t('common:remove')}
              onPress={() => onChange({ offset: 0 })}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { paddingVertical: 10 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, columnGap: 24 },
  part: {
    flexGrow: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  order: { flexGrow: 4, flexBasis: 240 },
  label: { minWidth: 44 },
  fill: { flex: 1 },
});
