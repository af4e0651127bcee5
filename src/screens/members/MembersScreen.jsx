import Lock from 'lucide-react-native/icons/lock';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { revokeInvite } from '../../account/householdApi.js';
import { UnsharedFolders } from '../../components/members/UnsharedFolders.jsx';
import {
  useHousehold,
  useHouseholdChange,
} from '../../components/members/useHousehold.js';
import {
  spacedCode,
  useShowInvite,
} from '../../components/members/useShowInvite.js';
import { Button } from '../../components/ui/Button.jsx';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Cover } from '../../components/ui/Cover.jsx';
import { LoadingRows } from '../../components/ui/Loading.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Row, RowLink } from '../../components/ui/Row.jsx';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';

function MemberRow({ member, folders }) {
  const { t } = useTranslation('members');
  const { sheets, user } = useListener();
  const { id, username, role, folderIds } = member;
  const music = folders
    .filter(folder => folderIds.includes(folder.id))
    .map(({ name }) => name);
  return (
    <Row
      chevron
      lines={1}
      leading={<Cover round name={username} size={38} />}
      title={id === user.id ? t('you', { name: username }) : username}
      caption={joinFacts(t(`role.${role}`), music.join(', ') || t('noMusic'))}
      onPress={() => sheets.open('member', { member, folders })}
    />
  );
}

function OpenInvites({ invites }) {
  const { t } = useTranslation('members');
  const { toasts, platform } = useListener();
  const showInvite = useShowInvite();
  const open = invites.filter(
    ({ usedAt, revoked, expiresAt }) =>
      !usedAt && !revoked && Date.parse(expiresAt) > platform.clock.now(),
  );
  const revoke = useHouseholdChange(revokeInvite, {
    onSuccess: () => toasts.show({ text: 'members:invite.revoked' }),
    onError: toasts.showFailure,
  });
  return (
    open.length > 0 && (
      <RowGroup label={t('invite.open')}>
        {open.map(invite => (
          <Row
            key={invite.code}
            icon={Ticket}
            title={spacedCode(invite.code)}
            caption={t('invite.until', { date: new Date(invite.expiresAt) })}
            onPress={() => showInvite(invite)}
            action={
              <RowLink
                title={t('invite.revoke')}
                label={t('invite.revokeNamed', {
                  code: spacedCode(invite.code),
                })}
                onPress={() => revoke.mutate(invite.code)}
              />
            }
          />
        ))}
      </RowGroup>
    )
  );
}

function Household({ folders }) {
  const { t } = useTranslation('members');
  const { sheets } = useListener();
  const members = useHousehold('members');
  const invites = useHousehold('invites');
  return (
    <>
      <UnsharedFolders folders={folders} />
      <RowGroup label={t('people')}>
        <QueryResult query={members} loading={<LoadingRows count={2} />}>
          {all =>
            all.map(member => (
              <MemberRow key={member.id} member={member} folders={folders} />
            ))
          }
        </QueryResult>
      </RowGroup>
      {members.data && (
        <QueryResult query={invites} loading={null}>
          {all => <OpenInvites invites={all} />}
        </QueryResult>
      )}
      <Button
        icon={UserRoundPlus}
        title={t('invite.new')}
        onPress={() => sheets.open('newInvite', { folders })}
      />
    </>
  );
}

export default function MembersScreen() {
  const { t } = useTranslation('members');
  const folders = useHousehold('folders');
  return (
    <Page narrow refreshable title={t('link.title')}>
      {folders.error?.status === 403 ? (
        <Notice
          icon={Lock}
          title={t('errors:owner_only')}
          caption={t('ownerOnlyHint')}
        />
      ) : (
        <QueryResult query={folders}>
          {all => <Household folders={all} />}
        </QueryResult>
      )}
    </Page>
  );
}
