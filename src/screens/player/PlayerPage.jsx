import { StyleSheet } from 'react-native';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import { PlayerBar } from '../../components/player/PlayerBar.jsx';
import { PlayerHeader } from '../../components/player/PlayerHeader.jsx';
import { Scrubber } from '../../components/player/Scrubber.jsx';
import { PlayButton } from '../../components/player/PlayButton.jsx';
import { FrostedPanel } from '../../components/ui/FrostedPanel.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { BAR, RADIUS } from '../../theme/metrics.js';
import { PlayerScreenFrame } from './PlayerScreenFrame.jsx';

/** Keeps the music within reach under the queue and the lyrics. */
function PlayerFooter() {
  if (useLayout().wide) {
    return <PlayerBar />;
  }
  return (
    <FrostedPanel style={styles.strip}>
      <Scrubber style={styles.scrubber} />
      <PlayButton size={48} />
    </FrostedPanel>
  );
}

/**
 * A screen that opens from Now Playing, over a footer with the playing track. `children` is called
 * with that track. The header names it, unless `headerActions` take its place.
 */
export const PlayerPage = ({ plain, label, headerActions, children }) => (
  <PlayerScreenFrame plain={plain}>
    {track => (
      <>
        <PlayerHeader
          label={label}
          title={headerActions ? undefined : track.title}
          action={headerActions ?? <ActionsButton subject={{ track }} />}
        />
        {children(track)}
        <PlayerFooter />
      </>
    )}
  </PlayerScreenFrame>
);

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
