import { EQ_PRESETS } from '../../src/playback/sound/equalizer.js';
import { planTransition } from '../../src/playback/sound/transitionPlan.js';

/** How long each track of a rig must last. */
export const TRACK_MS = 20_000;

const TRACK = { durationMs: TRACK_MS };
const plan = transition =>
  planTransition(
    TRACK,
    TRACK,
    { transition, crossfadeSec: 4 },
    { overlap: true },
  );
const GAPLESS = plan('gapless');
const CROSSFADE = plan('crossfade');

const wholeSeconds = ms => Math.round(ms / 1000);

/** Adds to a rig what the cases read: `now()` and the `outcomes` so far. */
function observe({ engine, item, advance }) {
  const outcomes = [];
  const latest = {};
  engine.on('state', ({ state }) => (latest.state = state));
  engine.on('progress', ({ key, positionMs }) =>
    Object.assign(latest, { key, second: wholeSeconds(positionMs) }),
  );
  engine.on('advanced', ({ fromKey, toKey, fromPositionMs, kindUsed }) =>
    outcomes.push(
      `${fromKey} to ${toKey} at ${wholeSeconds(fromPositionMs)} s, ${kindUsed}`,
    ),
  );
  engine.on('ended', ({ key }) => outcomes.push(`${key} ended`));
  engine.on('error', ({ key, kind }) => outcomes.push(`${key}: ${kind} error`));
  return {
    engine,
    outcomes,
    now: () => `${latest.key} ${latest.state} at ${latest.second} s`,
    state: () => latest.state,
    load: (key, second = 0, play = true) =>
      engine.load(item(key), { positionMs: second * 1000, play }),
    cue: (key, how = GAPLESS) => engine.setNext(item(key), how),
    wait: seconds => advance(seconds * 1000),
  };
}

const scenario = (name, expected, steps) => ({
  name,
  expected,
  play: rig => steps(observe(rig)),
});

/**
 * What every audio engine must do. `await play(rig)` must equal `expected`,
 * where a rig is `{ engine, item(key), advance(ms) }`: a fresh engine, a track
 * for any key (one that cannot be decoded for `broken`), and a way to pass time.
 */
export const ENGINE_CONTRACT = [
  scenario(
    'reports its gain for as long as it holds a track',
    [-3, null],
    async rig => {
      rig.load('a');
      await rig.wait(1);
      rig.engine.setSound({
        gainDb: -3,
        eqDb: EQ_PRESETS.flat,
        preampDb: 0,
        spatial: false,
      });
      const { gainDb } = rig.engine.delivery();
      rig.engine.stop();
      return [gainDb, rig.engine.delivery()];
    },
  ),

  scenario('plays from the given position', 'a playing at 7 s', async rig => {
    rig.load('a', 5);
    await rig.wait(2);
    return rig.now();
  }),

  scenario(
    'loads without playing until asked',
    ['paused', 'a playing at 6 s'],
    async rig => {
      rig.load('a', 5, false);
      await rig.wait(2);
      const before = rig.state();
      rig.engine.play();
      await rig.wait(1);
      return [before, rig.now()];
    },
  ),

  scenario(
    'resumes where it paused',
    ['a paused at 2 s', 'a playing at 3 s'],
    async rig => {
      rig.load('a');
      await rig.wait(2);
      rig.engine.pause();
      await rig.wait(3);
      const paused = rig.now();
      rig.engine.play();
      await rig.wait(1);
      return [paused, rig.now()];
    },
  ),

  scenario(
    'seeks while playing and while paused',
    ['a playing at 13 s', 'paused', 'a playing at 4 s'],
    async rig => {
      rig.load('a');
      await rig.wait(1);
      rig.engine.seek(12_000);
      await rig.wait(1);
      const seen = [rig.now()];
      rig.engine.pause();
      rig.engine.seek(3000);
      await rig.wait(1);
      seen.push(rig.state());
      rig.engine.play();
      await rig.wait(1);
      return [...seen, rig.now()];
    },
  ),

  scenario('ends once where nothing is next', ['a ended'], async rig => {
    rig.load('a', 18);
    await rig.wait(5);
    return rig.outcomes;
  }),

  scenario(
    'joins the next track at the end',
    ['a to b at 20 s, gapless', 'b playing at 2 s'],
    async rig => {
      rig.load('a', 12);
      rig.cue('b');
      await rig.wait(10);
      return [...rig.outcomes, rig.now()];
    },
  ),

  scenario(
    'advances as a crossfade begins',
    ['a to b at 16 s, crossfade', 'b playing at 5 s'],
    async rig => {
      rig.load('a', 8);
      rig.cue('b', CROSSFADE);
      await rig.wait(13);
      return [...rig.outcomes, rig.now()];
    },
  ),

  scenario(
    'takes a replacement for the next track',
    ['a to c at 20 s, gapless'],
    async rig => {
      rig.load('a', 10);
      rig.cue('b', CROSSFADE);
      await rig.wait(5);
      rig.cue('c');
      await rig.wait(6);
      return rig.outcomes;
    },
  ),

  scenario('ends where the next track is withdrawn', ['a ended'], async rig => {
    rig.load('a', 16);
    rig.cue('b');
    await rig.wait(3);
    rig.engine.setNext(null, null);
    await rig.wait(3);
    return rig.outcomes;
  }),

  scenario('forgets the next track on a load', ['c ended'], async rig => {
    rig.load('a', 16);
    rig.cue('b');
    await rig.wait(1);
    rig.load('c', 18);
    await rig.wait(5);
    return rig.outcomes;
  }),

  scenario(
    'carries on with the incoming track after a pause in a crossfade',
    ['a to b at 16 s, crossfade', 'b playing at 5 s'],
    async rig => {
      rig.load('a', 8);
      rig.cue('b', CROSSFADE);
      await rig.wait(9);
      rig.engine.pause();
      await rig.wait(2);
      rig.engine.play();
      await rig.wait(4);
      return [...rig.outcomes, rig.now()];
    },
  ),

  scenario(
    'still reaches the next track after a seek into the crossfade',
    ['a to b'],
    async rig => {
      rig.load('a');
      rig.cue('b', CROSSFADE);
      await rig.wait(1);
      rig.engine.seek(18_000);
      await rig.wait(4);
      return rig.outcomes.map(outcome => outcome.split(' at ')[0]);
    },
  ),

  scenario(
    'plays the last of twenty loads',
    ['t20 playing at 2 s'],
    async rig => {
      for (let press = 1; press <= 20; press++) {
        rig.load(`t${press}`);
        rig.cue(`t${press + 1}`);
      }
      await rig.wait(2);
      return [...rig.outcomes, rig.now()];
    },
  ),

  scenario('reports nothing more after a stop', ['idle'], async rig => {
    rig.load('a', 17);
    rig.cue('b');
    await rig.wait(1);
    rig.engine.stop();
    await rig.wait(4);
    return [...rig.outcomes, rig.state()];
  }),

  scenario(
    'reports a track that cannot be decoded, and plays the one after',
    ['broken: decode error', 'a playing at 1 s'],
    async rig => {
      rig.load('broken');
      await rig.wait(1);
      rig.load('a');
      await rig.wait(1);
      return [...rig.outcomes, rig.now()];
    },
  ),
];
