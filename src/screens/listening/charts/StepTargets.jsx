import { useTranslation } from 'react-i18next';
import { useIsComputer } from '../../../hooks/useLayout.js';
import { spanName } from '../words.js';
import { ChartTargets } from './ChartTargets.jsx';
import { stepRuns } from './stepRuns.js';

/** The ChartTargets of a chart over time. `describe` puts the sums of some steps in words. */
export function StepTargets({ steps, width, describe, history, ...chart }) {
  const { t } = useTranslation();
  const targets = stepRuns(steps, { width, hasMouse: useIsComputer() }).map(
    run => ({
      ...run,
      name: spanName(t, run),
      value: describe(run),
      history: { from: run.from, to: run.to, ...history },
    }),
  );
  return <ChartTargets targets={targets} {...chart} />;
}
