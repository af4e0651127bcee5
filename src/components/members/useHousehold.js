import { useMutation, useQuery } from '@tanstack/react-query';
import {
  fetchInvites,
  fetchMembers,
  fetchSignedInDevices,
} from '../../account/householdApi.js';
import { useListener } from '../../hooks/useServices.js';
import { fetchFolders } from '../../library/libraryApi.js';

const FETCHERS = {
  members: fetchMembers,
  invites: fetchInvites,
  devices: fetchSignedInDevices,
  folders: async api => (await fetchFolders(api)).items,
};

/** One of FETCHERS, asked for afresh at each visit. */
export function useHousehold(name, options) {
  const { api } = useListener();
  return useQuery({
    queryKey: ['household', name],
    queryFn: () => FETCHERS[name](api),
    staleTime: 0,
    ...options,
  });
}

/** A mutation through `request(api, variables)`, which stays pending until the lists show it. */
export function useHouseholdChange(request, options) {
  const { api, queryClient } = useListener();
  return useMutation({
    async mutationFn(variables) {
      const answer = await request(api, variables);
      // An owner may have changed their own folders.
      queryClient.invalidateQueries({ queryKey: ['library-summary'] });
      await queryClient.invalidateQueries({ queryKey: ['household'] });
      return answer;
    },
    ...options,
  });
}
