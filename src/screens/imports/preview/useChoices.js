import pick from 'lodash/pick.js';
import { useListener } from '../../../hooks/useServices.js';
import { useStore } from '../../../hooks/useStore.js';
import { NO_CHOICES } from '../../../imports/choices.js';
import { useImports } from '../useImports.js';

/** The choices for a preview and their setter. They are kept on this device while the preview waits. */
export function useChoices(importId) {
  const { importChoices } = useListener();
  const waitingIds = useImports('all')
    .data.filter(({ state }) => state === 'ready')
    .map(({ id }) => id);
  return [
    useStore(importChoices, saved => saved[importId] ?? NO_CHOICES),
    choices =>
      importChoices.update(saved => ({
        ...pick(saved, waitingIds),
        [importId]: choices,
      })),
  ];
}
