import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { acceptInvite } from '../../account/accountApi.js';
import { readServerAddress } from '../../account/serverAddress.js';
import { AuthForm } from '../../components/account/AuthForm.jsx';
import {
  NewPasswordField,
  UsernameField,
} from '../../components/account/LoginFields.jsx';
import { OpenInAppButton } from '../../components/companions/OpenInAppButton.jsx';
import { Button } from '../../components/ui/Button.jsx';
import {
  FieldNote,
  TextField,
  VERBATIM,
} from '../../components/ui/TextField.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { AlreadySignedIn } from './AlreadySignedIn.jsx';
import { useChosenServer } from './useChosenServer.js';

const FIELD_AT_FAULT = { invite_invalid: 'code', username_taken: 'username' };

// People paste the whole link as often as the code.
const codeIn = typed => readServerAddress(typed)?.inviteCode ?? typed;

export default function AcceptInviteScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const { account, platform } = useServices();
  const { url, leadIn } = useChosenServer();
  const form = useForm({
    defaultValues: {
      code: route.params?.code ?? '',
      username: '',
      password: '',
    },
  });
  const { submit, busy, failure } = useSubmit(
    form,
    fields =>
      account.signIn(url, acceptInvite, {
        ...fields,
        code: codeIn(fields.code),
      }),
    error => FIELD_AT_FAULT[error.code],
  );

  return (
    <AuthForm leadIn={leadIn} title={t('invite.title')}>
      <AlreadySignedIn url={url} />
      <TextField
        control={form.control}
        name="code"
        rules={{ required: t('invite.codeMissing') }}
        label={t('invite.code')}
        {...VERBATIM}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <UsernameField
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
      <FieldNote error={failure} />
      <Button title={t('invite.submit')} busy={busy} onPress={submit} />
      <Button
        compact
        kind="link"
        title={t('invite.haveAccount')}
        onPress={() => navigation.replace('SignIn')}
      />
      {url === platform.ownServerUrl && (
        <OpenInAppButton place="invite" code={route.params?.code} />
      )}
    </AuthForm>
  );
}
