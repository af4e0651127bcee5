import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../../components/ui/Cover.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { PlayerPage } from './PlayerPage.jsx';
import { TrackLyrics } from './TrackLyrics.jsx';

export default function LyricsScreen() {
  const { t } = useTranslation('player');
  const { wide, roomy } = useLayout();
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
            <TrackLyrics key={track.id} track={track} scale={wide ? 1.3 : 1} />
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
});
