import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import {
  usePlaylist,
  usePlaylistEntries,
} from '../../components/playlists/usePlaylists.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { QueriedPage } from '../library/ItemPage.jsx';

/** Loads a playlist and its first entries side by side, then draws `Content` with them. */
export function PlaylistPage({ id, Content }) {
  const { t } = useTranslation('playlists');
  const query = usePlaylist(id);
  const entries = usePlaylistEntries(id, { isSmart: query.data?.rules });
  if (!useOnlyDownloads() && query.error?.status === 404) {
    return (
      <Page refreshable>
        <Notice icon={ListMusic} title={t('gone')} caption={t('goneHint')} />
      </Page>
    );
  }
  return (
    <QueriedPage query={query}>
      {playlist => <Content key={id} playlist={playlist} entries={entries} />}
    </QueriedPage>
  );
}

export function NoEntries({ playlist, query }) {
  const { t } = useTranslation('playlists');
  const hidden = useOnlyDownloads()
    ? 'library:notDownloaded'
    : 'allUnavailable';
  const empty = playlist.rules ? 'nothingFits' : 'noTracks';
  const words = playlist.unavailableCount > 0 ? hidden : empty;
  return (
    <QueryResult query={query}>
      {() => (
        <Notice icon={ListMusic} title={t(words)} caption={t(`${words}Hint`)} />
      )}
    </QueryResult>
  );
}
