import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { publish } from '../../src/database/bus.js';
import { DATA_CHANGED, EVERYONE } from '../../src/database/notifyDevices.js';
import { scanned, writeInto, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import { connectAs } from '../support/testSocket.js';
import { waitFor } from '../support/waitFor.js';
import { eventOf } from '../wave/waveLibrary.js';
import { startSecondServer } from './twoProcesses.js';

describe('what devices on another server process are told', () => {
  let musicDir, server, second, owner, member, outsider, track;
  const heard = {};
  // The end of a server's first scan is told some time after its status is idle.
  const ignored = new Set(['scan']);

  /** The topics that each person hears because of `act`. Notices keep their order, so a last one marks the end. */
  async function toldOf(act) {
    await act();
    await publish(server.db, DATA_CHANGED, {
      topic: 'end',
      audience: EVERYONE,
    });
    const all = Object.entries(heard);
    await waitFor(() => all.every(([, topics]) => topics.has('end')));
    all.forEach(([, topics]) => topics.delete('end'));
    const told = all
      .filter(([, topics]) => topics.size > 0)
      .map(([name, topics]) => [name, [...topics].sort().join(' ')]);
    all.forEach(([, topics]) => topics.clear());
    return Object.fromEntries(told);
  }
  const assertTold = async (act, expected) =>
    assert.deepEqual(await toldOf(act), expected);

  before(async () => {
    musicDir = await mkdtemp(path.join(tmpdir(), 'woodnote-music-'));
    await writeMusic(musicDir, [{ path: 'a/one.wav' }]);
    server = await startTestServer({ MUSIC_DIR: musicDir });
    await scanned(server);
    second = await startSecondServer(server);
    await scanned(server);
    owner = await server.addUser('owner');
    member = await server.addUser('member');
    outsider = await server.addUser('member', { folderIds: [] });
    const guest = await server.addUser('guest');
    [track] = (await member.get('/api/tracks')).body.items;
    for (const [name, person] of Object.entries({
      owner,
      member,
      outsider,
      guest,
    })) {
      const socket = await connectAs(person, second.url);
      heard[name] = new Set();
      socket.raw.on('message', data => {
        const { type, topic } = JSON.parse(data);
        if (type === 'changed' && !ignored.has(topic)) {
          heard[name].add(topic);
        }
      });
    }
    await toldOf(() => {});
  });
  after(async () => {
    await second.close();
    await server.close();
    await rm(musicDir, { recursive: true });
  });

  it('tells of a playlist those who can see it, or just could', async () => {
    const alone = { member: 'playlists' };
    const household = { ...alone, owner: 'playlists', outsider: 'playlists' };
    let url;
    await assertTold(async () => {
      const { body } = await member.post('/api/playlists', { name: 'Mine' });
      url = `/api/playlists/${body.id}`;
    }, alone);
    const add = () => member.post(`${url}/entries`, { trackIds: [track.id] });
    await assertTold(add, alone);
    await assertTold(() => member.patch(url, { shared: true }), household);
    await assertTold(add, household);
    await assertTold(() => member.patch(url, { shared: false }), household);
    await assertTold(
      () => member.patch(url, { name: 'Late', revision: 1 }),
      {},
    );
    await assertTold(() => member.delete(url), alone);
  });

  it('tells only the listener of their likes, plays and keep-outs', async () => {
    const send = kind => () =>
      member.post('/api/events', { events: [eventOf(kind, track)] });
    await assertTold(send('like'), { member: 'likes' });
    await assertTold(send('finish'), { member: 'plays' });
    let entry;
    await assertTold(
      async () => {
        const subject = { kind: 'track', target: track.id };
        entry = (await member.post('/api/wave/keep-outs', subject)).body;
      },
      { member: 'keepOuts' },
    );
    await assertTold(() => member.delete(`/api/wave/keep-outs/${entry.id}`), {
      member: 'keepOuts',
    });
  });

  it('tells a user of their devices signing in and out', async () => {
    let tablet;
    await assertTold(
      async () => {
        tablet = await server.addSession(member.user.id);
      },
      { member: 'sessions' },
    );
    await assertTold(() => tablet.post('/api/auth/logout'), {
      member: 'sessions',
    });
  });

  it('tells owners of invites and members, and a member of their role and folders', async () => {
    let code;
    const invite = async () => {
      ({ code } = (await owner.post('/api/invites')).body);
    };
    await assertTold(invite, { owner: 'invites' });
    await assertTold(() => owner.delete(`/api/invites/${code}`), {
      owner: 'invites',
    });
    await toldOf(invite);
    const login = { code, username: 'newcomer', password: 'a long password' };
    await assertTold(
      () => server.nobody.post('/api/auth/invite/accept', login),
      { owner: 'members' },
    );

    const change = fields => () =>
      owner.patch(`/api/members/${outsider.user.id}`, fields);
    await assertTold(change({ role: 'owner' }), {
      owner: 'members',
      outsider: 'account members',
    });
    await assertTold(change({ role: 'member', folderIds: [] }), {
      owner: 'members',
      outsider: 'account library',
    });
  });

  it('tells of new music only those who have its folder', async () => {
    ignored.clear();
    await writeMusic(musicDir, [{ path: 'b/two.wav' }]);
    await writeInto(musicDir, 'b/list.m3u', 'two.wav\n');
    await assertTold(
      async () => {
        await owner.post('/api/library/scan');
        await scanned(server);
      },
      {
        owner: 'library playlists scan',
        member: 'library playlists scan',
        outsider: 'playlists scan',
        guest: 'scan',
      },
    );
  });
});
