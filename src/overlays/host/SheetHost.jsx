import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RenderFailure } from '../../components/ui/RenderFailure.jsx';
import { useIsComputer, useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { TIMING } from '../../theme/motion.js';
import { themedStyles } from '../../theme/theme.js';
import { Popover } from './Popover.jsx';
import { SheetLayer } from './SheetLayer.jsx';
import { CentredPanel, RisingPanel } from './SheetPanel.jsx';

/** The open sheet or, while it slides away, the one just closed. */
function useShownSheet(current) {
  const [last, setLast] = useState(current);
  if (current && current !== last) {
    setLast(current);
  }
  useEffect(() => {
    const timer = current
      ? undefined
      : setTimeout(() => setLast(null), TIMING.leave.duration);
    return () => clearTimeout(timer);
  }, [current]);
  return current ?? last;
}

function Backdrop({ dims, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withTiming(dims ? 1 : 0, TIMING.leave);
  }, [opacity, dims]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        tabIndex={Platform.select({ web: -1 })}
        onPress={onPress}
        onContextMenu={event => {
          event.preventDefault();
          if (event.button === 2) {
            onPress(event);
          }
        }}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

/** Keeps the shape that it opened in, so that turning a tablet loses nothing typed. */
function Panel({ isPopover, ...panel }) {
  const { page } = useServices().platform;
  const [anchor] = useState(() => isPopover && page.sheetAnchor());
  const [isCentred] = useState(useLayout().wide);
  if (anchor) {
    return <Popover anchor={anchor} {...panel} />;
  }
  return isCentred ? <CentredPanel {...panel} /> : <RisingPanel {...panel} />;
}

/** Shows the open sheet. On a computer those named in `menus` are popovers. */
export function SheetHost({ sheetList, menus, broad }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sheets, tapGuard, isTvLayout } = useServices();
  const current = useStore(sheets.current);
  const shown = useShownSheet(current);
  const hasPointer = !useStore(isTvLayout);
  const isPopover =
    useIsComputer() && hasPointer && menus.includes(shown?.name);
  if (!shown) {
    return null;
  }
  const open = current !== null;
  const Content = sheetList[shown.name];
  return (
    <SheetLayer
      open={open}
      sheetKey={shown.key}
      label={t([`sheets.${shown.name}`, 'options'])}
    >
      <GestureHandlerRootView aria-hidden={!open} style={styles.fill}>
        <Backdrop
          dims={open && !isPopover}
          onPress={tapGuard.guard(sheets.close)}
        />
        <Panel
          key={shown.key}
          isPopover={isPopover}
          isBroad={broad.includes(shown.name)}
          open={open}
          onClose={sheets.close}
        >
          <ErrorBoundary FallbackComponent={RenderFailure}>
            <Content {...shown.props} close={sheets.close} />
          </ErrorBoundary>
        </Panel>
      </GestureHandlerRootView>
    </SheetLayer>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  backdrop: {
    flex: 1,
    backgroundColor: colors.backdrop,
    cursor: 'auto',
    outlineWidth: 0,
  },
}));
