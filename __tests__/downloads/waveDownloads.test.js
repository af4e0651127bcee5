import { TRACKS } from '../../dev/standIn/cannedLibrary.js';
import { WAVE } from '../../src/downloads/subjects.js';
import {
  createTravellerWithSound,
  manyTracks,
  refusal,
  sortedIds,
} from './support/traveller.js';

const QUARTER_HOUR_MS = 15 * 60_000;
const DAY_MS = 96 * QUARTER_HOUR_MS;

let phone;
beforeEach(async () => {
  phone = await createTravellerWithSound();
});

describe('the offline wave', () => {
  it('stays out of the library, and a refresh deletes no chosen track', async () => {
    phone.offerWave(TRACKS.slice(0, 3));
    await phone.download(WAVE);
    expect(phone.chosenIds()).toEqual([]);
    await phone.download({ track: TRACKS[0] });

    phone.offerWave(TRACKS.slice(2, 4));
    await phone.download(WAVE);
    expect(phone.chosenIds()).toEqual(['11']);
    expect(phone.playableIds()).toEqual(['11', '13', '14']);
    expect(phone.soundFiles()).toHaveLength(3);
  });

  it('keeps its size through a refresh that is cut short', async () => {
    phone.offerWave(manyTracks(50));
    await phone.download(WAVE);
    phone.offerWave(manyTracks(50, 2000));
    const repair = phone.answer(/20[1-4]\d\/stream/, () =>
      refusal(500, 'internal'),
    );
    await phone.download(WAVE);
    expect(phone.playableIds()).toHaveLength(50);
    expect(phone.playableIds().filter(id => id >= 2000)).toHaveLength(10);

    repair();
    await phone.wait(5000);
    expect(phone.playableIds()).toEqual(sortedIds(manyTracks(50, 2000)));
    expect(phone.soundFiles()).toHaveLength(50);
  });

  it('refreshes itself after a week', async () => {
    await phone.download(WAVE);
    await phone.wait(6 * DAY_MS);
    expect(phone.timesAsked(/wave\/offline\?size=100/)).toBe(1);
    phone.offerWave([TRACKS[0]]);
    await phone.wait(DAY_MS);
    await phone.wait(QUARTER_HOUR_MS);
    expect(phone.playableIds()).toEqual(['11']);
  });
});
