import ListPlus from 'lucide-react-native/icons/list-plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeTracks } from '../../components/library/facts.js';
import { useContextLabel } from '../../components/player/useContextLabel.js';
import { usePlaylistActions } from '../../components/playlists/usePlaylists.js';
import { Button } from '../../components/ui/Button.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { usePlayer, usePlayerState } from '../../hooks/usePlayer.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { hasLinedUpWave, isWavePick } from '../../playback/linedUpWave.js';
import { GUTTER } from '../../theme/metrics.js';

export function SaveQueueButton() {
  const { t } = useTranslation('playlists');
  const { items } = usePlayerState(state => state.queue);
  const [action] = usePlaylistActions({
    tracks: items.map(({ track }) => track),
  });
  return action ? (
    <IconButton
      icon={ListPlus}
      label={t('addQueue')}
      onPress={action.onPress}
    />
  ) : null;
}

function ReplacedQueueRow() {
  const { t } = useTranslation('player');
  const { replacedQueue } = usePlayer();
  const kept = useStore(replacedQueue.kept);
  const tracks = kept?.items.slice(kept.index).map(item => item.track);
  return (
    kept && (
      <Row
        icon={Undo}
        lines={1}
        title={t('queue.restore')}
        caption={joinFacts(tracks[0].title, describeTracks(t, tracks))}
        onPress={() => replacedQueue.restore()}
        style={styles.wayBack}
      />
    )
  );
}

/** The queue's title and facts. `children` go beside them. Where it is `untitled`, its size stands alone in the title's place. */
export function QueueSummary({ heading, untitled, children }) {
  const { t } = useTranslation('player');
  const { clearUpcoming } = usePlayer();
  const { items, index } = usePlayerState(state => state.queue);
  const hasMore = usePlayerState(state => state.hasMore);
  const { kind, name } = useContextLabel();
  const waveFollows = usePlayerState(hasLinedUpWave);
  const tracks = items
    .filter(item => !(waveFollows && isWavePick(item)))
    .map(item => item.track);
  const size = describeTracks(t, tracks);
  const facts = joinFacts(
    kind,
    name,
    size,
    hasMore && t(waveFollows ? 'queue.thenWave' : 'queue.continues'),
  );
  const caption = (
    <Text
      variant="caption"
      tone="secondary"
      lines={2}
      style={untitled && styles.inRow}
    >
      {untitled ? size : facts}
    </Text>
  );
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        {untitled ? (
          caption
        ) : (
          <Heading {...heading} style={styles.title}>
            {t('queue.title')}
          </Heading>
        )}
        {children}
        <Button
          compact
          kind="quiet"
          title={t('queue.clear')}
          disabled={index === items.length - 1}
          onPress={clearUpcoming}
        />
      </View>
      {!untitled && caption}
      <ReplacedQueueRow />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 12,
    gap: 4,
  },
  title: { flexGrow: 1 },
  inRow: { flex: 1 },
  wayBack: { marginTop: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 6,
  },
});
