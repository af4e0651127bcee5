import { useEffect, useEffectEvent } from 'react';
import { useIsShown } from './useIsShown.js';
import { useServices } from './useServices.js';

/** Runs `actions[name]` for keys such as `Space` or `Shift+ArrowUp`, unless a sheet is open. */
export function useKeys(actions) {
  const { platform, sheets } = useServices();
  const isShown = useIsShown();
  const run = useEffectEvent(name => {
    const action = sheets.current.get() ? undefined : actions[name];
    action?.();
    return action !== undefined;
  });
  useEffect(
    () => (isShown ? platform.keyboard?.onKey(name => run(name)) : undefined),
    [platform, isShown],
  );
}
