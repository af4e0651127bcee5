import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { logIn } from '../../account/accountApi.js';
import { AuthForm } from '../../components/account/AuthForm.jsx';
import {
  CurrentPasswordField,
  UsernameField,
} from '../../components/account/LoginFields.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { FieldNote } from '../../components/ui/TextField.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { AlreadySignedIn } from './AlreadySignedIn.jsx';
import { useChosenServer } from './useChosenServer.js';

export default function SignInScreen({ navigation, children }) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const { url, leadIn } = useChosenServer();
  const form = useForm({ defaultValues: { username: '', password: '' } });
  const { submit, busy, failure } = useSubmit(form, fields =>
    account.signIn(url, logIn, fields),
  );

  return (
    <AuthForm leadIn={leadIn} title={t('signIn.title')}>
      <AlreadySignedIn />
      {children}
      <UsernameField
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField control={form.control} onSubmitEditing={submit} />
      <FieldNote error={failure} />
      <Button title={t('signIn.submit')} busy={busy} onPress={submit} />
      <Button
        compact
        kind="link"
        title={t('signIn.haveInvite')}
        onPress={() => navigation.replace('AcceptInvite')}
      />
    </AuthForm>
  );
}
