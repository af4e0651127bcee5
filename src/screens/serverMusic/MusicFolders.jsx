import Folder from 'lucide-react-native/icons/folder';
import FolderX from 'lucide-react-native/icons/folder-x';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { joinFacts } from '../../i18n/joinFacts.js';

function FolderRow({ folder }) {
  const { t } = useTranslation('library');
  const {
    name,
    path,
    trackCount,
    spareCount,
    scannedAt,
    unavailableCode: code,
    unavailableDetail: detail,
  } = folder;
  if (folder.unavailable) {
    const reason = t(`scanProblems:${code}`, { detail });
    const hint =
      trackCount > 0
        ? t('server.unavailableHint')
        : t('server.neverReadHint', { context: folder.kind });
    return (
      <Row
        role="alert"
        tone="danger"
        icon={FolderX}
        title={t('server.unavailable', { name })}
        caption={`${path}\n${reason}\n${hint}`}
      />
    );
  }
  const facts = joinFacts(
    t('count.tracks', { count: trackCount }),
    spareCount > 0 && t('server.spares', { count: spareCount }),
    scannedAt && t('server.scannedAt', { time: new Date(scannedAt) }),
  );
  return <Row icon={Folder} title={name} caption={`${path}\n${facts}`} />;
}

export function MusicFolders({ folders }) {
  const { t } = useTranslation('library');
  return (
    <RowGroup label={t('server.folders')}>
      {folders.map(folder => (
        <FolderRow key={folder.id} folder={folder} />
      ))}
      {folders.length === 0 && (
        <Row
          icon={FolderX}
          title={t('server.noFolder')}
          caption={t('server.noFolderHint')}
        />
      )}
    </RowGroup>
  );
}
