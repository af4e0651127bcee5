import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTrack } from '../../hooks/usePlayer.js';
import { joinFacts } from '../../i18n/joinFacts.js';

/** Draws nothing. Names the current track in the browser's tab. */
export function PageTitle({ page }) {
  const { t } = useTranslation();
  const track = useCurrentTrack();
  const appName = t('appName');
  const title = joinFacts(track?.title, track?.artistName, appName);
  useEffect(() => {
    page.setTitle(title);
    return () => page.setTitle(appName);
  }, [page, title, appName]);
  return null;
}
