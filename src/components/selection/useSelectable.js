import { useContext } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { toggleState } from '../ui/toggleState.js';
import { useDraggable } from './useDragging.js';
import { SelectableList } from './useSelectableList.js';

/** How the keys that are held down change a choice: see `selection.choose`. */
export const heldKeys = ({ shiftKey, ctrlKey, metaKey }) => ({
  extends: shiftKey,
  adds: ctrlKey || metaKey,
});

/** What any row of a SelectableList can do, also one that has yet to load. */
export function useListRow(item, position, { canDrag = true } = {}) {
  const { selection, sheets } = useServices();
  const list = useContext(SelectableList);
  const handle = position === undefined ? null : list;
  const target = () => selection.targetAt(handle, position);
  const isSelected = useStore(
    selection.current,
    () => Boolean(handle) && selection.has(handle, position, item),
  );
  return {
    handle,
    isSelected,
    dragRef: useDraggable(canDrag && handle && item && target),
    choose: how => selection.choose(handle, position, how),
    openMenu() {
      const { subject, extraActions } = target();
      const onAct = selection.has(handle, position)
        ? selection.clear
        : undefined;
      sheets.open('actions', { ...subject, extraActions, onAct });
    },
  };
}

/**
 * Makes a row or a tile selectable, given the `press` props that it has otherwise. A long press, or a
 * click with Shift or Ctrl, starts a selection, and from then on a press adds to it.
 */
export function useSelectable(item, position, press, options) {
  const { selection } = useServices();
  const row = useListRow(item, position, options);
  const { handle, isSelected, choose } = row;
  const isSelecting = useStore(
    selection.current,
    state => state?.handle === handle,
  );
  if (!handle) {
    return { press };
  }

  function onPress(event) {
    const held = heldKeys(event.nativeEvent ?? {});
    if (isSelecting || held.extends || held.adds) {
      // Or a browser would follow the link.
      event.preventDefault?.();
      choose({ ...held, adds: true });
    } else {
      press.onPress?.(event);
    }
  }
  // Either keeps its element in a browser, where a new one would lose the finger that is still on it.
  const state = press.href
    ? { role: 'checkbox', 'aria-checked': isSelected }
    : toggleState(isSelected);
  return {
    ...row,
    isSelecting,
    press: {
      ...press,
      ...(isSelecting && { ...state, repeats: true }),
      ref: row.dragRef,
      onPress,
      onLongPress: () => choose({ adds: true, extends: isSelecting }),
      onMenu: row.openMenu,
    },
  };
}
