import { screen, userEvent } from '@testing-library/react-native';
import {
  findButton,
  findText,
  press,
  renderApp,
} from '../support/renderApp.jsx';

test('on a phone, a bar of last year leads to its plays, which play', async () => {
  const { requests, platform } = await renderApp({ username: 'member' });
  const lastYear = new Date(platform.clock.now()).getFullYear() - 1;
  await press('Settings');
  await press(/^Your listening/);
  await findText('9 min less than by now last month');
  await userEvent.press(screen.getByRole('tab', { name: 'Year' }));
  await press('The year before');
  await findText('9 min less than the year before');

  await press(`January ${lastYear} · 1 minute · 1 play`);
  await screen.findByRole('heading', {
    name: new RegExp(`January 1, ${lastYear}`),
  });
  await userEvent.press(await findText(/^12:00\sPM · The Salt Orchard/));
  await findButton('Now playing: Low Tide Lanterns');
  expect(requests.find(({ url }) => url.includes('/history')).url).toMatch(
    `from=${lastYear}-01-01&to=${lastYear}-01-31`,
  );
});
