import BookOpen from 'lucide-react-native/icons/book-open';
import Disc from 'lucide-react-native/icons/disc-3';
import Feather from 'lucide-react-native/icons/feather';
import ListMusic from 'lucide-react-native/icons/list-music';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { useLink } from '../../hooks/useLink.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

const KINDS = {
  composers: {
    icon: Feather,
    pageOf: ({ name }) => ['Composer', { composer: name }],
  },
  works: {
    icon: BookOpen,
    pageOf: ({ name, composer }) => [
      'Work',
      { work: name, ...(composer && { composer }) },
    ],
  },
  labels: { icon: Disc, pageOf: ({ name }) => ['Label', { label: name }] },
  genres: { icon: Tags, pageOf: ({ name }) => ['Genre', { genre: name }] },
  playlists: { icon: ListMusic, pageOf: ({ id }) => ['Playlist', { id }] },
};

export const NAME_KINDS = Object.keys(KINDS);

/** A result with no cover of its own, which leads to its page. */
export function NameRow({ kind, item, onOpen }) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const { icon, pageOf } = KINDS[kind];
  const { name, composer, ownerName, trackCount } = item;
  const link = useLink(...pageOf(item));
  function open(event) {
    onOpen();
    link.onPress(event);
  }
  return (
    <Row
      chevron
      lines={1}
      title={name}
      caption={joinFacts(
        t(`kinds.${kind}`),
        composer ?? ownerName,
        trackCount && t('count.tracks', { count: trackCount }),
      )}
      leading={
        <View style={styles.tile}>
          <Icon glyph={icon} tone="accent" />
        </View>
      }
      {...link}
      onPress={open}
    />
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumb,
    backgroundColor: colors.tinted,
  },
}));
