import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

/** The sort last chosen for the list called `name`; at first, the first of `sorts`. */
export function useSorting(name, sorts) {
  const saved = useListener().library.sorts;
  const chosen = useStore(saved, byList => byList[name]);
  return {
    sorts,
    sort: sorts.includes(chosen) ? chosen : sorts[0],
    choose: sort => saved.merge({ [name]: sort }),
  };
}
