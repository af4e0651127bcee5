import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PLAYLIST_NAME_MAX,
  playlistNameProblem,
} from '../../../protocol/playlists.js';
import { TextField } from '../../components/ui/TextField.jsx';
import { useRule } from '../../hooks/useRule.js';
import { useSubmit } from '../../hooks/useSubmit.js';

/** The `field` for a wave's name, and how to `submit` it. If `onName` rejects, the field says why. */
export function useWaveName(name, onName) {
  const { t } = useTranslation();
  const form = useForm({
    values: { name },
    resetOptions: { keepDirtyValues: true },
  });
  const rules = useRule(playlistNameProblem, { max: PLAYLIST_NAME_MAX });
  const { submit, busy } = useSubmit(
    form,
    typed => onName(typed.name),
    () => 'name',
  );
  const field = (
    <TextField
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
