import Disc from 'lucide-react-native/icons/disc-3';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { NotDownloaded } from '../../components/library/EmptyLibrary.jsx';
import { BlankRow } from '../../components/library/SubjectRow.jsx';
import {
  useLibraryItem,
  useOnlyDownloads,
} from '../../components/library/useLibrary.js';
import { Blank, Loading } from '../../components/ui/Loading.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { usePageWidth } from '../../hooks/useLayout.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';

const BlankCover = ({ size, style }) => (
  <View style={[style, styles.flat]}>
    <Blank width={size} height={size} radius={RADIUS.cover} />
  </View>
);

/** Blanks in the shape of a DetailHeader over some tracks. */
const LoadingDetails = () => (
  <Loading>
    <DetailHeader large Picture={BlankCover} cover={{}}>
      <View style={styles.words}>
        <Blank width="70%" height={32} />
        <Blank width="40%" height={14} />
        <Blank width={134} height={TOUCH_SIZE} radius={RADIUS.pill} />
      </View>
    </DetailHeader>
    {Array.from({ length: 4 }, (_, index) => (
      <BlankRow key={index} />
    ))}
  </Loading>
);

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
    <Page refreshable>
      {isGone ? (
        <GoneNotice />
      ) : (
        <QueryResult query={query} loading={<LoadingDetails />} />
      )}
    </Page>
  );
}

/** A QueriedPage for one album or artist. `children` also gets the page's width. */
export function ItemPage({ kind, id, children }) {
  const query = useLibraryItem(kind, id);
  const [width, onLayout] = usePageWidth();
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <QueriedPage query={query}>
        {item => width > 0 && children(item, width)}
      </QueriedPage>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  flat: { boxShadow: 'none' },
  words: { maxWidth: 420, gap: 16 },
});
