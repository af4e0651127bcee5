import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shortTrack, simulateHome } from './simulatedHome.js';
import { setRepeat } from '../../../__tests__/playback/support/setRepeat.js';

function playWave({ player }) {
  let count = 0;
  const batch = () => Array.from({ length: 10 }, () => shortTrack(++count));
  player.registerFeed('wave', {
    more: async state => ({ tracks: batch(), state }),
  });
  player.playTracks(batch(), {
    context: { kind: 'wave' },
    feed: { kind: 'wave', state: {} },
  });
}

describe('while the phone sleeps', () => {
  it('the queue plays on, and each finish is counted once on waking', async t => {
    const home = await simulateHome(t);
    await home.sleep(95);
    await home.pass(2);
    assert.deepEqual(
      [home.onSpeaker(), home.inApp()],
      Array(2).fill('4 playing at 9'),
    );
    assert.deepEqual(home.app.verdicts(), ['finish 1', 'finish 2', 'finish 3']);
    assert.deepEqual(home.filesPlayed(), [
      '1.flac',
      '2.flac',
      '3.flac',
      '4.flac',
    ]);
  });

  it('a wave has 30 tracks in hand, and is not steered before the phone has caught up', async t => {
    const home = await simulateHome(t, { prepare: playWave });
    assert.ok(home.player.state.get().items.length > 30);
    await home.sleep(65);
    await home.player.replaceFeedTail({ keepNext: false });
    await home.pass(2);
    assert.equal(home.inApp(), '3 playing at 9');
    assert.deepEqual(home.filesPlayed(), ['1.flac', '2.flac', '3.flac']);
  });

  it('a glance at the phone tops the wave up', async t => {
    const home = await simulateHome(t, { prepare: playWave });
    const { player } = home;
    player.jumpTo(player.state.get().items.at(-31).id);
    await home.sleep(35);
    await home.pass(1);
    const { items, index } = player.state.get();
    assert.equal(items.length - index - 1, 39);
  });

  for (const [mode, files] of Object.entries({ one: '1,1,1', all: '1,2,1' })) {
    it(`repeat ${mode} goes on repeating`, async t => {
      const home = await simulateHome(t, {
        trackCount: 2,
        prepare: ({ player }) => setRepeat(player, mode),
      });
      await home.sleep(60);
      assert.equal(home.filesPlayed().join().replaceAll('.flac', ''), files);
    });
  }

  it('a track that will not play is passed over', async t => {
    const home = await simulateHome(t);
    home.speaker.failOn(({ url }) => url.includes('/2.'));
    await home.sleep(70);
    await home.pass(2);
    assert.match(home.inApp(), /^3 playing/);
    assert.deepEqual(home.app.verdicts(), ['finish 1']);
  });

  it('the sleep timer still pauses the speaker', async t => {
    const home = await simulateHome(t, {
      async prepare({ player, pass }) {
        player.pause();
        player.sleep.start(5);
        await pass(260);
        player.play();
      },
    });
    await home.sleep(50);
    assert.equal(home.onSpeaker(), '2 paused at 9');
    await home.pass(3);
    assert.deepEqual(
      [home.inApp(), home.app.verdicts()],
      ['2 paused at 9', ['finish 1']],
    );
    assert.equal(home.speaker.inspect().volume, 20);
  });

  it('music that ran out does not start again when the phone wakes', async t => {
    const home = await simulateHome(t, { trackCount: 1 });
    await home.sleep(65);
    home.player.add([shortTrack(2)]);
    await home.pass(4);
    assert.deepEqual(
      [home.inApp(), home.filesPlayed()],
      ['2 paused at 0', ['1.flac']],
    );
    assert.deepEqual(home.app.verdicts(), ['finish 1']);
  });

  it('what was heard before someone took the speaker still counts', async t => {
    const home = await simulateHome(t);
    await home.sleep(40);
    home.speaker.playSomethingElse();
    await home.sleep(5);
    await home.pass(2);
    assert.deepEqual(
      [home.inApp(), home.app.verdicts()],
      ['2 paused at 13', ['finish 1']],
    );
  });
});

describe('an app that was away', () => {
  it('takes up its cast after a restart, without disturbing the music', async t => {
    const home = await simulateHome(t);
    await home.sleep(40);
    home.killAndRestartApp();
    await home.pass(2);
    assert.equal(home.speakers.current.get().name, 'Kitchen');
    assert.deepEqual(
      [home.inApp(), home.app.verdicts()],
      ['2 playing at 14', ['finish 1']],
    );
    assert.deepEqual(
      [home.filesPlayed(), home.app.soundingId()],
      [['1.flac', '2.flac'], null],
    );
  });

  it('leaves a paused speaker paused', async t => {
    const home = await simulateHome(t);
    home.player.pause();
    await home.pass(2);
    home.killAndRestartApp();
    await home.pass(4);
    assert.deepEqual(
      [home.onSpeaker(), home.inApp()],
      Array(2).fill('1 paused at 3'),
    );
  });

  it('gets playback back from a speaker that was left paused', async t => {
    const home = await simulateHome(t);
    home.player.pause();
    for (let minute = 0; minute <= 30; minute++) {
      assert.notEqual(home.speakers.current.get(), null);
      await home.pass(1);
      home.clock.advance(59_000);
    }
    await home.pass(1);
    assert.deepEqual(
      [home.inApp(), home.message()],
      ['1 paused at 3', 'speakers:over.idle'],
    );
  });

  it('lets the speaker play through a gap in its network', async t => {
    const home = await simulateHome(t);
    home.isConnected = false;
    await home.pass(40);
    home.isConnected = true;
    await home.pass(25);
    assert.deepEqual(
      [home.onSpeaker(), home.inApp()],
      Array(2).fill('3 playing at 7'),
    );
  });

  it('stops the speaker that it left while offline, once it can', async t => {
    const home = await simulateHome(t);
    home.isConnected = false;
    home.speakers.playHere();
    await home.pass(2);
    home.isConnected = true;
    home.app.online.set(true);
    await home.pass(1);
    assert.equal(home.speaker.inspect().state, 'STOPPED');
  });
});
