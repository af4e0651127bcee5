import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { lazyLoad } from '../components/ui/lazyLoad.jsx';
import { useServices } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';

const UNSEEN = { fallback: null };
const SelectionBar = lazyLoad(
  () => import('../components/selection/SelectionBar.jsx'),
  UNSEEN,
);
const SideQueue = lazyLoad(
  () => import('../screens/player/SideQueue.jsx'),
  UNSEEN,
);
const LazyPlayerBar = lazyLoad(
  () => import('../components/player/PlayerBar.jsx'),
  { ...UNSEEN, exportName: 'PlayerBar' },
);

export const PlayerBar = bar => (
  <ErrorBoundary fallback={null} onError={useServices().toasts.showFailure}>
    <LazyPlayerBar {...bar} />
  </ErrorBoundary>
);

/** Shows its children while `store` holds something. If their code cannot be fetched, it says so and empties the store. */
function WhileWanted({ store, children }) {
  const { toasts } = useServices();
  function giveUp(error) {
    store.set(null);
    toasts.showFailure(error);
  }
  return (
    useStore(store, Boolean) && (
      <ErrorBoundary fallback={null} onError={giveUp}>
        {children}
      </ErrorBoundary>
    )
  );
}

/** A selection lasts as long as its screen is the one in front. */
export function SelectionBars({ screenKey, overPlayer }) {
  const { selection } = useServices();
  useEffect(() => selection.clear, [selection, screenKey]);
  return (
    <WhileWanted store={selection.current}>
      <SelectionBar overPlayer={overPlayer} />
    </WhileWanted>
  );
}

export function OpenSideQueue() {
  return (
    <WhileWanted store={useServices().isSideQueueOpen}>
      <SideQueue />
    </WhileWanted>
  );
}
