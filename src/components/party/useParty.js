import { useQuery } from '@tanstack/react-query';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

/** The listener's party, or a part of it: undefined until known, null without one. */
export const useParty = select => useStore(useListener().party.state, select);

/** The party as a query, asked for afresh in case the socket cannot tell. */
export function usePartyQuery() {
  const { party } = useListener();
  const { isError, error, refetch } = useQuery({
    queryKey: ['party'],
    queryFn: () => party.refresh().then(() => true),
    staleTime: 0,
  });
  return { data: useParty(), isError, error, refetch };
}

export function usePartyName() {
  const { t } = useTranslation('party');
  const { user } = useListener();
  const host = useParty()?.host;
  return host?.id === user.id
    ? t('yours')
    : t('hostedBy', { name: host?.username });
}

/** What the party's QR code holds. */
export function usePartyLink({ joinCode, visitors }) {
  const { url } = useListener().server.get();
  return visitors ? `${url}/visit/${visitors.link}` : `${url}/join/${joinCode}`;
}

/** Returns the function that says who chose an entry. A screen that is `forRoom` calls nobody "you". */
export function useCredit({ forRoom } = {}) {
  const { t } = useTranslation('party', { keyPrefix: 'from' });
  const { user } = useListener();
  return ({ id, addedBy }) => {
    if (!addedBy) {
      // With an id, it is from a visitor who has left.
      return !id && t('wave');
    }
    return addedBy.id === user.id && !forRoom
      ? t('you')
      : t('person', { name: addedBy.username });
  };
}

/** Returns the function that asks before it does `action`, which is `end` or `leave`. */
export function useAskToQuit(action) {
  const { t } = useTranslation('party');
  const { party, sheets } = useListener();
  return () =>
    sheets.open('question', {
      ...t(action, { returnObjects: true }),
      onConfirm: party[action],
    });
}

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
