import { useQuery } from '@tanstack/react-query';
import { identifyServer } from '../../account/findServer.js';
import { shortAddress } from '../../account/serverAddress.js';
import { useListener, useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';

/**
 * The server to sign in to: the one picked, else the page's own. `leadIn` names it, and
 * `signedInAs` the member who is signed in to it already, at whatever address.
 */
export function useChosenServer() {
  const { account, platform } = useServices();
  const chosen = useStore(account.chosenServer);
  const url = chosen?.url ?? platform.ownServerUrl ?? '';
  const { id, name } = useServerAt(url) ?? chosen ?? {};
  const { server, user } = useListener() ?? {};
  const isInUse =
    server && (server.get().id === id || server.get().url === url);
  return {
    url,
    leadIn: joinFacts(name, shortAddress(url)),
    signedInAs: isInUse && user.role !== 'guest' ? user.username : null,
  };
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
