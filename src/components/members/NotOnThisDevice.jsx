import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice.jsx';

/** What a guest or a TV finds on a page about the account. */
export function NotOnThisDevice() {
  const { t } = useTranslation('members', { keyPrefix: 'account' });
  return (
    <Notice
      icon={Lock}
      title={t('membersOnly')}
      caption={t('membersOnlyHint')}
    />
  );
}
