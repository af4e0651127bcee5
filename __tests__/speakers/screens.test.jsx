import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { identifyServer } from '../../src/account/findServer.js';
import { createPhoneOutputPicker } from '../../src/platform/phone/phoneOutputPicker.js';
import { ALBUM, someTracks } from '../playback/support/testPlayer.js';
import {
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';
import { STAND_IN_URL } from '../support/standInDevice.js';

describe('Server Connect', () => {
  it('lists an announced server at the address that answers, and not an impostor', async () => {
    const { platform, services } = await renderApp();
    const { id, name } = await identifyServer(platform, STAND_IN_URL);
    await press('Add server');
    await findText('Looking on this network…');
    await act(async () =>
      platform.discovery.announce([
        { id: 'another', urls: ['http://impostor.test:4440'] },
        { id, urls: [`${STAND_IN_URL}/nothing-here`, STAND_IN_URL] },
      ]),
    );
    await findText(/stand-in\.test/);
    expect(screen.getAllByText(name)).toHaveLength(1);
    await press(new RegExp(name));
    await findButton('Sign in');
    expect(services.account.chosenServer.get().url).toBe(STAND_IN_URL);
  });

  it('shows only the URL field where the permission is denied', async () => {
    const { platform } = await renderApp();
    platform.discovery.deny();
    await press('Add server');
    await findButton('Connect');
    expect(screen.getByLabelText('Server URL')).toBeOnTheScreen();
    expect(screen.queryByText(/Found nearby|Looking/)).toBeNull();
  });
});

test("Output opens the system's picker, and says so if it will not open", async () => {
  const outputPicker = createPhoneOutputPicker({
    os: Platform.OS,
    outputPicker: { show: async () => false },
  });
  const { services } = await renderApp({ username: 'member', outputPicker });
  const { player } = services.account.listener.get();
  await act(async () => player.playTracks(someTracks(1), { context: ALBUM }));
  await press('Now playing: Track 1');
  await press('Output');
  await press(Platform.OS === 'ios' ? /AirPlay/ : /Bluetooth and headphones/);
  await findText(/did not open/);
  expect(screen.getByRole('radio', { name: 'This device' })).toBeChecked();
});
