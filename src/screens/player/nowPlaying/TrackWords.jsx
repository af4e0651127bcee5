import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArtistLink } from '../../../components/library/ArtistLink.jsx';
import { FormatBadge } from '../../../components/library/FormatBadge.jsx';
import { LikeButton } from '../../../components/listening/LikeButton.jsx';
import { Stars } from '../../../components/listening/Stars.jsx';
import { ArtistOrStatus } from '../../../components/player/ArtistOrStatus.jsx';
import { TappableOver } from '../../../components/ui/TappableOver.jsx';
import { Heading, Text } from '../../../components/ui/Text.jsx';
import { useIsComputer, useLayout } from '../../../hooks/useLayout.js';
import { useLink } from '../../../hooks/useLink.js';
import { useSize } from '../../../hooks/useSize.js';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { firstYear } from '../../../library/releases.js';
import { RADIUS, TOUCH_SIZE } from '../../../theme/metrics.js';
import { PickRow } from './PickRow.jsx';
import { TITLE_LEADING, titleSize } from './titleSize.js';

const sized = fontSize => ({ fontSize, lineHeight: fontSize * 1.3 });

/** As large as the room that the other lines leave. */
function Title({ largest, children: title }) {
  const [room, onLayout] = useSize();
  const fontSize = titleSize(title, { ...room, largest });
  const lineHeight = fontSize * TITLE_LEADING;
  const type = {
    fontSize,
    lineHeight,
    letterSpacing: fontSize * -0.03,
    // Cut to its lines, it would lose the tails of its last.
    paddingBottom: fontSize * 0.12,
  };
  return (
    <View onLayout={onLayout} style={styles.titleRoom}>
      {room.width > 0 && (
        <Heading
          variant="hero"
          allowFontScaling={false}
          lines={Math.max(1, Math.floor(room.height / lineHeight))}
          style={[styles.title, type]}
        >
          {title}
        </Heading>
      )}
    </View>
  );
}

/** What stands beside the cover, and is as tall: the names, the marks and why the track plays. */
export function TrackWords({ track, scaled, height }) {
  const { t } = useTranslation('player');
  return (
    <View style={[styles.column, { height }]}>
      <Title largest={scaled(78)}>{track.title}</Title>
      <ArtistLink artistId={track.artistId}>
        <ArtistOrStatus
          track={track}
          variant="row"
          tone="text"
          style={sized(scaled(25, 18))}
        />
      </ArtistLink>
      <View style={styles.release}>
        <TappableOver
          {...useLink('Album', { id: track.albumId })}
          label={t('showAlbum')}
          style={styles.album}
        >
          <Text tone="secondary" lines={1} style={sized(scaled(17, 14))}>
            {joinFacts(track.albumTitle, firstYear(track))}
          </Text>
        </TappableOver>
        {track.codec ? <FormatBadge tracks={[track]} /> : null}
      </View>
      <View style={[styles.marks, { marginTop: scaled(12) }]}>
        <LikeButton worded={useLayout().roomy} track={track} />
        <Stars
          subject={{ track }}
          starSize={20}
          buttonSize={useIsComputer() ? 28 : undefined}
          style={styles.stars}
        />
      </View>
      <PickRow style={{ marginTop: scaled(22) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  titleRoom: { flex: 1, marginBottom: 4 },
  // Out of the flow, or it would hold open the room that it is measured by.
  title: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  release: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  album: {
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    marginLeft: -8,
    marginVertical: -4,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 18,
  },
  stars: { alignSelf: 'center' },
});
