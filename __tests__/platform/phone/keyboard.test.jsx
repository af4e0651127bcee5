import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';

const SCREEN_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;
// What each system sends to an app that draws behind its bars.
const { moment, hiddenAtY } = Platform.select({
  ios: { moment: 'Will', hiddenAtY: SCREEN_HEIGHT },
  android: { moment: 'Did', hiddenAtY: SCREEN_HEIGHT - SYSTEM_BARS_HEIGHT },
});

const moveKeyboard = (change, screenY) =>
  act(async () =>
    DeviceEventEmitter.emit(`keyboard${moment}${change}`, {
      endCoordinates: { screenY },
    }),
  );

test('a form makes room for the keyboard, and takes all of it back', async () => {
  render(<KeyboardAvoidingView behavior="padding" testID="form" />);
  const form = screen.getByTestId('form');
  await act(() =>
    fireEvent(form, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } },
    }),
  );
  await moveKeyboard('Show', 500);
  expect(form).toHaveStyle({ paddingBottom: 300 });
  await moveKeyboard('Hide', hiddenAtY);
  expect(form).toHaveStyle({ paddingBottom: 0 });
});
