import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';
import { fetchAllPages } from '../../api/fetchAllPages.js';
import { useListener, useOnline } from '../../hooks/useServices.js';
import { ENTRIES_PER_PAGE, playlistsKey } from '../../playlists/playlists.js';
import { useLibrarySource } from '../library/useLibrary.js';

const EDITS = ['playlists', 'library'];
const changesWith = [...EDITS, 'smartPlaylists'];

function usePlaylistSource() {
  const { name } = useLibrarySource();
  return {
    name,
    source: useListener().playlists.sources[name],
    options: (...key) => ({
      queryKey: playlistsKey(name, ...key),
      meta: { changesWith },
    }),
  };
}

/** The listener's own, then those that others share. */
export function usePlaylists() {
  const { name, source, options } = usePlaylistSource();
  return useQuery({
    ...options('all'),
    queryFn: ({ signal }) => source.list(signal),
    meta: { saved: name === 'server', changesWith },
  });
}

export function usePlaylist(id) {
  const { source, options } = usePlaylistSource();
  return useQuery({
    ...options(id, 'summary'),
    queryFn: ({ signal }) => source.one(id, signal),
  });
}

// An edit on another device can push an entry onto the next page as well.
const loadedEntries = ({ pages }) =>
  uniqBy(
    pages.flatMap(({ items }) => items),
    'entryId',
  );

/** Its data is the entries loaded so far; `loadMore` brings the next page. */
export function usePlaylistEntries(id, { isSmart } = {}) {
  const { source, options } = usePlaylistSource();
  const query = useInfiniteQuery({
    ...options(id, 'entries'),
    meta: { changesWith: isSmart ? changesWith : EDITS },
    queryFn: ({ pageParam, signal }) =>
      source.entries(
        id,
        { offset: pageParam, limit: ENTRIES_PER_PAGE },
        signal,
      ),
    initialPageParam: 0,
    getNextPageParam({ total }, pages) {
      const loaded = sumBy(pages, 'items.length');
      return loaded < total ? loaded : null;
    },
    select: loadedEntries,
  });
  return {
    query,
    loadMore: () =>
      query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}

/** All its entries at once, for as long as they are `wanted`. */
export function useWholePlaylist(id, wanted) {
  const { source, options } = usePlaylistSource();
  return useQuery({
    ...options(id, 'whole'),
    queryFn: ({ signal }) =>
      fetchAllPages(place => source.entries(id, place, signal)),
    enabled: wanted,
  });
}

/** "Add to playlist" for a subject or some `{ tracks }`; nothing while offline. */
export function usePlaylistActions(subject, onAct) {
  const { t } = useTranslation('playlists');
  const { sheets } = useListener();
  const online = useOnline();
  const action = {
    key: 'addToPlaylist',
    icon: ListMusic,
    title: t('addTo'),
    onPress: () => sheets.open('addToPlaylist', { subject, onAct }),
  };
  return online && !subject.artist ? [action] : [];
}
