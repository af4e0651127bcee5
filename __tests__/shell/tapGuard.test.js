import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { createTapGuard, DOUBLE_TAP } from '../../src/shell/tapGuard.js';

const TAP = { pageX: 100, pageY: 200 };
const KEY = { ...TAP, detail: 0 };

test.each([
  ['a second tap beside the first', TAP, 399, { pageX: 110, pageY: 190 }, 1],
  ['a later tap', TAP, DOUBLE_TAP.withinMs, TAP, 2],
  ['a quick tap on the next row', TAP, 50, { pageX: 100, pageY: 244 }, 2],
  ['a key pressed twice', KEY, 50, KEY, 2],
  ["a screen reader's two presses", {}, 50, {}, 2],
])('%s', (_, first, gapMs, second, presses) => {
  const clock = createFakeClock();
  const { guard } = createTapGuard(clock);
  const [onPress, preventDefault] = [jest.fn(), jest.fn()];
  guard(onPress, 'one')({ nativeEvent: first, preventDefault });
  clock.advance(gapMs);
  guard(onPress, 'another')({ nativeEvent: second, preventDefault });
  expect(onPress).toHaveBeenCalledTimes(presses);
  // Or a browser would follow a link by loading the page anew.
  expect(preventDefault).toHaveBeenCalledTimes(2 - presses);
});
