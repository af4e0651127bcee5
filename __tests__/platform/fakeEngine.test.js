import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { createFakeEngine } from '../../dev/fakes/fakeEngine.js';
import { ENGINE_CONTRACT, TRACK_MS } from '../support/engineContract.js';

test.each(ENGINE_CONTRACT)('the fake engine $name', async scenario => {
  const clock = createFakeClock();
  const engine = createFakeEngine({ clock });
  engine.fail('broken', 'decode');
  const item = key => ({ key, trackId: key, durationMs: TRACK_MS, source: {} });
  const seen = await scenario.play({ engine, item, advance: clock.advance });
  expect(seen).toEqual(scenario.expected);
});
