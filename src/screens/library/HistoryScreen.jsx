import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useTrackSorting } from '../../components/library/useLibrary.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { TracksPage } from './TracksPage.jsx';

export default function HistoryScreen() {
  const { t } = useTranslation('library');
  return (
    <TracksPage
      heading={{ title: t('history.title') }}
      filter={{ played: true }}
      sorting={useTrackSorting('history', 'played', 'plays')}
      context={{ kind: 'library', nameKeys: ['library:history.title'] }}
      empty={
        <Notice
          icon={Clock}
          title={t('history.empty')}
          caption={t('history.emptyHint')}
        />
      }
    />
  );
}
