import sumBy from 'lodash/sumBy.js';
import { SUBJECT_OF } from '../library/librarySource.js';
import { createStore } from '../storage/store.js';
import {
  countOf,
  inChangedList,
  isPicked,
  loadedItems,
  NO_PICKS,
  readItems,
  withRange,
  withToggled,
} from './picks.js';

/** An item of the queue holds its track. */
const unwrapped = item => item.track ?? item;

/** What actions take: one `{ track }` or `{ album }`, or else `{ several }`, and the list's own actions. */
function targetOf(picks, list) {
  const count = countOf(picks);
  const items = loadedItems(picks);
  const read = () => readItems(picks, list);
  const loaded = items?.map(unwrapped);
  const whole = count === list.total ? list : {};
  const several = {
    kind: list.kind,
    count,
    loaded,
    read: async () => (await read()).map(unwrapped),
    durationMs: loaded ? sumBy(loaded, 'durationMs') : whole.durationMs,
    query: whole.query,
    context: whole.context,
  };
  return {
    subject:
      loaded?.length === 1
        ? { [SUBJECT_OF[list.kind]]: loaded[0] }
        : { several },
    extraActions: list.actionsFor?.({ items, read }),
  };
}

/**
 * The selected rows, of one list at a time. A list is named by a `handle`, whose `current` is a list as
 * picks.js has it, with its `kind`, and maybe the `query`, `context` and `durationMs` of all of it, and
 * `actionsFor({ items, read })`, the actions that only it has.
 */
export function createSelection() {
  // `{ handle, picks, count, total, anchor }`, or null. Shift selects from the anchor.
  const current = createStore(null);
  const stateIn = handle =>
    current.get()?.handle === handle ? current.get() : { picks: NO_PICKS };

  function set(handle, picks, anchor) {
    const count = countOf(picks);
    const { total } = handle.current;
    current.set(count > 0 ? { handle, picks, count, total, anchor } : null);
  }

  /**
   * Selects the row at `position` alone. One that `adds` keeps the others, and is let go if it was selected.
   * One that `extends` brings all rows from the anchor, or from `start` while there is none.
   */
  function choose(handle, position, { adds, extends: isRange, start } = {}) {
    const list = handle.current;
    const { picks, anchor = start ?? position } = stateIn(handle);
    const from = isRange ? Math.min(anchor, list.total - 1) : position;
    const item = list.at(position);
    set(
      handle,
      adds && !isRange && item
        ? withToggled(picks, item, position)
        : withRange(adds ? picks : NO_PICKS, list, from, position),
      from,
    );
  }

  const has = (handle, position, item = handle.current.at(position)) =>
    isPicked(stateIn(handle).picks, item, position);

  return {
    current,
    choose,
    has,
    clear: () => current.set(null),

    selectAll(handle = current.get().handle) {
      const list = handle.current;
      if (list.total > 0) {
        set(handle, withRange(NO_PICKS, list, 0, list.total - 1), 0);
      }
    },

    /** Call this when a list has changed. */
    follow(handle) {
      const { picks, total, anchor } = stateIn(handle);
      if (total) {
        set(handle, inChangedList(picks, handle.current, total), anchor);
      }
    },

    /** Call this when a list is gone. */
    release(handle) {
      if (stateIn(handle).total) {
        current.set(null);
      }
    },

    target: () => targetOf(current.get().picks, current.get().handle.current),

    /** A selected row stands for the whole selection, and any other for itself. */
    targetAt(handle, position) {
      const list = handle.current;
      const picks = has(handle, position)
        ? current.get().picks
        : withRange(NO_PICKS, list, position, position);
      return targetOf(picks, list);
    },
  };
}
