import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { i18n } from '../../i18n/index.js';
import { describeSubject } from '../library/facts.js';

/** The ref for a view that a mouse can drag, if there is a `findTarget` to give the `{ subject }` it carries. */
export function useDraggable(findTarget) {
  const { dragging } = useServices().platform;
  const view = useRef(null);
  const canDrag = Boolean(findTarget);
  const begin = useEffectEvent(() => {
    const { subject } = findTarget();
    return { load: subject, label: describeSubject(i18n.t, subject).title };
  });
  useEffect(
    () => (canDrag ? dragging?.offer(view.current, () => begin()) : undefined),
    [dragging, canDrag],
  );
  return view;
}

/** The `ref` for a view on which subjects can be dropped, if there is an `onDrop`, and whether one `isOver` it. */
export function useDropTarget(onDrop) {
  const { platform, selection } = useServices();
  const [view, ref] = useState(null);
  const [isOver, onOver] = useState(false);
  const isOpen = Boolean(view && onDrop);
  const take = useEffectEvent(subject => {
    selection.clear();
    onDrop(subject);
  });
  useEffect(
    () =>
      isOpen
        ? platform.dragging?.accept(view, {
            onOver,
            onDrop: load => take(load),
          })
        : undefined,
    [platform, view, isOpen],
  );
  return { ref, isOver };
}
