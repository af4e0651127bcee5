import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LISTENER_SCREENS } from '../../src/navigation/screenList.js';
import { findText, press, renderApp } from '../support/renderApp.jsx';
import { STAND_IN_URL } from '../support/standInDevice.js';

test("a phone sends a member to the browser for files, and offers none of an owner's sources", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp({ username: 'member' });
  await press('Settings');
  await press('Bring your history');
  await press('Open in the browser');
  expect(openURL).toHaveBeenCalledWith(
    `${STAND_IN_URL}/${LISTENER_SCREENS.BringHistory.path}`,
  );

  await press('Another music server');
  await findText(/^An owner has to name its address/);
  expect(screen.queryByLabelText('Address')).toBeNull();
  expect(screen.queryByLabelText('Navidrome’s database')).toBeNull();
});
