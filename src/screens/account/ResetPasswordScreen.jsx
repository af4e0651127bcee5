import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkReset, resetPassword } from '../../account/accountApi.js';
import { AuthForm } from '../../components/account/AuthForm.jsx';
import { NewPasswordField } from '../../components/account/LoginFields.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { FailureNotice } from '../../components/ui/Notice.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { FieldNote } from '../../components/ui/TextField.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { StayButton } from './AlreadySignedIn.jsx';
import { CheckingLink, RefusedLink } from './linkStates.jsx';
import { useChosenServer } from './useChosenServer.js';
import { useCodeCheck } from './useCodeCheck.js';

/** Saving signs in as `username`, so anyone else who is signed in has to ask for the form. */
function ResetForm({ code, username }) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const { url, signedInAs } = useChosenServer();
  const [wantsForm, setWantsForm] = useState(false);
  const form = useForm({ defaultValues: { password: '' } });
  const { submit, busy, failure } = useSubmit(form, fields =>
    account.signIn(url, resetPassword, { ...fields, code }),
  );

  if (signedInAs && signedInAs !== username && !wantsForm) {
    return (
      <>
        <Text tone="secondary">
          {t('reset.forAnother', { username, signedInAs })}
        </Text>
        <StayButton name={signedInAs} />
        <Button
          kind="outlined"
          title={t('reset.useHere')}
          onPress={() => setWantsForm(true)}
        />
      </>
    );
  }
  return (
    <>
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
      <FieldNote error={failure} />
      <Button title={t('reset.submit')} busy={busy} onPress={submit} />
    </>
  );
}

export default function ResetPasswordScreen({ route }) {
  const { t } = useTranslation('account');
  const { url, leadIn } = useChosenServer();
  const { code } = route.params;
  const { isWaiting, data, error, retry } = useCodeCheck(url, checkReset, code);

  if (error?.code === 'reset_invalid') {
    return (
      <AuthForm leadIn={leadIn} title={t('reset.refused')}>
        <RefusedLink advice={t('reset.refusedAdvice')} />
      </AuthForm>
    );
  }
  return (
    <AuthForm
      leadIn={leadIn}
      title={data ? t('reset.titleFor', data) : t('reset.title')}
    >
      {isWaiting && <CheckingLink />}
      {error && <FailureNotice error={error} onRetry={retry} />}
      {data && <ResetForm code={code} username={data.username} />}
    </AuthForm>
  );
}
