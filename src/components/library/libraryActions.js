import { useNavigation } from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc-3';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import User from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';

function useAction() {
  const { t } = useTranslation('library');
  return (key, icon, onPress) => ({
    key,
    icon,
    title: t(`actions.${key}`),
    onPress,
  });
}

export function usePlayActions(subject) {
  const action = useAction();
  const { library, player } = useListener();
  const { track } = subject;
  const isCurrent = track && track.id === player.state.get().current?.track.id;
  return [
    !isCurrent && action('playNow', Play, () => library.play(subject)),
    !track &&
      action('shuffle', Shuffle, () =>
        library.play(subject, { shuffle: true }),
      ),
    action('playNext', ListStart, () => library.playNext(subject)),
    action('addToQueue', ListEnd, () => library.addToQueue(subject)),
  ];
}

export function useLikeActions(subject) {
  const action = useAction();
  const { library, likes } = useListener();
  const { track } = subject;
  return [
    track && likes.isLiked(track)
      ? action('unlike', HeartOff, () => library.likeAll(subject, false))
      : action(track ? 'like' : 'likeAll', Heart, () =>
          library.likeAll(subject, true),
        ),
  ];
}

export function useGoToActions({ track, album }) {
  const action = useAction();
  const navigation = useNavigation();
  const here = navigation.getState().routes.at(-1);
  const goTo = (screen, id, icon) =>
    id &&
    !(here.name === screen && here.params.id === id) &&
    action(`goTo${screen}`, icon, () => navigation.navigate(screen, { id }));
  return [
    goTo('Album', track?.albumId, Disc),
    goTo('Artist', (track ?? album)?.artistId, User),
  ];
}
