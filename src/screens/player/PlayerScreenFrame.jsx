import { useNavigation } from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc-3';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CoverBackdrop } from '../../components/player/CoverBackdrop.jsx';
import { PlayerHeader } from '../../components/player/PlayerHeader.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { useCurrentTrack } from '../../hooks/usePlayer.js';

function NothingPlaying() {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  return (
    <>
      <PlayerHeader />
      <View style={styles.middle}>
        <Notice
          icon={Disc}
          title={t('nothingPlaying')}
          caption={t('nothingPlayingHint')}
        >
          <Button
            compact
            kind="outlined"
            title={t('findMusic')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </Notice>
      </View>
    </>
  );
}

/** The ground of the player's screens. It calls `children` with the playing track, if there is one. */
export function PlayerScreenFrame({ plain, children }) {
  const track = useCurrentTrack();
  return (
    <View style={styles.fill}>
      {track && !plain && <CoverBackdrop artworkUrl={track.artworkUrl} />}
      <SafeAreaView style={styles.fill}>
        {track ? children(track) : <NothingPlaying />}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  middle: { flex: 1, justifyContent: 'center' },
});
