import clamp from 'lodash/clamp.js';
import { useEffect, useState } from 'react';
import { useIsShown } from './useIsShown.js';
import { useServices } from './useServices.js';

/** The time, for words such as "5 minutes ago". While it can be seen, it is renewed every minute, or `everyMs`. */
export function useNow(everyMs = 60_000) {
  const { clock } = useServices().platform;
  const [now, setNow] = useState(clock.now);
  const isShown = useIsShown();
  useEffect(() => {
    const leftMs = clamp(now + everyMs - clock.now(), 0, everyMs);
    return isShown ? clock.after(leftMs, () => setNow(clock.now())) : undefined;
  }, [clock, now, everyMs, isShown]);
  return now;
}
