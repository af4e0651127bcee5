import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipChoices,
  useOffer,
} from '../../components/filters/ChipChoices.jsx';
import { FindChips } from '../../components/filters/FindChips.jsx';
import { useChipCounts } from '../../components/filters/useChips.js';
import { Tool } from '../../components/library/ListToolbar.jsx';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { useTally } from '../../components/library/paged/usePagedList.js';
import { Button } from '../../components/ui/Button.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { SheetTitle } from '../../components/ui/SheetTitle.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { filterOf, toggleChip } from '../../library/chips.js';

const ofKind = (kind, shown) => ({
  name: kind,
  kinds: [kind],
  widens: true,
  shown,
});

const GROUPS = [
  { name: 'only', kinds: ['liked', 'unplayed', 'lossless'] },
  ofKind('genre', 12),
  ofKind('decade'),
  ofKind('label', 6),
  ...['mood', 'rating', 'releaseType', 'format'].map(kind => ofKind(kind)),
];

function Group({ list, chips, group, onToggle, onSeeAll }) {
  const { t } = useTranslation('filters');
  const offer = useOffer(list, chips, group);
  const title = t(`groups.${group.name}`);
  const shown = offer.filter(
    ({ chosen }, at) => chosen || at < (group.shown ?? Infinity),
  );
  return (
    offer.length > 0 && (
      <View>
        <View style={styles.groupHead}>
          <GroupHeading style={styles.fill}>{title}</GroupHeading>
          {shown.length < offer.length && (
            <Tool
              title={t('common:seeAll')}
              label={t('common:seeAllOf', { title })}
              onPress={() => onSeeAll(group)}
            />
          )}
        </View>
        <ChipChoices label={title} offer={shown} onToggle={onToggle} />
      </View>
    )
  );
}

/** The filters of a `list`, each with how much it would leave. The list beneath follows every press. */
export function FilterSheet({ list, chips: atFirst, onChange, close }) {
  const { t } = useTranslation('filters');
  const { wide } = useLayout();
  const [chips, setChips] = useState(atFirst);
  const [opened, setOpened] = useState(null);
  // The sheet never shrinks, or it would slide away under the finger.
  const [minHeight, setMinHeight] = useState(0);
  const counts = useChipCounts(list, chips);
  const tally = useTally(list, filterOf(list, chips));

  function onToggle(chip) {
    const next = toggleChip(chips, chip);
    setChips(next);
    setOpened(null);
    onChange(next);
  }
  const choosing = { list, chips, onToggle };
  const done = tally
    ? t('show', { amount: t(`library:count.${list}`, { count: tally.total }) })
    : t('done');

  return (
    <>
      <View style={[styles.head, wide && styles.beforeClose]}>
        <View style={styles.fill}>
          <SheetTitle
            title={t('title')}
            caption={useOnlyDownloads() && t('onlyDownloads')}
          />
        </View>
        {opened ? (
          <Button
            compact
            kind="quiet"
            title={t('common:back')}
            onPress={() => setOpened(null)}
          />
        ) : (
          <Button compact title={done} onPress={close} />
        )}
      </View>
      <View
        style={[styles.groups, { minHeight }]}
        onLayout={({ nativeEvent }) =>
          setMinHeight(Math.floor(nativeEvent.layout.height))
        }
      >
        <QueryResult query={counts}>
          {() =>
            opened ? (
              <FindChips autoFocus group={opened} {...choosing} />
            ) : (
              GROUPS.map(group => (
                <Group
                  key={group.name}
                  group={group}
                  onSeeAll={setOpened}
                  {...choosing}
                />
              ))
            )
          }
        </QueryResult>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  beforeClose: { paddingRight: 40, marginTop: -11 },
  groups: { gap: 10 },
  groupHead: {
    minHeight: 28,
    marginRight: -10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fill: { flex: 1 },
});
