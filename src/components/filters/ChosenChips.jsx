import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { chipKey, toggleChip } from '../../library/chips.js';
import { Chip } from '../ui/Chip.jsx';
import { chipTitle } from './chipWords.js';

/** The filters that are on. A press takes one off. */
export function ChosenChips({ chips, onChange, chipStyle }) {
  const { t } = useTranslation('filters');
  return chips.map(chip => (
    <Chip
      key={chipKey(chip)}
      chosen
      // A label's name alone could be anything.
      lead={chip.kind === 'label' && t('groups.label')}
      title={chipTitle(t, chip)}
      label={t('remove', { title: chipTitle(t, chip) })}
      endIcon={X}
      style={chipStyle}
      onPress={() => onChange(toggleChip(chips, chip))}
    />
  ));
}
