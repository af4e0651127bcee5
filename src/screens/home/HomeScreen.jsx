import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ElsewhereCard } from '../../components/devices/ElsewhereCard.jsx';
import { DownloadsRow } from '../../components/downloads/DownloadsRow.jsx';
import { ImportOffer } from '../../components/imports/ImportOffer.jsx';
import { RecentAlbums } from '../../components/library/RecentAlbums.jsx';
import { useLibrarySummary } from '../../components/library/useLibrary.js';
import { PlaylistShelf } from '../../components/playlists/PlaylistShelf.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { Heading } from '../../components/ui/Text.jsx';
import { SavedWaveChips } from '../../components/wave/SavedWaveChips.jsx';
import { WaveCard } from '../../components/wave/WaveCard.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { SECTION_GAP } from '../../theme/metrics.js';

function partOfDay(nowMs) {
  const hour = new Date(nowMs).getHours();
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export default function HomeScreen() {
  const { t } = useTranslation();
  const { clock } = useServices().platform;
  const { wide } = useLayout();
  const libraryIsEmpty = useLibrarySummary().data?.tracks === 0;
  return (
    <Page tab refreshable>
      <Heading variant={wide ? 'page' : 'headline'} style={styles.greeting}>
        {t(`greeting.${partOfDay(clock.now())}`)}
      </Heading>
      <WaveCard disabled={libraryIsEmpty} />
      <SavedWaveChips style={styles.savedWaves} />
      <ElsewhereCard />
      <ImportOffer />
      <RecentAlbums />
      <PlaylistShelf />
      <DownloadsRow />
    </Page>
  );
}

const styles = StyleSheet.create({
  greeting: { marginBottom: 14 - SECTION_GAP },
  savedWaves: { marginTop: 10 - SECTION_GAP, marginBottom: -4 },
});
