import { OTHER_DEVICE } from '../../../dev/fakes/fakePushChannel.js';
import { TRANSFER_ITEMS_MAX } from '../../../protocol/devices.js';
import { MESSAGE_MAX_BYTES } from '../../../protocol/socket.js';
import { ALBUM, someTracks } from '../../playback/support/testPlayer.js';
import { arrive, outcomes, send, start } from './steps.js';
import { setRepeat } from '../../playback/support/setRepeat.js';

describe('moving playback', () => {
  it('carries the queue, the exact place, shuffle, repeat and the feed', async () => {
    const feed = { kind: 'list', state: { cursor: 'abc' } };
    const source = start(someTracks(9), {
      context: ALBUM,
      feed,
      shuffle: true,
    });
    setRepeat(source.player, 'all');
    await source.pass(12_180);
    const target = arrive(send(source).transfer, someTracks(9));

    expect(source.soundingId()).toBeNull();
    expect(target.engine.inspect()).toMatchObject({
      state: 'playing',
      positionMs: 12_180,
    });
    expect(target.player.snapshot()).toEqual({
      ...source.player.snapshot(),
      positionMs: 12_180,
    });
    expect(outcomes(target)).toEqual(['playing']);
  });

  it('records no skip, and one finish for a track heard on both', async () => {
    const source = start(someTracks(2));
    await source.pass(190_000);
    const { transfer, reply, moved } = send(source);
    const target = arrive(transfer, someTracks(2));
    reply('playing');
    expect(await moved).toBe(true);
    await target.pass(11_000);
    source.player.playTracks(someTracks(1, 7));
    expect([source.verdicts(), target.verdicts()]).toEqual([[], ['finish 1']]);
  });

  it('fits the part of a huge queue round the current track into one message', () => {
    const tracks = someTracks(20_000, 1_000_000);
    const source = start(tracks, { context: ALBUM, shuffle: true });
    source.player.jumpTo(source.player.state.get().items[12_000].id);
    const playingId = source.soundingId();
    const { transfer } = send(source);
    expect(transfer.playback.items).toHaveLength(TRANSFER_ITEMS_MAX);
    expect(JSON.stringify(transfer).length).toBeLessThan(MESSAGE_MAX_BYTES);
    expect(arrive(transfer, tracks).soundingId()).toBe(playingId);
  });

  it('sounds before the rest of a long queue is there, and is not restarted by it', async () => {
    const tracks = someTracks(500);
    const feed = { kind: 'list', state: { cursor: 'abc' } };
    const source = start(tracks, { context: ALBUM, feed, index: 250 });
    const post = jest
      .fn()
      .mockRejectedValueOnce(new Error('Unreachable'))
      .mockResolvedValue({ tracks });
    const target = arrive(send(source).transfer, tracks.slice(220, 281), post);
    await target.pass();
    expect([target.soundingId(), target.queuedIds().length]).toEqual([
      '251',
      61,
    ]);

    await target.pass(201_000);
    expect(target.queuedIds()).toEqual(source.queuedIds());
    expect(target.player.state.get().feed).toEqual(feed);
    expect(target.engine.inspect().played).toEqual([
      { trackId: '251', by: 'load' },
      { trackId: '252', by: 'gapless' },
    ]);
  });

  it('passes a long queue on whole, however soon after it arrived', async () => {
    const tracks = someTracks(500);
    const target = arrive(send(start(tracks)).transfer, tracks);
    target.transfers.sendTo(OTHER_DEVICE);
    await target.pass();
    expect(target.sent('transfer')[0].playback.items).toHaveLength(500);
  });

  it('leaves out tracks that are gone, unless it is the playing one', () => {
    const { transfer } = send(start(someTracks(4), { index: 2 }));
    const target = arrive(transfer, someTracks(2, 2));
    expect([target.queuedIds(), target.soundingId()]).toEqual([
      ['2', '3'],
      '3',
    ]);
    expect(outcomes(arrive(transfer, someTracks(2)))).toEqual(['unplayable']);
  });
});
