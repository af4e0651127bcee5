import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** The time, for words such as "5 minutes ago". It is renewed every minute. */
export function useNow() {
  const { clock } = useServices().platform;
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.after(60_000, () => setNow(clock.now())), [clock, now]);
  return now;
}
