import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { acceptInvite, checkInvite } from '../../account/accountApi.js';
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
import { CheckingLink, RefusedLink } from './linkStates.jsx';
import { useChosenServer } from './useChosenServer.js';
import { useCodeCheck } from './useCodeCheck.js';

const FIELD_AT_FAULT = { invite_invalid: 'code', username_taken: 'username' };

// People paste the whole link as often as the code.
const codeIn = typed => readServerAddress(typed)?.inviteCode ?? typed;

function InviteForm({ linkedCode, navigation }) {
  const { t } = useTranslation('account');
  const { account, platform } = useServices();
  const { url } = useChosenServer();
  const checkedCode = useRef(linkedCode);
  const form = useForm({
    defaultValues: {
      code: linkedCode ?? '',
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

  /** Refuses a typed code before the rest is filled in. Any other failure shows when the form is sent. */
  function checkTypedCode() {
    const typed = form.getValues('code');
    if (typed && typed !== checkedCode.current) {
      checkedCode.current = typed;
      form.clearErrors('code');
      checkInvite(account.signedOutApi(url), codeIn(typed)).catch(error => {
        if (error.code === 'invite_invalid' && typed === checkedCode.current) {
          form.setError('code', { message: t('errors:invite_invalid') });
        }
      });
    }
  }

  return (
    <>
      <AlreadySignedIn />
      <TextField
        control={form.control}
        name="code"
        rules={{ required: t('invite.codeMissing'), onBlur: checkTypedCode }}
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
        <OpenInAppButton place="invite" code={linkedCode} />
      )}
    </>
  );
}

export default function AcceptInviteScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const { url, leadIn } = useChosenServer();
  const code = route.params?.code;
  const { isWaiting, error } = useCodeCheck(url, checkInvite, code);

  if (error?.code === 'invite_invalid') {
    return (
      <AuthForm leadIn={leadIn} title={t('errors:invite_invalid')}>
        <RefusedLink advice={t('invite.refusedAdvice')} />
        <Button
          compact
          kind="link"
          title={t('invite.haveAnother')}
          onPress={() => navigation.replace('AcceptInvite')}
        />
      </AuthForm>
    );
  }
  return (
    <AuthForm leadIn={leadIn} title={t('invite.title')}>
      {isWaiting ? (
        <CheckingLink />
      ) : (
        <InviteForm linkedCode={code} navigation={navigation} />
      )}
    </AuthForm>
  );
}
