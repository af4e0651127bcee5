import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { connectAs } from '../support/testSocket.js';
import { startSecondServer } from './twoProcesses.js';

const PLAYING = {
  title: 'Night Ferry 🌊',
  artistName: 'Blue Meridian',
  artworkUrl: null,
  isPlaying: true,
  isParty: false,
};

const listed = (socket, names) =>
  socket
    .latest('devices', ({ devices }) => {
      return devices.map(({ name }) => name).join() === names.join();
    })
    .then(({ devices }) => devices);

describe('the list of online devices', () => {
  let server;
  let second;
  before(async () => {
    server = await startTestServer();
    second = await startSecondServer(server);
  });
  after(async () => {
    await second.close();
    await server.close();
  });

  async function household(role) {
    const { user } = await server.addUser(role);
    const signIn = (name, kind, sharedScreen) =>
      server.addSession(user.id, { device: { name, kind }, sharedScreen });
    const phone = await signIn('Phone', 'phone');
    return {
      phone,
      laptop: await signIn('Laptop', 'computer'),
      tv: await signIn('TV', 'tv', true),
      watcher: await connectAs(phone, server.url),
    };
  }

  it('follows a device in another process as it comes, plays and goes', async () => {
    const { phone, laptop, watcher } = await household();
    const socket = await connectAs(laptop, second.url);
    socket.send({ type: 'status', inFront: true, playing: PLAYING });
    const { devices } = await watcher.latest(
      'devices',
      news => news.devices[1]?.isActive,
    );
    assert.deepEqual(devices[1], {
      id: laptop.deviceId,
      name: 'Laptop',
      kind: 'computer',
      online: true,
      isActive: true,
      playing: PLAYING,
      address: socket.address,
    });
    assert.deepEqual((await phone.get('/api/devices')).body.items, devices);

    socket.close();
    await listed(watcher, ['Phone']);
    assert.equal((await watcher.latest('left')).address, socket.address);
  });

  it("shows nobody else's devices, and a TV only itself", async () => {
    const [member, guest] = [await household(), await household('guest')];
    await household('guest');
    const screen = await connectAs(member.tv, server.url);
    await listed(member.watcher, ['Phone', 'TV']);
    for (const [device, socket] of [
      [guest.phone, guest.watcher],
      [member.tv, screen],
    ]) {
      const { items } = (await device.get('/api/devices')).body;
      const heard = socket.all('devices').flatMap(({ devices }) => devices);
      const ids = new Set([...items, ...heard].map(({ id }) => id));
      assert.deepEqual([...ids], [device.deviceId]);
    }
  });

  it('lists two tabs once: as the one that plays, else the one in front', async () => {
    const { laptop, watcher } = await household();
    const older = await connectAs(laptop, server.url);
    const newer = await connectAs(laptop, second.url);
    const spokenFor = ({ address }) =>
      watcher.latest(
        'devices',
        ({ devices }) => devices.length === 2 && devices[1].address === address,
      );
    await spokenFor(newer);
    newer.send({ type: 'status', inFront: false, playing: null });
    await spokenFor(older);
    newer.send({ type: 'status', inFront: false, playing: PLAYING });
    await spokenFor(newer);
    newer.close();
    await spokenFor(older);
  });

  it("drops a device's dead socket when it connects again, and only its own", async () => {
    const { laptop, tv, watcher } = await household();
    const dead = await connectAs(laptop, server.url);
    dead.send({ type: 'status', inFront: true, playing: PLAYING });
    await watcher.latest('devices', ({ devices }) => devices[1]?.isActive);
    await connectAs(tv, server.url, { replaces: watcher.address });
    const { address } = await connectAs(laptop, server.url, {
      replaces: dead.address,
    });
    await dead.closed;
    await watcher.latest(
      'devices',
      news => news.devices[1].address === address,
    );
    await listed(watcher, ['Phone', 'Laptop', 'TV']);
  });

  it('forgets the sockets of a process that died', async () => {
    const { phone, laptop, watcher } = await household();
    await server.db.run({
      text: `insert into sockets (address, session_id, user_id, in_front, seen_at)
        values (gen_random_uuid(), $1, $2, true, now() - interval '1 minute')`,
      values: [laptop.deviceId, laptop.user.id],
    });
    await (await startSecondServer(server)).close();
    await watcher.latest('left');
    assert.equal((await phone.get('/api/devices')).body.total, 1);
  });

  it('shows a new name at once, tidied', async () => {
    const { phone, laptop, watcher } = await household();
    const rename = name =>
      laptop.patch(`/api/devices/${phone.deviceId}`, { name });
    await rename('  Kitchen \n <b>radio</b> ');
    await listed(watcher, ['Kitchen <b>radio</b>']);
    assert.equal((await rename('🎵'.repeat(60))).status, 204);
    for (const [name, code] of [
      [' ', 'name_missing'],
      ['\u3164', 'name_missing'],
      ['x'.repeat(61), 'name_too_long'],
      ['a\0', 'bad_request'],
    ]) {
      assert.equal((await rename(name)).body.error.code, code);
    }
  });

  it('refuses a title that the database cannot hold', async () => {
    const { watcher } = await household();
    for (const title of ['a\0', '\ud83c']) {
      const playing = { ...PLAYING, title };
      watcher.send({ type: 'status', inFront: true, playing });
    }
    watcher.send({ type: 'status', inFront: true, playing: PLAYING });
    await watcher.latest('devices', ({ devices }) => devices[0].isActive);
    assert.equal(watcher.all('refused').length, 2);
  });
});
