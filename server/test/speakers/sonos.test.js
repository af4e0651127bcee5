import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createFakeSonos } from '../../../dev/fakes/fakeSonos.js';
import { serveSpeaker } from '../../../dev/fakes/serveSpeaker.js';
import { describeSpeaker } from '../../src/speakers/upnp/describeSpeaker.js';
import { openRenderer } from '../../src/speakers/upnp/renderer.js';

/** A pair in the living room, grouped with the kitchen, and a study by itself. */
async function meetHousehold(t, options) {
  const { addPlayer } = createFakeSonos(options);
  const living = addPlayer('Living & Dining');
  const players = [
    living,
    addPlayer('Kitchen', { follows: living }),
    addPlayer('Living & Dining', { follows: living, isInvisible: true }),
    addPlayer('Study'),
  ];
  const described = await Promise.all(
    players.map(async player => {
      const served = await serveSpeaker(player);
      t.after(served.close);
      return describeSpeaker(served);
    }),
  );
  const offered = described.filter(({ takesCommands }) => takesCommands);
  return { players, offered, names: offered.map(({ name }) => name) };
}

describe('a Sonos household', () => {
  it('offers each group once, under the names of its rooms', async t => {
    assert.deepEqual((await meetHousehold(t)).names, [
      'Kitchen + Living & Dining',
      'Study',
    ]);
  });

  it("that will not tell its groups offers each by its leader's room", async t => {
    assert.deepEqual((await meetHousehold(t, { isLarge: true })).names, [
      'Living & Dining',
      'Study',
    ]);
  });

  it('with UPnP switched off offers nothing', async t => {
    assert.deepEqual((await meetHousehold(t, { forbidsUpnp: true })).names, []);
  });

  it("sets a whole group's volume, and keeps its balance", async t => {
    const { players, offered } = await meetHousehold(t);
    const group = openRenderer(offered[0]);
    players[1].act('SetVolume', { DesiredVolume: 5 });
    assert.deepEqual(await group.volume(), { percent: 15, muted: false });
    await group.setVolume(30);
    await group.setMuted(true);
    assert.deepEqual(
      players
        .map(player => player.inspect())
        .map(({ volume, muted }) => `${volume} ${muted}`),
      ['40 true', '10 true', '40 true', '20 false'],
    );
  });
});
