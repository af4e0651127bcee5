import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq.js';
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
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { RATING_PER_STAR } from '../../../protocol/marks.js';
import { useLink } from '../../hooks/useLink.js';
import { useListener } from '../../hooks/useServices.js';
import { markedBy } from '../../library/marking.js';

function useAction() {
  const { t } = useTranslation('library');
  return (key, icon, onPress, words = key) => ({
    key,
    icon,
    title: t(`actions.${words}`),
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
  const { library, marks, session, sheets } = useListener();
  const { name, items } = markedBy(subject);
  const { liked, rating } = marks[name] ?? {};

  /** Nothing where they differ. */
  function shared(mark) {
    const values = uniq(items.map(mark.get));
    return values.length === 1 ? values[0] : null;
  }
  const rateAction = () => ({
    ...action('rate', Star),
    stars: shared(rating) / RATING_PER_STAR,
    onRate: stars => library.rate(subject, stars * RATING_PER_STAR || null),
  });
  const like = isLiked => () => library.like(subject, isLiked);
  // Rows that are not loaded may be liked or not.
  const likes =
    items.length > 0
      ? items.map(item => liked && Boolean(liked.get(item)))
      : [true, false];
  return [
    likes.includes(false) &&
      action('like', Heart, like(true), subject.several && 'likeSeveral'),
    likes.includes(true) && action('unlike', HeartOff, like(false)),
    name !== 'track' &&
      action('likeAll', HeartPlus, () => library.likeAll(subject, true)),
    rating && !session.get().sharedScreen && rateAction(),
    subject.track && action('info', Info, () => sheets.open('info', subject)),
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
    (album || artist) &&
      href && { ...action('openInNewTab', ExternalLink), ...inNewTab },
  ];
}
