import { shortAddress } from '../../account/serverAddress.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { useServerAt } from './useServerAt.js';

/** The server to sign in to: the one picked, else the page's own. `leadIn` names it. */
export function useChosenServer() {
  const { account, platform } = useServices();
  const chosen = useStore(account.chosenServer);
  const url = chosen?.url ?? platform.ownServerUrl ?? '';
  const name = useServerAt(url)?.name ?? chosen?.name;
  return { url, leadIn: joinFacts(name, shortAddress(url)) };
}
