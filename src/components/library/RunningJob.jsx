import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { roughLength } from '../../i18n/durations.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { ProgressBar } from '../ui/Progress.jsx';
import { Text } from '../ui/Text.jsx';
import {
  isUnderWay,
  useLibrarySummary,
  useOnlyDownloads,
} from './useLibrary.js';

/** How far the server's `scan` or `analysis` has come. */
function JobProgress({ name, job: { done, total, remainingMs }, style }) {
  const { t } = useTranslation('library');
  const title = t(`jobs.${name}`);
  return (
    <View style={[styles.job, style]}>
      <Text variant="caption" tone="secondary">
        {joinFacts(
          title,
          total > 0 && t('jobs.progress', { done, total }),
          remainingMs > 0 &&
            t('jobs.timeLeft', { time: roughLength(t, remainingMs) }),
        )}
      </Text>
      <ProgressBar label={title} value={total > 0 ? done / total : 0} />
    </View>
  );
}

/** The first of `jobs` that is running, if any is. */
export function RunningJob({ jobs = ['scan', 'analysis'], style }) {
  const summary = useLibrarySummary().data;
  const name = jobs.find(job => isUnderWay(summary, job));
  return !useOnlyDownloads() && name ? (
    <JobProgress name={name} job={summary[name]} style={style} />
  ) : null;
}

const styles = StyleSheet.create({ job: { gap: 8 } });
