import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useParty, usePartyName } from '../party/useParty.js';
import { RowCard } from '../ui/Card.jsx';
import { Row } from '../ui/Row.jsx';
import { PlayingThere } from './PlayingThere.jsx';
import { usePlayingElsewhere } from './usePlayingElsewhere.js';

/** On Home: the music that is playing in another room, and the party that the listener is at. */
export function ElsewhereCard() {
  const { t } = useTranslation('devices');
  const open = useOpenScreen();
  const party = useParty();
  const partyName = usePartyName();
  const device = usePlayingElsewhere();
  const offersMove = usePlayerState(state => !state.wantsSound) && device;
  if (!party && !offersMove) {
    return null;
  }
  return (
    <RowCard>
      {offersMove && (
        <PlayingThere
          device={device}
          caption={t('party:on', { name: device.name })}
        />
      )}
      {party && (
        <Row
          chevron
          lines={1}
          icon={PartyPopper}
          label={partyName}
          title={partyName}
          caption={t('party:waitingCount', { count: party.queue.length })}
          onPress={() => open('Party')}
        />
      )}
    </RowCard>
  );
}
