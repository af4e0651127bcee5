import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { undoImport } from '../../imports/importsApi.js';
import { importTitle } from './importTitle.js';
import { useImportChange } from './useImports.js';

/** The props of the button that takes an import back. */
export function useUndo(found) {
  const { t } = useTranslation('imports');
  const { sheets } = useListener();
  const undoing = useImportChange(undoImport);
  const name = importTitle(t, found);
  return {
    compact: true,
    kind: 'quiet',
    icon: Undo2,
    title: t('common:undo'),
    label: t('undo.label', { name }),
    onPress: () =>
      sheets.open('question', {
        question: t('undo.question'),
        detail: t('undo.detail', { name }),
        verb: t('undo.verb'),
        onConfirm: () => undoing.mutateAsync(found.id),
      }),
  };
}
