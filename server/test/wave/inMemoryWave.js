import { DEFAULT_WAVE_SETTINGS } from '../../../protocol/wave.js';
import { FEATURE_NAMES } from '../../src/analysis/features.js';
import { createCatalogue } from '../../src/wave/catalogue/catalogue.js';
import { luckOf } from '../../src/wave/chance.js';
import { pickBatch } from '../../src/wave/picking/pickBatch.js';
import { surveyCatalogue } from '../../src/wave/survey/survey.js';
import { createTaste } from '../../src/wave/taste/taste.js';

const PLAY_MS = { finish: 200_000, skip: 10_000 };

/** The picker's rules over `tracks`, with seeded chance and no database. A track's place is its slot. */
export async function inMemoryWave(tracks, { seed = 1, ...changes } = {}) {
  const catalogue = createCatalogue(FEATURE_NAMES);
  const artistIds = new Map(tracks.map(({ artist }, id) => [artist, id]));
  tracks.forEach(
    ({ artist, genres = [], sound, song, durationMs = 200_000 }, id) =>
      catalogue.put({
        id,
        genres,
        durationMs,
        song: song ?? id,
        artistId: artistIds.get(artist),
        albumId: artistIds.get(artist),
        available: true,
        features: sound ? FEATURE_NAMES.map(name => sound[name] ?? 0) : null,
      }),
  );
  const survey = await surveyCatalogue(catalogue);
  const taste = createTaste(survey);
  const heard = [];
  let now = Date.UTC(2027, 0);
  let draws = 0;

  return {
    heard,
    play(slot, kind) {
      if (kind in PLAY_MS) {
        now += PLAY_MS[kind];
        heard.push(slot);
      }
      taste.learn({ slot, kind, at: now, teaches: true });
    },
    pick: (handedOut = heard) =>
      pickBatch(
        {
          survey,
          taste,
          now,
          settings: DEFAULT_WAVE_SETTINGS,
          seedSlots: [],
          startedAt: Infinity,
          isOpening: handedOut.length === 0,
          isAllowed: () => true,
          random: () => luckOf(draws++, seed),
          ...changes,
        },
        handedOut,
      ).map(({ slot }) => slot),
  };
}
