import Disc from 'lucide-react-native/icons/disc-3';
import { useTranslation } from 'react-i18next';
import { NotDownloaded } from '../../components/library/EmptyLibrary.jsx';
import { LoadingDetails } from '../../components/library/LoadingDetails.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { Page } from '../../components/ui/Page.jsx';
import {
  useLibraryItem,
  useOnlyDownloads,
} from '../../components/library/useLibrary.js';

export function GoneNotice() {
  const { t } = useTranslation('library');
  return useOnlyDownloads() ? (
    <NotDownloaded />
  ) : (
    <Notice icon={Disc} title={t('gone')} caption={t('goneHint')} />
  );
}

/** Calls `children` with what a query found; until then, or once it is gone, says so. */
export function QueriedPage({ query, children }) {
  const isGone = query.error?.status === 404;
  return query.data && !isGone ? (
    children(query.data)
  ) : (
    <Page>
      {isGone ? (
        <GoneNotice />
      ) : (
        <QueryResult query={query} loading={<LoadingDetails />} />
      )}
    </Page>
  );
}

/** A QueriedPage for one album or artist. */
export function ItemPage({ kind, id, children }) {
  return <QueriedPage query={useLibraryItem(kind, id)}>{children}</QueriedPage>;
}
