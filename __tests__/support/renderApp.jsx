import {
  act,
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { App } from '../../src/App.jsx';
import {
  createStandInDevice,
  launch,
  settle,
  signIn,
} from './standInDevice.js';

// Only there to end a test that would hang.
configure({ asyncUtilTimeout: 120_000 });

export const findButton = name => screen.findByRole('button', { name });
export const findText = text => screen.findByText(text);
export const press = async name => userEvent.press(await findButton(name));
export const fill = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

/** The whole app on a fake phone with the stand-in server; signed in if `username` is given. */
export async function renderApp({ username, ...parts } = {}) {
  const device = createStandInDevice(parts);
  const services = await launch(device.platform);
  if (username) {
    await signIn(services, username);
  }
  await services.language.load();
  render(<App services={services} />);
  await act(settle);
  return { ...device, services };
}
