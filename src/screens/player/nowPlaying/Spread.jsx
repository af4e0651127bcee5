import { StyleSheet, View } from 'react-native';
import { Scrubber } from '../../../components/player/Scrubber.jsx';
import { SLIDE_INSET } from '../../../components/ui/SlideArea.jsx';
import { useSize } from '../../../hooks/useSize.js';
import { CoverStage } from './CoverStage.jsx';
import { SidePanel } from './SidePanel.jsx';
import { SpreadFoot } from './SpreadFoot.jsx';
import { SpreadHead } from './SpreadHead.jsx';
import { TrackWords } from './TrackWords.jsx';

const COVER_SHARE = 0.37;

/** Now Playing in a large window: cover, words and side panel, over the waveform and the controls. */
export function Spread({ track, scaled }) {
  const [room, onLayout] = useSize();
  const widest = Math.floor(room.width * COVER_SHARE);
  const side = Math.min(room.height, widest);
  const page = {
    maxWidth: scaled(1600, 1400),
    paddingHorizontal: scaled(56),
    paddingTop: scaled(24),
    paddingBottom: scaled(32),
  };
  const columns = {
    gap: scaled(40),
    marginVertical: scaled(24),
    maxHeight: widest || undefined,
  };
  return (
    <View style={[styles.page, page]}>
      <SpreadHead track={track} />
      <View onLayout={onLayout} style={[styles.columns, columns]}>
        {side > 0 && (
          <>
            <CoverStage track={track} style={{ width: side, height: side }} />
            <TrackWords track={track} scaled={scaled} height={side} />
          </>
        )}
        <SidePanel track={track} scaled={scaled} style={styles.panel} />
      </View>
      <Scrubber times="below" height={scaled(88)} style={styles.scrubber} />
      <SpreadFoot track={track} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'space-between',
  },
  columns: { flex: 1, flexDirection: 'row' },
  panel: {
    width: '30%',
    minWidth: 330,
    marginLeft: 'auto',
  },
  scrubber: { marginHorizontal: -SLIDE_INSET, marginBottom: 8 },
});
