import { useQuery } from '@tanstack/react-query';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { useIsShown } from '../../hooks/useIsShown.js';
import { useListener } from '../../hooks/useServices.js';

/** A query about the listener, which a shared screen may not ask. It rests while Home is out of sight. */
export function useOwnQuery(options) {
  const { sharedScreen } = useListener().session.get();
  const canAsk = !useOnlyDownloads() && !sharedScreen;
  const { data, isFetched } = useQuery({
    ...options,
    enabled: useIsShown() && canAsk,
  });
  return { data, canAsk, isAwaited: canAsk && !data && !isFetched };
}
