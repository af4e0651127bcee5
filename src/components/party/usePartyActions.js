import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { useParty } from './useParty.js';

/** For a track's menu, while the listener is at a party. */
export function usePartyActions({ track }) {
  const { t } = useTranslation('party');
  const { party } = useListener();
  const action = {
    key: 'addToParty',
    icon: PartyPopper,
    title: t('add'),
    onPress: () => party.add(track),
  };
  return useParty(Boolean) && track ? [action] : [];
}
