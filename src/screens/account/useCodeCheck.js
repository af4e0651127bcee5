import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices.js';

/**
 * Asks the server at `url` about the `code` of a link. It is no query, which would ask
 * again, and so refuse a code that this very screen has just spent.
 */
export function useCodeCheck(url, request, code) {
  const { account } = useServices();
  const { mutate, data, error, isSuccess } = useMutation({
    mutationFn: () => request(account.signedOutApi(url), code),
  });
  useEffect(() => {
    if (code) {
      mutate();
    }
  }, [code, mutate]);
  const isWaiting = Boolean(code) && !isSuccess && !error;
  return { isWaiting, data, error, retry: () => mutate() };
}
