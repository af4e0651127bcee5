import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { IconButton } from '../ui/IconButton.jsx';
import { usePlaylistActions } from './usePlaylistActions.js';

export function SaveQueueButton() {
  const { t } = useTranslation('playlists');
  const { items } = usePlayerState(state => state.queue);
  const [action] = usePlaylistActions({
    tracks: items.map(({ track }) => track),
  });
  return action ? (
    <IconButton
      icon={ListPlus}
      label={t('addQueue')}
      onPress={action.onPress}
    />
  ) : null;
}
