import { useTranslation } from 'react-i18next';
import { APP_NAME_MAX, appNameProblem } from '../../../protocol/appSecrets.js';
import { createAppSecret } from '../../account/householdApi.js';
import { useHouseholdChange } from '../../components/members/useHousehold.js';
import { useRule } from '../../hooks/useRule.js';
import { NameSheet } from './NameSheet.jsx';

export function AppNameSheet({ onMade, close }) {
  const { t } = useTranslation('otherApps');
  const making = useHouseholdChange(createAppSecret);
  return (
    <NameSheet
      title={t('addTitle')}
      verb={t('addVerb')}
      rules={useRule(appNameProblem, { max: APP_NAME_MAX })}
      onName={name => making.mutateAsync(name.trim()).then(onMade)}
      close={close}
    />
  );
}
