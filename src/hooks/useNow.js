import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** The time, for words such as "5 minutes ago". It is renewed every minute, or `everyMs`. */
export function useNow(everyMs = 60_000) {
  const { clock } = useServices().platform;
  const [now, setNow] = useState(clock.now);
  useEffect(
    () => clock.after(everyMs, () => setNow(clock.now())),
    [clock, now, everyMs],
  );
  return now;
}
