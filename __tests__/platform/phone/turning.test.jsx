import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fill, renderApp } from '../../support/renderApp.jsx';

function turnTo(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

test('turning a small tablet keeps what was typed in a sheet', async () => {
  turnTo(744, 1133);
  const { services } = await renderApp({ username: 'member' });
  act(() =>
    services.sheets.open('playlistName', { title: 'New', verb: 'Save' }),
  );
  await fill('Name', 'Sunday');
  turnTo(1133, 744);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday');
});
