import { watchNetwork } from '../../../src/platform/web/browserNetwork.js';

test("a phone's browser follows a move to mobile data, and not each change of speed", () => {
  const connection = Object.assign(new EventTarget(), { type: 'wifi' });
  const navigator = { onLine: true, connection };
  const seen = [];
  watchNetwork(Object.assign(new EventTarget(), { navigator }), {
    onOutsideChange() {},
  }).subscribe(({ metered }) => seen.push(metered));
  for (const type of ['wifi', 'cellular', 'cellular', 'wifi']) {
    Object.assign(connection, { type }).dispatchEvent(new Event('change'));
  }
  expect(seen).toEqual([true, false]);
});
