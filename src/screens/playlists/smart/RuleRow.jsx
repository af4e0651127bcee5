import union from 'lodash/union.js';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIELDS } from '../../../../protocol/rules/fields.js';
import { RowButton } from '../../../components/ui/Row.jsx';
import { Select } from '../../../components/ui/Select.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { FieldNote } from '../../../components/ui/TextField.jsx';
import {
  FIELD_GROUPS,
  controlOf,
  operatorsOf,
} from '../../../playlists/smart/choices.js';
import {
  newCondition,
  ruleOfCondition,
} from '../../../playlists/smart/draftConditions.js';
import { ValueControl } from './ValueControl.jsx';

export function TrackCount({ count }) {
  const { t } = useTranslation('rules');
  return (
    <Text variant="time" tone="secondary" style={styles.count}>
      {count === undefined ? '' : t('number', { count })}
    </Text>
  );
}

function fieldOptions(t, chosen) {
  const offered = Object.entries(FIELD_GROUPS).flatMap(([group, fields]) =>
    fields.split(' ').map(value => ({ value, group: t(`groups.${group}`) })),
  );
  const all = offered.some(({ value }) => value === chosen)
    ? offered
    : [{ value: chosen }, ...offered];
  return all.map(option => ({ ...option, title: t(`fields.${option.value}`) }));
}

/** One condition: on one line where there is room, and else with its value beneath. */
export function RuleRow({ node: condition, count, onChange, onRemove, form }) {
  const { t } = useTranslation('rules');
  const { key, field, operator } = condition;
  const name = t(`fields.${field}`);
  const invalid = form.showsProblems && !ruleOfCondition(condition);
  const change = fields => onChange({ ...condition, ...fields });

  const chooser = form.isRoomy ? styles.evenChooser : styles.wholeChooser;
  const choosers = (
    <>
      <Select
        label={t('field')}
        options={fieldOptions(t, field)}
        value={field}
        onChange={chosen => onChange(newCondition(chosen, key))}
        style={chooser}
      />
      <Select
        label={t('operator')}
        options={union(operatorsOf(field), [operator]).map(value => ({
          value,
          title: t([
            `operators.${/year/i.test(field) ? 'year' : FIELDS[field].type}.${value}`,
            `operators.${value}`,
          ]),
        }))}
        value={operator}
        onChange={chosen => change({ operator: chosen })}
        style={chooser}
      />
    </>
  );
  const value = (
    <>
      <View style={styles.value}>
        <ValueControl
          condition={condition}
          label={name}
          invalid={invalid}
          ownId={form.playlistId}
          onChange={change}
        />
      </View>
      {(form.isRoomy || count !== undefined) && <TrackCount count={count} />}
    </>
  );
  return (
    <View role="group" aria-label={t('ruleOn', { name })}>
      <View style={styles.line}>
        {form.isRoomy ? (
          choosers
        ) : (
          <View style={styles.wrapped}>{choosers}</View>
        )}
        {form.isRoomy && value}
        <View style={styles.remove}>
          <RowButton
            icon={X}
            label={t('removeRule', { name })}
            onPress={onRemove}
          />
        </View>
      </View>
      {!form.isRoomy && (
        <View style={[styles.line, styles.beneath]}>{value}</View>
      )}
      <FieldNote error={invalid && t(`problems.${controlOf(condition)}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  beneath: { marginTop: 8, marginBottom: 6 },
  evenChooser: { flex: 1 },
  // Long words take a line of their own rather than be cut.
  wholeChooser: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  wrapped: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  value: {
    flex: 1.9,
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  count: { minWidth: 44, paddingVertical: 14, textAlign: 'right' },
  remove: { marginLeft: -8 },
});
