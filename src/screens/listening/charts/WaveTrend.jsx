import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../../components/ui/Text.jsx';
import { useSize } from '../../../hooks/useSize.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { BRAND } from '../../../theme/palettes.js';
import { formatDay, STEP_FORMATS } from '../words.js';
import { StepTargets } from './StepTargets.jsx';

// The height stands for at least this much, so that a point or two do not look like a leap.
const LEAST_SPREAD = 0.25;
const MARGIN = 6;

export const picksIn = sums => sums.waveFinishes + sums.waveSkips;
export const finishShare = sums => sums.waveFinishes / picksIn(sums);

function Line({ steps, width, height }) {
  const played = steps.filter(picksIn);
  const shares = played.map(finishShare);
  const highest = Math.max(...shares);
  const spread = Math.max(LEAST_SPREAD, highest - Math.min(...shares));
  const points = played.map(step => ({
    x: ((steps.indexOf(step) + 0.5) * width) / steps.length,
    y:
      MARGIN + ((highest - finishShare(step)) / spread) * (height - 2 * MARGIN),
  }));
  const course = `M${points.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  const last = points.at(-1);
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={`${course} V${height} H${points[0].x} Z`}
        fill={BRAND.strand}
        opacity={0.14}
      />
      <Path
        d={course}
        fill="none"
        stroke={BRAND.strand}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={last.x} cy={last.y} r={4} fill={BRAND.cream} />
    </Svg>
  );
}

/** The share of the wave's picks that were played to the end, from the first step that has any to the last. */
export function WaveTrend({ figures }) {
  const { t } = useTranslation('listening');
  const [{ width, height }, onLayout] = useSize();
  const played = figures.steps.filter(picksIn);
  const ends = [played[0], played.at(-1)];
  const steps = figures.steps.filter(
    ({ from }) => from >= ends[0].from && from <= ends[1].from,
  );
  return (
    <View style={styles.trend}>
      {played.length > 1 && (
        <>
          <View onLayout={onLayout} style={styles.chart}>
            {width > 0 && <Line steps={steps} width={width} height={height} />}
            <StepTargets
              label={t('wave.chart')}
              steps={steps}
              width={width || Infinity}
              describe={sums =>
                picksIn(sums) === 0
                  ? t('wave.noPicks')
                  : t('wave.step', {
                      count: picksIn(sums),
                      share: finishShare(sums),
                    })
              }
              history={{ skips: 'true' }}
              targetStyle={styles.target}
            />
          </View>
          <View aria-hidden style={styles.ends}>
            {ends.map(end => (
              <Text key={end.from} variant="small" tone={BRAND.cream}>
                {joinFacts(
                  formatDay(end.from, STEP_FORMATS[figures.step]),
                  t('share', { share: finishShare(end) }),
                )}
              </Text>
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { flexGrow: 1, gap: 4 },
  chart: { flexGrow: 1, minHeight: 58 },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  target: { outlineColor: BRAND.cream },
});
