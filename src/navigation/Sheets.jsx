import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';
import { lazyLoad } from '../components/ui/lazyLoad.jsx';

const ListedSheets = lazyLoad(() => import('./sheetList.js'), {
  fallback: null,
});

/** The sheets, with the library that draws them, stay out of the first load. */
export function Sheets() {
  const { sheets, toasts } = useServices();
  const current = useStore(sheets.current);
  const [wanted, setWanted] = useState(false);
  if (current && !wanted) {
    setWanted(true);
  }

  function giveUp(error) {
    sheets.close();
    setWanted(false);
    toasts.showFailure(error);
  }

  return (
    wanted && (
      <ErrorBoundary fallback={null} onError={giveUp}>
        <ListedSheets />
      </ErrorBoundary>
    )
  );
}
