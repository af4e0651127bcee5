import meanBy from 'lodash/meanBy.js';
import minBy from 'lodash/minBy.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSize } from '../../../hooks/useSize.js';
import { RADIUS } from '../../../theme/metrics.js';
import { themedStyles } from '../../../theme/theme.js';
import { IconButton } from '../../ui/IconButton.jsx';
import { MapDrawing } from './MapDrawing.jsx';
import { ZOOM, frameMap, placeLabels } from './mapView.js';

const BUTTON_ZOOM = 2;
const WHEEL_ZOOM_PER_PIXEL = 0.998;
const SIDEWAYS_DRAG = [-6, 6];
const KEY_PANS = {
  ArrowLeft: [60, 0],
  ArrowRight: [-60, 0],
  ArrowUp: [0, 60],
  ArrowDown: [0, -60],
};

/**
 * The library as dots, with `pick` and its liked neighbours marked. Until a map
 * `inPage` is zoomed, it leaves upward drags and the wheel to the page.
 */
export function TasteMap({ map, pick, chosen, onChoose, inPage, style }) {
  const styles = useStyles();
  const { t } = useTranslation('wave');
  const [size, onLayout] = useSize();
  const [view, setView] = useState(null);
  const pinchFocus = useRef();
  const frame = frameMap(map.regions, size, view);
  const move = change =>
    setView(before => change(frameMap(map.regions, size, before)));
  const isWhole = frame.zoom === ZOOM.min;
  const letsPageScroll = inPage && isWhole;

  const regions = map.regions.map(region => ({
    ...region,
    title: region.name ?? t(`map.regions.${region.key}`),
  }));
  const home = minBy(
    regions,
    ({ x, y, radius }) => Math.hypot(x - pick.x, y - pick.y) - radius,
  );

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      move(now => now.panned(changeX, changeY)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    // In a browser the gesture's own focal point is measured from the page's corner, not the map's.
    .onTouchesMove(({ allTouches }) => {
      pinchFocus.current = {
        x: meanBy(allTouches, 'x'),
        y: meanBy(allTouches, 'y'),
      };
    })
    .onChange(({ scaleChange }) =>
      move(now => now.zoomed(scaleChange, pinchFocus.current)),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(point =>
      onChoose(frame.dotAt(point, [...pick.neighbors, ...map.dots])),
    );
  const drag = letsPageScroll ? pan.activeOffsetX(SIDEWAYS_DRAG) : pan;

  function zoomByWheel({ deltaY, clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const focus = { x: clientX - left, y: clientY - top };
    move(now => now.zoomed(WHEEL_ZOOM_PER_PIXEL ** deltaY, focus));
  }

  function panByKey(event) {
    const step = KEY_PANS[event.key];
    if (step && !isWhole && !event.shiftKey) {
      event.preventDefault();
      move(now => now.panned(...step));
    }
  }
  const zoomIn = () =>
    move(now =>
      isWhole
        ? { x: pick.x, y: pick.y, zoom: BUTTON_ZOOM }
        : now.zoomed(BUTTON_ZOOM),
    );

  return (
    <View onLayout={onLayout} onKeyDown={panByKey} style={[styles.map, style]}>
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}
        touchAction={letsPageScroll ? 'pan-y' : 'none'}
      >
        <View
          accessible
          role="img"
          aria-label={t('map.label', {
            region: home?.title,
            count: pick.neighbors.length,
          })}
          onWheel={inPage ? undefined : zoomByWheel}
          style={StyleSheet.absoluteFill}
        >
          {size.width > 0 && (
            <MapDrawing
              frame={frame}
              map={map}
              labels={placeLabels(regions, frame, [pick, ...pick.neighbors])}
              pick={pick}
              chosen={chosen}
            />
          )}
        </View>
      </GestureDetector>
      <View style={styles.zoom}>
        {!isWhole && (
          <IconButton
            repeats
            icon={Minus}
            iconSize={18}
            label={t('map.zoomOut')}
            onPress={() => move(now => now.zoomed(1 / BUTTON_ZOOM))}
          />
        )}
        <IconButton
          repeats
          icon={Plus}
          iconSize={18}
          label={t('map.zoomIn')}
          disabled={frame.zoom === ZOOM.max}
          onPress={zoomIn}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  map: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  zoom: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
