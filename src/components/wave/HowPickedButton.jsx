import Waypoints from 'lucide-react-native/icons/waypoints';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { Button } from '../ui/Button.jsx';
import { IconButton } from '../ui/IconButton.jsx';

/** Shown while a track of the wave plays: a `worded` pill, or an icon. */
export function HowPickedButton({ worded, style }) {
  const { t } = useTranslation('wave');
  const open = useOpenScreen();
  if (!usePlayerState(state => state.current?.source === 'wave')) {
    return null;
  }
  const button = {
    style,
    icon: Waypoints,
    label: t('picked.title'),
    onPress: () => open('HowPicked'),
  };
  return worded ? (
    <Button compact kind="quiet" title={button.label} {...button} />
  ) : (
    <IconButton iconSize={21} {...button} />
  );
}
