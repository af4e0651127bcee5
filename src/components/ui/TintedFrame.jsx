import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { PageFrame } from './Page.jsx';
import { PageTint } from './PageTint.jsx';

/**
 * A PageFrame on a `tint`, with any `picture` behind its top. It calls `children` with the props for the
 * view that scrolls. The app's frame carries the tint on behind the sidebar.
 */
export function TintedFrame({ tint, picture, actions, children }) {
  const { pageTint } = useServices();
  const [scrolled] = useState(() => new Animated.Value(0));
  const scrolling = useMemo(
    () => ({
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        scrolled.setValue(Math.max(0, nativeEvent.contentOffset.y)),
    }),
    [scrolled],
  );
  useFocusEffect(
    useCallback(() => {
      pageTint.set({ tint, scrolled });
      return () => pageTint.get()?.scrolled === scrolled && pageTint.set(null);
    }, [pageTint, tint, scrolled]),
  );
  return (
    <View style={styles.frame}>
      <PageTint tint={tint} scrolled={scrolled}>
        {picture}
      </PageTint>
      <PageFrame actions={actions} overPicture={Boolean(picture)}>
        {children(scrolling)}
      </PageFrame>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
