import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import {
  RADIUS,
  READABLE_WIDTH,
  TOUCH_SIZE,
  WIDE_GUTTER,
} from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';

const NEIGHBOUR_ROOM = 90;
const ALWAYS_IN_SIGHT = 5;

/** Tabs in one pill. Five close up to fit any phone; more, or larger text, scroll sideways. `tabs` are `{ value, title }`. */
export function TabStrip({ label, tabs, value, onChange, style }) {
  const styles = useStyles();
  const { cramped } = useLayout();
  const closesUp = tabs.length <= ALWAYS_IN_SIGHT;
  const scroller = useRef(null);
  // A tab widens when it is chosen, so it is laid out afresh just then.
  const reveal = ({ x }) =>
    scroller.current?.scrollTo({
      x: Math.max(0, x - NEIGHBOUR_ROOM),
      animated: false,
    });
  return (
    <View style={[styles.pill, style]}>
      <ScrollView
        ref={scroller}
        horizontal
        role="tablist"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(tab => {
          const selected = tab.value === value;
          return (
            <Tappable
              key={tab.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent }) =>
                selected && reveal(nativeEvent.layout)
              }
              style={styles.tab}
            >
              <View
                style={[
                  styles.face,
                  !closesUp && styles.apart,
                  selected && styles.selected,
                ]}
              >
                <Text
                  variant="row"
                  tone={selected ? 'accent' : 'text'}
                  style={cramped ? styles.smallTitle : styles.title}
                >
                  {tab.title}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    maxWidth: READABLE_WIDTH - 2 * WIDE_GUTTER,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  tabs: { flexGrow: 1, paddingHorizontal: 1 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    outlineOffset: -2,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  apart: { paddingHorizontal: 5 },
  selected: { paddingHorizontal: 8, backgroundColor: colors.tinted },
  title: { fontSize: 14 },
  smallTitle: { fontSize: 12 },
}));
