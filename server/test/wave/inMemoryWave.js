import { DEFAULT_WAVE_SETTINGS } from '../../../protocol/wave.js';
import { FEATURE_NAMES } from '../../src/analysis/features.js';
import { createIndex } from '../../src/wave/index/trackIndex.js';
import { createTasteModel } from '../../src/wave/model/tasteModel.js';
import { hashToUnit } from '../../src/wave/probability.js';
import { pickBatch } from '../../src/wave/rank/pickBatch.js';

const PLAY_MS = { finish: 200_000, skip: 10_000 };

/** The recommender over `tracks`, with seeded randomness and no database. A track's place is its row. */
export async function inMemoryWave(
  tracks,
  { seed = 1, settings, ...changes } = {},
) {
  const index = createIndex(FEATURE_NAMES);
  const artistIds = new Map(tracks.map(({ artist }, id) => [artist, id]));
  tracks.forEach(
    (
      { artist, genres = [], moods, sound, song, spoken, durationMs = 200_000 },
      id,
    ) =>
      index.put({
        id,
        genres,
        moods,
        spoken,
        durationMs,
        song: song ?? id,
        artistId: artistIds.get(artist),
        albumId: artistIds.get(artist),
        available: true,
        features: sound ? FEATURE_NAMES.map(name => sound[name] ?? 0) : null,
      }),
  );
  await index.update();
  const model = createTasteModel(index);
  const heard = [];
  let now = Date.UTC(2027, 0);
  let draws = 0;

  return {
    index,
    heard,
    wait(ms) {
      now += ms;
    },
    play(row, kind, mood) {
      if (kind in PLAY_MS) {
        now += PLAY_MS[kind];
        heard.push(row);
      }
      model.learn({ row, kind, mood, at: now, teaches: true });
    },
    pick: (served = heard) =>
      pickBatch(
        {
          index,
          model,
          now,
          settings: { ...DEFAULT_WAVE_SETTINGS, ...settings },
          seedRows: [],
          startedAt: Infinity,
          isOpening: served.length === 0,
          heldRows: index.rows,
          isAllowed: () => true,
          random: () => hashToUnit(draws++, seed),
          ...changes,
        },
        served,
      ).map(({ row }) => row),
  };
}
