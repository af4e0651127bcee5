import { keepPreviousData, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button.jsx';
import { Blank, Loading } from '../../components/ui/Loading.jsx';
import { FailureNotice, Notice } from '../../components/ui/Notice.jsx';
import { FinishRateCard } from '../../components/wave/FinishRateCard.jsx';
import { LikedNearby } from '../../components/wave/MapTracks.jsx';
import { Reasons } from '../../components/wave/Reasons.jsx';
import { useMoodCorrection } from '../../components/wave/useMoodCorrection.js';
import { useLayout } from '../../hooks/useLayout.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useOnline, useListener } from '../../hooks/useServices.js';
import { GUTTER, WIDE_GUTTER } from '../../theme/metrics.js';
import { pickQuery } from '../../wave/waveApi.js';
import { PlayerPage } from '../player/PlayerPage.jsx';
import { MapPanel } from './MapPanel.jsx';

function MoodCorrection({ track }) {
  const action = useMoodCorrection(track);
  return (
    action && (
      <Button
        compact
        kind="quiet"
        icon={action.icon}
        title={action.title}
        onPress={action.onPress}
        style={styles.start}
      />
    )
  );
}

function Words({ item, pick }) {
  if (pick?.trackId !== item.track.id) {
    return (
      <Loading style={styles.blanks}>
        <Blank width="85%" height={26} />
        <Blank width="45%" height={26} />
      </Loading>
    );
  }
  // Only a track that the server picked has reasons there.
  const ownKind = item.source === 'wave' ? 'offline' : 'chosen';
  return (
    <>
      <Reasons
        details={item.waveSessionId ? pick.details : [{ kind: ownKind }]}
      />
      <MoodCorrection track={item.track} />
      <LikedNearby neighbors={pick.neighbors} />
      <FinishRateCard />
    </>
  );
}

function Explanation({ item }) {
  const { wide, upright } = useLayout();
  const query = useQuery({
    ...pickQuery(useListener().api, item.track.id, item.waveSessionId),
    // The map keeps its zoom while the next track's reasons load.
    placeholderData: keepPreviousData,
  });
  if (query.isError) {
    return (
      <View style={styles.middle}>
        <FailureNotice error={query.error} onRetry={query.refetch} />
      </View>
    );
  }
  const map = <MapPanel pick={query.data} />;
  const words = <Words item={item} pick={query.data} />;
  return wide ? (
    <View style={[styles.columns, upright && styles.stacked]}>
      {map}
      <ScrollView
        tabIndex={0}
        style={upright ? styles.beneath : styles.side}
        contentContainerStyle={styles.sections}
      >
        {words}
      </ScrollView>
    </View>
  ) : (
    <ScrollView contentContainerStyle={[styles.page, styles.sections]}>
      {map}
      {words}
    </ScrollView>
  );
}

export default function HowPickedScreen() {
  const { t } = useTranslation('wave');
  const online = useOnline();
  const item = usePlayerState(state => state.current);
  return (
    <PlayerPage plain label={t('picked.title')}>
      {() =>
        online ? (
          <Explanation item={item} />
        ) : (
          <View style={styles.middle}>
            <Notice
              icon={CloudOff}
              title={t('picked.needsServer')}
              caption={t('picked.needsServerHint')}
            />
          </View>
        )
      }
    </PlayerPage>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center' },
  page: { padding: GUTTER, paddingTop: 12 },
  sections: { gap: 22 },
  columns: {
    flex: 1,
    paddingHorizontal: WIDE_GUTTER,
    paddingVertical: 16,
    flexDirection: 'row',
    gap: WIDE_GUTTER,
  },
  side: { flexGrow: 0, width: '38%', maxWidth: 420 },
  stacked: { flexDirection: 'column' },
  beneath: { flexGrow: 0, height: '34%' },
  start: { alignSelf: 'flex-start' },
  blanks: { gap: 8 },
});
