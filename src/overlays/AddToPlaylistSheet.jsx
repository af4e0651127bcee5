import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NewPlaylistRow } from '../components/playlists/NewPlaylistRow.jsx';
import { PlaylistRow } from '../components/playlists/PlaylistRow.jsx';
import { usePlaylists } from '../components/playlists/usePlaylists.js';
import { InPopover } from '../components/ui/InPopover.js';
import { LoadingRows } from '../components/ui/Loading.jsx';
import { QueryResult } from '../components/ui/QueryResult.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { useListener } from '../hooks/useServices.js';

export function AddToPlaylistSheet({ subject, onAct, close }) {
  const { t } = useTranslation('playlists');
  const { playlists } = useListener();
  const coverSize = useContext(InPopover) ? 32 : undefined;

  function addTo(playlist) {
    close();
    onAct?.();
    playlists.addSubject(playlist, subject);
  }

  async function addToNew(name) {
    await playlists.createFrom(name, subject);
    onAct?.();
  }

  return (
    <>
      <SheetTitle title={t('addTo')} />
      <View>
        <NewPlaylistRow coverSize={coverSize} onName={addToNew} />
        <QueryResult query={usePlaylists()} loading={<LoadingRows count={2} />}>
          {all =>
            all
              .filter(playlists.takesTracks)
              .map(playlist => (
                <PlaylistRow
                  key={playlist.id}
                  playlist={playlist}
                  coverSize={coverSize}
                  onPress={() => addTo(playlist)}
                />
              ))
          }
        </QueryResult>
      </View>
    </>
  );
}
