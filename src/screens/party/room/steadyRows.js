import { useState } from 'react';
import { usePointerUse } from '../../../hooks/usePointerUse.js';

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
  const [isInUse, handlers] = usePointerUse();
  const [held, setHeld] = useState(null);
  if (isInUse && held?.entries !== entries) {
    setHeld({ entries, rows: held ? keepPlaces(held.rows, entries) : entries });
  } else if (!isInUse && held) {
    setHeld(null);
  }
  return [held?.rows ?? entries, handlers];
}
