import { useTranslation } from 'react-i18next';
import { useAskToQuit, useParty } from '../../components/party/useParty.js';
import { Button } from '../../components/ui/Button.jsx';
import { useListener } from '../../hooks/useServices.js';

/** Ends the party for its host, and leaves it for anyone else. */
export function QuitButton() {
  const { t } = useTranslation('party');
  const { user } = useListener();
  const way = useParty(party => party?.host.id === user.id) ? 'end' : 'leave';
  return (
    <Button
      compact
      kind="link"
      title={t(`${way}.verb`)}
      onPress={useAskToQuit(way)}
    />
  );
}
