import { ENGINE_CONTRACT } from '../__tests__/support/engineContract.js';
import { expect, test } from './support/audio/studioFixtures.js';

test('the browser engine keeps the engine contract', async ({ record }) => {
  for (const { name, expected } of ENGINE_CONTRACT) {
    const { result } = await record(
      (studio, scenario) => studio.playScenario(scenario),
      name,
      { sound: false },
    );
    expect.soft(result, name).toEqual(expected);
  }
});
