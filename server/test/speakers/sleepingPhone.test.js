import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { setRepeat } from '../../../__tests__/playback/support/setRepeat.js';
import {
  LIST_IDS,
  playListThenWave,
  playWave,
  shortTrack,
  simulateHome,
} from './simulatedHome.js';

const finishes = (...numbers) => numbers.map(number => `finish ${number}`);

describe('while the phone sleeps', () => {
  it('the queue plays on, and each finish is counted once, as it happens', async t => {
    const home = await simulateHome(t);
    await home.sleep(95);
    assert.deepEqual(home.verdicts(), finishes(1, 2, 3));
    await home.pass(2);
    assert.deepEqual(
      [home.onSpeaker(), home.inApp()],
      Array(2).fill('4 playing at 9'),
    );
    assert.deepEqual(home.verdicts(), ['finish 1', 'finish 2', 'finish 3']);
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

  it('the server tops a wave up, and a restarted app shows, likes and skips what plays', async t => {
    const home = await simulateHome(t, { prepare: playWave });
    await home.sleep(75 * 30, { stepSeconds: 10 });
    assert.deepEqual(home.verdicts(), finishes(...range(1, 76)));

    home.killAndRestartApp();
    await home.pass(2);
    assert.deepEqual(
      [home.onSpeaker(), home.inApp()],
      Array(2).fill('76 playing at 4'),
    );
    home.player.toggleLike();
    assert.deepEqual(home.app.verdicts(), ['like 76']);
    home.player.next();
    await home.pass(2);
    assert.deepEqual(home.verdicts().slice(74), ['finish 75', 'skip 76']);
    assert.equal(home.filesPlayed().length, 77);
    const { index } = home.player.state.get();
    assert.deepEqual(
      home.app
        .queuedIds()
        .slice(index - 20, index + 20)
        .map(Number),
      range(57, 97),
    );
  });

  for (const naps of [[63], [55, 8]]) {
    it(`a wave carries on from a long list, through naps of ${naps} tracks`, async t => {
      const home = await simulateHome(t, { prepare: playListThenWave });
      for (const trackCount of naps) {
        await home.sleep(trackCount * 30, { stepSeconds: 10 });
        await home.pass(2);
      }
      const { context, items, index } = home.player.state.get();
      const played = home.filesPlayed().map(file => parseInt(file, 10));
      const coming = items.slice(index + 1).map(({ track }) => track.id);
      const order = [...played, ...coming];
      assert.equal(
        order.join(),
        [...LIST_IDS, ...range(1, 200)].slice(0, order.length).join(),
      );
      assert.deepEqual(
        [context.kind, home.inApp(), home.verdicts()],
        ['wave', home.onSpeaker(), finishes(...played.slice(0, -1))],
      );
      for (const { source, track } of items) {
        assert.equal(source, LIST_IDS.includes(track.id) ? 'album' : 'wave');
      }
    });
  }

  it('a wave plays each track once, however the phone dozes, drops out and restarts', async t => {
    const happenings = {
      doze: home => home.sleep(9 * 30, { stepSeconds: 10 }),
      sleep: home => home.sleep(42 * 30, { stepSeconds: 10 }),
      glance: home => home.pass(1),
      restart: home => home.killAndRestartApp(),
      async dropOut(home) {
        home.isConnected = false;
        await home.pass(2);
        home.isConnected = true;
        home.app.online.set(true);
      },
    };
    const days = fc.array(fc.constantFrom(...Object.keys(happenings)), {
      minLength: 3,
      maxLength: 5,
    });
    await fc.assert(
      fc.asyncProperty(days, async names => {
        const home = await simulateHome(t, { prepare: playWave });
        for (const name of ['sleep', ...names]) {
          await happenings[name](home);
        }
        await home.pass(3);
        const played = home.filesPlayed().map(file => parseInt(file, 10));
        assert.deepEqual(played, range(1, played.length + 1));
        assert.deepEqual(home.verdicts(), finishes(...played.slice(0, -1)));
        assert.equal(home.inApp(), home.onSpeaker());
      }),
      { seed: 3, numRuns: 3 },
    );
  });

  it('what is kept out meanwhile is passed over, even if it was cued', async t => {
    const home = await simulateHome(t, { prepare: playWave });
    await home.sleep(20);
    home.keptOutIds.push('2', '3', '4', '5');
    await home.sleep(15);
    await home.pass(2);
    assert.deepEqual(
      [home.inApp(), home.filesPlayed(), home.verdicts()],
      ['6 playing at 9', ['1.flac', '6.flac'], finishes(1)],
    );
  });

  it('what was heard on the phone counts towards a finish, and what was sought past does not', async t => {
    const home = await simulateHome(t, { prepare: ({ pass }) => pass(15) });
    await home.sleep(15);
    assert.deepEqual(home.verdicts(), finishes(1));
    await home.pass(2);
    home.player.seek(20_000);
    await home.sleep(45);
    assert.deepEqual(home.verdicts(), finishes(1, 3));
  });

  it('a Next that crosses with the end of a track counts one finish', async t => {
    const home = await simulateHome(t);
    await home.pass(26);
    await home.sleep(4);
    home.player.next();
    await home.pass(2);
    assert.deepEqual(home.verdicts(), finishes(1));
  });

  it('a track whose stream a restart of the server cut goes on from its place', async t => {
    const home = await simulateHome(t);
    home.restartServer();
    await home.sleep(8);
    home.speaker.act('Stop');
    await home.sleep(25);
    assert.deepEqual(
      [home.onSpeaker(), home.verdicts()],
      ['2 playing at 5', finishes(1)],
    );
  });

  it('an album on repeat is found where it is, many rounds later', async t => {
    const home = await simulateHome(t, {
      prepare: ({ player }) => setRepeat(player, 'all'),
    });
    await home.sleep(40 * 30, { stepSeconds: 10 });
    await home.pass(2);
    assert.deepEqual(
      [home.inApp(), home.filesPlayed().length, home.verdicts().length],
      ['5 playing at 4', 41, 40],
    );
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
    assert.deepEqual(home.verdicts(), ['finish 1']);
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
      [home.inApp(), home.verdicts()],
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
    assert.deepEqual(home.verdicts(), ['finish 1']);
  });

  it('what was heard before someone took the speaker still counts', async t => {
    const home = await simulateHome(t);
    await home.sleep(40);
    home.speaker.playSomethingElse();
    await home.sleep(5);
    await home.pass(2);
    assert.deepEqual(
      [home.inApp(), home.verdicts()],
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
      [home.inApp(), home.verdicts()],
      ['2 playing at 14', ['finish 1']],
    );
    assert.deepEqual(
      [home.filesPlayed(), home.app.soundingId()],
      [['1.flac', '2.flac'], null],
    );
  });

  it('takes it up even if its last command never arrived', async t => {
    const home = await simulateHome(t);
    home.losesCommands = true;
    await home.pass(30);
    home.losesCommands = false;
    home.killAndRestartApp();
    await home.pass(2);
    assert.deepEqual(
      [home.onSpeaker(), home.inApp()],
      Array(2).fill('2 playing at 4'),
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
