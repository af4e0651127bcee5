import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { RingButton } from '../library/PlayButtons.jsx';
import { toggleState } from '../ui/toggleState.js';
import { useMark } from './useMark.js';

/** Likes an `{ album }` or an `{ artist }` in its own right. */
export function LikeRing({ subject }) {
  const { t } = useTranslation('library');
  const [liked = false, setLiked] = useMark(subject, 'liked');
  return (
    <RingButton
      icon={Heart}
      filled={liked}
      tone={liked ? 'accent' : 'text'}
      label={t(subject.album ? 'likeAlbum' : 'likeArtist')}
      onPress={() => setLiked(!liked)}
      {...toggleState(liked)}
    />
  );
}
