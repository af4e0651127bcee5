import { createContext, useEffect, useLayoutEffect, useRef } from 'react';
import { useKeys } from '../../hooks/useKeys.js';
import { useServices } from '../../hooks/useServices.js';

/** Tells rows and tiles which list they are selected in. */
export const SelectableList = createContext(null);

/**
 * The handle by which selection/selection.js knows a `list`. Give it to the rows
 * through SelectableList. While nothing is selected, Ctrl+A goes to the screen's `main` list.
 */
export function useSelectableList(list, { main = true } = {}) {
  const { selection } = useServices();
  const handle = useRef(list);
  useLayoutEffect(() => {
    handle.current = list;
    selection.follow(handle);
  }, [selection, list]);
  useEffect(() => () => selection.release(handle), [selection]);
  const selectAll = () =>
    selection.selectAll(selection.current.get()?.handle ?? handle);
  useKeys(main ? { 'Ctrl+A': selectAll } : {});
  return handle;
}
