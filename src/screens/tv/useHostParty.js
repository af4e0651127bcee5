import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useListener } from '../../hooks/useServices.js';

/** Starts or takes up the listener's party on this screen, and shows it. */
export function useHostParty() {
  const navigation = useNavigation();
  const { party, toasts } = useListener();
  const { mutate, isPending } = useMutation({
    mutationFn: hosting => hosting,
    onSuccess: () => navigation.push('Tv', { view: 'party' }),
    onError: toasts.showFailure,
  });
  // Begun inside the press, which is what allows a browser to make sound.
  return { host: () => isPending || mutate(party.host()), isPending };
}
