import { readFileSync, readdirSync } from 'node:fs';
import { createFakeFiles } from '../../dev/fakes/fakeFiles.js';
import {
  createStandInDevice,
  launch,
  settle,
} from '../support/standInDevice.js';

const VERSIONS_DIR = 'dev/upgradeSamples/versions';

it.each(readdirSync(VERSIONS_DIR))(
  'opens what version %s stored on a phone',
  async version => {
    const sample = JSON.parse(
      readFileSync(`${VERSIONS_DIR}/${version}/device.json`),
    );
    const { platform, standIn } = createStandInDevice();
    platform.files = createFakeFiles(platform.fetch, sample.files);
    for (const part of ['keyValue', 'secrets']) {
      Object.entries(sample[part]).forEach(entry =>
        platform[part].set(...entry),
      );
    }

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
