import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NewPlaylistRow } from '../components/playlists/NewPlaylistRow.jsx';
import { PlaylistRow } from '../components/playlists/PlaylistRow.jsx';
import { usePlaylists } from '../components/playlists/usePlaylists.js';
import { LoadingRows } from '../components/ui/Loading.jsx';
import { QueryResult } from '../components/ui/QueryResult.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { useListener } from '../hooks/useServices.js';

export function AddToPlaylistSheet({ findTracks, close }) {
  const { t } = useTranslation('playlists');
  const { playlists, toasts, user } = useListener();

  async function addWith(name, save) {
    const tracks = await findTracks();
    await save(tracks);
    toasts.show({
      text: 'playlists:added',
      values: { name, count: tracks.length },
    });
  }

  function addTo(playlist) {
    close();
    addWith(playlist.name, tracks => playlists.add(playlist, tracks)).catch(
      toasts.showFailure,
    );
  }

  return (
    <>
      <SheetTitle title={t('addTo')} />
      <View>
        <NewPlaylistRow
          onName={name =>
            addWith(name, tracks => playlists.create(name, tracks))
          }
        />
        <QueryResult query={usePlaylists()} loading={<LoadingRows count={2} />}>
          {all =>
            all
              .filter(({ ownerId, rules }) => ownerId === user.id && !rules)
              .map(playlist => (
                <PlaylistRow
                  key={playlist.id}
                  playlist={playlist}
                  onPress={() => addTo(playlist)}
                />
              ))
          }
        </QueryResult>
      </View>
    </>
  );
}
