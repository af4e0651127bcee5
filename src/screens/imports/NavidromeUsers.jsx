import isEmpty from 'lodash/isEmpty.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHousehold } from '../../components/members/useHousehold.js';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { Select } from '../../components/ui/Select.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { FailureNote } from '../../components/ui/TextField.jsx';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { forgetNavidromeUsers, handOver } from '../../imports/importsApi.js';
import { useImportAction, useImportChange, useImports } from './useImports.js';

function UserRow({ user: { name, totals }, members, memberId, onChange }) {
  const { t } = useTranslation('imports');
  const facts = Object.entries(totals).map(
    ([kind, count]) => count > 0 && t(`kinds.${kind}`, { count }),
  );
  return (
    <Row
      title={name}
      caption={joinFacts(...facts)}
      action={
        <Select
          label={t('whose.goesTo', { name })}
          options={[
            { value: '', title: t('whose.nobody') },
            ...members.map(({ id, username }) => ({
              value: id,
              title: username,
            })),
          ]}
          value={memberId ?? ''}
          onChange={id => onChange(id || null)}
          style={styles.member}
        />
      }
    />
  );
}

/** For an owner who has uploaded Navidrome's database: whose data goes to whom. */
export function NavidromeUsers() {
  const { t } = useTranslation('imports');
  const { toasts } = useListener();
  const users = useImports('navidromeUsers').data ?? [];
  const members = useHousehold('members');
  const [picked, setPicked] = useState({});
  const handing = useImportChange(handOver);
  const forgetting = useImportAction(forgetNavidromeUsers);
  const changes = Object.fromEntries(
    users
      .filter(({ id, memberId }) => id in picked && picked[id] !== memberId)
      .map(({ id }) => [id, picked[id]]),
  );
  function onSuccess() {
    setPicked({});
    toasts.show({ text: 'imports:whose.handed' });
  }

  return users.length === 0 ? null : (
    <Card tinted>
      <Heading level={2} variant="block">
        {t('whose.title')}
      </Heading>
      <Text variant="caption" tone="secondary">
        {t('whose.hint')}
      </Text>
      <View>
        {users.map(user => (
          <UserRow
            key={user.id}
            user={user}
            members={members.data ?? []}
            memberId={user.id in changes ? changes[user.id] : user.memberId}
            onChange={id => setPicked({ ...picked, [user.id]: id })}
          />
        ))}
      </View>
      <FailureNote error={handing.error ?? members.error} />
      {isEmpty(changes) ? (
        <Button
          compact
          kind="quiet"
          title={t('whose.forget')}
          busy={forgetting.isPending}
          onPress={() => forgetting.mutate()}
        />
      ) : (
        <Button
          compact
          title={t('whose.handOver')}
          busy={handing.isPending}
          onPress={() => handing.mutate(changes, { onSuccess })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ member: { width: '45%' } });
