import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { Button } from '../ui/Button.jsx';
import { TextField, VERBATIM } from '../ui/TextField.jsx';

/** Finds the server at a typed address. `onFound` gets what `findServer` gives, and may refuse it by throwing. */
export function ServerAddressForm({ address = '', hint, onFound }) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const form = useForm({ defaultValues: { address } });
  const { submit, busy } = useSubmit(
    form,
    typed => account.findServer(typed.address).then(onFound),
    () => 'address',
  );
  return (
    <>
      <TextField
        control={form.control}
        name="address"
        rules={{ required: t('connect.addressMissing') }}
        label={t('connect.address')}
        hint={hint}
        placeholder={t('connect.addressExample')}
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...VERBATIM}
      />
      <Button title={t('connect.submit')} busy={busy} onPress={submit} />
    </>
  );
}
