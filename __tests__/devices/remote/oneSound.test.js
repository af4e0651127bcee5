import fc from 'fast-check';
import { playingOn } from './testHome.js';

async function moved() {
  const all = await playingOn('phone');
  all.phone.playOn('kitchen');
  await all.home.pass();
  return all;
}

describe('Play on the device that the music left', () => {
  it.each([
    ['its screen', phone => phone.inCharge.play()],
    ['its lock screen', phone => phone.engine.command('play')],
  ])('acts where the music is, from %s', async (_, press) => {
    const { home, phone, kitchen } = await moved();
    kitchen.inCharge.pause();
    await home.pass();
    press(phone);
    await home.pass();
    expect([home.sounding(), home.mostAtOnce]).toEqual([['kitchen 1'], 1]);
  });

  it.each([false, true])(
    'silences the other once it is in touch again (a TV: %s)',
    async isTv => {
      const { home, phone } = await playingOn('phone');
      home.open('kitchen', { isTv });
      await home.pass();
      phone.playOn('kitchen');
      await home.pass(11_000);
      phone.push.disconnect();
      await home.pass(20_000);
      phone.inCharge.play();
      phone.push.connect();
      await home.pass();
      expect(home.sounding()).toEqual(['phone 1']);
    },
  );
});

describe('a restart of the server during a move', () => {
  const cases = [2000, 20_000].flatMap(downMs => [
    ['transfer', downMs, 'phone 1'],
    ['transferOutcome', downMs, 'kitchen 1'],
    ['nothing', downMs, 'kitchen 1'],
  ]);
  it.each([...cases, ['transferOutcome', 60_000, 'kitchen 1']])(
    'that loses %s and lasts %d ms leaves only %s',
    async (lostType, downMs, sounding) => {
      const { home, phone, kitchen } = await playingOn('phone');
      home.board.loses = ({ type }) => type === lostType;
      phone.playOn('kitchen');
      for (const { push } of [kitchen, phone]) {
        await home.pass(0);
        push.disconnect({ isReconnecting: true });
      }
      await home.pass(downMs);
      phone.push.connect();
      await home.pass(3000);
      kitchen.push.connect();
      await home.pass(15_000);
      expect([home.sounding(), home.mostAtOnce]).toEqual([[sounding], 1]);
    },
  );
});

describe('within 10 s of a move', () => {
  it.each([
    ['Next there', ({ kitchen }) => kitchen.inCharge.next(), []],
    ['a seek there', ({ kitchen }) => kitchen.inCharge.seek(5000), []],
    ['a like there', ({ kitchen }) => kitchen.inCharge.toggleLike(), []],
    ['a media key there', ({ kitchen }) => kitchen.engine.command('pause'), []],
    ['Pause on the remote', ({ phone }) => phone.inCharge.pause(), []],
    ['no use at all', () => {}, ['phone 1']],
  ])('the target is reloaded after %s', async (_, use, sounding) => {
    const all = await moved();
    use(all);
    await all.home.pass();
    all.kitchen.reload();
    await all.home.pass(15_000);
    expect(all.home.sounding()).toEqual(sounding);
  });

  it.each([
    ['knowingly', ({ platform }) => platform.network.set({ connected: false })],
    ['unawares', ({ push }) => push.emit({ type: 'heartbeat' })],
  ])(
    'a target that drops off the network %s leaves the music to the source',
    async (_, drop) => {
      const { home, kitchen } = await moved();
      drop(kitchen);
      await home.pass(5000);
      kitchen.push.disconnect();
      await home.pass();
      expect([home.sounding(), home.mostAtOnce]).toEqual([['phone 1'], 1]);
    },
  );
});

it('one piece of music ends up on one device at most, whatever happens', async () => {
  const ACTS = {
    play: device => device.inCharge.play(),
    pause: device => device.inCharge.pause(),
    next: device => device.inCharge.next(),
    mediaKey: device => device.engine.command('play'),
    move: (device, other) =>
      device.devices.get()?.some(({ id }) => id === other) &&
      device.playOn(other),
    drop: ({ push }) => push.disconnect(),
    restart: ({ push }) => push.disconnect({ isReconnecting: true }),
    connect: ({ push }) => push.connected.get() || push.connect(),
  };
  const step = fc.tuple(
    fc.constantFrom(['phone', 'kitchen'], ['kitchen', 'phone']),
    fc.constantFrom(...Object.keys(ACTS), 'reload'),
    fc.constantFrom(0, 250, 6000),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 12 }),
      async steps => {
        const { home, ...devices } = await playingOn('phone', 20);
        for (const [[name, other], act, thenMs] of steps) {
          if (act === 'reload') {
            devices[name] = devices[name].reload();
          } else {
            ACTS[act](devices[name], other);
          }
          await home.pass(thenMs);
        }
        Object.values(devices).forEach(ACTS.connect);
        await home.pass(12_000);
        expect(home.sounding().length).toBeLessThanOrEqual(1);
        for (const { inCharge } of Object.values(devices)) {
          expect(inCharge.state.get().wantsSound).toBe(
            home.sounding().length === 1,
          );
        }
      },
    ),
    { seed: 23, numRuns: 60 },
  );
});
