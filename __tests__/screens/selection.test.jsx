import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { TRACKS } from '../../dev/standIn/cannedLibrary.js';
import {
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';

const longPress = async name => userEvent.longPress(await findButton(name));

async function openApp() {
  const { services } = await renderApp({ username: 'member' });
  return services.account.listener.get();
}

describe('selecting, on a phone', () => {
  it('starts with a long press, and rates and downloads what is selected, with Undo', async () => {
    const { marks, downloads } = await openApp();
    const rated = () =>
      TRACKS.filter(track => marks.track.rating.get(track) === 60).map(
        ({ title }) => title,
      );
    async function selectTwo() {
      await longPress(/^Kite Weather/);
      await press(/^Second Summer/);
      await findText(/^2 selected/);
      await press('More for the selection');
    }
    await press(/^Overlap/);
    await selectTwo();
    await userEvent.press(
      await screen.findByRole('radio', { name: '3 stars' }),
    );
    await findText('2 tracks rated');
    expect(rated()).toEqual(['Second Summer', 'Kite Weather']);
    await press('Undo');
    expect(rated()).toEqual([]);

    await selectTwo();
    await press('Download');
    await waitFor(() => expect(downloads.chosenEntries()).toHaveLength(2));
    await press('Undo');
    await waitFor(() => expect(downloads.chosenEntries()).toEqual([]));
  });

  it('keeps the selection until a playlist is chosen for it', async () => {
    const { services, requests } = await renderApp({ username: 'owner' });
    await press(/^Overlap/);
    await longPress(/^Kite Weather/);
    await press('Add to playlist');
    await findButton(/^Sunday breakfast/);
    await act(() => services.sheets.close());
    await findText(/^1 selected/);

    await press('Add to playlist');
    await press(/^Sunday breakfast/);
    await waitFor(() =>
      expect(requests).toContainEqual(
        expect.objectContaining({
          method: 'POST',
          url: expect.stringMatching(/playlists\/1\/entries$/),
        }),
      ),
    );
    expect(screen.queryByText(/^1 selected/)).toBeNull();
  });

  it('plays every album after Select all, and refuses more than it can gather', async () => {
    const { player, library } = await openApp();
    await press('Library');
    await findText('2 albums');
    await longPress(/^Overlap/);
    await press('Select all');
    await press('Play now');
    await findButton(/^Now playing/);
    expect(player.state.get().items).toHaveLength(TRACKS.length);

    await act(() =>
      library.addToQueue({ several: { kind: 'albums', count: 2001 } }),
    );
    await findText(/up to 2,000 albums at once/);
  });
});
