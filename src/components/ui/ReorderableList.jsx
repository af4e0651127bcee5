import clamp from 'lodash/clamp.js';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useSize } from '../../hooks/useSize.js';
import { TEXT_SCALE_MAX } from '../../theme/typography.js';
import { ReorderableRow } from './ReorderableRow.jsx';
import { Text } from './Text.jsx';

const ROW_HEIGHT = { words: 40, padding: 22 };
const always = () => true;

/**
 * A long list of equal rows that can be dragged by a grip and swiped away, or
 * moved and removed with keys and a screen reader. It calls `onMove(item, toIndex)`
 * and `onRemove(item)`. Rows redraw when a function prop changes, so keep those stable.
 */
export function ReorderableList({
  label,
  items,
  keyOf,
  titleOf,
  renderRow,
  onMove,
  onRemove,
  onEndReached,
  canRemove = always,
  highlightedKey,
  initialIndex = 0,
  contentContainerStyle,
}) {
  const { t } = useTranslation('player');
  const list = useRef(null);
  const grips = useRef({});
  const [{ height }, onLayout] = useSize();
  const [announcement, setAnnouncement] = useState('');
  const textScale = clamp(useWindowDimensions().fontScale, 1, TEXT_SCALE_MAX);
  const rowHeight = Math.round(
    ROW_HEIGHT.padding + ROW_HEIGHT.words * textScale,
  );
  const rowsInView = Math.ceil(height / rowHeight);
  const total = items.length;
  const [openedAtIndex] = useState(initialIndex);
  // The library compares orders by their joined keys, where "1" and "11" could swap unnoticed.
  const listKeyOf = useCallback(item => `${keyOf(item)},`, [keyOf]);

  // The library drops a drag whose rows change under it, as when a feed refills.
  const [heldItems, setHeldItems] = useState(null);
  const shownItems = heldItems ?? items;

  const nudge = useCallback(
    (item, toIndex) => {
      if (toIndex >= 0 && toIndex < total) {
        const words = t('reorder.moved', {
          title: titleOf(item),
          place: toIndex + 1,
          total,
        });
        onMove(item, toIndex);
        list.current.scrollToIndex({
          index: toIndex,
          viewPosition: 0.5,
          animated: false,
        });
        AccessibilityInfo.announceForAccessibility(words);
        setAnnouncement(words);
      }
    },
    [onMove, t, titleOf, total],
  );

  const remove = useCallback(
    (index, { passFocus }) => {
      const neighbour = shownItems[index + 1] ?? shownItems[index - 1];
      if (passFocus && neighbour) {
        grips.current[keyOf(neighbour)]?.focus();
      }
      onRemove(shownItems[index]);
    },
    [keyOf, onRemove, shownItems],
  );

  const renderItem = useCallback(
    ({ item, drag, isActive, getIndex }) => (
      <ReorderableRow
        gripRef={grip => {
          grips.current[keyOf(item)] = grip;
        }}
        title={titleOf(item)}
        height={rowHeight}
        isLifted={isActive}
        isHighlighted={keyOf(item) === highlightedKey}
        onGrab={drag}
        onNudge={step => nudge(item, getIndex() + step)}
        onRemove={canRemove(item) ? how => remove(getIndex(), how) : undefined}
      >
        {renderRow(item)}
      </ReorderableRow>
    ),
    [
      canRemove,
      highlightedKey,
      keyOf,
      nudge,
      remove,
      renderRow,
      rowHeight,
      titleOf,
    ],
  );

  const getItemLayout = useCallback(
    (_, index) => ({
      index,
      length: rowHeight,
      offset: index * rowHeight,
    }),
    [rowHeight],
  );

  function drop({ from, to }) {
    setHeldItems(null);
    const targetKey = keyOf(shownItems[to]);
    const toIndex = items.findIndex(item => keyOf(item) === targetKey);
    if (from !== to) {
      onMove(shownItems[from], toIndex === -1 ? to : toIndex);
    }
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={onLayout}
      style={styles.fill}
    >
      {height > 0 && (
        <DraggableFlatList
          ref={list}
          data={shownItems}
          keyExtractor={listKeyOf}
          renderItem={renderItem}
          getItemLayout={getItemLayout}
          initialScrollIndex={Math.max(
            0,
            Math.min(openedAtIndex, total - rowsInView + 1),
          )}
          initialNumToRender={rowsInView}
          windowSize={3}
          activationDistance={10}
          onDragBegin={() => setHeldItems(items)}
          onDragEnd={drop}
          onEndReached={onEndReached}
          containerStyle={styles.fill}
          contentContainerStyle={contentContainerStyle}
        />
      )}
      <Text aria-live="polite" style={styles.unseen}>
        {announcement}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});
