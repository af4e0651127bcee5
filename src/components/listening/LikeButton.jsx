import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { usePlayer } from '../../hooks/usePlayer.js';
import { Button } from '../ui/Button.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { toggleState } from '../ui/toggleState.js';
import { useLiked } from './useLiked.js';

/** `worded` makes it a pill. */
export function LikeButton({ track, worded, style }) {
  const { t } = useTranslation('player');
  const { toggleLike } = usePlayer();
  const isLiked = useLiked(track);
  const shared = {
    repeats: true,
    icon: Heart,
    label: t('like'),
    onPress: () => toggleLike(track),
    style,
    ...toggleState(isLiked),
  };
  return worded ? (
    <Button
      compact
      kind={isLiked ? 'chosen' : 'quiet'}
      title={shared.label}
      iconFilled={isLiked}
      {...shared}
    />
  ) : (
    <IconButton
      iconSize={21}
      tone={isLiked ? 'accent' : 'text'}
      filled={isLiked}
      {...shared}
    />
  );
}
