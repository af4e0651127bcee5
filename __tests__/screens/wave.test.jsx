import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { PLAYLIST } from '../../dev/standIn/cannedHousehold.js';
import {
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';

describe('the wave on a phone', () => {
  it('is shaped, started and explained', async () => {
    const { requests, platform } = await renderApp({ username: 'member' });
    await press('Shape your wave: Any mood');
    await findText('8 of your tracks fit');
    for (const name of ['Calm', 'Work', 'Familiar']) {
      await userEvent.press(screen.getByRole('radio', { name }));
    }
    expect(
      screen.getByText('Calm · Work · Familiar', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
    await press('Start');
    await findButton('Pause');
    const { body } = requests.findLast(({ url }) => url.endsWith('/wave'));
    expect(JSON.parse(body)).toMatchObject({
      mood: 'calm',
      activity: 'work',
      character: 'familiar',
    });

    await press('How it was picked');
    await findText('New to you');
    await findText('75%');
    const map = await screen.findByRole('img', {
      name: /highlighted in Other music/,
    });
    fireEvent(map, 'layout', {
      nativeEvent: { layout: { width: 340, height: 320 } },
    });
    const dots = map
      .findAllByType(Path)
      .flatMap(path => path.props.d.match(/h\.01/g) ?? []);
    expect(dots).toHaveLength(8);

    await press('Not this mood');
    await findText(/stays out of your Calm waves$/);

    await act(async () => platform.network.merge({ connected: false }));
    await findText('Explanations need the server');
  });

  it('is held to a playlist and saved, then renamed, deleted and brought back', async () => {
    const { requests } = await renderApp({ username: 'member' });
    await press('Shape your wave: Any mood');
    await press('Choose a playlist');
    await userEvent.press(
      await screen.findByRole('radio', { name: new RegExp(PLAYLIST.name) }),
    );
    await userEvent.press(
      screen.getByRole('switch', { name: 'Save this wave' }),
    );
    await press('Save and start');
    await findButton('Pause');
    const { body } = requests.findLast(({ url }) => url.endsWith('/wave'));
    expect(JSON.parse(body).rules).toEqual({
      all: [{ inPlaylist: { id: PLAYLIST.id } }],
    });

    await press('Close');
    await findButton('Shape your wave: Any mood');
    fireEvent(
      await findButton(`Play saved wave: ${PLAYLIST.name}`),
      'longPress',
    );
    await findButton(`Remove filter: ${PLAYLIST.name}`);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Sundays');
    await press('Save');
    await findButton('Play saved wave: Sundays');

    await press('Edit a saved wave');
    await press('Delete');
    await findText('Deleted the wave “Sundays”');
    expect(screen.queryByLabelText('Play saved wave: Sundays')).toBeNull();
    await press('Undo');
    await findButton('Play saved wave: Sundays');
  });

  it('is named on Home as it plays, whatever is chosen for the next', async () => {
    const { services } = await renderApp({ username: 'member' });
    const { wave } = services.account.listener.get();
    act(() => wave.settings.merge({ mood: 'calm' }));
    await act(() => wave.start());
    act(() => wave.settings.merge({ mood: 'energetic' }));
    expect(await findText('Playing now · Calm')).toBeOnTheScreen();
    expect(await findText('Next wave: Energetic')).toBeOnTheScreen();
  });
});
