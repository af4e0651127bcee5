import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useServices } from '../../hooks/useServices.js';
import { Text } from '../ui/Text.jsx';

const HOLD_UPS = {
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
  const holdUp = usePlayerState(({ status }) => HOLD_UPS[status]);
  const [lasting, setLasting] = useState();
  useEffect(
    () => clock.after(holdUp ? NOTICED_AFTER_MS : 0, () => setLasting(holdUp)),
    [clock, holdUp],
  );
  return (
    <Text tone="secondary" lines={1} {...text}>
      {holdUp && lasting ? t(`status.${lasting}`) : track.artistName}
    </Text>
  );
}
