import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button.jsx';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Row, RowButton } from '../../components/ui/Row.jsx';
import { joinFacts } from '../../i18n/joinFacts.js';
import { removeImport } from '../../imports/importsApi.js';
import { importTitle } from './importTitle.js';
import { isAtWork, useImportAction } from './useImports.js';
import { useUndo } from './useUndo.js';

function PastImport({ found, onOpen }) {
  const { t } = useTranslation('imports');
  const { id, state, appliedAt, createdAt } = found;
  const undo = useUndo(found);
  const removing = useImportAction(removeImport);
  const name = importTitle(t, found);
  const remove = !isAtWork(found) && (
    <RowButton
      icon={X}
      label={t('past.remove', { name })}
      onPress={() => removing.mutate(id)}
    />
  );
  return (
    <Row
      lines={2}
      title={name}
      caption={joinFacts(
        t('past.date', { date: new Date(appliedAt ?? createdAt) }),
        t(`past.${found.undoing ? 'undoing' : state}`, {
          count: found.matched,
        }),
      )}
      onPress={state === 'undone' ? undefined : () => onOpen(id)}
      action={state === 'applied' ? <Button {...undo} /> : remove}
    />
  );
}

export function PastImports({ imports, onOpen }) {
  const { t } = useTranslation('imports');
  return imports.length === 0 ? null : (
    <RowGroup label={t('past.title')}>
      {imports.map(found => (
        <PastImport key={found.id} found={found} onOpen={onOpen} />
      ))}
    </RowGroup>
  );
}
