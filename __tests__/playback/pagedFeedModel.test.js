import fc from 'fast-check';
import { LISTS, startLists } from './support/testLists.js';
import { aTrack, someTracks } from './support/testPlayer.js';
import { setRepeat } from './support/setRepeat.js';

const HAND_QUEUED = aTrack(9000);

/** The whole list as one array. `left` is what this round has yet to play. */
function arrayModel(keys, start, shuffle) {
  const model = { repeat: 'off', queued: 0, playing: start };
  model.setShuffle = isOn => {
    model.shuffle = isOn;
    model.left = isOn
      ? keys.filter(key => key !== model.playing)
      : keys.slice(keys.indexOf(model.playing) + 1);
  };
  model.hasNext = () =>
    model.queued > 0 || model.left.length > 0 || model.repeat === 'all';
  /** Whether `key` may come next. */
  model.accept = key => {
    if (model.queued > 0) {
      model.queued -= 1;
      return key === HAND_QUEUED.id;
    }
    const left = model.left.length > 0 ? model.left : keys;
    model.left = left.filter(other => other !== key);
    model.playing = key;
    return model.shuffle ? left.includes(key) : left[0] === key;
  };
  model.setShuffle(shuffle);
  return model;
}

const keyOf = item => item.key ?? item.track.id;

/** Each returns the player's rig, if that is now another. */
const ACTIONS = {
  async skip(rig, model, count) {
    const heard = (await rig.skip(count)).map(keyOf);
    expect(heard.filter(key => !model.accept(key))).toEqual([]);
    expect(heard.length < count && model.hasNext()).toBe(false);
  },
  async shuffle(rig, model) {
    model.setShuffle(!model.shuffle);
    await rig.setShuffle(model.shuffle);
  },
  repeat({ player }, model, pick) {
    model.repeat = ['all', 'all', 'off', 'one'][pick % 4];
    setRepeat(player, model.repeat);
  },
  queue({ player }, model, pick) {
    model.queued += 1;
    (pick % 2 ? player.add : player.playNext)([HAND_QUEUED]);
  },
  network: ({ online }) => online.update(isOnline => !isOnline),
  wait: rig => rig.pass(),
  restart: rig => rig.restart(),
  transfer: rig => rig.transfer([HAND_QUEUED]),
};

test.each(Object.keys(LISTS))('a long %s plays as one array would', name =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(201, 202, 230, 300),
      fc.option(fc.nat(200), { freq: 3 }),
      fc.integer({ min: 1, max: 1e6 }),
      fc.array(
        fc.tuple(
          fc.constantFrom('skip', 'skip', ...Object.keys(ACTIONS)),
          fc.oneof(fc.nat(3), fc.constantFrom(99, 100, 199, 200, 300)),
        ),
        { maxLength: 16, size: 'max' },
      ),
      async (length, tapped, firstDraw, steps) => {
        const again = someTracks(name === 'playlist' ? 40 : 0);
        const once = someTracks(length - again.length);
        const keys = [
          ...once.map(({ id }) => id),
          ...again.map(({ id }) => `${id}#1`),
        ];
        let draw = firstDraw;
        const random = () => (draw = (draw * 16_807) % 1_000_003) / 1_000_003;
        let rig = startLists([...once, ...again], { random });
        await (tapped === null
          ? rig.playAll(LISTS[name], true)
          : rig.tap(LISTS[name], tapped));
        const start = keys[tapped] ?? keyOf(rig.player.state.get().current);
        const model = arrayModel(keys, start, tapped === null);

        for (const [action, pick] of [...steps, ['skip', 5]]) {
          rig.downloaded.update(ids => [HAND_QUEUED.id, ...ids]);
          rig = (await ACTIONS[action](rig, model, pick)) ?? rig;
        }
      },
    ),
    { seed: 99, numRuns: 50 },
  ),
);
