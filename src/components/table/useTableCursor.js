import clamp from 'lodash/clamp.js';
import { useCallback, useContext, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { heldKeys, useListRow } from '../selection/useSelectable.js';
import { SelectableList } from '../selection/useSelectableList.js';

// Rows that stay in sight when a page is turned, or lie under the headings and the bar.
const PAGE_OVERLAP = 7;

/**
 * The row that the keys act on, and what keys and clicks do. The focus stays on the table itself,
 * since a row that had it would lose it by scrolling out of the page.
 */
export function useTableCursor({ table, count, pageRows, reveal, onPlay }) {
  const { selection } = useServices();
  const handle = useContext(SelectableList);
  const [wanted, setWanted] = useState(0);
  const [isShown, setShown] = useState(false);
  const position = Math.min(wanted, count - 1);
  const { isSelected, choose, openMenu } = useListRow(undefined, position);
  // Where Shift starts from once playing has cleared the selection.
  const lastPlayed = useRef(undefined);

  const play = useCallback(
    at => {
      table.current.focus({ preventScroll: true });
      if (handle.current.at(at)) {
        lastPlayed.current = at;
        setWanted(at);
        selection.clear();
        onPlay(at);
      }
    },
    [table, handle, selection, onPlay],
  );

  const onRowClick = useCallback(
    (at, event) => {
      const held = heldKeys(event);
      setWanted(at);
      setShown(false);
      if (event.detail === 2 && !held.adds && !held.extends) {
        play(at);
      } else {
        selection.choose(handle, at, { ...held, start: lastPlayed.current });
      }
    },
    [handle, selection, play],
  );

  function moveTo(place, held) {
    const to = clamp(place, 0, count - 1);
    setWanted(to);
    reveal(to);
    if (held.extends || !held.adds) {
      selection.choose(handle, to, { ...held, start: position });
    }
  }

  function remove() {
    const { extraActions } = selection.targetAt(handle, position);
    extraActions?.find(({ key }) => key === 'remove')?.onPress();
  }

  function onKeyDown(event) {
    const held = heldKeys(event);
    const page = Math.max(1, pageRows - PAGE_OVERLAP);
    const run = {
      ArrowDown: () => moveTo(position + 1, held),
      ArrowUp: () => moveTo(position - 1, held),
      PageDown: () => moveTo(position + page, held),
      PageUp: () => moveTo(position - page, held),
      Home: () => moveTo(0, held),
      End: () => moveTo(count, held),
      Enter: () => play(position),
      ' ': () => choose({ adds: true }),
      '.': openMenu,
      Delete: isSelected && remove,
      Backspace: isSelected && remove,
    }[event.key];
    if (run && count > 0 && event.target === table.current && !event.altKey) {
      event.preventDefault();
      setShown(true);
      run();
    }
  }

  const tableProps = {
    tabIndex: 0,
    onKeyDown,
    onFocus: ({ target }) =>
      setShown(target === table.current && target.matches(':focus-visible')),
    onBlur: () => setShown(false),
    // The menu key.
    onContextMenu(event) {
      if (count > 0 && event.target === table.current) {
        event.preventDefault();
        openMenu();
      }
    },
  };
  return { position, isShown, tableProps, onRowClick, play };
}
