import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { usePagePadding } from '../../hooks/useLayout.js';
import { READABLE_WIDTH } from '../../theme/metrics.js';
import { PullToRefresh } from './PullToRefresh.jsx';

// Otherwise a row that arrives at the top is scrolled out of sight.
const KEEP_SCROLL_OFFSET = { disabled: true };
// Otherwise the first screen is drawn and measured two rows at a time.
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 24 };
const REFRESH_CONTROL = <PullToRefresh />;

// A browser orders the rows by this for the Tab key: see platform/web/keyboard/rowOrder.js.
const Cell = ({ index, ...view }) => (
  <View dataSet={{ row: index }} {...view} />
);

/** A FlashList that fills a page, clear of the floating bars. A `narrow` one keeps to a readable width. */
export function PageList({ narrow, contentContainerStyle, ...list }) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      overrideProps={WHOLE_SCREEN_AT_ONCE}
      refreshControl={REFRESH_CONTROL}
      contentContainerStyle={[
        usePagePadding(),
        narrow && styles.narrow,
        contentContainerStyle,
      ]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ narrow: { maxWidth: READABLE_WIDTH } });
