import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui/Row.jsx';
import { ChoiceSheet } from '../ChoiceSheet.jsx';

/** The orders of a `sorting` (from useSorting), and the way to turn the chosen one round. */
export function SortSheet({ sorting, close }) {
  const { t } = useTranslation('library');
  const { sorts, sort, reverse, lacksSome, choose } = sorting;
  const titleOf = value =>
    t(`sorts.${value}`, {
      context: reverse && value === sort ? 'reversed' : undefined,
    });
  return (
    <>
      <ChoiceSheet
        title={t('sortBy')}
        caption={lacksSome ? t('otherSortsNeedServer') : undefined}
        options={sorts.map(value => ({ value, title: titleOf(value) }))}
        value={sort}
        onChoose={value => value !== sort && choose(value)}
        close={close}
      />
      <Row
        icon={ArrowUpDown}
        title={t('reverseOrder')}
        onPress={() => {
          close();
          choose(sort);
        }}
      />
    </>
  );
}
