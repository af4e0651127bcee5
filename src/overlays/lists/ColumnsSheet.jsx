import xor from 'lodash/xor.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OPTIONAL_COLUMNS } from '../../components/table/columns.js';
import { RadioRow } from '../../components/ui/RadioRow.jsx';
import { SheetTitle } from '../../components/ui/SheetTitle.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

/** Chooses the columns of every table of tracks. */
export function ColumnsSheet() {
  const { t } = useTranslation('selection');
  const { hiddenColumns } = useListener().library;
  const hidden = useStore(hiddenColumns);
  const title = t('table.chooseColumns');
  return (
    <>
      <SheetTitle title={title} caption={t('table.columnsHint')} />
      <View role="menu" aria-label={title}>
        {OPTIONAL_COLUMNS.map(name => (
          <RadioRow
            key={name}
            repeats
            role="menuitemcheckbox"
            title={t(`columns.${name}`)}
            isChosen={!hidden.includes(name)}
            onPress={() => hiddenColumns.set(xor(hidden, [name]))}
          />
        ))}
      </View>
    </>
  );
}
