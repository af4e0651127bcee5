import { PAGE_SIZE } from '../../protocol/server.js';
import { createQueryClient } from '../../src/api/queryClient.js';
import { createLibrary } from '../../src/library/library.js';
import { librarySource } from '../../src/library/librarySource.js';
import { createStore } from '../../src/storage/store.js';
import { someTracks, startPlayer } from '../playback/support/testPlayer.js';

test('an artist with more tracks than a page holds is queued whole', async () => {
  const tracks = someTracks(2 * PAGE_SIZE.max + 1).map(track => ({
    ...track,
    artistId: '7',
  }));
  const rig = startPlayer();
  const source = librarySource({
    ...rig,
    queryClient: createQueryClient(),
    downloads: { tracks: createStore(tracks), fallback: createStore(true) },
  });
  const library = createLibrary({ ...rig, source });
  await library.addToQueue({ artist: { id: '7' } });
  expect(rig.player.state.get().items).toHaveLength(tracks.length);
});
