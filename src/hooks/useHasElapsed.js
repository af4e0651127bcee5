import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** Whether the component has been there for so long. */
export function useHasElapsed(lengthMs) {
  const { clock } = useServices().platform;
  const [hasElapsed, setElapsed] = useState(false);
  useEffect(
    () => clock.after(lengthMs, () => setElapsed(true)),
    [clock, lengthMs],
  );
  return hasElapsed;
}
