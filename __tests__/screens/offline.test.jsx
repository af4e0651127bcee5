import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { ALBUMS, TRACKS } from '../../dev/standIn/cannedLibrary.js';
import {
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';
import { STAND_IN_URL, settle } from '../support/standInDevice.js';

const BANNER = 'Offline — playing downloads';
const [album, otherAlbum] = ALBUMS;
const named = ({ title }) => new RegExp(`^${title}`);

const setConnected = ({ network }, connected) =>
  act(() => {
    network.merge({ connected });
    return settle();
  });

/** Jest lays nothing out, and the album grid waits for its width. */
function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  screen.root
    .findAll(node => node.type === 'View' && node.props.onLayout)
    .forEach(view => fireEvent(view, 'layout', { nativeEvent: { layout } }));
}

async function boardWithAnAlbum() {
  const app = await renderApp({ username: 'member' });
  await press(named(album));
  await press('Download album');
  await findButton('Remove download');
  await act(settle);
  await setConnected(app.platform, false);
  await findText(BANNER);
  return app;
}

describe('offline', () => {
  it('offline, only the downloaded album is listed, and it plays', async () => {
    const { platform } = await boardWithAnAlbum();
    await press('Library');
    layOut();
    await findText('1 album');
    expect(screen.queryByText(otherAlbum.title)).toBeNull();

    await press(named(album));
    await press('Play album');
    await act(settle);
    const { item, state } = platform.audio.inspect();
    expect([item.trackId, state]).toEqual([TRACKS[0].id, 'playing']);
    expect(platform.files.paths()).toContain(item.source.localFiles[0]);
  });

  it('says that an album lacks a track, and fetches it', async () => {
    await renderApp({ username: 'member' });
    await press(named(album));
    await press('Download album');
    await findButton('Remove download');
    await press(`More for ${TRACKS[1].title}`);
    await findButton('Add to Liked');
    await userEvent.press(screen.getByText('Remove download'));
    await findText('3 of 4 downloaded');

    await press('Download the missing track');
    await findButton('Remove download');
    expect(screen.queryByText(/of 4 downloaded/)).toBeNull();
  });

  it('claims no downloads where there are none', async () => {
    const { platform } = await renderApp({ username: 'member' });
    await setConnected(platform, false);
    await findText('Offline — the server is out of reach');
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  it('a like made offline reaches the server once', async () => {
    const { platform, standIn, requests } = await boardWithAnAlbum();
    await press(`More for ${TRACKS[1].title}`);
    await press('Add to Liked');
    await act(settle);
    expect(standIn.events()).toEqual([]);

    for (const connected of [true, false, true]) {
      await setConnected(platform, connected);
    }
    expect(screen.queryByText(BANNER)).toBeNull();
    expect(standIn.events()).toMatchObject([
      { kind: 'like', trackId: TRACKS[1].id },
    ]);
    expect(requests.filter(({ url }) => url.endsWith('/events'))).toHaveLength(
      1,
    );
  });

  it("leads from the Library's Downloaded tab to an offline wave of the chosen size", async () => {
    const { requests } = await renderApp({ username: 'member' });
    await press('Library');
    await userEvent.press(
      await screen.findByRole('tab', { name: 'Downloaded' }),
    );
    await press('Manage downloads');
    await press(/^Offline wave size/);
    await userEvent.press(await findText('500 tracks'));
    await press('Refresh offline wave');
    await findText(/from today/);
    expect(requests.map(({ url }) => url)).toContain(
      `${STAND_IN_URL}/api/wave/offline?size=500`,
    );
  });

  it('says why downloads wait or fail, and retries', async () => {
    const { platform, services } = await renderApp({ username: 'member' });
    platform.files.capacityBytes = 0;
    await act(() => {
      platform.network.merge({ metered: true });
      return services.account.listener.get().downloads.add({ album });
    });
    await press(/Waiting for Wi-Fi · 4 to go/);
    await findText('Wi-Fi only');
    await userEvent.press(screen.getByRole('switch', { name: 'Wi-Fi only' }));
    await findText('This device is full. Remove something to go on.');

    platform.files.capacityBytes = 1e9;
    await press('Retry all');
    await press('Back');
    expect(await findText('4 tracks play offline')).toBeOnTheScreen();
  });
});
