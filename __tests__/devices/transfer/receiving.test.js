import { OTHER_DEVICE } from '../../../dev/fakes/fakePushChannel.js';
import { someTracks } from '../../playback/support/testPlayer.js';
import { outcomes, start } from './steps.js';

describe('the target', () => {
  it('gets its own music back when the source calls it off', async () => {
    const target = start(someTracks(2, 50));
    await target.pass(3000);
    target.push.emitTransfer(someTracks(3), { id: 'late' });
    target.push.emit({ type: 'transferCancel', id: 'late' });
    expect(target.queuedIds()).toEqual(['50', '51']);
    expect(target.engine.inspect()).toMatchObject({
      state: 'playing',
      positionMs: 3000,
    });
  });

  it('fetches hinted sound ahead, but not over mobile data', () => {
    const target = start();
    const prepare = jest.spyOn(target.engine, 'prepare');
    const hint = {
      type: 'transferHint',
      tracks: someTracks(1),
      positionMs: 61_000,
    };
    target.push.emit(hint);
    target.platform.network.set({ connected: true, metered: true });
    target.push.emit(hint);
    expect(prepare.mock.calls).toMatchObject([[{ trackId: '1' }, 61_000]]);
  });

  it('asks where the music is for a while, and never on a metered network', async () => {
    const target = start();
    target.transfers.hintFrom('elsewhere');
    await target.pass(120_000);
    target.platform.network.set({ connected: true, metered: true });
    target.transfers.hintFrom('elsewhere');
    expect(target.sent('transferHintRequest')).toHaveLength(10);
  });

  it('does not break off a party', () => {
    const target = start(someTracks(1, 50), { context: { kind: 'party' } });
    target.push.emitTransfer(someTracks(3));
    expect([target.soundingId(), outcomes(target)]).toEqual([
      '50',
      ['hostingParty'],
    ]);
  });
});

describe('bringing the music here', () => {
  const request = { type: 'transferRequest', id: 'asked', from: OTHER_DEVICE };

  it('makes the other device hand over, or say that it has nothing', () => {
    const [playing, idle] = [start(someTracks(2)), start()];
    [playing, idle].forEach(device => device.push.emit(request));
    expect(playing.sent('transfer')).toMatchObject([{ id: 'asked' }]);
    expect(playing.soundingId()).toBeNull();
    expect(outcomes(idle)).toEqual(['nothingPlaying']);
  });

  it.each([
    [9000, true, ['playing']],
    [60_000, false, ['tooLate']],
  ])('is answered after %d ms', async (afterMs, hasMoved, said) => {
    const here = start();
    const moved = here.transfers.bringFrom(OTHER_DEVICE);
    await here.pass(afterMs);
    here.push.emitTransfer(someTracks(1), here.sent('transferRequest')[0]);
    expect(await moved).toBe(hasMoved);
    expect(here.soundingId() !== null).toBe(hasMoved);
    expect(outcomes(here)).toEqual(said);
  });
});
