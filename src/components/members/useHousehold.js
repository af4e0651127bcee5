import { useQuery } from '@tanstack/react-query';
import {
  fetchAppSecrets,
  fetchInvites,
  fetchMembers,
  fetchSignedInDevices,
} from '../../account/householdApi.js';
import { useServerChange } from '../../hooks/useServerChange.js';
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
export const useHouseholdChange = (request, options) =>
  useServerChange(['household'], request, options);
