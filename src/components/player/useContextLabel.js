import { useTranslation } from 'react-i18next';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { joinFacts } from '../../i18n/joinFacts.js';

/** Where the queue came from, such as `{ kind: 'Album', name: 'Slack Water' }`. Either may be missing. */
export function useContextLabel() {
  const { t } = useTranslation();
  const context = usePlayerState(state => state.context);
  const nameKeys = context?.nameKeys ?? [];
  return {
    kind:
      context && t([`player:context.${context.kind}`, 'player:context.queue']),
    name: joinFacts(...nameKeys.map(key => t(key)), context?.name),
  };
}
