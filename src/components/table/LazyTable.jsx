import { lazyLoad } from '../ui/lazyLoad.jsx';
import { LoadingRows } from '../ui/Loading.jsx';

export const LazyTable = lazyLoad(() => import('./TrackTable.jsx'), {
  fallback: <LoadingRows />,
});
