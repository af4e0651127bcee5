import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices.js';

/** Time to aim at the next row. */
const SETTLE_MS = 2000;

/** The `entries` in the places that are `shown`. One that has left stays as `isGone`, and new ones go last. */
export function keepPlaces(shown, entries) {
  const unplaced = new Map(entries.map(entry => [entry.id, entry]));
  const kept = shown.map(row => {
    const entry = unplaced.get(row.id);
    unplaced.delete(row.id);
    return entry ? { ...entry, round: row.round } : { ...row, isGone: true };
  });
  const round = shown.at(-1)?.round ?? 0;
  return [
    ...kept,
    ...[...unplaced.values()].map(entry => ({ ...entry, round })),
  ];
}

/** Returns rows that stay where they are while a finger or a mouse is at work, and the props that notice it. */
export function useSteadyRows(entries) {
  const { clock } = useServices().platform;
  const [held, setHeld] = useState(null);
  const isDown = useRef(false);
  const cancelRelease = useRef(null);
  useEffect(() => () => cancelRelease.current?.(), []);
  if (held && held.entries !== entries) {
    setHeld({ entries, rows: keepPlaces(held.rows, entries) });
  }

  function hold(down = isDown.current) {
    isDown.current = down;
    setHeld(before => before ?? { entries, rows: entries });
    cancelRelease.current?.();
    cancelRelease.current = down
      ? null
      : clock.after(SETTLE_MS, () => setHeld(null));
  }
  const followTouch = ({ nativeEvent }) => hold(nativeEvent.touches.length > 0);
  const followMouse = ({ nativeEvent: { pointerType, buttons } }) =>
    pointerType === 'mouse' && hold(buttons === 1);

  return [
    held?.rows ?? entries,
    {
      onTouchStart: followTouch,
      onTouchEnd: followTouch,
      onTouchCancel: () => hold(false),
      onPointerDown: followMouse,
      onPointerMove: followMouse,
      onPointerUp: followMouse,
      onMouseLeave: () => isDown.current && hold(false),
    },
  ];
}
