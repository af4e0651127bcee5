import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CHIPS } from '../../../protocol/rules/chips.js';
import { ChipChoices } from '../../components/filters/ChipChoices.jsx';
import { Tool } from '../../components/library/ListToolbar.jsx';
import { useTally } from '../../components/library/paged/usePagedList.js';
import { WrappedChips } from '../../components/ui/Chip.jsx';
import {
  chipKey,
  filterOf,
  paramsOf,
  toggleChip,
} from '../../library/chips.js';

function ListLink({ list, chips, onOpen }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const tally = useTally(list, filterOf(list, chips));
  const amount = tally && t(`count.${list}`, { count: tally.total });
  function open() {
    onOpen();
    navigation.navigate(
      'Tabs',
      { screen: 'Library', params: { tab: list, ...paramsOf(chips) } },
      { pop: true },
    );
  }
  return (
    amount && (
      <Tool
        icon={ChevronRight}
        title={amount}
        label={t('filters:show', { amount })}
        disabled={tally.total === 0}
        onPress={open}
      />
    )
  );
}

/** The filters that the words of a search name, and the way to the tracks and albums that they leave. */
export function NamedFilters({ named, onOpen }) {
  const { t } = useTranslation('filters');
  const [dropped, setDropped] = useState([]);
  const offer = named.map(chip => ({
    ...chip,
    chosen: !dropped.map(chipKey).includes(chipKey(chip)),
  }));
  const chips = offer.filter(({ chosen }) => chosen);
  const lists = Object.keys(CHIPS).filter(
    list => chips.length > 0 && chips.every(({ kind }) => kind in CHIPS[list]),
  );
  return (
    offer.length > 0 && (
      <ChipChoices
        label={t('named')}
        offer={offer}
        onToggle={chip => setDropped(toggleChip(dropped, chip))}
      >
        <WrappedChips style={styles.links}>
          {lists.map(list => (
            <ListLink key={list} list={list} chips={chips} onOpen={onOpen} />
          ))}
        </WrappedChips>
      </ChipChoices>
    )
  );
}

const styles = StyleSheet.create({ links: { columnGap: 0 } });
