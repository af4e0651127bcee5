import SquarePlay from 'lucide-react-native/icons/square-play';
import { useTranslation } from 'react-i18next';
import { revokeAppSecret } from '../../account/householdApi.js';
import { useHouseholdChange } from '../../components/members/useHousehold.js';
import { Row, RowLink } from '../../components/ui/Row.jsx';
import { useNow } from '../../hooks/useNow.js';
import { useListener } from '../../hooks/useServices.js';

function lastUseInWords(t, lastUsedAt, now) {
  if (!lastUsedAt) {
    return t('used.never');
  }
  const date = new Date(lastUsedAt);
  const minutes = Math.floor((now - date) / 60_000);
  if (minutes < 60) {
    return t(minutes < 2 ? 'used.now' : 'used.minutes', { count: minutes });
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('used.hours', { count: hours })
    : t('used.date', { date });
}

export function AppRow({ app: { id, name, lastUsedAt } }) {
  const { t } = useTranslation('otherApps');
  const { sheets } = useListener();
  const now = useNow();
  const revoking = useHouseholdChange(revokeAppSecret);
  const askToRemove = () =>
    sheets.open('question', {
      question: t('removal.question', { name }),
      detail: t('removal.detail'),
      verb: t('common:remove'),
      onConfirm: () => revoking.mutateAsync(id),
    });
  return (
    <Row
      icon={SquarePlay}
      title={name}
      caption={lastUseInWords(t, lastUsedAt, now)}
      action={
        <RowLink
          title={t('common:remove')}
          label={t('removal.label', { name })}
          onPress={askToRemove}
        />
      }
    />
  );
}
