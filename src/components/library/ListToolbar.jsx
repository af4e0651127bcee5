import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

// A new sort mounts the list anew, and a browser's focus comes back by this name.
const SORT_CONTROL = { focusName: 'sort' };

function Tool({ title, icon, ...press }) {
  return (
    <Tappable style={styles.tool} {...press}>
      <Text variant="label" tone="accent">
        {title}
      </Text>
      {icon && <Icon glyph={icon} size={15} tone="accent" />}
    </Tappable>
  );
}

/** A list's count, its A to Z jump, and its `sorting` (from useSorting). */
export function ListToolbar({ kind, total, sorting, onJump }) {
  const { t } = useTranslation('library');
  const { sheets } = useServices();
  const sortName = sort => t(`sorts.${sort}`);
  const chooseSort = () =>
    sheets.open('choice', {
      title: t('sortBy'),
      caption: sorting.lacksSome ? t('otherSortsNeedServer') : undefined,
      options: sorting.sorts.map(value => ({ value, title: sortName(value) })),
      value: sorting.sort,
      onChoose: sorting.choose,
    });
  return (
    <View style={styles.bar}>
      <Text variant="label" tone="secondary" style={styles.count}>
        {total > 0 && t(`count.${kind}`, { count: total })}
      </Text>
      {onJump && (
        <Tool title={t('aToZ')} label={t('jumpFromAToZ')} onPress={onJump} />
      )}
      {sorting.sorts?.length > 0 && (
        <Tool
          icon={ChevronDown}
          title={sortName(sorting.sort)}
          label={t('sortedBy', { sort: sortName(sorting.sort) })}
          dataSet={SORT_CONTROL}
          onPress={chooseSort}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -10,
  },
  count: { flexGrow: 1 },
  tool: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.pill,
  },
});
