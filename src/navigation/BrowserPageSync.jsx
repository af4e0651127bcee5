import { useEffect, useLayoutEffect } from 'react';
import { PageTitle } from '../components/player/PageTitle.jsx';
import { useListener, useServices } from '../hooks/useServices.js';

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
