import { useQuery } from '@tanstack/react-query';
import { identifyServer } from '../../account/findServer.js';
import { shortAddress } from '../../account/serverAddress.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';

/** The server to sign in to: the one picked, else the page's own. `leadIn` names it. */
export function useChosenServer() {
  const { account, platform } = useServices();
  const chosen = useStore(account.chosenServer);
  const url = chosen?.url ?? platform.ownServerUrl ?? '';
  const name = useServerAt(url)?.name ?? chosen?.name;
  return { url, leadIn: joinFacts(name, shortAddress(url)) };
}

/** The Server that answers at `url`, once it has; undefined without a `url`. */
export function useServerAt(url) {
  const { platform } = useServices();
  return useQuery({
    queryKey: ['server-at', url],
    queryFn: () => identifyServer(platform, url),
    enabled: Boolean(url),
  }).data;
}
