import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useServices } from '../../hooks/useServices.js';
import { Text } from '../ui/Text.jsx';

const WAIT_REASONS = {
  loading: 'buffering',
  buffering: 'buffering',
  waiting: 'waiting',
  blocked: 'blocked',
};
/** Every start and seek waits a moment, and that is not worth a word. */
const NOTICED_AFTER_MS = 800;

/** The line under the playing title: its artist, or why there is no sound. */
export function ArtistOrStatus({ track, ...text }) {
  const { t } = useTranslation('player');
  const { clock } = useServices().platform;
  const waitReason = usePlayerState(({ status }) => WAIT_REASONS[status]);
  const [lasting, setLasting] = useState();
  useEffect(
    () =>
      clock.after(waitReason ? NOTICED_AFTER_MS : 0, () =>
        setLasting(waitReason),
      ),
    [clock, waitReason],
  );
  return (
    <Text tone="secondary" lines={1} {...text}>
      {waitReason && lasting ? t(`status.${lasting}`) : track.artistName}
    </Text>
  );
}
