import { useQuery } from '@tanstack/react-query';
import { managesAccount } from '../../account/managesAccount.js';
import { useServerChange } from '../../hooks/useServerChange.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { closeOffer, fetchOffer } from '../../imports/offerApi.js';

const queryKey = ['imports', 'offer'];

export function useImportOffer() {
  const { api, session, toasts } = useListener();
  const { data, isLoading, isFetched } = useQuery({
    queryKey,
    queryFn: () => fetchOffer(api),
    enabled: useStore(session, managesAccount),
    meta: { saved: true, changesWith: ['imports'] },
  });
  const { mutate: close } = useServerChange(queryKey, closeOffer, {
    onError: toasts.showFailure,
  });
  return { ...data, isAwaited: isLoading && !isFetched, close };
}
