import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import { TOUCH_SIZE } from '../../../theme/metrics.js';

const SUMS = ['plays', 'durationMs', 'waveFinishes', 'waveSkips'];
// A finger finds a bar this narrow, since it is as tall as the chart.
const NARROWEST_ALONE = 20;

/**
 * The steps of a chart in runs that can each be pressed, with their sums, and their `x` and `width`
 * as shares of the chart. For a mouse each step is a run of its own.
 */
export function stepRuns(steps, { width, hasMouse }) {
  const stepWidth = width / steps.length;
  const size =
    hasMouse || stepWidth >= NARROWEST_ALONE
      ? 1
      : Math.ceil(TOUCH_SIZE / stepWidth);
  const runs = chunk(steps, size);
  if (runs.length > 1 && runs.at(-1).length < size) {
    runs.push(runs.splice(-2).flat());
  }
  return runs.map((run, place) => ({
    from: run[0].from,
    to: run.at(-1).to,
    x: (place * size) / steps.length,
    width: run.length / steps.length,
    ...Object.fromEntries(SUMS.map(name => [name, sumBy(run, name)])),
  }));
}
