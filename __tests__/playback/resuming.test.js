import { aTrack, startPlayer } from './support/testPlayer.js';

const MINUTE = 60_000;
const song = aTrack(1, { durationMs: 20 * MINUTE });
const mix = aTrack(2, { durationMs: 21 * MINUTE });
const chapter = aTrack(3, { durationMs: 5 * MINUTE, spoken: true });

describe('resuming', () => {
  let rig;
  beforeEach(() => {
    rig = startPlayer();
  });
  const positionMs = () => rig.player.position.get().positionMs;
  const placeOf = track => rig.marks.track.resumeMs.get(track) ?? null;
  const hearOfPlace = (track, resumeMs) =>
    rig.marks.track.resumeMs.reconcile([{ id: track.id, resumeMs }], Infinity);
  async function listen(tracks, lengthMs = 0) {
    rig.player.playTracks(tracks);
    await rig.pass(lengthMs);
  }

  it.each([
    ['a recording over 20 minutes', mix, 65_000],
    ['spoken word', chapter, 65_000],
    ['no other track', song, 0],
  ])('takes up %s where it was left', async (_, track, expectedMs) => {
    await listen([track], 65_000);
    await listen([aTrack(9)], 5000);
    await listen([track]);
    expect(rig.engine.inspect().positionMs).toBe(expectedMs);
  });

  it('saves as it plays, on a pause and after a seek, but not while nothing moves', async () => {
    await listen([mix], 50_000);
    expect(placeOf(mix)).toBeGreaterThan(30_000);
    rig.player.pause();
    expect(placeOf(mix)).toBe(50_000);
    [1, 2, 3].forEach(minutes => rig.player.seek(minutes * MINUTE));
    await rig.pass(MINUTE);
    rig.player.stop();
    expect(placeOf(mix)).toBe(3 * MINUTE);
    expect(rig.sentMarks).toHaveLength(4);
  });

  it('counts one play over several sittings, and then starts afresh', async () => {
    for (const lengthMs of [2 * MINUTE, 160_000, 25_000]) {
      await listen([chapter], lengthMs);
      rig.player.stop();
    }
    expect(rig.verdicts()).toEqual(['finish 3']);
    await listen([chapter]);
    expect(positionMs()).toBe(0);
  });

  it('starts music afresh that was left in its last minutes, but not a story', async () => {
    for (const [track, kept] of [
      [mix, null],
      [chapter, 280_000],
    ]) {
      await listen([track]);
      rig.player.seek(track.durationMs - 20_000);
      rig.player.stop();
      expect(placeOf(track)).toBe(kept);
    }
  });

  it('resumes a track that the queue comes to by itself, and repeats it from its start', async () => {
    rig.soundSettings.merge({ transition: 'crossfade' });
    await listen([aTrack(9), { ...chapter, resumeMs: 4 * MINUTE }], 205_000);
    expect(rig.engine.inspect().positionMs).toBe(4 * MINUTE + 5000);
    rig.player.cycleRepeat();
    rig.player.cycleRepeat();
    await rig.pass(MINUTE);
    expect(rig.engine.inspect().positionMs).toBe(5000);
  });

  it('follows another device while paused or just started, and never writes over it', async () => {
    await listen([mix], MINUTE);
    hearOfPlace(mix, 5 * MINUTE);
    expect(positionMs()).toBe(MINUTE);

    rig.player.pause();
    const sent = rig.sentMarks.length;
    hearOfPlace(mix, 9 * MINUTE);
    expect(positionMs()).toBe(9 * MINUTE);
    hearOfPlace(mix, null);
    expect(positionMs()).toBe(0);

    rig.player.play();
    await rig.pass(2000);
    hearOfPlace(mix, 12 * MINUTE);
    expect(rig.engine.inspect().positionMs).toBe(12 * MINUTE);
    rig.player.stop();
    expect(rig.sentMarks).toHaveLength(sent);
  });

  it.each([5, 20])(
    'keeps its own exact position, at minute %i, when the app is killed',
    async minute => {
      await listen([{ ...mix, resumeMs: MINUTE }]);
      rig.player.seek(minute * MINUTE);
      await rig.pass(15_000);
      const { keyValue, records } = rig.platform;
      rig = startPlayer({ keyValue, records });
      await rig.pass();
      expect(positionMs()).toBeGreaterThan(minute * MINUTE + 12_000);
    },
  );

  it('leaves a party’s tracks alone', async () => {
    rig.player.playTracks([{ ...mix, resumeMs: 5 * MINUTE }], {
      context: { kind: 'party' },
    });
    await rig.pass(MINUTE);
    expect(positionMs()).toBe(MINUTE);
    expect(rig.sentMarks).toEqual([]);
  });
});
