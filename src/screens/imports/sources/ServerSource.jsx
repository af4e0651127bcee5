import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button.jsx';
import { LoadingRows } from '../../../components/ui/Loading.jsx';
import { QueryResult } from '../../../components/ui/QueryResult.jsx';
import { Row, RowLink } from '../../../components/ui/Row.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import {
  FieldNote,
  TextField,
  VERBATIM,
} from '../../../components/ui/TextField.jsx';
import { useSubmit } from '../../../hooks/useSubmit.js';
import {
  forgetFormerServer,
  nameFormerServer,
  readFormerServer,
} from '../../../imports/importsApi.js';
import { useImportAction, useImportChange, useImports } from '../useImports.js';

function AddressForm() {
  const { t } = useTranslation('imports');
  const form = useForm({ defaultValues: { address: '' } });
  const naming = useImportChange(nameFormerServer);
  const { submit, busy } = useSubmit(form, naming.mutateAsync, () => 'address');
  return (
    <>
      <TextField
        {...VERBATIM}
        control={form.control}
        name="address"
        rules={{ required: t('server.addressMissing') }}
        label={t('server.address')}
        hint={t('server.addressHint')}
        placeholder="nas:4533"
        inputMode="url"
        onSubmitEditing={submit}
      />
      <Button compact title={t('server.find')} busy={busy} onPress={submit} />
    </>
  );
}

function LoginForm({ server: { id, kind } }) {
  const { t } = useTranslation('imports');
  const form = useForm({ defaultValues: { username: '', password: '' } });
  const reading = useImportChange(readFormerServer);
  const secret = kind === 'plex' ? 'token' : 'password';
  const { submit, busy, failure } = useSubmit(
    form,
    async login => {
      await reading.mutateAsync({ ...login, serverId: id });
      reading.reset();
      form.resetField('password');
    },
    ({ code }) => (code === 'former_login_refused' ? 'password' : null),
  );
  const field = { control: form.control, onSubmitEditing: submit };
  return (
    <>
      {secret === 'password' && (
        <TextField
          {...VERBATIM}
          {...field}
          name="username"
          rules={{ required: t('errors:username_missing') }}
          label={t('server.username')}
          autoComplete="off"
        />
      )}
      <TextField
        {...field}
        secret
        name="password"
        label={t(`server.${secret}`)}
        hint={t(`server.${secret}Hint`)}
        // A browser would otherwise fill in the password for Woodnote, to be sent to the other server.
        autoComplete="one-time-code"
      />
      <FieldNote error={failure} />
      <Button compact title={t('server.read')} busy={busy} onPress={submit} />
    </>
  );
}

function NamedServer({ server, isOwner }) {
  const { t } = useTranslation('imports');
  const forgetting = useImportAction(forgetFormerServer);
  return (
    <>
      <Row
        title={t(`sourceNames.${server.kind}`)}
        caption={server.url ?? t('server.namedByOwner')}
        action={
          isOwner && (
            <RowLink
              title={t('server.forget')}
              onPress={() => forgetting.mutate()}
            />
          )
        }
      />
      <LoginForm key={server.id} server={server} />
    </>
  );
}

export function ServerSource({ isOwner }) {
  const { t } = useTranslation('imports');
  const unnamed = isOwner ? (
    <AddressForm />
  ) : (
    <Text variant="caption" tone="secondary">
      {t('server.askOwner')}
    </Text>
  );
  return (
    <QueryResult
      query={useImports('server')}
      loading={<LoadingRows count={1} />}
    >
      {server =>
        server ? <NamedServer server={server} isOwner={isOwner} /> : unnamed
      }
    </QueryResult>
  );
}
