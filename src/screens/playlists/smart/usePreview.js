import { keepPreviousData, useQuery } from '@tanstack/react-query';
import zipObject from 'lodash/zipObject.js';
import { topicsOf } from '../../../../protocol/rules/fields.js';
import { useDebounced } from '../../../hooks/useDebounced.js';
import { useListener } from '../../../hooks/useServices.js';
import { ruleOfNode, rulesOf } from '../../../playlists/smart/draft.js';

/** The `query` for what a draft chooses, whether that `isCurrent`, and the `counts` of its members by their keys. */
export function usePreview(draft) {
  const { preview } = useListener().playlists.sources.server;
  const typed = JSON.stringify(rulesOf(draft));
  const rules = useDebounced(typed);
  const query = useQuery({
    queryKey: ['rule-preview', rules],
    queryFn: async ({ signal }) => ({
      rules,
      ...(await preview(rules, signal)),
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: {
      changesWith: [
        'library',
        'smartPlaylists',
        ...topicsOf(JSON.parse(rules)),
      ],
    },
  });
  const isCurrent = query.data?.rules === typed;
  const keys = draft.root.members.filter(ruleOfNode).map(({ key }) => key);
  return {
    query,
    isCurrent,
    counts: isCurrent ? zipObject(keys, query.data.runningCounts) : {},
  };
}
