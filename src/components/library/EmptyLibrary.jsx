import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Disc from 'lucide-react-native/icons/disc-3';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import FolderX from 'lucide-react-native/icons/folder-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { Button } from '../ui/Button.jsx';
import { Notice } from '../ui/Notice.jsx';
import { RescanButton } from './RescanButton.jsx';
import {
  isUnderWay,
  useLibrarySummary,
  useOnlyDownloads,
} from './useLibrary.js';

const ICONS = {
  scanning: FolderSearch,
  unreadable: FolderX,
  notShared: UsersRound,
};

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

/** Why the library is empty, as a key of `empty` in library.json. */
export function useEmptyReason() {
  const summary = useLibrarySummary().data;
  return isUnderWay(summary, 'scan') && summary.emptyReason !== 'unreadable'
    ? 'scanning'
    : (summary?.emptyReason ?? 'noFiles');
}

export function EmptyLibrary() {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isOwner = useStore(useListener().session)?.user.role === 'owner';
  const reason = useEmptyReason();
  const { isLoading } = useLibrarySummary();
  const link = (screen, title) => (
    <Button
      compact
      kind="quiet"
      title={t(title)}
      onPress={() => navigation.navigate(screen)}
    />
  );
  const ownerActions =
    reason === 'notShared' ? (
      link('Members', 'members:link.title')
    ) : (
      <>
        <RescanButton />
        {link('ServerMusic', 'server.title')}
      </>
    );
  return (
    !isLoading && (
      <Notice
        icon={ICONS[reason] ?? Disc}
        title={t(`empty.${reason}.title`)}
        caption={t(`empty.${reason}.${isOwner ? 'owner' : 'member'}`)}
      >
        {isOwner && reason !== 'scanning' && ownerActions}
      </Notice>
    )
  );
}

/** A list's own empty notice, unless the cause lies with the whole library. */
export function EmptyList({ offline = <NotDownloaded />, children }) {
  const isLibraryEmpty = useLibrarySummary().data?.tracks === 0;
  if (useOnlyDownloads()) {
    return offline;
  }
  return isLibraryEmpty ? <EmptyLibrary /> : children;
}
