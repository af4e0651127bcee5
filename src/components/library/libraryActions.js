import { useNavigation } from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc-3';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPlus from 'lucide-react-native/icons/heart-plus';
import Info from 'lucide-react-native/icons/info';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import User from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useLink } from '../../hooks/useLink.js';
import { useListener } from '../../hooks/useServices.js';
import { useMark } from '../listening/useMark.js';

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

export function useMarkActions(subject) {
  const action = useAction();
  const { library, sheets } = useListener();
  const [liked] = useMark(subject, 'liked');
  return [
    liked
      ? action('unlike', HeartOff, () => library.like(subject, false))
      : action('like', Heart, () => library.like(subject, true)),
    subject.track
      ? action('info', Info, () => sheets.open('info', subject))
      : action('likeAll', HeartPlus, () => library.likeAll(subject, true)),
  ];
}

/** The link to the page of an `{ album }` or an `{ artist }`. */
export const usePageLink = ({ album, artist }) =>
  useLink(album ? 'Album' : 'Artist', { id: (album ?? artist)?.id });

function useGoToAction(screen, id, icon) {
  const action = useAction();
  const link = useLink(screen, { id });
  const here = useNavigation().getState().routes.at(-1);
  const isHere = here.name === screen && here.params.id === id;
  return id && !isHere && { ...action(`goTo${screen}`, icon), ...link };
}

export function useGoToActions({ track, album, artist }) {
  const action = useAction();
  const { href, role } = usePageLink({ album, artist });
  // A right click on the link opens these actions in place of the browser's own.
  const inNewTab = { href, role, hrefAttrs: { target: '_blank' } };
  return [
    useGoToAction('Album', track?.albumId, Disc),
    useGoToAction('Artist', (track ?? album)?.artistId, User),
    !track && href && { ...action('openInNewTab', ExternalLink), ...inNewTab },
  ];
}
