import { StyleSheet } from 'react-native';
import { PlayerBar } from '../../components/player/PlayerBar.jsx';
import { Scrubber } from '../../components/player/Scrubber.jsx';
import { PlayButton } from '../../components/player/TransportButtons.jsx';
import { FrostedPanel } from '../../components/ui/FrostedPanel.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { BAR, RADIUS } from '../../theme/metrics.js';

/** Keeps the music within reach under the queue and the lyrics. */
export function PlayerFooter({ track }) {
  if (useLayout().wide) {
    return <PlayerBar />;
  }
  return (
    <FrostedPanel style={styles.strip}>
      <Scrubber track={track} style={styles.scrubber} />
      <PlayButton size={48} />
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: BAR.inset,
    marginBottom: BAR.bottomGap,
    padding: 7,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
  scrubber: { flex: 1, marginHorizontal: 6 },
});
