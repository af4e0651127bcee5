import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Disc from 'lucide-react-native/icons/disc-3';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { Button } from '../ui/Button.jsx';
import { Notice } from '../ui/Notice.jsx';
import { RescanButton } from './RescanButton.jsx';
import { isUnderWay, useLibrarySummary } from './useLibrary.js';

export function NotDownloaded() {
  const { t } = useTranslation('library');
  return (
    <Notice
      icon={CloudOff}
      title={t('notDownloaded')}
      caption={t('notDownloadedHint')}
    />
  );
}

export function EmptyLibrary() {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isOwner = useListener().user.role === 'owner';
  const summary = useLibrarySummary().data;

  if (isUnderWay(summary, 'scan')) {
    return (
      <Notice
        icon={FolderSearch}
        title={t('firstScan')}
        caption={t('firstScanHint')}
      />
    );
  }
  return (
    <Notice icon={Disc} title={t('empty')} caption={!isOwner && t('emptyHint')}>
      {isOwner && (
        <>
          <RescanButton />
          <Button
            compact
            kind="quiet"
            title={t('server.title')}
            onPress={() => navigation.navigate('ServerMusic')}
          />
        </>
      )}
    </Notice>
  );
}
