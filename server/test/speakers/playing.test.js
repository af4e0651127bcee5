import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { simulateHome } from './simulatedHome.js';

const assertBoth = (home, expected) =>
  assert.deepEqual([home.onSpeaker(), home.inApp()], [expected, expected]);
const timesTold = ({ speaker }, action) =>
  speaker.inspect().actionsSeen.filter(each => each === action).length;

describe('playing on a speaker', () => {
  it('goes there and comes back at the same place, with no skip', async t => {
    const home = await simulateHome(t, { prepare: ({ pass }) => pass(10) });
    assertBoth(home, '1 playing at 12');
    assert.equal(home.app.soundingId(), null);

    home.speakers.playHere();
    await home.pass(1);
    assert.deepEqual(
      [home.inApp(), home.app.soundingId()],
      ['1 playing at 13', '1'],
    );
    assert.equal(home.speaker.inspect().state, 'STOPPED');
    assert.equal(home.speaker.inspect().next.url, '');
    assert.deepEqual(home.verdicts(), []);
  });

  it('leaves the speaker alone until Play', async t => {
    const home = await simulateHome(t, {
      prepare({ player, speaker }) {
        player.pause();
        speaker.playSomethingElse();
      },
    });
    assert.deepEqual(
      [home.filesPlayed(), home.speaker.inspect().state],
      [['live'], 'PLAYING'],
    );
    home.player.play();
    await home.pass(3);
    assertBoth(home, '1 playing at 2');
  });

  for (const lacks of [[], ['Pause', 'SetNextAVTransportURI']]) {
    it(`pauses, seeks, and counts a skip and a finish, lacking [${lacks}]`, async t => {
      const home = await simulateHome(t, { lacks });
      home.player.pause();
      await home.pass(4);
      assert.equal(home.inApp(), '1 paused at 3');
      assert.notEqual(home.speaker.inspect().state, 'PLAYING');
      home.player.seek(8000);
      home.player.play();
      await home.pass(3);
      assertBoth(home, '1 playing at 10');

      home.player.next();
      await home.pass(35);
      assertBoth(home, '3 playing at 4');
      assert.deepEqual(home.verdicts(), ['skip 1', 'finish 2']);
    });
  }

  it('joins tracks with no Stop between, and follows a late change to the queue', async t => {
    const home = await simulateHome(t);
    await home.pass(24);
    home.player.remove(home.player.state.get().next.id);
    await home.pass(8);
    assertBoth(home, '3 playing at 4');
    assert.equal(timesTold(home, 'Stop'), 1);
  });

  it('keeps time itself for a speaker that tells no position', async t => {
    const home = await simulateHome(t, { lacks: ['GetPositionInfo'] });
    await home.pass(35);
    assert.deepEqual(home.filesPlayed(), ['1.flac', '2.flac']);
    assert.deepEqual(home.verdicts(), ['finish 1']);
  });

  it('shows the true place on a speaker that cannot seek', async t => {
    const home = await simulateHome(t, { lacks: ['Seek'] });
    home.player.seek(20_000);
    await home.pass(7);
    assertBoth(home, '1 playing at 9');
  });

  it("shows the speaker's own volume, and changes it only when asked", async t => {
    const { player, speaker, app, pass, speakers } = await simulateHome(t);
    assert.deepEqual(
      [player.volume.get().volume, timesTold({ speaker }, 'SetVolume')],
      [0.2, 0],
    );
    player.volume.merge({ volume: 0.3, muted: true });
    await pass(1);
    assert.deepEqual(
      [speaker.inspect().volume, speaker.inspect().muted],
      [30, true],
    );
    speaker.act('SetVolume', { DesiredVolume: 55 });
    await pass(4);
    assert.equal(player.volume.get().volume, 0.55);

    speakers.playHere();
    await pass(1);
    assert.deepEqual(
      [player.volume.get().volume, app.engine.inspect().volume],
      [1, 1],
    );
  });

  it("follows the speaker's own remote, and a queue change does not undo it", async t => {
    const home = await simulateHome(t);
    home.speaker.act('Pause');
    home.player.remove(home.player.state.get().next.id);
    await home.pass(3);
    assert.equal(home.onSpeaker(), '1 paused at 2');
    assert.match(home.inApp(), /^1 paused at [23]$/);
    home.speaker.act('Play');
    await home.pass(2);
    assertBoth(home, '1 playing at 4');
  });

  it('tries MP3 where the file does not play, and then passes over it with a message', async t => {
    const home = await simulateHome(t, {
      prepare: ({ speaker }) =>
        speaker.failOn(({ url }) => /\/(1\.\w+|2\.flac)$/.test(url)),
    });
    await home.pass(30);
    assert.deepEqual(home.filesPlayed(), ['2.mp3']);
    assert.deepEqual(
      [home.message(), home.verdicts()],
      ['player:unplayable', []],
    );
  });

  it('counts nothing of a track at which a join hangs, and plays it from its start', async t => {
    const home = await simulateHome(t);
    home.speaker.failOn(({ url }) => url.endsWith('/2.flac'));
    await home.pass(40);
    assert.equal(home.inApp(), '2 loading at 0');
    await home.pass(15);
    assert.match(home.inApp(), /^2 playing at \d$/);
    assert.deepEqual(home.filesPlayed(), ['1.flac', '2.mp3']);
    assert.deepEqual(home.verdicts(), ['finish 1']);
  });

  it('loads a track that has stalled again, at its place', async t => {
    const home = await simulateHome(t);
    await home.pass(5);
    home.speaker.stall();
    await home.pass(24);
    assertBoth(home, '1 playing at 11');
  });

  it('ends up doing what the app shows, whatever is pressed', async t => {
    const presses = {
      toggle: ({ player }) => player.toggle(),
      next: ({ player }) => player.next(),
      previous: ({ player }) => player.previous(),
      middle: ({ player }) => player.seek(12_000),
      nearEnd: ({ player }) => player.seek(28_000),
      end: ({ player }) => player.seek(30_000),
      repeat: ({ player }) => player.cycleRepeat(),
      clear: ({ player }) => player.clearUpcoming(),
      wait: ({ pass }) => pass(1),
      waitLonger: ({ pass }) => pass(3),
      doze: ({ sleep }) => sleep(4),
    };
    const sequences = fc.array(fc.constantFrom(...Object.keys(presses)), {
      minLength: 4,
      maxLength: 10,
    });
    await fc.assert(
      fc.asyncProperty(sequences, async names => {
        const home = await simulateHome(t, { trackCount: 3 });
        for (const name of names) {
          await presses[name](home);
        }
        await home.pass(9);
        if (home.player.state.get().wantsSound) {
          assert.equal(home.onSpeaker(), home.inApp());
        } else {
          assert.notEqual(home.speaker.inspect().state, 'PLAYING');
        }
        assert.notEqual(home.speakers.current.get(), null);
        assert.doesNotMatch(home.filesPlayed().join(), /mp3/);
      }),
      { seed: 8, numRuns: 20 },
    );
  });
});

describe('a speaker that is lost hands playback back, paused', () => {
  const losses = {
    vanished: home => home.switchOff(),
    taken: home => home.speaker.playSomethingElse(),
    stopped: home => home.speaker.act('Stop'),
    unreachable(home) {
      home.isConnected = false;
      home.player.pause();
    },
  };
  for (const [reason, lose] of Object.entries(losses)) {
    it(reason, async t => {
      const home = await simulateHome(t);
      await home.pass(5);
      lose(home);
      await home.pass(8);
      assert.match(home.inApp(), /^1 paused at [78]$/);
      assert.equal(home.message(), `speakers:over.${reason}`);
      assert.equal(
        timesTold(home, 'Stop'),
        ['taken', 'stopped'].includes(reason) ? 2 : 1,
      );

      home.player.play();
      assert.deepEqual([home.app.soundingId(), home.verdicts()], ['1', []]);
    });
  }
});
