import compact from 'lodash/compact.js';
import split from 'lodash/split.js';
import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { EmptyList } from '../../components/library/EmptyLibrary.jsx';
import { PagedList } from '../../components/library/paged/PagedList.jsx';
import { PlayButtons } from '../../components/library/PlayButtons.jsx';
import {
  PAGE_ITEMS,
  useFirstPage,
} from '../../components/library/paged/usePagedList.js';
import { Mosaic } from '../../components/ui/Mosaic.jsx';
import { Page, PageFrame } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { IconTile, Row } from '../../components/ui/Row.jsx';
import { useLink } from '../../hooks/useLink.js';
import { useListener } from '../../hooks/useServices.js';
import { GoneNotice } from './ItemPage.jsx';
import { SectionPage } from './SectionPage.jsx';
import { TracksPage } from './TracksPage.jsx';

const BY_NAME = { sort: 'name' };
const BY_PATH = { sort: 'path' };
// More would push a folder's own tracks out of reach, which then get a page to themselves.
const FOLDERS_OVER_TRACKS = 12;

function FolderRow({ folder, show }) {
  const { t } = useTranslation('library');
  const { musicFolderId, path, name, trackCount, artworkUrls } = folder;
  const params = { in: musicFolderId, dir: path || undefined, show };
  return (
    <Row
      chevron
      lines={1}
      title={name}
      caption={t('count.tracks', { count: trackCount })}
      leading={
        artworkUrls?.length > 0 ? (
          <Mosaic artworkUrls={artworkUrls} size={48} />
        ) : (
          <IconTile icon={Folder} size={48} />
        )
      }
      {...useLink('Folders', params, { push: true })}
    />
  );
}

const renderFolder = folder => <FolderRow folder={folder} />;

function Contents({ heading, place, contents, onlyTracks }) {
  const { t } = useTranslation('library');
  const { library } = useListener();
  const { musicFolderId, ownTrackCount, items, total } = contents;
  const here = { musicFolderId, directory: place.path };
  const context = { kind: 'folder', name: heading.title };
  const playAll = options =>
    library.playAll(
      { ...here, ...BY_PATH, deep: !onlyTracks },
      { context, ...options },
    );

  if (onlyTracks || (ownTrackCount > 0 && total <= FOLDERS_OVER_TRACKS)) {
    return (
      <TracksPage
        heading={heading}
        shelves={
          !onlyTracks &&
          total > 0 && (
            <View>
              {items.map(folder => (
                <FolderRow key={folder.path} folder={folder} />
              ))}
            </View>
          )
        }
        filter={here}
        sorting={BY_PATH}
        context={context}
        onPlayAll={playAll}
        empty={<GoneNotice />}
      />
    );
  }
  const own = {
    musicFolderId,
    path: place.path,
    name: t('folders.ownTracks'),
    trackCount: ownTrackCount,
  };
  const listUnder = top => {
    const header = () => (
      <>
        {top}
        {ownTrackCount > 0 && <FolderRow folder={own} show="tracks" />}
      </>
    );
    return (
      <PagedList
        kind="directories"
        filter={place}
        sorting={BY_NAME}
        header={header}
        renderItem={renderFolder}
      />
    );
  };
  return place.musicFolderId ? (
    <PageFrame>
      {listUnder(
        <DetailHeader {...heading}>
          <PlayButtons
            playTitle={t('playAll')}
            shuffleLabel={t('shuffleThese')}
            onPlay={playAll}
          />
        </DetailHeader>,
      )}
    </PageFrame>
  ) : (
    <SectionPage title={heading.title}>
      {header => listUnder(header?.())}
    </SectionPage>
  );
}

/** The music as it lies on the server's disk: the directory `dir` of the music folder `in`, or else the top. */
export default function FoldersScreen({ route }) {
  const { t } = useTranslation('library');
  const { in: musicFolderId, dir: path, show } = route.params ?? {};
  const place = { musicFolderId, path };
  // The list's own first page, so it is asked for once.
  const query = useFirstPage('directories', {
    ...place,
    ...BY_NAME,
    offset: 0,
    limit: PAGE_ITEMS,
  });
  const contents = query.data;
  const names = compact([
    t('folders.title'),
    contents?.musicFolderName,
    ...split(path, '/'),
  ]);
  const heading = {
    label: names.slice(0, -1).join(' / '),
    title: names.at(-1),
  };
  return contents?.total > 0 || contents?.ownTrackCount > 0 ? (
    <Contents
      heading={heading}
      place={place}
      contents={contents}
      onlyTracks={show === 'tracks'}
    />
  ) : (
    <Page refreshable>
      <DetailHeader {...heading} />
      <QueryResult query={query}>
        {() => (
          <EmptyList>
            <GoneNotice />
          </EmptyList>
        )}
      </QueryResult>
    </Page>
  );
}
