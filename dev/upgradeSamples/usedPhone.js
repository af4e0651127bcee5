import { logIn } from '../../src/account/accountApi.js';
import { createServices } from '../../src/services.js';
import { waitFor } from '../../server/test/support/waitFor.js';
import { createFakePlatform } from '../fakes/fakePlatform.js';
import { ALBUMS, TRACKS } from '../standIn/cannedLibrary.js';
import { PING } from '../standIn/cannedRoutes.js';
import { createStandIn } from '../standIn/standIn.js';
import { TEST_PASSWORD } from '../testLogins.js';

/** What a phone has stored with a sign-in, settings, a downloaded album, a queue and an unsent like. */
export async function describeUsedPhone() {
  const platform = createFakePlatform({ fetch: createStandIn().fetch });
  const { keyValue, secrets, files } = platform;
  const { account, appearance, soundSettings } = createServices(platform);
  await account.signIn('http://stand-in.test', logIn, {
    username: 'member',
    password: TEST_PASSWORD,
  });
  appearance.merge({ theme: 'dark' });
  soundSettings.merge({ transition: 'smart' });

  const { downloads, likes, player } = account.listener.get();
  const [album] = ALBUMS;
  const tracks = TRACKS.filter(({ albumId }) => albumId === album.id);
  await downloads.add({ album });
  await waitFor(() => downloads.tracks.get().length === tracks.length);
  platform.network.merge({ connected: false });
  likes.toggle(tracks[0]);
  player.playTracks(tracks, { index: 1, context: { kind: 'library' } });
  platform.clock.advance(20_000);
  player.pause();
  platform.clock.advance(5000);

  return {
    secrets: { [PING.id]: await secrets.get(PING.id) },
    keyValue: Object.fromEntries(
      keyValue.keys().map(key => [key, keyValue.get(key)]),
    ),
    files: files.paths(),
  };
}
