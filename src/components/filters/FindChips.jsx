import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { searchText } from '../../../protocol/textKeys.js';
import { Text } from '../ui/Text.jsx';
import { TextField, VERBATIM } from '../ui/TextField.jsx';
import { ChipChoices, useOffer } from './ChipChoices.jsx';

const FOUND_MAX = 60;

/** Every genre or label, found by typing. */
export function FindChips({ list, chips, group, onToggle, autoFocus }) {
  const { t } = useTranslation('filters');
  const { control } = useForm({ defaultValues: { typed: '' } });
  const wanted = searchText(useWatch({ control, name: 'typed' })).trim();
  const found = useOffer(list, chips, group).filter(
    ({ value }) => !wanted || searchText(value).includes(wanted),
  );
  const more = found.length - FOUND_MAX;
  return (
    <>
      <TextField
        autoFocus={autoFocus}
        control={control}
        name="typed"
        label={t(`find.${group.name}`)}
        {...VERBATIM}
      />
      <ChipChoices
        label={t(`groups.${group.name}`)}
        offer={found.slice(0, FOUND_MAX)}
        onToggle={onToggle}
      />
      <Text role="status" variant="caption" tone="secondary">
        {found.length === 0 && t('find.none')}
        {more > 0 && t('find.more', { count: more })}
      </Text>
    </>
  );
}
