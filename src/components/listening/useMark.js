import { useSyncExternalStore } from 'react';
import { useListener } from '../../hooks/useServices.js';

/** One `field` of a `{ track }`, an `{ album }` or an `{ artist }` as it is now, and the function that sets it. */
export function useMark(subject, field) {
  const [[name, item]] = Object.entries(subject);
  const mark = useListener().marks[name][field];
  return [
    useSyncExternalStore(mark.subscribe, () => mark.get(item)),
    value => mark.set(item, value),
  ];
}
