import { useQuery } from '@tanstack/react-query';
import { identifyServer } from '../../account/findServer.js';
import { useServices } from '../../hooks/useServices.js';

/** The Server that answers at `url`, once it has; undefined without a `url`. */
export function useServerAt(url) {
  const { platform } = useServices();
  return useQuery({
    queryKey: ['server-at', url],
    queryFn: () => identifyServer(platform, url),
    enabled: Boolean(url),
  }).data;
}
