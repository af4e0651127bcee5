import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BAR,
  BREAKPOINTS,
  GUTTER,
  SECTION_GAP,
  WIDE_GUTTER,
} from '../theme/metrics.js';
import { useServices } from './useServices.js';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const wide = width >= BREAKPOINTS.wide && height >= BREAKPOINTS.wideMinHeight;
  return {
    cramped: width < BREAKPOINTS.ordinary,
    // A phone on its side.
    low: height < BREAKPOINTS.wideMinHeight && width > height,
    upright: height > width,
    wide,
    fullRail: wide && width >= BREAKPOINTS.fullRail,
    roomy: wide && width >= BREAKPOINTS.roomy,
    gutter: wide ? WIDE_GUTTER : GUTTER,
  };
}

/** The width of a view that fills the page, and the `onLayout` that measures it. Beside a rail it is 0 until then. */
export function usePageWidth() {
  const { wide } = useLayout();
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(0);
  // A page under another measures 0 in a browser, and must stay as it was.
  const onLayout = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setWidth(layout.width);
  return [width || (wide ? 0 : screen.width), onLayout];
}

/** A wide window with a mouse and keys, which gets tables and popovers. A tablet keeps what suits a finger. */
export function useIsComputer() {
  const { device } = useServices().platform;
  return useLayout().wide && device.kind === 'computer';
}

/** The padding that keeps a page's content clear of the floating bars. */
export function usePagePadding({ tab = false } = {}) {
  const { wide, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const underHeader = wide
    ? SECTION_GAP
    : insets.top + BAR.topGap + BAR.height + 18;
  return {
    paddingHorizontal: gutter,
    paddingTop: tab ? underHeader : 0,
    paddingBottom:
      SECTION_GAP + (wide ? 0 : insets.bottom + BAR.bottomGap + BAR.height),
  };
}
