import { useMutation, useQuery } from '@tanstack/react-query';
import {
  fetchAppSecrets,
  fetchInvites,
  fetchMembers,
  fetchSignedInDevices,
} from '../../account/householdApi.js';
import { useListener } from '../../hooks/useServices.js';
import { fetchFolders } from '../../library/libraryApi.js';

const LISTS = {
  members: { fetch: fetchMembers, changesWith: ['members', 'playlists'] },
  invites: { fetch: fetchInvites, changesWith: ['invites', 'members'] },
  devices: { fetch: fetchSignedInDevices, changesWith: ['sessions'] },
  apps: { fetch: fetchAppSecrets, changesWith: ['appSecrets'] },
  folders: {
    fetch: async api => (await fetchFolders(api)).items,
    changesWith: ['scan', 'library', 'members', 'account'],
  },
};

/** One of LISTS. */
export function useHousehold(name) {
  const { api } = useListener();
  return useQuery({
    queryKey: ['household', name],
    queryFn: () => LISTS[name].fetch(api),
    meta: { changesWith: LISTS[name].changesWith },
  });
}

/** A mutation through `request(api, variables)`, which stays pending until the lists show it. */
export function useHouseholdChange(request, options) {
  const { api, queryClient } = useListener();
  return useMutation({
    async mutationFn(variables) {
      const answer = await request(api, variables);
      await queryClient.invalidateQueries({ queryKey: ['household'] });
      return answer;
    },
    ...options,
  });
}
