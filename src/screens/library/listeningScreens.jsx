import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useSorting } from '../../components/library/useLibrary.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { TracksPage } from './TracksPage.jsx';

function ListeningPage({ name, icon, sorts, ...page }) {
  const { t } = useTranslation('library');
  return (
    <TracksPage
      heading={{ title: t(`${name}.title`) }}
      {...page}
      sorting={useSorting(name, sorts)}
      context={{ kind: 'library', nameKeys: [`library:${name}.title`] }}
      empty={
        <Notice
          icon={icon}
          title={t(`${name}.empty`)}
          caption={t(`${name}.emptyHint`)}
        />
      }
    />
  );
}

export function LikedScreen() {
  return (
    <ListeningPage
      name="liked"
      icon={Heart}
      filter={{ liked: true }}
      download={{ liked: true }}
      sorts={['liked', 'title', 'artist', 'plays']}
    />
  );
}

export function HistoryScreen() {
  return (
    <ListeningPage
      name="history"
      icon={Clock}
      filter={{ played: true }}
      sorts={['played', 'plays']}
    />
  );
}
