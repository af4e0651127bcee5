import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LikeButton } from '../../components/listening/LikeButton.jsx';
import { PartyTrackRow } from '../../components/party/PartyTrackRow.jsx';
import { LyricLines } from '../../components/player/LyricLines.jsx';
import { useContextLabel } from '../../components/player/useContextLabel.js';
import { useLyrics } from '../../components/player/useLyrics.js';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { useCurrentTrack, usePlayerState } from '../../hooks/usePlayer.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { TvColumns } from './TvFrame.jsx';
import { TvStage } from './TvStage.jsx';

const SHOWN_ITEMS = 7;

function UpNext() {
  const { t } = useTranslation('player');
  const { items, index } = usePlayerState(state => state.queue);
  const shown = items.slice(index + 1, index + 1 + SHOWN_ITEMS);
  return (
    shown.length > 0 && (
      <View>
        <GroupHeading style={styles.label}>{t('upNext')}</GroupHeading>
        {shown.map(({ id, track }) => (
          <PartyTrackRow key={id} track={track} />
        ))}
      </View>
    )
  );
}

function LyricsOrUpNext({ track }) {
  const lines = useLyrics(track.id).data;
  if (lines?.length > 0) {
    return <LyricLines lines={lines} />;
  }
  return lines || !track.hasLyrics ? <UpNext /> : null;
}

export function TvNowPlaying({ goHome }) {
  const track = useCurrentTrack();
  const { kind, name } = useContextLabel();
  useEffect(() => {
    if (!track) {
      goHome();
    }
  }, [track, goHome]);
  if (!track) {
    return null;
  }
  const stage = (
    <TvStage withPrevious track={track} source={joinFacts(kind, name)}>
      <LikeButton worded track={track} />
    </TvStage>
  );
  return (
    <TvColumns stage={stage}>
      <LyricsOrUpNext key={track.id} track={track} />
    </TvColumns>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: 8 } });
