import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useListener, useOnline } from '../../hooks/useServices.js';
import { inParts } from '../../library/inParts.js';
import { useDownloadAdvice } from './useAddDownload.js';

const AT_A_TIME = 5;

/** The actions that download `several` selected tracks or albums, and remove their downloads. */
export function useSeveralDownloads(several) {
  const { t } = useTranslation('downloads');
  const { platform, downloads, library, sheets, toasts } = useListener();
  const afterAdvice = useDownloadAdvice();
  const online = useOnline();
  if (!several) {
    return null;
  }
  const { kind, count, loaded } = several;
  const counted = number => t(`library:count.${kind}`, { count: number });
  const subjectOf = item =>
    kind === 'albums' ? { album: item } : { track: item };
  const isHeld = item =>
    kind === 'albums'
      ? downloads.collectionOf({ album: item })
      : downloads.stateOf(item.id);
  const forEach = (items, act) =>
    inParts(platform.clock, items, AT_A_TIME, part =>
      Promise.all(part.map(item => act(subjectOf(item), item))),
    );

  async function change({ picks, act, undo, text }) {
    const items = (await library.itemsOf(several)).filter(picks);
    const stop = forEach(items, act);
    toasts.show({
      text,
      values: { what: counted(items.length) },
      undo: undo && (async () => forEach((await stop()).reverse(), undo)),
    });
  }

  const add = () =>
    change({
      picks: item => !isHeld(item),
      act: subject => downloads.add(subject),
      undo: downloads.remove,
      text: 'downloads:addedSeveral',
    }).catch(toasts.showFailure);

  function remove() {
    const removals = new Map();
    return change({
      picks: isHeld,
      act: async (subject, { id }) =>
        removals.set(id, await downloads.remove(subject)),
      undo:
        online &&
        ((subject, { id }) => downloads.add(subject, removals.get(id))),
      text: 'downloads:removal.doneSeveral',
    }).catch(toasts.showFailure);
  }

  // Offline, Undo could not bring them back.
  const askToRemove = () =>
    sheets.open('question', {
      question: t('removal.question', { name: counted(count) }),
      detail: t('removal.offlineDetail'),
      verb: t('common:remove'),
      onConfirm: remove,
    });

  return [
    !loaded?.every(isHeld) &&
      (online || kind === 'tracks') && {
        key: 'download',
        icon: Download,
        title: t('add.track'),
        onPress: () => afterAdvice(add),
      },
    (loaded?.some(isHeld) ?? downloads.totals().total > 0) && {
      key: 'removeDownload',
      icon: Trash,
      title: t('removal.action'),
      onPress: online ? remove : askToRemove,
    },
  ].filter(Boolean);
}
