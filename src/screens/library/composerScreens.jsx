import Feather from 'lucide-react-native/icons/feather';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { PagedList } from '../../components/library/paged/PagedList.jsx';
import { RingButton } from '../../components/library/PlayButtons.jsx';
import { BlankRow, SubjectRow } from '../../components/library/SubjectRow.jsx';
import { useFirstPage } from '../../components/library/paged/usePagedList.js';
import {
  useSorting,
  useTrackSorting,
} from '../../components/library/useSorting.js';
import { PageFrame } from '../../components/ui/Page.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { useLink } from '../../hooks/useLink.js';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { firstYear } from '../../library/releases.js';
import { GoneNotice } from './ItemPage.jsx';
import { TagsPage } from './TagsPage.jsx';
import { TracksPage } from './TracksPage.jsx';

const SHOWN_WORKS = 8;
const SHOWN_RECORDINGS = 100;
const BLANK_WORK = <BlankRow leading={null} />;

export const ComposersScreen = () => (
  <TagsPage kind="composers" icon={Feather} />
);

function WorkRow({ work: { name, recordingCount, trackCount }, composer }) {
  const { t } = useTranslation('library');
  return (
    <Row
      chevron
      lines={1}
      title={name}
      caption={joinFacts(
        t('count.recordings', { count: recordingCount }),
        t('count.tracks', { count: trackCount }),
      )}
      {...useLink('Work', { work: name, composer })}
    />
  );
}

/** A work as one album has it. Its button plays those movements alone. */
function RecordingRow({ album, filter }) {
  const { t } = useTranslation('library');
  const { library } = useListener();
  const rules = JSON.stringify({ all: [{ is: { albumId: album.id } }] });
  const play = () =>
    library.playAll(
      { ...filter, rules, sort: 'album' },
      { context: { kind: 'work', name: filter.work } },
    );
  return (
    <SubjectRow
      subject={{ album }}
      title={album.artistName}
      caption={joinFacts(firstYear(album), album.title)}
      action={
        <RingButton
          filled
          icon={Play}
          iconSize={16}
          tone="accent"
          label={t('composers.playRecording', { album: album.title })}
          onPress={play}
        />
      }
      {...useLink('Album', { id: album.id })}
    />
  );
}

function ComposedPage({ kind, label, filter, shelves }) {
  return (
    <TracksPage
      heading={{ label, title: filter[kind] }}
      shelves={shelves}
      filter={filter}
      // By album at first, which keeps the movements of each recording in order.
      sorting={useTrackSorting(`${kind}Tracks`, 'album')}
      context={{ kind, name: filter[kind] }}
      empty={<GoneNotice />}
    />
  );
}

export function ComposerScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { composer } = route.params;
  const works = useFirstPage('works', { composer, limit: SHOWN_WORKS }).data;
  const seeAll = () => navigation.navigate('ComposerWorks', { composer });
  return (
    <ComposedPage
      kind="composer"
      label={t('kinds.composers')}
      filter={{ composer }}
      shelves={
        works?.total > 0 && (
          <Section
            title={t('tabs.works')}
            onSeeAll={works.total > SHOWN_WORKS && seeAll}
          >
            <View>
              {works.items.map(work => (
                <WorkRow key={work.name} work={work} composer={composer} />
              ))}
            </View>
          </Section>
        )
      }
    />
  );
}

export function ComposerWorksScreen({ route }) {
  const { t } = useTranslation('library');
  const { composer } = route.params;
  const header = () => (
    <DetailHeader label={t('tabs.works')} title={composer} />
  );
  return (
    <PageFrame>
      <PagedList
        kind="works"
        filter={{ composer }}
        sorting={useSorting('works', ['name', 'size'])}
        header={header}
        blank={BLANK_WORK}
        renderItem={work => <WorkRow work={work} composer={composer} />}
        empty={<GoneNotice />}
      />
    </PageFrame>
  );
}

export function WorkScreen({ route }) {
  const { t } = useTranslation('library');
  const { work, composer } = route.params;
  const filter = { work, composer };
  const albums = useFirstPage('albums', {
    ...filter,
    sort: 'year',
    limit: SHOWN_RECORDINGS,
  }).data;
  return (
    <ComposedPage
      kind="work"
      label={joinFacts(t('kinds.works'), composer)}
      filter={filter}
      shelves={
        albums?.total > 0 && (
          <Section title={t('composers.recordings')}>
            <View>
              {albums.items.map(album => (
                <RecordingRow key={album.id} album={album} filter={filter} />
              ))}
            </View>
          </Section>
        )
      }
    />
  );
}
