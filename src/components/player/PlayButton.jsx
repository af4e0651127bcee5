import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { usePlayer, usePlayerState } from '../../hooks/usePlayer.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { IconButton } from '../ui/IconButton.jsx';

export function PlayButton({ size = TOUCH_SIZE, ...look }) {
  const { t } = useTranslation('player');
  const { toggle } = usePlayer();
  const wantsSound = usePlayerState(state => state.wantsSound);
  return (
    <IconButton
      repeats
      solid
      filled
      icon={wantsSound ? Pause : Play}
      label={t(wantsSound ? 'pause' : 'play')}
      size={size}
      iconSize={Math.round(size * 0.4)}
      onPress={toggle}
      {...look}
    />
  );
}
