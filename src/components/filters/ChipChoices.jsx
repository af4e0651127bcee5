import unionBy from 'lodash/unionBy.js';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { chipKey } from '../../library/chips.js';
import { Chip, WrappedChips } from '../ui/Chip.jsx';
import { chipTitle } from './chipWords.js';
import { COUNTED_APART, useChipCounts } from './useChips.js';

/**
 * The chips of some `kinds` to offer, each with its `count` and whether it is `chosen`. A second
 * chip of a kind that `widens` adds to the list, so those are counted as if none of them were on.
 */
export function useOffer(list, chips, { kinds, widens }) {
  const isOwn = ({ kind }) => kinds.includes(kind);
  const own = chips.filter(isOwn);
  const alone = widens && (own.length > 0 || kinds[0] === COUNTED_APART);
  const { data = [] } = useChipCounts(
    list,
    alone ? chips.filter(chip => !isOwn(chip)) : chips,
    alone ? kinds[0] : undefined,
  );
  const chosenKeys = own.map(chipKey);
  const leavingNone = own.map(chip => ({ ...chip, count: 0 }));
  return unionBy(data.filter(isOwn), leavingNone, chipKey).map(chip => ({
    ...chip,
    chosen: chosenKeys.includes(chipKey(chip)),
  }));
}

export function ChipChoices({ label, offer, onToggle, children }) {
  const { t } = useTranslation('library');
  return (
    <WrappedChips role="group" aria-label={label}>
      {offer.map(({ count, chosen, ...chip }) => (
        <Chip
          key={chipKey(chip)}
          role="checkbox"
          aria-checked={chosen}
          chosen={chosen}
          icon={chosen && Check}
          title={chipTitle(t, chip)}
          note={count !== undefined && t('number', { count })}
          onPress={() => onToggle(chip)}
        />
      ))}
      {children}
    </WrappedChips>
  );
}
