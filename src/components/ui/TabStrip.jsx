import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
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

/** Tabs in one pill, which scrolls sideways where they do not fit. `tabs` are `{ value, title }`. */
export function TabStrip({ label, tabs, value, onChange, style }) {
  const styles = useStyles();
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
              <View style={[styles.face, selected && styles.selected]}>
                <Text
                  variant="row"
                  tone={selected ? 'accent' : 'text'}
                  style={styles.title}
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
    minHeight: TOUCH_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    outlineOffset: -2,
  },
  face: {
    flexGrow: 1,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selected: { paddingHorizontal: 10, backgroundColor: colors.tinted },
  title: { fontSize: 14 },
}));
