import { useQuery } from '@tanstack/react-query';
import { fetchHasEnded } from '../../devices/party/partyApi.js';

/** Whether a link's `code` is that of a party which has ended. */
export const useHasEnded = (api, code) =>
  useQuery({
    queryKey: ['party', 'ended', code],
    queryFn: () => fetchHasEnded(api, code),
    enabled: Boolean(code),
    staleTime: 0,
  });
