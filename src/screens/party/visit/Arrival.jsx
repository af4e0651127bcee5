import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  VISITOR_LIMITS,
  visitorNameProblem,
} from '../../../../protocol/party.js';
import { managesAccount } from '../../../account/managesAccount.js';
import { Button } from '../../../components/ui/Button.jsx';
import { Heading, Text } from '../../../components/ui/Text.jsx';
import { TextField } from '../../../components/ui/TextField.jsx';
import { useRule } from '../../../hooks/useRule.js';
import { useListener } from '../../../hooks/useServices.js';
import { useSubmit } from '../../../hooks/useSubmit.js';
import { useChosenServer } from '../../account/useChosenServer.js';
import {
  CheckingParty,
  CannotJoin,
  JoinPage,
  FINAL_REASONS,
} from './JoinPage.jsx';

const CHECK_EVERY_MS = 5000;

const isFinal = error => FINAL_REASONS.includes(error?.code);

function NameForm({ visiting, link, joinCode, onRefused }) {
  const { t } = useTranslation('party', { keyPrefix: 'joining' });
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { name: visiting.lastName() } });
  const { submit, busy } = useSubmit(
    form,
    ({ name }) => visiting.arrive(link, name),
    () => {
      onRefused();
      return 'name';
    },
  );
  return (
    <>
      <Heading level={2} variant="form">
        {t('title')}
      </Heading>
      <Text tone="secondary">{t('explained')}</Text>
      <TextField
        control={form.control}
        name="name"
        rules={useRule(visitorNameProblem, { max: VISITOR_LIMITS.name })}
        label={t('name')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button title={t('join')} busy={busy} onPress={submit} />
      {!useListener() && (
        <Button
          compact
          kind="link"
          title={t('haveAccount')}
          onPress={() => navigation.navigate('PartyLink', { code: joinCode })}
        />
      )}
    </>
  );
}

/** A member of this server joins as themselves, with their own library. True while they are led there. */
function useMembersWay(code) {
  const navigation = useNavigation();
  const listener = useListener();
  const { signedInAs } = useChosenServer();
  const isLed = Boolean(
    code && signedInAs && managesAccount(listener.session.get()),
  );
  useEffect(() => {
    if (isLed) {
      navigation.reset({
        routes: [{ name: 'Tabs' }, { name: 'Party', params: { code } }],
      });
    }
  }, [isLed, navigation, code]);
  return isLed;
}

/** A visitors' link in a browser that has no pass for it. */
export function Arrival({ visiting, link }) {
  const { data, error, refetch } = useQuery({
    queryKey: ['party', 'link', link],
    queryFn: () => visiting.check(link),
    gcTime: 0,
    refetchInterval: ({ state }) => !isFinal(state.error) && CHECK_EVERY_MS,
  });
  const isLedOn = useMembersWay(data?.joinCode);

  if (isFinal(error)) {
    return <CannotJoin reason={error.code} />;
  }
  if (!data || isLedOn) {
    return error ? <CannotJoin reason="away" /> : <CheckingParty />;
  }
  return data.isFull ? (
    <CannotJoin hostName={data.hostName} reason="full" />
  ) : (
    <JoinPage hostName={data.hostName}>
      <NameForm
        visiting={visiting}
        link={link}
        joinCode={data.joinCode}
        onRefused={refetch}
      />
    </JoinPage>
  );
}
