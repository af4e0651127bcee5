import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { INVITE_CODE } from '../../../../dev/standIn/standIn.js';
import { App } from '../../../../src/App.jsx';
import { findButton, findText, press } from '../../../support/renderApp.jsx';
import {
  STAND_IN_URL,
  settle,
  signIn,
} from '../../../support/standInDevice.js';
import { preparePhone, signedInPhone } from './companionPhone.js';

const SERVER = `server=${encodeURIComponent(STAND_IN_URL)}`;
const findValue = text =>
  screen.findByDisplayValue(text, {}, { timeout: 60_000 });

async function show(phone) {
  await phone.services.language.load();
  render(<App services={phone.services} />);
  await act(settle);
}

test('an invite link that opens the app contacts nobody until Connect is pressed', async () => {
  const phone = preparePhone();
  phone.post('link', { url: `woodnote://invite/${INVITE_CODE}?${SERVER}` });
  await show(await phone.launch());
  await findValue(`${STAND_IN_URL}/invite/${INVITE_CODE}`);
  expect(phone.requests).toEqual([]);

  await press('Connect');
  await findValue(INVITE_CODE);
  expect(phone.services.account.servers.get().list).toEqual([]);
});

test('a party link waits for the sign-in, and then for Join', async () => {
  const phone = await preparePhone().launch();
  await show(phone);
  await act(() =>
    phone.post('link', { url: `woodnote://party/k7m2qx?${SERVER}` }),
  );
  await findValue(STAND_IN_URL);
  await act(() => signIn(phone.services));
  await findValue('K7M2QX');
  expect(JSON.stringify(phone.requests)).not.toContain('K7M2QX');
});

test('a wave link plays it and shows it', async () => {
  const phone = await signedInPhone();
  await show(phone);
  await act(() => phone.post('link', { url: 'woodnote://wave?mood=calm' }));
  await findButton('How it was picked');
  expect(phone.playing().feed.state.settings.mood).toBe('calm');
});

test('a connected watch is listed in Devices as a remote', async () => {
  const phone = await signedInPhone();
  await show(phone);
  act(() => phone.services.sheets.open('devices'));
  await findText(Platform.OS === 'ios' ? 'Apple Watch' : 'Round watch');
  expect(screen.getByText('Remote control for this device')).toBeOnTheScreen();
});

test('only Android offers a preset for Do Not Disturb, which applies once it is switched on', async () => {
  const phone = await signedInPhone();
  const { settings } = phone.listener().wave;
  await phone.post('focus', { mode: 'doNotDisturb' });
  await show(phone);
  await press('Settings');
  await findButton('Sign out');
  const toggle = screen.queryByRole('switch', { name: /Do Not Disturb/ });
  expect(Boolean(toggle)).toBe(Platform.OS === 'android');
  expect(settings.get().mood).toBe('any');
  if (toggle) {
    await userEvent.press(toggle);
    await userEvent.press(screen.getByRole('radio', { name: 'Sleep' }));
    expect(settings.get()).toMatchObject({ mood: 'calm', activity: 'sleep' });
    await act(() => phone.post('focus', {}));
    expect(settings.get()).toMatchObject({ mood: 'any', activity: 'any' });
  }
});
