import range from 'lodash/range.js';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import { Text, View } from 'react-native';
import { RATING_PER_STAR, STARS } from '../../../protocol/marks.js';
import { useListener } from '../../hooks/useServices.js';
import { dayOf } from '../../i18n/dayOf.js';
import { clockTime } from '../../i18n/durations.js';
import { shownName } from '../../i18n/index.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { firstYear } from '../../library/releases.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { TEXT_VARIANTS } from '../../theme/typography.js';
import { DownloadedMark } from '../downloads/DownloadedMark.jsx';
import { sortedValue } from '../library/sortedValue.js';
import { starGlyph } from '../listening/Stars.jsx';
import { TimeLeft } from '../listening/TimeLeft.jsx';
import { useMark } from '../listening/useMark.js';
import { SelectionMark } from '../selection/SelectionMark.jsx';
import { Cover } from '../ui/Cover.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { toggleState } from '../ui/toggleState.js';

function Words({ look, children }) {
  const styles = useStyles();
  return (
    <Text numberOfLines={1} style={[styles.words, styles[look]]}>
      {shownName(children)}
    </Text>
  );
}

const Figure = ({ children }) => <Words look="figure">{children}</Words>;

/** Tab passes over it, since the row's keys and its menu do the same. */
function CellButton(press) {
  return <Tappable tabIndex={-1} style={useStyles().button} {...press} />;
}

function LeadPicture({
  track,
  shownAs,
  onAlbum,
  isHovered,
  isSelected,
  isCurrent,
}) {
  if (isHovered) {
    return <Icon glyph={Play} size={15} tone="accent" filled />;
  }
  if (isSelected) {
    return <SelectionMark isSelected />;
  }
  if (!onAlbum) {
    const { artworkUrl, albumTitle } = track;
    return <Cover artworkUrl={artworkUrl} name={albumTitle} size={24} />;
  }
  return isCurrent ? (
    <Icon glyph={AudioLines} size={16} tone="accent" />
  ) : (
    <Figure>
      {shownAs?.number ?? track.trackNumber ?? track.albumPosition}
    </Figure>
  );
}

const Lead = ({ t, onPlay, ...row }) => (
  <CellButton
    label={t('table.play', { title: row.track.title })}
    onPress={onPlay}
  >
    <LeadPicture {...row} />
  </CellButton>
);

const Title = ({ track, shownAs, isCurrent, onAlbum }) => (
  <>
    <Words look={isCurrent ? 'playing' : 'title'}>
      {(shownAs ?? track).title}
    </Words>
    {isCurrent && !onAlbum && (
      <Icon glyph={AudioLines} size={15} tone="accent" />
    )}
    <DownloadedMark trackId={track.id} size={14} />
  </>
);

/** The library sorts by the album's artist, who then shows too. */
const Artist = ({ track: { artistName, albumArtistName }, sort }) => (
  <Words>
    {sort === 'artist' && !artistName.startsWith(albumArtistName)
      ? joinFacts(albumArtistName, artistName)
      : artistName}
  </Words>
);

function Plays({ t, track }) {
  const [count] = useMark({ track }, 'playCount');
  return count > 0 && <Figure>{t('library:number', { count })}</Figure>;
}

function Played({ track }) {
  return <Figure>{dayOf(useMark({ track }, 'lastPlayedAt')[0])}</Figure>;
}

function Rating({ t, track, isActive }) {
  const styles = useStyles();
  const [rating, setRating] = useMark({ track }, 'rating');
  const chosen = rating / RATING_PER_STAR;
  const rate = count => event => {
    event.stopPropagation();
    if (event.detail < 2) {
      setRating(count === chosen ? null : count * RATING_PER_STAR);
    }
  };
  // One picture to a screen reader, which rates in the row's menu.
  return (
    (isActive || chosen > 0) && (
      <View
        role="img"
        aria-label={t('info:stars', { count: chosen })}
        style={styles.stars}
      >
        {range(1, STARS + 1).map(count => (
          <View key={count} onClick={rate(count)} style={styles.star}>
            <Icon
              glyph={starGlyph(count, chosen)}
              size={14}
              tone={count - 1 < chosen ? 'accent' : 'border'}
              filled={count - 1 < chosen}
            />
          </View>
        ))}
      </View>
    )
  );
}

function Liked({ t, track, isActive }) {
  const { player } = useListener();
  const [isLiked] = useMark({ track }, 'liked');
  return (
    (isActive || isLiked) && (
      <CellButton
        repeats
        label={t('table.like', { title: track.title })}
        onPress={() => player.toggleLike(track)}
        {...toggleState(isLiked)}
      >
        <Icon
          glyph={Heart}
          size={15}
          tone={isLiked ? 'accent' : 'secondary'}
          filled={isLiked}
        />
      </CellButton>
    )
  );
}

const Length = ({ track }) => (
  <TimeLeft track={track}>
    <Figure>{clockTime(track.durationMs)}</Figure>
  </TimeLeft>
);

const More = ({ t, track, isActive, onMenu }) => (
  <CellButton
    label={t('library:actionsFor', { title: track.title })}
    aria-haspopup="menu"
    onPress={onMenu}
  >
    {isActive && <Icon glyph={Ellipsis} size={17} tone="secondary" />}
  </CellButton>
);

/** What each column draws of a row. The row `isActive` under the pointer, or where the keys are. */
export const CELLS = {
  lead: Lead,
  title: Title,
  time: ({ t, track }) => <Figure>{sortedValue(t, track, 'time')}</Figure>,
  artist: Artist,
  album: ({ track }) => <Words>{track.albumTitle}</Words>,
  genre: ({ track }) => <Words>{track.genres.join(', ')}</Words>,
  year: ({ track }) => <Figure>{firstYear(track)}</Figure>,
  added: ({ track }) => <Figure>{dayOf(track.addedAt)}</Figure>,
  played: Played,
  plays: Plays,
  rating: Rating,
  liked: Liked,
  length: Length,
  more: More,
};

const useStyles = themedStyles(colors => {
  const title = { ...TEXT_VARIANTS.row, fontSize: 14 };
  return {
    words: { ...TEXT_VARIANTS.caption, flexShrink: 1, color: colors.secondary },
    figure: { fontVariant: ['tabular-nums'] },
    title: { ...title, color: colors.text },
    playing: { ...title, color: colors.accent },
    stars: { flexDirection: 'row', cursor: 'pointer' },
    star: { width: 17, height: 28, justifyContent: 'center' },
    button: {
      // Its picture changes under the pointer, and a click that began on the old one would be lost.
      pointerEvents: 'box-only',
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
  };
});
