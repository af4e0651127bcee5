import union from 'lodash/union.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FIELDS } from '../../../../protocol/rules/fields.js';
import { StarPicker } from '../../../components/listening/Stars.jsx';
import { usePlaylists } from '../../../components/playlists/usePlaylists.js';
import { Select } from '../../../components/ui/Select.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { DAYS_IN, controlOf } from '../../../playlists/smart/choices.js';
import { BoxedInput } from './BoxedInput.jsx';
import { NamesInput } from './NamesInput.jsx';

const CHOICE_WORDS = {
  waveMood: 'wave:mood',
  releaseType: 'library:releaseType',
};

function Typed({ condition, part = 'typed', onChange, label, invalid }) {
  const { t } = useTranslation('rules');
  const { field } = condition;
  const hint = controlOf(condition) === 'date' ? 'day' : field;
  return (
    <BoxedInput
      label={label}
      invalid={invalid}
      inputMode={['day', 'duration'].includes(hint) ? 'text' : 'decimal'}
      placeholder={t(`hints.${hint}`, '')}
      value={condition[part]}
      onChangeText={typed => onChange({ [part]: typed })}
      style={styles.fill}
    />
  );
}

function OneOrRange(control) {
  const { t } = useTranslation('rules');
  const { field, operator } = control.condition;
  const unit = t(`units.${field}`, '');
  return (
    <>
      <Typed {...control} />
      {operator === 'inTheRange' && (
        <>
          <Text tone="secondary">{t('and')}</Text>
          <Typed
            {...control}
            part="upTo"
            label={t('upTo', { label: control.label })}
          />
        </>
      )}
      {unit !== '' && <Text tone="secondary">{unit}</Text>}
    </>
  );
}

function Days(control) {
  const { t } = useTranslation('rules');
  const { condition, onChange } = control;
  const count = Number(condition.typed) || 0;
  return (
    <>
      <Typed {...control} />
      <Select
        label={t('unit')}
        options={Object.keys(DAYS_IN).map(value => ({
          value,
          title: t(`periods.${value}`, { count }),
        }))}
        value={condition.unit}
        onChange={unit => onChange({ unit })}
      />
    </>
  );
}

function Truth({ condition, onChange, label }) {
  const { t } = useTranslation('rules');
  return (
    <Select
      label={label}
      options={['yes', 'no'].map(value => ({ value, title: t(value) }))}
      value={condition.truth ? 'yes' : 'no'}
      onChange={answer => onChange({ truth: answer === 'yes' })}
      style={styles.fill}
    />
  );
}

const StarCount = ({ condition, onChange, label }) => (
  <StarPicker
    label={label}
    starSize={20}
    style={styles.stars}
    chosen={condition.stars}
    onChoose={stars => onChange({ stars })}
  />
);

function Choice({ condition: { field, names }, onChange, label }) {
  const { t } = useTranslation();
  const options = union(FIELDS[field].choices, names).map(value => ({
    value,
    title: t(`${CHOICE_WORDS[field]}.${value}`, value),
  }));
  return names.map((name, at) => (
    <Select
      key={at}
      label={label}
      options={options}
      value={name}
      onChange={chosen =>
        onChange({
          names: names.map((old, place) => (place === at ? chosen : old)),
        })
      }
      style={styles.fill}
    />
  ));
}

function PlaylistChoice({ condition, onChange, label, ownId }) {
  const { t } = useTranslation('rules');
  const { data: playlists } = usePlaylists();
  const [chosenId = ''] = condition.names;
  const options = (playlists ?? [])
    .filter(({ id }) => id !== ownId)
    .map(({ id, name }) => ({ value: id, title: name }));
  if (!options.some(({ value }) => value === chosenId)) {
    const title = t(
      chosenId && playlists ? 'playlists:gone' : 'choosePlaylist',
    );
    options.unshift({ value: chosenId, title });
  }
  return (
    <Select
      label={label}
      options={options}
      value={chosenId}
      onChange={id => onChange({ names: [id] })}
      style={styles.fill}
    />
  );
}

const CONTROLS = {
  none: () => null,
  names: NamesInput,
  number: OneOrRange,
  date: OneOrRange,
  days: Days,
  truth: Truth,
  stars: StarCount,
  choice: Choice,
  playlist: PlaylistChoice,
};

/** The parts that a condition's value is given with, for a row. `onChange` gets the fields that changed. */
export function ValueControl(control) {
  const Control = CONTROLS[controlOf(control.condition)];
  return <Control {...control} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stars: { marginHorizontal: 0 },
});
