import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { TRACKS } from '../../dev/standIn/cannedLibrary.js';
import {
  fill,
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';

describe('finding music, on a phone', () => {
  it('plays an album from the Library, and queues a track from its menu', async () => {
    const { services } = await renderApp({ username: 'member' });
    const { state } = services.account.listener.get().player;
    await press('Library');
    await findText('2 albums');
    await press(/^Overlap/);
    await press('Play album');
    await findButton('Now playing: Second Summer');
    await press('More for Kite Weather');
    await press('Play next');
    await findText('Plays next');
    expect(state.get().next.track.title).toBe('Kite Weather');
  });

  it('leads from a genre that search found to an album, and on to its artist', async () => {
    await renderApp({ username: 'member' });
    const [{ genres, albumTitle, artistName }] = TRACKS;
    await press('Search');
    await fill('Search', genres[0]);
    await press(/Genre ·/);
    await press(new RegExp(`^${albumTitle}`));
    await press(artistName);
    expect(await findButton(`More for ${artistName}`)).toBeVisible();
  });

  it('plays from an artist’s tracks, and leads on to one who sounds alike', async () => {
    await renderApp({ username: 'member' });
    await press(/^Overlap/);
    await findText('FLAC 16/32');
    expect(screen.queryByText(/^Credits|^More by/)).toBeNull();
    await press('Paper Suns');
    await findText('Sounds like');
    expect(screen.queryByText(/^Top tracks|^Singles|^Appears on/)).toBeNull();
    await press(/^Kite Weather/);
    await findButton('Now playing: Kite Weather');
    await press(/^The Salt Orchard/);
    expect(await findButton('More for The Salt Orchard')).toBeVisible();
  });

  it('shows the playing track’s Info, and rates it there', async () => {
    const { standIn } = await renderApp({ username: 'member' });
    await press(/^Overlap/);
    await press('Play album');
    await press('More for Second Summer');
    await press('Info');
    await findText('Unchanged by Woodnote');
    await findText(/Second Summer.flac$/);
    await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
    await waitFor(() =>
      expect(standIn.events()).toMatchObject([{ field: 'rating', value: 80 }]),
    );
  });

  it('searches the server, and only the downloads once it is out of reach', async () => {
    const { platform } = await renderApp({ username: 'member' });
    await press('Search');
    await fill('Search', 'samph');
    await findButton('More for Samphire');
    act(() => platform.network.merge({ connected: false }));
    await findText('Nothing downloaded matches “samph”');
    expect(screen.queryByText('Samphire')).toBeNull();
  });
});

test('a way in with nothing behind it is left out', async () => {
  await renderApp({ username: 'member' });
  await press('Library');
  await screen.findByRole('button', { name: 'Folders' });
  expect(screen.queryByRole('button', { name: 'Composers' })).toBeNull();
});
