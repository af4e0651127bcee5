import assert from 'node:assert/strict';
import { constants, getPriority, setPriority } from 'node:os';
import { it } from 'node:test';
import { giveWay } from '../../src/giveWay.js';

const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;

it('lowers the priority of background work, and never raises it', () => {
  giveWay();
  assert.ok(getPriority() >= PRIORITY_BELOW_NORMAL);

  setPriority(PRIORITY_LOW);
  giveWay();
  assert.equal(getPriority(), PRIORITY_LOW);
});
