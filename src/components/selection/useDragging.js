import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { i18n } from '../../i18n/index.js';
import { describeSubject } from '../library/facts.js';

// Not useEffectEvent, which React 19.2.0 never updates inside a memo component, as rows are.
function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}

/** The ref for a view that a mouse can drag, if there is a `findTarget` to give the `{ subject }` it carries. */
export function useDraggable(findTarget) {
  const { dragging } = useServices().platform;
  const view = useRef(null);
  const canDrag = Boolean(findTarget);
  const begin = useLatest(() => {
    const { subject } = findTarget();
    return { load: subject, label: describeSubject(i18n.t, subject).title };
  });
  useEffect(
    () =>
      canDrag
        ? dragging?.offer(view.current, () => begin.current())
        : undefined,
    [dragging, canDrag, begin],
  );
  return view;
}

/** The `ref` for a view on which subjects can be dropped, if there is an `onDrop`, and whether one `isOver` it. */
export function useDropTarget(onDrop) {
  const { platform, selection } = useServices();
  const [view, ref] = useState(null);
  const [isOver, onOver] = useState(false);
  const isOpen = Boolean(view && onDrop);
  const take = useLatest(subject => {
    selection.clear();
    onDrop(subject);
  });
  useEffect(
    () =>
      isOpen
        ? platform.dragging?.accept(view, {
            onOver,
            onDrop: load => take.current(load),
          })
        : undefined,
    [platform, view, isOpen, take],
  );
  return { ref, isOver };
}
