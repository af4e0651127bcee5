import assert from 'node:assert/strict';
import { constants, getPriority, setPriority } from 'node:os';
import { it } from 'node:test';
import { lowerPriority } from '../../src/lowerPriority.js';

const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;

it('lowers the priority of background work, and never raises it', () => {
  lowerPriority();
  assert.ok(getPriority() >= PRIORITY_BELOW_NORMAL);

  setPriority(PRIORITY_LOW);
  lowerPriority();
  assert.equal(getPriority(), PRIORITY_LOW);
});
