import maxBy from 'lodash/maxBy.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSize } from '../../../hooks/useSize.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { withAlpha } from '../../../theme/palettes.js';
import { useTheme } from '../../../theme/theme.js';
import {
  formatDay,
  lengthName,
  measure,
  playsName,
  STEP_FORMATS,
} from '../words.js';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel.jsx';
import { StepTargets } from './StepTargets.jsx';

const WIDEST_BAR = 46;
const LOWEST_BAR = 3;
const VALUE_WIDTH = 24;

/** How the bars are named, and the room that one name needs. */
function axisFor({ step, steps }, stepWidth) {
  if (step === 'day') {
    return steps.length <= 7
      ? [{ weekday: 'short' }, 30]
      : [{ day: 'numeric' }, 24];
  }
  if (step === 'month' && steps.length <= 12) {
    return [{ month: stepWidth < 28 ? 'narrow' : 'short' }, 1];
  }
  return [STEP_FORMATS[step], step === 'year' ? 36 : 60];
}

function Bar({ step, peak, x, width, chartHeight, name }) {
  const { t } = useTranslation('listening');
  const { colors } = useTheme();
  const isPeak = step === peak;
  const floor = chartHeight - LABEL_HEIGHT - 2;
  const height = Math.max(
    LOWEST_BAR,
    ((floor - LABEL_HEIGHT) * step.durationMs) / peak.durationMs,
  );
  const barWidth = Math.min(WIDEST_BAR, 0.72 * width);
  const colour = isPeak ? colors.accent : withAlpha(colors.glow, 0.5);
  const shape = {
    left: x - barWidth / 2,
    top: floor - height,
    width: barWidth,
    height,
    borderRadius: Math.min(8, barWidth / 3),
    backgroundColor: step.plays > 0 ? colour : colors.hairline,
  };
  return (
    <>
      <View style={[styles.bar, shape]} />
      {(isPeak || (step.plays > 0 && width >= VALUE_WIDTH)) && (
        <ChartLabel
          x={x}
          top={floor - height - LABEL_HEIGHT}
          tone={isPeak ? 'text' : undefined}
        >
          {isPeak
            ? lengthName(t, step.durationMs, 'shortLength')
            : t('number', measure(step.durationMs, peak.durationMs))}
        </ChartLabel>
      )}
      {name && (
        <ChartLabel x={x} top={floor + 4}>
          {name}
        </ChartLabel>
      )}
    </>
  );
}

/** A bar for the time with music in each step of the figures. */
export function TimeBars({ figures, style }) {
  const { t } = useTranslation('listening');
  const [{ width, height }, onLayout] = useSize();
  const { steps } = figures;
  const peak = maxBy(steps, 'durationMs');
  const stepWidth = width / steps.length;
  const [format, nameWidth] = axisFor(figures, stepWidth);
  const nameEvery = Math.ceil(nameWidth / stepWidth);
  return (
    <View onLayout={onLayout} style={[styles.chart, style]}>
      {width > 0 &&
        steps.map((step, place) => (
          <Bar
            key={step.from}
            step={step}
            peak={peak}
            x={(place + 0.5) * stepWidth}
            width={stepWidth}
            chartHeight={height}
            name={place % nameEvery === 0 && formatDay(step.from, format)}
          />
        ))}
      <StepTargets
        label={t('time.chart', { context: figures.step })}
        steps={steps}
        width={width || Infinity}
        describe={({ plays, durationMs }) =>
          joinFacts(plays && lengthName(t, durationMs), playsName(t, plays))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: 160 },
  bar: { position: 'absolute' },
});
