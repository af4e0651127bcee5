import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

export const TYPING_PAUSE_MS = 300;

/** A text as it was when the typing last paused. */
export function useDebounced(text) {
  const { clock } = useServices().platform;
  const [debounced, setDebounced] = useState(text);
  useEffect(
    () => clock.after(TYPING_PAUSE_MS, () => setDebounced(text)),
    [clock, text],
  );
  return debounced;
}
