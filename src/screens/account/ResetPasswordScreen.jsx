import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { resetPassword } from '../../account/accountApi.js';
import { AuthForm } from '../../components/account/AuthForm.jsx';
import { NewPasswordField } from '../../components/account/LoginFields.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { FieldNote } from '../../components/ui/TextField.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useChosenServer } from './useChosenServer.js';

export default function ResetPasswordScreen({ route }) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const { url, leadIn } = useChosenServer();
  const form = useForm({ defaultValues: { password: '' } });
  const { submit, busy, failure } = useSubmit(form, fields =>
    account.signIn(url, resetPassword, { ...fields, code: route.params.code }),
  );
  return (
    <AuthForm leadIn={leadIn} title={t('reset.title')}>
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
      <FieldNote error={failure} />
      <Button title={t('reset.submit')} busy={busy} onPress={submit} />
    </AuthForm>
  );
}
