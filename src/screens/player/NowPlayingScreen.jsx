import { StyleSheet, View } from 'react-native';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import { PlayerHeader } from '../../components/player/PlayerHeader.jsx';
import { useContextLabel } from '../../components/player/useContextLabel.js';
import { useLayout } from '../../hooks/useLayout.js';
import { BAR, GUTTER } from '../../theme/metrics.js';
import { Controls } from './nowPlaying/Controls.jsx';
import { CoverStage } from './nowPlaying/CoverStage.jsx';
import { PullSheet } from './nowPlaying/PullSheet.jsx';
import { Spread } from './nowPlaying/Spread.jsx';
import { useSpread } from './nowPlaying/useSpread.js';
import { PlayerScreenFrame } from './PlayerScreenFrame.jsx';

/** The cover over the controls or, on a screen on its side, next to them. */
function CoverAndControls({ track }) {
  const { kind, name } = useContextLabel();
  const layout = useLayout().upright ? stacked : sideBySide;
  return (
    <PullSheet>
      <PlayerHeader
        label={kind}
        title={name}
        action={<ActionsButton subject={{ track }} />}
      />
      <View style={layout.body}>
        <CoverStage track={track} style={layout.stage} />
        <Controls track={track} style={layout.controls} />
      </View>
    </PullSheet>
  );
}

export default function NowPlayingScreen() {
  const scaled = useSpread();
  return (
    <PlayerScreenFrame>
      {track =>
        scaled ? (
          <Spread track={track} scaled={scaled} />
        ) : (
          <CoverAndControls track={track} />
        )
      }
    </PlayerScreenFrame>
  );
}

const BODY = {
  flexGrow: 1,
  width: '100%',
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
  paddingBottom: BAR.bottomGap,
};

const stacked = StyleSheet.create({
  body: { ...BODY, maxWidth: 560, justifyContent: 'center' },
  stage: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 520,
    marginHorizontal: 8,
    marginVertical: 14,
  },
  controls: {},
});

const sideBySide = StyleSheet.create({
  body: { ...BODY, maxWidth: 1160, flexDirection: 'row', gap: '6%' },
  stage: { flex: 5, marginVertical: 14 },
  controls: { flex: 4, minWidth: 300, alignSelf: 'center' },
});
