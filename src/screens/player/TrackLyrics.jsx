import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LyricLines } from '../../components/player/LyricLines.jsx';
import { useHasLyrics, useLyrics } from '../../components/player/useLyrics.js';
import { Blank, Loading } from '../../components/ui/Loading.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { usePlayer } from '../../hooks/usePlayer.js';
import { GUTTER } from '../../theme/metrics.js';

const BLANK_LINES = ['82%', '64%', '90%', '52%', '74%'];

function NoLyrics() {
  const { t } = useTranslation('player');
  return (
    <View style={styles.middle}>
      <Notice
        icon={MicVocal}
        title={t('lyrics.none')}
        caption={t('lyrics.noneHint')}
      />
    </View>
  );
}

export function TrackLyrics({ track, scale }) {
  const player = usePlayer();
  const query = useLyrics(track.id);
  if (!useHasLyrics(track)) {
    return <NoLyrics />;
  }
  const loading = (
    <Loading style={styles.blanks}>
      {BLANK_LINES.map(width => (
        <Blank key={width} width={width} height={22} />
      ))}
    </Loading>
  );
  return (
    <QueryResult query={query} loading={loading}>
      {lines => <LyricLines lines={lines} scale={scale} onSeek={player.seek} />}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center' },
  blanks: { paddingTop: 40, paddingHorizontal: GUTTER, gap: 26 },
});
