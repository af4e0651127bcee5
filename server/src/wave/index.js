import { registerExplainRoutes } from './explain/explainRoutes.js';
import { feelsById } from './index/feelsById.js';
import { createIndexes } from './index/indexes.js';
import { registerKeepOutRoutes } from './keepOuts/keepOutRoutes.js';
import { createModels } from './model/models.js';
import { createRecommender } from './recommender.js';
import { registerWaveRoutes } from './waveRoutes.js';
import { createWaves } from './waves.js';

export function registerWave(api, { db, bus, log }) {
  const { indexFor, close } = createIndexes({ db, bus, log });
  const modelFor = createModels({ db });
  const recommender = createRecommender({ db, indexFor, modelFor });
  const waves = createWaves({ db, recommender });
  api.addHook('onClose', async () => close());
  registerWaveRoutes(api, { waves, recommender });
  registerKeepOutRoutes(api, { db, indexFor });
  registerExplainRoutes(api, { db, indexFor, modelFor });
  const feelsFor = async caller => feelsById(await indexFor(caller));
  return { feelsFor, recommender };
}
