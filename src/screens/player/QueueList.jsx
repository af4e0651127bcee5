import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { splitIntoWorks } from '../../../protocol/works.js';
import { QueueRow } from '../../components/player/QueueRow.jsx';
import { useQueueActions } from '../../components/player/useQueueActions.js';
import {
  SelectableList,
  useSelectableList,
} from '../../components/selection/useSelectableList.js';
import { ReorderableList } from '../../components/ui/ReorderableList.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { usePlayer, usePlayerState } from '../../hooks/usePlayer.js';
import { hasLinedUpWave, isWavePick } from '../../playback/linedUpWave.js';
import { listOfItems } from '../../selection/picks.js';

const PLACES = ['past', 'current', 'upcoming'];

const keyOf = item => String(item.id);
const titleOf = item => item.track.title;

/** The movements that a wave has joined to the one before them. */
const laterMovements = items =>
  new Set(
    splitIntoWorks(items)
      .flatMap(work => work.slice(1))
      .filter(item => item.source === 'wave' && !item.pinned),
  );

/** The queue, on its own screen or beside another. */
export function QueueList({ isBeside }) {
  const withLengths = !useLayout().cramped && !isBeside;
  const { t } = useTranslation('player');
  const player = usePlayer();
  const queue = usePlayerState(state => state.queue);
  const { items, index } = queue;
  const currentId = items[index]?.id;
  const waveFollows = usePlayerState(hasLinedUpWave);
  const joined = useMemo(() => laterMovements(items), [items]);
  const actionsFor = useQueueActions();
  const list = useMemo(
    () => ({ kind: 'tracks', ...listOfItems(queue.items), actionsFor }),
    [queue, actionsFor],
  );

  const renderRow = useCallback(
    item => {
      const position = list.positionOf(item);
      return (
        <QueueRow
          item={item}
          index={position}
          place={PLACES[Math.sign(position - index) + 1]}
          withLength={withLengths}
          isJoined={joined.has(item)}
          isLinedUp={waveFollows && isWavePick(item)}
        />
      );
    },
    [withLengths, list, index, joined, waveFollows],
  );
  const canRemove = useCallback(item => item.id !== currentId, [currentId]);
  const move = useCallback(
    (item, toIndex) => player.move(item.id, toIndex),
    [player],
  );
  const remove = useCallback(item => player.remove(item.id), [player]);

  return (
    <SelectableList value={useSelectableList(list, { main: !isBeside })}>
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
    </SelectableList>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: 10, paddingBottom: 16 },
});
