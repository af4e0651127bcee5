import fc from 'fast-check';
import { DURATION_MS, createFakePhone, item, plan } from './fakePhone.js';

const nearTheEnd = fc.integer({ min: 26_000, max: DURATION_MS });
const press = fc.record({
  action: fc.constantFrom(
    'load',
    'replaceNext',
    'pause',
    'play',
    'play',
    'seek',
    'unplug',
  ),
  positionMs: fc.oneof(nearTheEnd, fc.constantFrom(28_000, DURATION_MS - 200)),
  transition: fc.constantFrom('gapless', 'crossfade', 'djmix'),
  thenWaitMs: fc.oneof(fc.nat(400), fc.nat(7000)),
});
const delaysMs = fc.array(fc.nat(25), { minLength: 1, maxLength: 7 });

test('whatever is pressed over a slow bridge, the track that is shown ends up sounding alone', async () => {
  const settles = fc.asyncProperty(
    fc.array(press, { maxLength: 8 }),
    delaysMs,
    async (presses, delays) => {
      let crossings = 0;
      let items = 0;
      let shown;
      const phone = createFakePhone({
        stepMs: 20,
        bridgeDelayMs: () => delays[crossings++ % delays.length],
      });
      const { engine } = phone;
      const newItem = () => item(`t${items++}`, { album: 'One album' });
      const replaceNext = ({ transition = 'crossfade' }) =>
        engine.setNext(newItem(), plan(transition));
      const load = ({ positionMs = 0, transition }) => {
        const loaded = newItem();
        shown = loaded.key;
        engine.load(loaded, { positionMs, play: true });
        replaceNext({ transition });
      };
      const strayAdvances = [];
      engine.on('advanced', event => {
        if (event.fromKey !== shown) {
          strayAdvances.push(event);
        }
        shown = event.toKey;
        replaceNext({});
      });
      const actions = {
        ...engine,
        load,
        replaceNext,
        seek: ({ positionMs }) => engine.seek(positionMs),
        unplug: phone.device.unplug,
      };

      load({ positionMs: 27_000 });
      for (const each of presses) {
        actions[each.action](each);
        await phone.pass(each.thenWaitMs);
      }
      await phone.pass(2000);
      engine.seek(5000);
      engine.play();
      await phone.pass(4000);

      expect(phone.heard()).toMatchObject([{ trackId: shown, level: 1 }]);
      expect(Math.abs(phone.heard()[0].positionMs - 7000)).toBeLessThanOrEqual(
        2050,
      );
      expect(phone.sent('state').at(-1)).toEqual({
        key: shown,
        state: 'playing',
      });
      expect(phone.device.player.queue.map(({ id }) => id)).toEqual([
        shown,
        `t${items - 1}`,
      ]);
      expect([
        ...strayAdvances,
        ...phone.sent('error'),
        ...phone.sent('ended'),
      ]).toEqual([]);
      expect(phone.desk.tail).toBeNull();
    },
  );
  await fc.assert(settles, { seed: 5, numRuns: 60 });
});

test('a seek that crosses the end of its track never lands in the next one', async () => {
  for (let waitMs = 1000; waitMs < 1800; waitMs += 10) {
    const phone = createFakePhone({ stepMs: 10, bridgeDelayMs: () => 20 });
    phone.engine.load(item('a'), {
      positionMs: DURATION_MS - 1000,
      play: true,
    });
    phone.engine.setNext(item('b'), plan('gapless'));
    await phone.pass(waitMs);
    const shown = phone.sent('advanced').length ? 'b' : 'a';
    phone.engine.seek(20_000);
    await phone.pass(2500);
    expect(phone.heard()).toMatchObject([{ trackId: shown }]);
    expect(phone.heard()[0].positionMs).toBeGreaterThan(20_000);
  }
});
