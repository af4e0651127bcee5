import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { identify } from '../../downloads/subjects.js';
import { useOnline, useListener } from '../../hooks/useServices.js';
import { nameOf } from './downloadLabels.js';
import { useAddDownload } from './useAddDownload.js';
import { useDownloads } from './useDownloads.js';
import { useSeveralDownloads } from './useSeveralDownloads.js';

/** Menu entries `{ key, icon, title, onPress }` for a subject. */
export function useDownloadActions(subject) {
  const { t } = useTranslation('downloads');
  const downloads = useDownloads();
  const online = useOnline();
  const addDownload = useAddDownload();
  const removeDownload = useRemoveDownload();
  const forSeveral = useSeveralDownloads(subject.several);
  if (forSeveral) {
    return forSeveral;
  }
  const { track } = subject;
  const trackState = track && downloads.stateOf(track.id);
  const counts = track ? null : downloads.countsOf(subject);

  const add = {
    key: 'download',
    icon: Download,
    title: counts
      ? t('add.rest', { count: counts.leftOut })
      : t(`add.${identify(subject).kind}`),
    onPress: () => addDownload(subject),
  };
  const remove = {
    key: 'removeDownload',
    icon: Trash,
    title: t('removal.action'),
    onPress: () => removeDownload(subject),
  };
  const retry = {
    key: 'retryDownload',
    icon: RotateCw,
    title: t('retryDownload'),
    onPress: () => downloads.retry(subject),
  };

  if (trackState || counts) {
    return [
      (trackState === 'failed' || counts?.failed > 0) && retry,
      counts?.leftOut > 0 && add,
      remove,
    ].filter(Boolean);
  }
  // Only the server knows which tracks a collection has.
  return track || online ? [add] : [];
}

/** Removes a subject's download. It asks first, unless that is one track that Undo can bring back. */
export function useRemoveDownload() {
  const { t } = useTranslation('downloads');
  const { downloads, sheets, toasts } = useListener();
  return subject => {
    const online = !downloads.fallback.get();
    if (subject.track && online) {
      const removal = downloads.remove(subject);
      toasts.show({
        text: 'downloads:removal.done',
        undo: async () => downloads.add(subject, await removal),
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
