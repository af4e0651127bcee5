import { OTHER_DEVICE } from '../../../dev/fakes/fakePushChannel.js';
import { someTracks } from '../../playback/support/testPlayer.js';
import { arrive, outcomes, send, start } from './steps.js';

describe('the source', () => {
  it.each(['blocked', 'unplayable', 'hostingParty'])(
    'resumes and says why when the target is %s',
    async outcome => {
      const source = start(someTracks(2));
      await source.pass(5000);
      const { reply, moved } = send(source);
      reply(outcome);
      expect(await moved).toBe(false);
      expect(source.engine.inspect()).toMatchObject({
        state: 'playing',
        positionMs: 5000,
      });
      expect(source.toast()).toBe(`devices:outcome.${outcome}`);
    },
  );

  it('resumes after 10 s without word, and calls the transfer off', async () => {
    const source = start(someTracks(2));
    send(source);
    await source.pass(9999);
    expect(source.soundingId()).toBeNull();
    await source.pass(1);
    expect(source.soundingId()).toBe('1');
    expect(source.sent('transferCancel')).toHaveLength(1);
  });

  it.each([
    [9900, '1', ['finish 1']],
    [10_100, null, []],
  ])('has a target go offline after %d ms', async (afterMs, id, verdicts) => {
    const source = start(someTracks(1));
    await source.pass(100_000);
    const { reply, leave } = send(source);
    reply('playing');
    await source.pass(afterMs);
    leave();
    expect(source.soundingId()).toBe(id);
    await source.pass(101_000);
    expect(source.verdicts()).toEqual(verdicts);
  });

  it('stays silent if it was paused, or the target has passed the music on', () => {
    const paused = start(someTracks(2));
    paused.player.pause();
    send(paused).leave();
    const first = start(someTracks(2));
    const { reply, leave } = send(first);
    reply('playing');
    reply('movedOn');
    leave();
    expect([paused.soundingId(), first.soundingId()]).toEqual([null, null]);
  });

  it('calls it off when Play is pressed before the target sounds', async () => {
    const source = start(someTracks(2));
    const { moved } = send(source);
    source.player.play();
    expect(await moved).toBe(false);
    expect(source.sent('transferCancel')).toHaveLength(1);
  });

  it('stays silent when the target leaves long after, though its own timers stood still', async () => {
    const source = start(someTracks(2));
    jest.spyOn(source.clock, 'after').mockReturnValue(() => {});
    const { reply, leave } = send(source);
    reply('playing');
    await source.pass(60_000);
    leave();
    expect(source.player.state.get().wantsSound).toBe(false);
  });

  it('calls it off again once either device has a new socket', () => {
    const source = start(someTracks(2));
    const { reply, leave } = send(source);
    leave();
    reply('playing', { address: 'new-socket' });
    source.push.reconnect();
    expect(source.sent('transferCancel').map(({ to }) => to)).toEqual([
      OTHER_DEVICE.address,
      'new-socket',
      'new-socket',
    ]);
  });

  it('leaves the music with a target that is back before it was missed', () => {
    const source = start(someTracks(2));
    const { transfer, reply, leave } = send(source);
    const target = arrive(transfer, someTracks(2));
    target.push.reconnect();
    expect(outcomes(target)).toEqual(['playing', 'playing']);
    reply('playing');
    reply('playing', { address: 'new-socket' });
    leave();
    expect(source.soundingId()).toBeNull();
  });

  it('plays on, like the other, when two devices send to each other at once', () => {
    const [one, other] = [start(someTracks(1)), start(someTracks(1, 50))];
    const [there, back] = [send(one), send(other)];
    other.push.emitTransfer(someTracks(1), there.transfer);
    one.push.emitTransfer(someTracks(1, 50), back.transfer);
    there.reply(outcomes(other)[0]);
    back.reply(outcomes(one)[0]);
    expect([one.soundingId(), other.soundingId()]).toEqual(['1', '50']);
    expect(one.toast()).toBe('devices:outcome.busy');
  });

  it('tells a likely target where the music is, for half a minute', async () => {
    const source = start(someTracks(2));
    source.transfers.hintTo(OTHER_DEVICE.address);
    await source.pass(60_000);
    const { trackId, positionMs } = source.sent('transferHint').at(-1);
    expect([trackId, Math.round(positionMs / 1000)]).toEqual(['1', 27]);
  });

  it('sends once for a double tap', () => {
    const source = start(someTracks(2));
    send(source);
    send(source);
    expect(source.sent('transfer')).toHaveLength(1);
  });
});
