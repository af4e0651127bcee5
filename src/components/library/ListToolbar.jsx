import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ALPHABETICAL_SORTS } from '../../../protocol/browsing.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

// A new sort mounts the list anew, and a browser's focus comes back by this name.
const SORT_CONTROL = { focusName: 'sort' };

export function Tool({ title, icon, ...press }) {
  return (
    <Tappable style={styles.tool} {...press}>
      <Text variant="label" tone="accent">
        {title}
      </Text>
      {icon && <Icon glyph={icon} size={15} tone="accent" />}
    </Tappable>
  );
}

function SortTool({ sorting }) {
  const { t } = useTranslation('library');
  const { sheets } = useServices();
  const { sort, reverse } = sorting;
  const title = t(`sorts.${sort}`, {
    context: reverse ? 'reversed' : undefined,
  });
  const ascends = ALPHABETICAL_SORTS.includes(sort) !== reverse;
  return (
    <Tool
      icon={ascends ? ArrowUp : ArrowDown}
      title={title}
      label={t('sortedBy', { sort: title })}
      dataSet={SORT_CONTROL}
      onPress={() => sheets.open('sort', { sorting })}
    />
  );
}

/**
 * A list's count, its A to Z jump, and its `sorting` (from useSorting). `leading` takes the
 * count's place and stays when the list is empty; `tools` go before the jump.
 */
export function ListToolbar({
  kind,
  total,
  sorting,
  onJump,
  leading,
  tools,
  style,
}) {
  const { t } = useTranslation('library');
  if (total === 0) {
    return leading && <View style={styles.bar}>{leading}</View>;
  }
  return (
    <View style={[styles.bar, style]}>
      {leading ?? (
        <Text variant="label" tone="secondary" style={styles.count}>
          {total > 0 && t(`count.${kind}`, { count: total })}
        </Text>
      )}
      {tools}
      {onJump && (
        <Tool title={t('aToZ')} label={t('jumpFromAToZ')} onPress={onJump} />
      )}
      {sorting.sorts?.length > 0 && <SortTool sorting={sorting} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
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
