import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { useTheme } from '../../theme/theme.js';
import { TouchRefreshControl } from './TouchRefreshControl.jsx';

const Control = Platform.OS === 'web' ? TouchRefreshControl : RefreshControl;

/** A scroll view's `refreshControl`. Android and browsers hand it the scroll view as its child. */
export function PullToRefresh(control) {
  const listener = useListener();
  const { colors } = useTheme();
  // Not a mutation, whose state comes a tick late: a phone would take its spinner back meanwhile.
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await listener?.refreshAll().catch(listener.toasts.showFailure);
    setRefreshing(false);
  }

  return (
    <Control
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...control}
    />
  );
}
