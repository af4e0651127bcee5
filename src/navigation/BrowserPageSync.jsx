import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTrack } from '../hooks/usePlayer.js';
import { useListener, useServices } from '../hooks/useServices.js';
import { joinFacts } from '../i18n/joinFacts.js';

/** Draws nothing. Names the current track in the browser's tab. */
function PageTitle({ page }) {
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

/** Draws nothing. Keeps a browser's focus, title and sheet in step with the app. */
export function BrowserPageSync({ screenKey }) {
  const { platform, sheets } = useServices();
  const { page } = platform;
  const listener = useListener();
  useEffect(() => page?.showScreen(screenKey), [page, screenKey]);
  // A browser's Back changes the screen beneath a sheet.
  useLayoutEffect(
    () => (page ? sheets.close : undefined),
    [page, sheets, screenKey],
  );
  return page && listener ? <PageTitle page={page} /> : null;
}
