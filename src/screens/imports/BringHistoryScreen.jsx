import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { managesAccount } from '../../account/managesAccount.js';
import { useImportOffer } from '../../components/imports/useImportOffer.js';
import { NotOnThisDevice } from '../../components/members/NotOnThisDevice.jsx';
import { LoadingRows } from '../../components/ui/Loading.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useSize } from '../../hooks/useSize.js';
import { useStore } from '../../hooks/useStore.js';
import { SECTION_GAP } from '../../theme/metrics.js';
import { NavidromeUsers } from './NavidromeUsers.jsx';
import { PastImports } from './PastImports.jsx';
import { ImportStep } from './preview/ImportStep.jsx';
import { SourceStep } from './sources/SourceStep.jsx';
import { useImports } from './useImports.js';
import { useOpenImport } from './useOpenImport.js';
import { useUpload } from './useUpload.js';

const SIDE_BY_SIDE_FROM = 840;

/** Where the two steps do not fit side by side, the second takes the place of the first. */
function Steps({ imports, isOwner, isSideBySide }) {
  const [source, setSource] = useState({ name: 'export' });
  const upload = useUpload(source);
  const [found, open] = useOpenImport(imports);
  const hasSecond = Boolean(found) || upload.isShown;
  const hasFailed = upload.isShown
    ? Boolean(upload.error)
    : found?.state === 'failed';
  const second = (
    <ImportStep found={found} upload={upload} onDone={() => open(null)} />
  );
  const clearingFailure = action => choice => {
    if (upload.error) {
      upload.dismiss();
    }
    action(choice);
  };
  return (
    <View style={styles.steps}>
      <View style={[styles.column, isSideBySide && styles.first]}>
        {!isSideBySide && hasSecond && second}
        {isOwner && <NavidromeUsers />}
        {(isSideBySide || !hasSecond || hasFailed) && (
          <SourceStep
            upload={upload}
            isOwner={isOwner}
            source={source}
            onChoose={clearingFailure(setSource)}
          />
        )}
        <PastImports
          imports={imports.filter(one => one !== found)}
          onOpen={clearingFailure(open)}
        />
      </View>
      {isSideBySide && <View style={styles.second}>{second}</View>}
    </View>
  );
}

function BringHistory({ isOwner }) {
  const { t } = useTranslation('imports');
  const [{ width }, onLayout] = useSize();
  const { isOpen: isOffered, close: closeOffer } = useImportOffer();
  useEffect(() => {
    if (isOffered) {
      closeOffer();
    }
  }, [isOffered, closeOffer]);
  return (
    <View onLayout={onLayout} style={styles.page}>
      <Text tone="secondary">{t('intro')}</Text>
      <QueryResult
        query={useImports('all')}
        loading={<LoadingRows count={4} />}
      >
        {imports => (
          <Steps
            imports={imports}
            isOwner={isOwner}
            isSideBySide={width >= SIDE_BY_SIDE_FROM}
          />
        )}
      </QueryResult>
    </View>
  );
}

export default function BringHistoryScreen() {
  const { t } = useTranslation('imports');
  const session = useStore(useListener().session);
  return (
    <Page refreshable title={t('link.title')}>
      {managesAccount(session) ? (
        <BringHistory isOwner={session.user.role === 'owner'} />
      ) : (
        <NotOnThisDevice />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: 1280, marginTop: -10, gap: 22 },
  steps: { flexDirection: 'row', gap: SECTION_GAP },
  column: { flex: 1, gap: SECTION_GAP },
  first: { minWidth: 320 },
  second: { flex: 2 },
});
