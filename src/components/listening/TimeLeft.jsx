import { useTranslation } from 'react-i18next';
import { isResumable } from '../../../protocol/marks.js';
import { roughLength } from '../../i18n/durations.js';
import { placeFor } from '../../playback/resumePlaces.js';
import { Text } from '../ui/Text.jsx';
import { useMark } from './useMark.js';

function ResumableTime({ track, children }) {
  const { t } = useTranslation('info');
  const placeMs = placeFor(track, useMark({ track }, 'resumeMs')[0]);
  return placeMs ? (
    <Text variant="time" tone="accent">
      {t('timeLeft', { length: roughLength(t, track.durationMs - placeMs) })}
    </Text>
  ) : (
    children
  );
}

/** "19 min left" for a resumable track that was left part-way, and else its children. */
export const TimeLeft = ({ track, children }) =>
  isResumable(track) ? (
    <ResumableTime track={track}>{children}</ResumableTime>
  ) : (
    children
  );
