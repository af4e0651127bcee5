import { useMutationState } from '@tanstack/react-query';
import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import { useState } from 'react';
import { changeMember } from '../../account/householdApi.js';
import { useHousehold, useHouseholdChange } from './useHousehold.js';

const withChange = (member, { role, giveFolderIds, withdrawFolderIds }) => ({
  ...member,
  role: role ?? member.role,
  folderIds: difference(
    union(member.folderIds, giveFolderIds),
    withdrawFolderIds,
  ),
});

/** A member as they will be once every change that is on its way has arrived. */
export function useMember(opened) {
  const { id } = opened;
  const mutationKey = ['member', id];
  const saved =
    useHousehold('members').data?.find(each => each.id === id) ?? opened;
  // A mutation's own `error` is only that of the latest change.
  const [failure, setFailure] = useState(null);
  const { mutate } = useHouseholdChange(
    (api, fields) => changeMember(api, id, fields),
    {
      mutationKey,
      scope: { id },
      onMutate: () => setFailure(null),
      onError: error => setFailure(error),
    },
  );
  const pending = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return { member: pending.reduce(withChange, saved), change: mutate, failure };
}
