import { WAVE } from '../../src/downloads/subjects.js';
import { json, manyTracks } from '../downloads/support/traveller.js';
import { createListener, numbers } from './support/waveListener.js';

async function playing(mood) {
  const phone = await createListener();
  await phone.act(({ wave }) => wave.start({ mood }));
  return phone;
}

const correct = (phone, id) =>
  phone.act(({ moodCorrections }) => moodCorrections.correct({ id }, 'calm'));

describe('"Not this mood"', () => {
  it('moves on at once with no skip, and has the queue picked again', async () => {
    const phone = await playing('calm');
    await correct(phone, '100');
    expect(phone.currentId()).toBe('101');
    expect(phone.queuedIds()).toContain('200');
    expect(phone.standIn.events()).toMatchObject([
      { kind: 'correction', trackId: '100', mood: 'calm', isWrong: true },
    ]);
  });

  it.each([
    ['calm', false],
    ['upbeat', true],
  ])('from another device reaches a %s wave: stays %s', async (mood, stays) => {
    const phone = await playing(mood);
    const corrections = [{ trackId: '101', mood: 'calm', isWrong: true }];
    phone.answer(/marks\/moods/, () => json({ corrections }));
    phone.platform.push.emit({ type: 'changed', topic: 'moods' });
    await phone.wait(3000);
    expect(phone.queuedIds().includes('101')).toBe(stays);
  });

  it('holds offline and through a restart, can be undone, and is sent later', async () => {
    const phone = await createListener();
    const offlineIds = async () => {
      await phone.restart();
      await phone.act(({ wave }) => wave.start({ mood: 'calm' }));
      return [...new Set(phone.queuedIds())].sort();
    };
    phone.offerWave(manyTracks(4));
    await phone.download(WAVE);
    await phone.setNetwork({ connected: false });
    await correct(phone, '1000');
    await correct(phone, '1001');
    await phone.act(({ toasts }) => toasts.undo());
    expect(await offlineIds()).toEqual(numbers(1001, 3));

    await phone.setNetwork({ connected: true });
    expect(phone.standIn.events().map(({ isWrong }) => isWrong)).toEqual([
      true,
      true,
      false,
    ]);
  });
});
