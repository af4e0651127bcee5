import Import from 'lucide-react-native/icons/import';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useServices.js';
import { LinkRow } from '../nav/LinkRow.jsx';
import { RowCard } from '../ui/Card.jsx';
import { RowButton } from '../ui/Row.jsx';
import { useImportOffer } from './useImportOffer.js';

/** On Home: the offer to a new account, until it is opened or closed, and any preview that waits. */
export function ImportOffer() {
  const { t } = useTranslation('imports');
  const { isOpen, hasPreview, close } = useImportOffer();
  if (!useOnline() || !(isOpen || hasPreview)) {
    return null;
  }
  return (
    <RowCard>
      <LinkRow
        screen="BringHistory"
        icon={Import}
        words={hasPreview ? 'imports:waiting' : 'imports:offer'}
        action={
          !hasPreview && (
            <RowButton
              icon={X}
              label={t('offer.decline')}
              onPress={() => close()}
            />
          )
        }
      />
    </RowCard>
  );
}
