import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button.jsx';
import { LoadingRows } from '../../../components/ui/Loading.jsx';
import { QueryResult } from '../../../components/ui/QueryResult.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { readTags } from '../../../imports/importsApi.js';
import { useImportAction, useImports } from '../useImports.js';

export function TagSource() {
  const { t } = useTranslation('imports');
  const reading = useImportAction(readTags);
  return (
    <QueryResult query={useImports('tags')} loading={<LoadingRows count={1} />}>
      {count => (
        <>
          <Text variant="caption" tone="secondary">
            {t('tags.found', { count })}
          </Text>
          {count > 0 && (
            <Button
              compact
              title={t('tags.claim')}
              busy={reading.isPending}
              onPress={() => reading.mutate()}
            />
          )}
        </>
      )}
    </QueryResult>
  );
}
