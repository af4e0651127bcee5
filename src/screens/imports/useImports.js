import { useQuery } from '@tanstack/react-query';
import { useServerChange } from '../../hooks/useServerChange.js';
import { useListener } from '../../hooks/useServices.js';
import {
  countTaggedTracks,
  fetchFormerServer,
  fetchImports,
  fetchNavidromeUsers,
} from '../../imports/importsApi.js';

const PROGRESS_EVERY_MS = 700;

export const isAtWork = ({ state }) =>
  state === 'reading' || state === 'applying';

const QUERIES = {
  all: {
    fetch: fetchImports,
    refetchInterval: ({ state }) =>
      state.data?.some(isAtWork) ? PROGRESS_EVERY_MS : false,
  },
  server: {
    fetch: fetchFormerServer,
    meta: { changesWith: ['imports', 'account'] },
  },
  tags: { fetch: countTaggedTracks, meta: { changesWith: ['library'] } },
  navidromeUsers: { fetch: fetchNavidromeUsers },
};

/** One of QUERIES. */
export function useImports(name) {
  const { api } = useListener();
  const { fetch, ...options } = QUERIES[name];
  return useQuery({
    queryKey: ['imports', name],
    queryFn: () => fetch(api),
    meta: { changesWith: ['imports'] },
    ...options,
  });
}

/** A mutation through `request(api, variables)`, which stays pending until the screen shows it. */
export const useImportChange = (request, options) =>
  useServerChange(['imports'], request, options);

/** The same for a lone button, whose failure has no place but a toast. */
export const useImportAction = request =>
  useImportChange(request, { onError: useListener().toasts.showFailure });
