import { ENGINE_CONTRACT, TRACK_MS } from '../../support/engineContract.js';
import { createFakePhone, item } from './fakePhone.js';

test.each(ENGINE_CONTRACT)('the phone engine $name', async scenario => {
  const phone = createFakePhone({ loadMs: 50 });
  phone.faults.broken = { code: 'unplayable' };
  const seen = await scenario.play({
    engine: phone.engine,
    item: key => item(key, { durationMs: TRACK_MS, album: 'One album' }),
    advance: phone.pass,
  });
  expect(seen).toEqual(scenario.expected);
});
