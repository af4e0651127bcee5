import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/ui/TextField.jsx';
import { useSubmit } from '../../hooks/useSubmit.js';

/** The `field` for a name, and how to `submit` it. If `onName` rejects, the field says why. */
export function useNameField({ name = '', rules, autoFocus, onName }) {
  const { t } = useTranslation();
  const form = useForm({
    values: { name },
    resetOptions: { keepDirtyValues: true },
  });
  const { submit, busy } = useSubmit(
    form,
    typed => onName(typed.name),
    () => 'name',
  );
  const field = (
    <TextField
      autoFocus={autoFocus}
      selectTextOnFocus
      control={form.control}
      name="name"
      rules={rules}
      label={t('name')}
      enterKeyHint="done"
      onSubmitEditing={submit}
    />
  );
  return { field, submit, busy };
}
