import { numbers, playingWave } from './support/waveListener.js';

/** Tracks 101 to 104 are one work, whose sound runs on. */
const waveWithWork = () =>
  playingWave({
    fieldsOf: id =>
      id > 100 &&
      id <= 104 && {
        albumId: '9',
        albumPosition: id,
        work: 'Suite',
        movementNumber: id - 100,
        soundAtStart: true,
        soundAtEnd: true,
      },
  });

async function inFirstMovement() {
  const phone = await waveWithWork();
  await phone.wait(62_000);
  expect(phone.currentId()).toBe('101');
  return phone;
}

const lastDropped = phone => phone.requests.at(-1).path.split('dropped=')[1];

describe('a work in a playing wave', () => {
  it.each([
    ['before it', waveWithWork],
    ['in it', inFirstMovement],
  ])('stays whole through a like %s', async (_, begin) => {
    const phone = await begin();
    await phone.act(({ player }) => player.toggleLike());
    expect(phone.queuedIds()).toEqual([
      ...numbers(100, 5),
      ...numbers(200, 10),
    ]);
  });

  it('is left by one skip, and is whole again on going back', async () => {
    const phone = await inFirstMovement();
    await phone.act(({ player }) => player.next());
    expect(phone.currentId()).toBe('105');
    expect(phone.queuedIds().slice(0, 3)).toEqual(['100', '101', '105']);
    expect(phone.sentKinds()).toEqual(['finish', 'skip']);
    expect(lastDropped(phone)).toBe('107,108,109');

    await phone.act(({ player }) => player.previous());
    expect(phone.currentId()).toBe('101');
    expect(phone.queuedIds().slice(0, 6)).toEqual(numbers(100, 6));
  });

  it('goes on to its next movement where Next comes too late to be a skip', async () => {
    const phone = await inFirstMovement();
    await phone.wait(40_000);
    await phone.act(({ player }) => player.next());
    expect(phone.currentId()).toBe('102');
  });

  it('is not given back in part, which would start it again', async () => {
    const phone = await inFirstMovement();
    await phone.act(({ player }) => player.clearUpcoming());
    expect(lastDropped(phone)).toBe(String(numbers(105, 5)));
  });

  it('keeps the joins of its album gapless', async () => {
    const phone = await inFirstMovement();
    phone.listener.soundSettings.merge({ transition: 'smart' });
    expect(phone.platform.audio.inspect().next.plan.kind).toBe('gapless');
  });

  it('is not split by a track that was dragged down', async () => {
    const phone = await playingWave({
      fieldsOf: id =>
        id >= 200 &&
        id < 204 && { albumId: '9', albumPosition: id, work: 'Suite' },
    });
    await phone.act(({ player }) => player.move(player.state.get().next.id, 4));
    await phone.act(({ player }) => player.toggleLike());
    expect(phone.queuedIds().slice(2, 7)).toEqual([...numbers(200, 4), '101']);
  });
});
