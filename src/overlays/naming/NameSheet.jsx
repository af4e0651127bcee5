import { Button } from '../../components/ui/Button.jsx';
import { SheetTitle } from '../../components/ui/SheetTitle.jsx';
import { useNameField } from './useNameField.jsx';

/** Asks for a name. If `onName` rejects, it stays open with what was typed. */
export function NameSheet({ title, verb, name, rules, onName, close }) {
  const { field, submit, busy } = useNameField({
    name,
    rules,
    autoFocus: true,
    onName: typed => onName(typed).then(close),
  });
  return (
    <>
      <SheetTitle title={title} />
      {field}
      <Button title={verb} busy={busy} onPress={submit} />
    </>
  );
}
