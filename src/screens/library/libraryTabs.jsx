import { EmptyLibrary } from '../../components/library/EmptyLibrary.jsx';
import { PagedAlbums } from '../../components/library/PagedAlbums.jsx';
import { PagedList } from '../../components/library/PagedList.jsx';
import { PagedTracks } from '../../components/library/PagedTracks.jsx';
import { PageRow } from '../../components/library/SubjectRow.jsx';
import { useSorting } from '../../components/library/useLibrary.js';
import { Shortcuts } from './Shortcuts.jsx';

export const ALL_TRACKS = { kind: 'library', nameKeys: ['library:allTracks'] };

const AROUND_LIST = {
  header: total => total !== 0 && <Shortcuts />,
  empty: <EmptyLibrary />,
};

export function ArtistsTab() {
  return (
    <PagedList
      kind="artists"
      sorting={useSorting('artists', ['name', 'size'])}
      renderItem={artist => <PageRow artist={artist} />}
      {...AROUND_LIST}
    />
  );
}

export function AlbumsTab() {
  const sorting = useSorting('albums', [
    'title',
    'artist',
    'year',
    'added',
    'rating',
  ]);
  return <PagedAlbums sorting={sorting} {...AROUND_LIST} />;
}

export function TracksTab() {
  const sorting = useSorting('tracks', [
    'title',
    'artist',
    'album',
    'year',
    'added',
    'rating',
    'plays',
  ]);
  return (
    <PagedTracks sorting={sorting} context={ALL_TRACKS} {...AROUND_LIST} />
  );
}
