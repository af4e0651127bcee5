import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueueRow } from '../../components/player/QueueRow.jsx';
import { ReorderableList } from '../../components/ui/ReorderableList.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { usePlayer, usePlayerState } from '../../hooks/usePlayer.js';

const keyOf = item => String(item.id);
const titleOf = item => item.track.title;

export function QueueList() {
  const { t } = useTranslation('player');
  const player = usePlayer();
  const { cramped } = useLayout();
  const { items, index } = usePlayerState(state => state.queue);
  const currentId = items[index].id;
  const pastIds = useMemo(
    () => new Set(items.slice(0, index).map(item => item.id)),
    [items, index],
  );

  const renderRow = useCallback(
    item => {
      const place = pastIds.has(item.id) ? 'past' : 'upcoming';
      return (
        <QueueRow
          withLength={!cramped}
          item={item}
          place={item.id === currentId ? 'current' : place}
        />
      );
    },
    [cramped, currentId, pastIds],
  );
  const canRemove = useCallback(item => item.id !== currentId, [currentId]);
  const move = useCallback(
    (item, toIndex) => player.move(item.id, toIndex),
    [player],
  );
  const remove = useCallback(item => player.remove(item.id), [player]);

  return (
    <ReorderableList
      label={t('queue.list')}
      items={items}
      keyOf={keyOf}
      titleOf={titleOf}
      renderRow={renderRow}
      highlightedKey={String(currentId)}
      initialIndex={index - 1}
      canRemove={canRemove}
      onMove={move}
      onRemove={remove}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: 10, paddingBottom: 16 },
});
