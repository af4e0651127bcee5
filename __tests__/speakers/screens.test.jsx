import { act, screen, userEvent } from '@testing-library/react-native';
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

test('on a remote, Output says where the sound is, and This device brings it here', async () => {
  const { push } = (await renderApp({ username: 'member' })).platform;
  const tracks = someTracks(1);
  await act(async () => push.emitPlaying(tracks));
  await press('Now playing: Track 1');
  await press('Output');
  const here = await screen.findByRole('radio', { name: 'This device' });
  expect(here).not.toBeChecked();
  await userEvent.press(here);
  const request = push.sent.find(({ type }) => type === 'transferRequest');
  expect(request).toBeDefined();
  await act(async () => push.emitTransfer(tracks, request));
  expect(screen.getByRole('radio', { name: 'This device' })).toBeChecked();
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
