import AudioLines from 'lucide-react-native/icons/audio-lines';
import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useIsCurrent } from '../../hooks/usePlayer.js';
import { clockTime } from '../../i18n/durations.js';
import { DownloadedMark } from '../downloads/DownloadedMark.jsx';
import { TimeLeft } from '../listening/TimeLeft.jsx';
import { useLiked } from '../listening/useLiked.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { sortedValue } from './sortedValue.js';
import { SubjectRow } from './SubjectRow.jsx';
import { usePrepareOnMouseDown } from './usePrepareOnMouseDown.js';

function TrackNumber({ track, shownAs, isCurrent }) {
  return (
    <View aria-hidden style={styles.number}>
      {isCurrent ? (
        <Icon glyph={AudioLines} size={18} tone="accent" />
      ) : (
        <Text variant="time" tone="secondary">
          {shownAs?.number ?? track.trackNumber ?? track.albumPosition}
        </Text>
      )}
    </View>
  );
}

function LikedMark({ track }) {
  const { t } = useTranslation('library');
  return (
    useLiked(track) && (
      <View role="img" aria-label={t('liked.title')}>
        <Icon glyph={Heart} size={15} tone="accent" filled />
      </View>
    )
  );
}

/**
 * A track in a list, with any `note` after its title. `onAlbum` shows its number in place of the cover,
 * and only a guest artist's name; there a movement is `shownAs` its own `{ title, number }`.
 */
export const TrackRow = memo(function TrackRow({
  track,
  index,
  onPlay,
  onAlbum,
  shownAs,
  note,
  sort,
  ...row
}) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const isCurrent = useIsCurrent(track);
  const albumLook = onAlbum && {
    // Movements of one work differ only at the end of their titles.
    lines: 3,
    title: shownAs?.title ?? track.title,
    leading: (
      <TrackNumber track={track} shownAs={shownAs} isCurrent={isCurrent} />
    ),
    caption: track.artistName !== track.albumArtistName && track.artistName,
  };
  const length = (wide || onAlbum) && (
    <Text variant="time" tone="secondary">
      {clockTime(track.durationMs)}
    </Text>
  );
  return (
    <SubjectRow
      subject={{ track }}
      lead={sortedValue(t, track, sort)}
      index={index}
      tone={isCurrent ? 'accent' : 'text'}
      aria-current={isCurrent}
      onPointerDown={usePrepareOnMouseDown(track)}
      onPress={() => onPlay(index)}
      trailing={
        <>
          <LikedMark track={track} />
          <DownloadedMark trackId={track.id} />
          {isCurrent && !onAlbum && (
            <Icon glyph={AudioLines} size={18} tone="accent" />
          )}
          {note && (
            <Text variant="caption" tone="secondary" style={styles.note}>
              {note}
            </Text>
          )}
          <TimeLeft track={track}>{length}</TimeLeft>
        </>
      }
      {...albumLook}
      {...row}
    />
  );
});

const styles = StyleSheet.create({
  number: { minWidth: 22 },
  note: { minWidth: 72, textAlign: 'right' },
});
