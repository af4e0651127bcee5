import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startSharedServer } from '../support/sharedServer.js';
import { twoDevices } from './twoDevices.js';
import { startSecondServer } from './twoProcesses.js';

const server = await startSharedServer();

const WATCH = { type: 'remoteWatch', isWatching: true };
const COMMANDS = {
  type: 'remoteCommands',
  commands: [{ id: 'first', name: 'volume', value: 0.5, musicId: 'music' }],
};
const GIVE_WAY = { type: 'giveWay', musicId: 'music', startedAt: 1.5 };
const reportOf = itemCount => ({
  type: 'remoteReport',
  isWhole: true,
  answered: {},
  state: { status: 'playing', wantsSound: true, repeat: 'off' },
  position: { positionMs: 1200, bufferedMs: 9000 },
  volume: { volume: 1, muted: false },
  sleep: { leftMs: 60_000 },
  queue: {
    parts: Array.from({ length: itemCount }, (_, id) => ({ id, trackId: '1' })),
    tracks: [],
    currentId: 0,
  },
});

async function expectPassedOn(message, sender, receiver) {
  sender.send({ ...message, to: receiver.address });
  const { from, ...arrived } = await receiver.latest(message.type);
  assert.deepEqual([from.address, arrived], [sender.address, message]);
}

describe('remote control', () => {
  it('works across processes, with a long report ahead of a short one', async context => {
    const second = await startSecondServer(server);
    context.after(second.close);
    const [phone, kitchen] = await twoDevices(server, { url: second.url });
    const tab = await kitchen.connectAgain();
    await expectPassedOn(COMMANDS, phone, kitchen);
    const reports = [reportOf(5000), reportOf(1)];
    reports.forEach(report =>
      kitchen.send({ ...report, to: [phone.address, tab.address] }),
    );
    for (const remote of [phone, tab]) {
      await remote.latest(
        'remoteReport',
        ({ queue }) => queue.parts.length === 1,
      );
      assert.deepEqual(
        remote.all('remoteReport').map(({ from, ...report }) => report),
        reports,
      );
    }
  });

  for (const message of [WATCH, COMMANDS, GIVE_WAY, reportOf(1)]) {
    it(`never reaches another person's device: ${message.type}`, async () => {
      const [[phone], [stranger]] = [
        await twoDevices(server),
        await twoDevices(server),
      ];
      const { address } = stranger;
      phone.send({ ...message, to: message.queue ? [address] : address });
      assert.equal((await phone.latest('left')).address, address);
      assert.deepEqual(stranger.all(message.type), []);
    });
  }

  for (const message of [WATCH, COMMANDS, GIVE_WAY]) {
    it(`reaches a TV, and from there only its own tabs: ${message.type}`, async () => {
      const [phone, tv] = await twoDevices(server, { sharedScreen: true });
      tv.send({ ...message, to: phone.address });
      await tv.latest('refused');
      await expectPassedOn(message, phone, tv);
      await expectPassedOn(message, tv, await tv.connectAgain());
      assert.deepEqual(phone.all(message.type), []);
    });
  }

  it('tells a device that is gone from one that is between two sockets', async () => {
    const second = await startSecondServer(server);
    const [phone, kitchen] = await twoDevices(server, { url: second.url });
    const isReconnecting = async socket =>
      (await phone.latest('left', ({ address }) => address === socket.address))
        .isReconnecting;
    await second.close();
    assert.equal(await isReconnecting(kitchen), true);
    const again = await kitchen.connectAgain();
    const last = await kitchen.connectAgain({ replaces: again.address });
    assert.equal(await isReconnecting(again), true);
    last.close();
    assert.equal(await isReconnecting(last), false);
  });
});
