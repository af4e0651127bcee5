import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useLayout, usePagePadding } from '../../hooks/useLayout.js';
import { RADIUS, READABLE_WIDTH, SECTION_GAP } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';
import { IconButton } from './IconButton.jsx';
import { PullToRefresh } from './PullToRefresh.jsx';
import { Heading } from './Text.jsx';

/** Back and any `actions`, fixed above content that scrolls by itself, such as a long list. `overPicture` gives them a ground. */
export function PageFrame({ narrow, overPicture, actions, children }) {
  const { t } = useTranslation();
  const { wide, gutter } = useLayout();
  const { top } = useSafeAreaInsets();
  const { scrim } = useTheme().colors;
  const ground = overPicture && [styles.disc, { backgroundColor: scrim }];
  const clearance = {
    paddingTop: wide ? 20 : top + 10,
    paddingHorizontal: gutter - 14,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // It takes its own top for the window's, and on a wide screen that lies under the status bar.
      keyboardVerticalOffset={wide ? top : 0}
      style={styles.fill}
    >
      <View style={[styles.bar, clearance, narrow && styles.narrow]}>
        <IconButton
          icon={ChevronLeft}
          label={t('back')}
          onPress={useGoBack()}
          style={ground}
        />
        <View style={[styles.actions, ground && [ground, styles.apart]]}>
          {actions}
        </View>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/**
 * A scrolling page whose children are its sections. A `tab` page lies under the
 * floating header and has no Back; a `narrow` one keeps to a readable width.
 */
export function Page({ title, tab, narrow, refreshable, actions, children }) {
  const padding = usePagePadding({ tab });
  const content = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={
        refreshable && <PullToRefresh progressViewOffset={padding.paddingTop} />
      }
      contentContainerStyle={[padding, narrow && styles.narrow]}
    >
      {title && <Heading style={styles.title}>{title}</Heading>}
      <View style={styles.sections}>{children}</View>
    </ScrollView>
  );
  return tab ? (
    content
  ) : (
    <PageFrame narrow={narrow} actions={actions}>
      {content}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: 4 },
  disc: { borderRadius: RADIUS.pill },
  apart: { flexGrow: 0, flexBasis: 'auto', marginLeft: 'auto' },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  narrow: { maxWidth: READABLE_WIDTH },
  title: { marginBottom: 18 },
  sections: { gap: SECTION_GAP },
});
