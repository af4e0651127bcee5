import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { TextField } from '../components/ui/TextField.jsx';
import { useSubmit } from '../hooks/useSubmit.js';

/** Asks for a name. If `onName` rejects, it stays open with what was typed. */
export function NameSheet({ title, verb, name = '', rules, onName, close }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name } });
  const { submit, busy } = useSubmit(
    form,
    typed => onName(typed.name).then(close),
    () => 'name',
  );
  return (
    <>
      <SheetTitle title={title} />
      <TextField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="name"
        rules={rules}
        label={t('name')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button title={verb} busy={busy} onPress={submit} />
    </>
  );
}
