import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy.js';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WAVE } from '../../downloads/subjects.js';
import { useStore } from '../../hooks/useStore.js';
import { fileSize } from '../../i18n/fileSize.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { RowCard } from '../ui/Card.jsx';
import { Cover } from '../ui/Cover.jsx';
import { Row } from '../ui/Row.jsx';
import { Section } from '../ui/Section.jsx';
import { describeActivity } from './downloadLabels.js';
import { useDownloads } from './useDownloads.js';

const STACKED_SIZES = [52, 44, 36];
const PEEK = 8;

function CoverStack({ tracks }) {
  return (
    <View style={styles.stack}>
      {tracks.map((track, depth) => (
        <Cover
          key={track.albumId}
          artworkUrl={track.artworkUrl}
          name={track.albumTitle}
          size={STACKED_SIZES[depth]}
          style={{
            zIndex: tracks.length - depth,
            marginLeft: Math.sign(depth) * (PEEK - STACKED_SIZES[depth]),
          }}
        />
      ))}
    </View>
  );
}

/** Home's word on what plays offline. */
export function DownloadsRow() {
  const { t } = useTranslation('downloads');
  const navigation = useNavigation();
  const downloads = useDownloads();
  const totals = downloads.totals();
  const activity = describeActivity(t, totals, useStore(downloads.obstacle));
  const shown = uniqBy(downloads.playable.get(), 'albumId').slice(
    0,
    STACKED_SIZES.length,
  );
  const contents = joinFacts(
    fileSize(t, totals.bytes),
    t(downloads.collectionOf(WAVE) ? 'home.withWave' : 'home.withoutWave'),
  );
  const words =
    totals.total > 0
      ? {
          title: t('home.ready', { count: totals.done }),
          caption: activity ?? contents,
        }
      : { title: t('home.invitation'), caption: t('home.invitationHint') };

  return (
    <Section title={t('title')}>
      <RowCard>
        <Row
          chevron
          {...words}
          icon={shown.length === 0 && Plane}
          leading={<CoverStack tracks={shown} />}
          onPress={() => navigation.navigate('Downloads')}
        />
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
});
