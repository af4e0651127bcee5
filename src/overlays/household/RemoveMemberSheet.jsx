import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeMember } from '../../account/householdApi.js';
import { useHouseholdChange } from '../../components/members/useHousehold.js';
import { PillGroup } from '../../components/ui/PillGroup.jsx';
import { QuestionSheet } from '../QuestionSheet.jsx';

export function RemoveMemberSheet({ member, close }) {
  const { t } = useTranslation('members');
  const [sharedPlaylists, choose] = useState('keep');
  const remove = useHouseholdChange(api =>
    removeMember(api, member.id, { sharedPlaylists }),
  );
  return (
    <QuestionSheet
      question={t('remove.question', { name: member.username })}
      detail={t('remove.detail')}
      verb={t('common:remove')}
      onConfirm={remove.mutateAsync}
      close={close}
    >
      {member.sharedPlaylists > 0 && (
        <PillGroup
          label={t('remove.shared', { count: member.sharedPlaylists })}
          options={['keep', 'delete'].map(value => ({
            value,
            title: t(`remove.${value}`),
          }))}
          value={sharedPlaylists}
          onChange={choose}
        />
      )}
    </QuestionSheet>
  );
}
