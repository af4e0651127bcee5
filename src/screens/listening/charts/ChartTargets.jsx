import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/ui/Tappable.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { RADIUS } from '../../../theme/metrics.js';
import { themedStyles } from '../../../theme/theme.js';

const percent = share => `${100 * share}%`;

const Target = memo(function Target({
  target,
  place,
  isTabStop,
  controls,
  onOpen,
  onPoint,
  style,
}) {
  const styles = useStyles();
  const { name, value, history, x, y = 0, width, height = 1 } = target;
  const box = {
    left: percent(x),
    top: percent(y),
    width: percent(width),
    height: percent(height),
  };
  return (
    <Tappable
      ref={control => {
        controls.current[place] = control;
      }}
      label={joinFacts(name, value)}
      tabIndex={Platform.select({ web: isTabStop ? 0 : -1 })}
      onPress={() => onOpen('History', history)}
      onHoverIn={() => onPoint(place)}
      onHoverOut={() => onPoint(null)}
      onFocus={() => onPoint(place)}
      onBlur={() => onPoint(null)}
      style={[styles.target, box, style]}
    />
  );
});

/** Slides along the chart with its target, so that it never leaves it. */
function Readout({ target: { name, value, x, y = 0, width } }) {
  const styles = useStyles();
  const middle = x + width / 2;
  return (
    <View aria-hidden style={[styles.rail, { bottom: percent(1 - y) }]}>
      <View style={{ flex: middle }} />
      <View style={styles.readout}>
        <Text variant="time" tone="background">
          {name}
        </Text>
        <Text variant="row" tone="background">
          {value}
        </Text>
      </View>
      <View style={{ flex: 1 - middle }} />
    </View>
  );
}

/**
 * Lies over a chart, and lets a pointer, the arrow keys or a screen reader read it. Each of `targets` has a
 * `name`, a `value`, the params of its `history`, and its box in shares of the chart, in rows of `columns`.
 */
export function ChartTargets({
  label,
  targets,
  columns = targets.length,
  targetStyle,
}) {
  const { navigate } = useNavigation();
  const controls = useRef([]);
  const [pointed, setPointed] = useState(null);
  const [lastReached, setLastReached] = useState(0);
  const tabStop = Math.min(lastReached, targets.length - 1);

  function move(event) {
    const from = controls.current.indexOf(event.target);
    const to = {
      ArrowLeft: from - 1,
      ArrowRight: from + 1,
      ArrowUp: from - columns,
      ArrowDown: from + columns,
      Home: 0,
      End: targets.length - 1,
    }[event.key];
    if (event.key === 'Escape') {
      setPointed(null);
    } else if (to !== undefined && !event.altKey) {
      event.preventDefault();
      const reached = targets[to] ? to : from;
      setLastReached(reached);
      controls.current[reached].focus();
    }
  }

  return (
    <View
      role="toolbar"
      aria-label={label}
      onKeyDown={move}
      style={StyleSheet.absoluteFill}
    >
      {targets.map((target, place) => (
        <Target
          key={place}
          target={target}
          place={place}
          isTabStop={place === tabStop}
          controls={controls}
          onOpen={navigate}
          onPoint={setPointed}
          style={targetStyle}
        />
      ))}
      {targets[pointed] && <Readout target={targets[pointed]} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  target: { position: 'absolute', borderRadius: RADIUS.thumb },
  rail: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingBottom: 4,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  readout: {
    flexShrink: 1,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.text,
  },
}));
