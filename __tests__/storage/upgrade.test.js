import { readFileSync, readdirSync } from 'node:fs';
import { createFakeFiles } from '../../dev/fakes/fakeFiles.js';
import {
  createStandInDevice,
  launch,
  settle,
} from '../support/standInDevice.js';

const VERSIONS_DIR = 'dev/upgradeSamples/versions';

function phoneFrom(version) {
  const sample = JSON.parse(
    readFileSync(`${VERSIONS_DIR}/${version}/device.json`),
  );
  const { platform, standIn } = createStandInDevice();
  platform.files = createFakeFiles(platform.fetch, sample.files);
  for (const part of ['keyValue', 'secrets']) {
    Object.entries(sample[part]).forEach(entry => platform[part].set(...entry));
  }
  return { sample, platform, standIn };
}

it.each(readdirSync(VERSIONS_DIR))(
  'opens what version %s stored on a phone',
  async version => {
    const { sample, platform, standIn } = phoneFrom(version);
    const { account, appearance, soundSettings } = await launch(platform);
    const { user, downloads, player } = account.listener.get();
    await downloads.ready;
    await settle();
    expect(user.username).toBe('member');
    expect(appearance.get().theme).toBe('dark');
    expect(soundSettings.get().transition).toBe('smart');
    expect(player.state.get()).toMatchObject({ index: 1, status: 'paused' });
    expect(player.position.get().positionMs).toBe(20_000);
    expect(standIn.events()).toMatchObject([{ kind: 'like', trackId: '11' }]);
    expect(downloads.tracks.get()).toHaveLength(4);
    const [file] = downloads.localFiles('11');
    expect(sample.files).toContain(file);
    expect(platform.files.paths()).toContain(file);
  },
);

it.each(readdirSync(VERSIONS_DIR))(
  'drops withdrawn tracks from the queue and the downloads of version %s',
  async version => {
    const { platform, standIn } = phoneFrom(version);
    const ranges = [
      { firstId: '9', lastId: '12' },
      { firstId: '14', lastId: '100' },
    ];
    platform.fetch = async (url, options) =>
      url.endsWith('/withdrawn')
        ? new Response(JSON.stringify({ ranges }))
        : standIn.fetch(url, options);
    const { account } = await launch(platform);
    const { downloads, player } = account.listener.get();
    platform.push.reconnect();
    await downloads.ready;
    await settle();
    expect(player.state.get().items).toMatchObject([{ track: { id: '13' } }]);
    expect(downloads.tracks.get()).toMatchObject([{ id: '13' }]);
  },
);
