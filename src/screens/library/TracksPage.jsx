import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DownloadButton } from '../../components/downloads/DownloadButton.jsx';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { PagedTracks } from '../../components/library/paged/PagedTracks.jsx';
import { PlayButtons } from '../../components/library/PlayButtons.jsx';
import { orderOf } from '../../components/library/useSorting.js';
import { PageFrame } from '../../components/ui/Page.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { useListener } from '../../hooks/useServices.js';
import { SECTION_GAP } from '../../theme/metrics.js';

/**
 * A page of the tracks that pass a filter. `heading` is its DetailHeader, with more `buttons` beside
 * Play. `shelves` go above the tracks, and with none they go too, unless `shelvesStandAlone`.
 */
export function TracksPage({
  heading,
  buttons,
  shelves,
  shelvesStandAlone,
  actions,
  download,
  onPlayAll,
  ...list
}) {
  const { t } = useTranslation('library');
  const { library } = useListener();
  const { filter, sorting, context } = list;
  const playAll = options =>
    library.playAll(
      { ...filter, ...orderOf(sorting) },
      { context, ...options },
    );
  const header = total => (
    <>
      <DetailHeader {...heading}>
        {total !== 0 && (
          <PlayButtons
            playTitle={t('playAll')}
            shuffleLabel={t('shuffleThese')}
            onPlay={onPlayAll ?? playAll}
          >
            {buttons}
            {download && <DownloadButton subject={download} />}
          </PlayButtons>
        )}
      </DetailHeader>
      {shelves && (total !== 0 || shelvesStandAlone) && (
        <View style={styles.shelves}>
          {shelves}
          <Section title={t('tabs.tracks')} />
        </View>
      )}
    </>
  );
  return (
    <PageFrame actions={actions}>
      <PagedTracks header={header} {...list} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  shelves: { paddingTop: 14, gap: SECTION_GAP },
});
