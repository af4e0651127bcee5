import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../account/householdApi.js';
import {
  CurrentPasswordField,
  NewPasswordField,
} from '../../components/account/LoginFields.jsx';
import { useHouseholdChange } from '../../components/members/useHousehold.js';
import { Button } from '../../components/ui/Button.jsx';
import { SheetTitle } from '../../components/ui/SheetTitle.jsx';
import { FieldNote } from '../../components/ui/TextField.jsx';
import { useServices } from '../../hooks/useServices.js';
import { useSubmit } from '../../hooks/useSubmit.js';

const FIELD_AT_FAULT = { wrong_password: 'currentPassword' };

export function ChangePasswordSheet({ close }) {
  const { t } = useTranslation('members');
  const { toasts } = useServices();
  const form = useForm({
    defaultValues: { currentPassword: '', password: '' },
  });
  const change = useHouseholdChange(changePassword, {
    onSuccess() {
      close();
      toasts.show({ text: 'members:account.changed' });
    },
  });
  const { submit, busy, failure } = useSubmit(
    form,
    change.mutateAsync,
    error => FIELD_AT_FAULT[error.code],
  );
  return (
    <>
      <SheetTitle
        title={t('account.changePassword')}
        caption={t('account.changeHint')}
      />
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        label={t('account.next')}
        onSubmitEditing={submit}
      />
      <FieldNote error={failure} />
      <Button title={t('common:save')} busy={busy} onPress={submit} />
    </>
  );
}
