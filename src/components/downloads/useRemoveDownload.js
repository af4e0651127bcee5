import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { nameOf } from './downloadLabels.js';

/** Removes a subject's download. It asks first, unless that is one track that Undo can bring back. */
export function useRemoveDownload() {
  const { t } = useTranslation('downloads');
  const { downloads, reachability, sheets, toasts } = useListener();
  return subject => {
    const online = reachability.online.get();
    if (subject.track && online) {
      downloads.remove(subject);
      toasts.show({
        text: 'downloads:removal.done',
        undo: () => downloads.add(subject),
      });
      return;
    }
    const name =
      subject.track?.title ?? nameOf(t, downloads.collectionOf(subject));
    sheets.open('question', {
      question: t('removal.question', { name }),
      detail: t(online ? 'removal.detail' : 'removal.offlineDetail'),
      verb: t('common:remove'),
      onConfirm: () => downloads.remove(subject),
    });
  };
}
