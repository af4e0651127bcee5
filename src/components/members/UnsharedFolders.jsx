import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../ui/Card.jsx';
import { Row } from '../ui/Row.jsx';

/** A new extra folder starts out with nobody, so its music would seem not to have been found. */
export function UnsharedFolders({ folders, onPress }) {
  const { t } = useTranslation('library');
  const unshared = folders.filter(({ memberCount }) => memberCount === 0);
  return (
    unshared.length > 0 && (
      <RowCard>
        {unshared.map(({ id, name }) => (
          <Row
            key={id}
            icon={FolderLock}
            title={t('server.nobodyHas', { name })}
            caption={t('server.nobodyHasHint')}
            chevron={Boolean(onPress)}
            onPress={onPress}
          />
        ))}
      </RowCard>
    )
  );
}
