import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { issueReset } from '../../account/householdApi.js';
import { FolderSwitches } from '../../components/members/FolderSwitches.jsx';
import { useHouseholdChange } from '../../components/members/useHousehold.js';
import { useMember } from '../../components/members/useMember.js';
import { Row } from '../../components/ui/Row.jsx';
import { SheetTitle } from '../../components/ui/SheetTitle.jsx';
import { SwitchRow } from '../../components/ui/SwitchRow.jsx';
import { FailureNote } from '../../components/ui/TextField.jsx';
import { useListener } from '../../hooks/useServices.js';

export function MemberSheet({ member: opened, folders }) {
  const { t } = useTranslation('members');
  const { sheets, user } = useListener();
  const { id, username } = opened;
  const { member, change, failure } = useMember(opened);
  const reset = useHouseholdChange(issueReset, {
    onSuccess: ({ code }) =>
      sheets.open('secretLink', {
        title: t('reset.title', { name: username }),
        caption: t('reset.hint'),
        path: `/reset/${code}`,
      }),
  });

  return (
    <>
      <SheetTitle
        title={username}
        caption={t('joined', { date: new Date(member.createdAt) })}
      />
      <FolderSwitches
        folders={folders}
        chosenIds={member.folderIds}
        onSwitch={(folderId, isOn) =>
          change({ [isOn ? 'giveFolderIds' : 'withdrawFolderIds']: [folderId] })
        }
      />
      {id !== user.id && (
        <View>
          <Divider />
          <SwitchRow
            title={t('isOwner')}
            caption={t('isOwnerHint')}
            value={member.role === 'owner'}
            onChange={isOwner => change({ role: isOwner ? 'owner' : 'member' })}
          />
          <Row
            icon={KeyRound}
            title={t('reset.make')}
            disabled={reset.isPending}
            onPress={() => reset.mutate(id)}
          />
          <Row
            icon={UserRoundMinus}
            tone="danger"
            title={t('remove.action')}
            onPress={() => sheets.open('removeMember', { member })}
          />
        </View>
      )}
      <FailureNote error={failure ?? reset.error} />
    </>
  );
}
