import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { TRANSFER_ITEMS_MAX } from '../../../protocol/devices.js';
import { startPartyServer } from '../party/partyServer.js';
import { twoDevices } from './twoDevices.js';
import { startSecondServer } from './twoProcesses.js';

const { server, track } = await startPartyServer();

const transferOf = ({ address }, titles) => ({
  type: 'transfer',
  id: 'transfer-1',
  to: address,
  playback: {
    positionMs: 61_250,
    currentId: 1_000_000,
    naturalOrder: titles.map((_, place) => 1_000_000 + place),
    items: titles.map((title, place) => ({
      id: 1_000_000 + place,
      trackId: track(title).id,
      source: 'playlist',
      pinned: true,
      waveSessionId: randomUUID(),
    })),
  },
});

describe('a transfer', () => {
  it('carries the longest queue whole to another process', async context => {
    const second = await startSecondServer(server);
    context.after(second.close);
    const [source, target] = await twoDevices(server, { url: second.url });
    const titles = Array.from(
      { length: TRANSFER_ITEMS_MAX },
      (_, place) => `${(place % 24) + 1}`,
    );
    const sent = transferOf(target, titles);
    source.send(sent);
    const { playback, tracks, from } = await target.latest('transfer');
    assert.deepEqual(playback, sent.playback);
    assert.deepEqual(tracks, titles.slice(0, 24).map(track));

    const answer = { type: 'transferOutcome', id: sent.id, outcome: 'playing' };
    target.send({ ...answer, to: from.address });
    assert.equal((await source.latest('transferOutcome')).outcome, 'playing');
  });

  it('describes no track that the user may not see', async () => {
    const [source, target] = await twoDevices(server);
    source.send(transferOf(target, ['Lent', '1']));
    assert.deepEqual((await target.latest('transfer')).tracks, [track('1')]);
    for (const title of ['Lent', '1']) {
      const place = { trackId: track(title).id, positionMs: 500 };
      source.send({ type: 'transferHint', to: target.address, ...place });
    }
    await target.latest(
      'transferHint',
      ({ trackId }) => trackId === track('1').id,
    );
    assert.deepEqual(
      target.all('transferHint').map(({ tracks }) => tracks),
      [[], [track('1')]],
    );

    const ids = ['Lent', '1'].map(title => track(title).id);
    const { body } = await (
      await server.addUser()
    ).post('/api/tracks/lookup', { ids });
    assert.deepEqual(body.tracks, [track('1')]);
  });

  it("never reaches another person's device", async () => {
    const [[source], [stranger]] = [
      await twoDevices(server),
      await twoDevices(server),
    ];
    source.send(transferOf(stranger, ['1']));
    assert.equal((await source.latest('left')).address, stranger.address);
    assert.deepEqual(stranger.all('transfer'), []);
  });

  for (const request of [
    { type: 'transferRequest', id: 'asked' },
    { type: 'transferHintRequest' },
  ]) {
    it(`cannot be asked for with the remote of a TV: ${request.type}`, async () => {
      const [phone, tv] = await twoDevices(server, { sharedScreen: true });
      tv.send({ ...request, to: phone.address });
      await tv.latest('refused');
      phone.send({ ...request, to: tv.address });
      await tv.latest(request.type);
      assert.deepEqual(phone.all(request.type), []);
    });
  }

  it('tells the source of a target that falls silent without hanging up', async () => {
    const [source, target] = await twoDevices(server, { autoPong: false });
    source.send(transferOf(target, ['1']));
    await target.latest('heartbeat');
    // It is asked ahead of the usual round, which reaches the older socket first.
    assert.deepEqual(source.all('heartbeat'), []);
    await source.latest('left', ({ address }) => address === target.address);
  });
});
