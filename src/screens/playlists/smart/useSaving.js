import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddDownload } from '../../../components/downloads/useAddDownload.js';
import { useListener } from '../../../hooks/useServices.js';

/** Saves the `fields` as a new playlist or over the given one, and asks before they are left unsaved. */
export function useSaving(playlist, fields) {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const { downloads, playlists, sheets, toasts } = useListener();
  const addDownload = useAddDownload();
  const [opened] = useState(fields);
  const revision = useRef(playlist?.revision);
  const isOver = useRef(false);
  const allowLeaving = () => (isOver.current = true);

  usePreventRemove(!isEqual(fields, opened), ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    return isOver.current
      ? leave()
      : sheets.open('question', {
          question: t('discardQuestion'),
          verb: t('discard'),
          onConfirm: leave,
        });
  });

  // Sending only what changed lets an imported playlist be shared and still follow its file.
  function send({ keep, ...all }) {
    const changed = pickBy(all, (value, name) => !isEqual(value, opened[name]));
    return playlist
      ? playlists.change(playlist, { ...changed, revision: revision.current })
      : playlists.createSmart(all);
  }

  const saving = useMutation({
    mutationFn: send,
    onError(error) {
      // Having been told of another device's change, the listener may save over it.
      if (error.code === 'playlist_changed') {
        revision.current = undefined;
      }
      toasts.showFailure(error);
    },
    onSuccess(saved, { keep }) {
      if (keep !== opened.keep) {
        (keep ? addDownload : downloads.remove)({ playlist: saved });
      }
      allowLeaving();
      navigation[playlist ? 'popTo' : 'replace']('Playlist', { id: saved.id });
    },
  });
  return {
    isSaving: saving.isPending,
    save: () => saving.mutate(fields),
    allowLeaving,
  };
}
