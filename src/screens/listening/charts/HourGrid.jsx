import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useIsComputer } from '../../../hooks/useLayout.js';
import { useSize } from '../../../hooks/useSize.js';
import { firstWeekday } from '../../../i18n/conventions.js';
import { TOUCH_SIZE } from '../../../theme/metrics.js';
import { withAlpha } from '../../../theme/palettes.js';
import { useTheme } from '../../../theme/theme.js';
import { hourName, hoursName, playsName, weekdayName } from '../words.js';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel.jsx';
import { ChartTargets } from './ChartTargets.jsx';

const MOUSE_ROW_HEIGHTS = [23, 36];
const CELL_GAP = 3;

function shade(colors, share) {
  if (share === 0) {
    return colors.hover;
  }
  return share > 0.85
    ? colors.accent
    : withAlpha(colors.glow, 0.12 + 0.95 * share ** 0.7);
}

/** The server counts hours from Monday, and the grid starts with the listener's week. */
const weekHourAt = cell => (cell + 24 * (firstWeekday() - 1)) % (7 * 24);

function targetsOf(t, { from, to }, cells, hours) {
  return chunk(cells, hours).map((plays, place) => {
    const weekHour = weekHourAt(place * hours);
    return {
      name: hoursName(t, { weekHour, hours }),
      value: playsName(t, sum(plays)),
      history: { from, to, weekHour, hours },
      x: (weekHour % 24) / 24,
      y: Math.floor((place * hours) / 24) / 7,
      width: hours / 24,
      height: 1 / 7,
    };
  });
}

/** A cell for each hour of the week. For a finger, several hours share a target. */
export function HourGrid({ figures }) {
  const { t } = useTranslation('listening');
  const { colors } = useTheme();
  const hasMouse = useIsComputer();
  const [{ width }, onLayout] = useSize();
  const cells = figures.playsByHour
    .flat()
    .map((_, cell, all) => all[weekHourAt(cell)]);
  const most = Math.max(...cells);
  const hourWidth = width / 24;
  const rowHeight = hasMouse
    ? clamp(hourWidth, ...MOUSE_ROW_HEIGHTS)
    : TOUCH_SIZE;
  const hours = hasMouse
    ? 1
    : ([1, 2, 3, 4].find(count => count * hourWidth >= TOUCH_SIZE) ?? 6);
  return (
    <View style={styles.chart}>
      {range(7).map(day => (
        <ChartLabel key={day} top={(day + 0.5) * rowHeight - LABEL_HEIGHT / 2}>
          {weekdayName(weekHourAt(24 * day) / 24, 'short')}
        </ChartLabel>
      ))}
      <View
        onLayout={onLayout}
        style={[styles.cells, { height: 7 * rowHeight }]}
      >
        {width > 0 && (
          <Svg
            aria-hidden
            width={width}
            height={7 * rowHeight}
            style={StyleSheet.absoluteFill}
          >
            {cells.map((plays, hour) => (
              <Rect
                key={hour}
                x={(hour % 24) * hourWidth + CELL_GAP / 2}
                y={Math.floor(hour / 24) * rowHeight + CELL_GAP / 2}
                width={hourWidth - CELL_GAP}
                height={rowHeight - CELL_GAP}
                rx={4}
                fill={shade(colors, plays / most)}
              />
            ))}
          </Svg>
        )}
        {[0, 6, 12, 18].map(hour => (
          <ChartLabel
            key={hour}
            x={(hour + 0.5) * hourWidth}
            top={7 * rowHeight + 2}
          >
            {hourName(hour)}
          </ChartLabel>
        ))}
        <ChartTargets
          label={t('hours.chart')}
          targets={targetsOf(t, figures, cells, hours)}
          columns={24 / hours}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: LABEL_HEIGHT },
  cells: { marginLeft: 34 },
});
