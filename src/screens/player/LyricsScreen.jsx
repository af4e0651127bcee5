import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LyricLines } from '../../components/player/LyricLines.jsx';
import { useLyrics } from '../../components/player/useLyrics.js';
import { Cover } from '../../components/ui/Cover.jsx';
import { Blank, Loading } from '../../components/ui/Loading.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { usePlayer } from '../../hooks/usePlayer.js';
import { GUTTER } from '../../theme/metrics.js';
import { PlayerPage } from './PlayerPage.jsx';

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

function TrackLyrics({ track }) {
  const player = usePlayer();
  const scale = useLayout().wide ? 1.3 : 1;
  const query = useLyrics(track.id);
  // The server is asked either way: lyrics may have been added since the track was queued.
  if (!(query.data?.length ?? track.hasLyrics)) {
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

export default function LyricsScreen() {
  const { t } = useTranslation('player');
  const { roomy } = useLayout();
  return (
    <PlayerPage label={t('lyrics.title')}>
      {track => (
        <View style={styles.body}>
          {roomy && (
            <Cover
              artworkUrl={track.artworkUrl}
              name={track.albumTitle}
              size={380}
              style={styles.cover}
            />
          )}
          <View style={styles.lyrics}>
            <TrackLyrics key={track.id} track={track} />
          </View>
        </View>
      )}
    </PlayerPage>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    marginVertical: 6,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 64,
  },
  cover: { alignSelf: 'center' },
  lyrics: { flex: 1, maxWidth: 680 },
  middle: { flex: 1, justifyContent: 'center' },
  blanks: { paddingTop: 40, paddingHorizontal: GUTTER, gap: 26 },
});
