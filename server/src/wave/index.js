import { registerBoundRoutes } from './bounds/boundRoutes.js';
import { createBounds } from './bounds/bounds.js';
import { registerExplainRoutes } from './explain/explainRoutes.js';
import { feelsById } from './index/feelsById.js';
import { createIndexes } from './index/indexes.js';
import { registerKeepOutRoutes } from './keepOuts/keepOutRoutes.js';
import { recordKeepOuts } from './keepOuts/keepOuts.js';
import { createModels } from './model/models.js';
import { createRecommender } from './recommender.js';
import { registerSavedWaveRoutes } from './saved/savedWaveRoutes.js';
import { registerSoundAlikeRoutes } from './soundAlikeRoutes.js';
import { keepWarm } from './warming.js';
import { registerWaveRoutes } from './waveRoutes.js';
import { createWaves } from './waves.js';

export function registerWave(api, { db, bus, log, ruleResolver }) {
  const indexFor = createIndexes({ db });
  const modelFor = createModels({ db });
  const bounds = createBounds({ db, ruleResolver, indexFor });
  const recommender = createRecommender({ db, indexFor, modelFor, bounds });
  const waves = createWaves({ db, recommender });
  /** The fields of a request, with any `rules` among them checked. */
  const accepted = async (caller, { rules, ...fields }) =>
    rules
      ? { ...fields, rules: await ruleResolver.accept(db, caller, rules) }
      : fields;
  const stopWarming = keepWarm({
    db,
    bus,
    log,
    indexFor,
    requestFor: recommender.requestFor,
  });
  api.addHook('onClose', async () => stopWarming());
  registerWaveRoutes(api, { db, waves, recommender, indexFor, accepted });
  registerSavedWaveRoutes(api, { db, accepted });
  registerBoundRoutes(api, { bounds, accepted });
  registerKeepOutRoutes(api, { db, indexFor });
  registerSoundAlikeRoutes(api, { db, indexFor });
  registerExplainRoutes(api, { db, indexFor, recommender });
  const feelsFor = async caller => feelsById(await indexFor(caller));
  return {
    recordKeepOuts: (caller, marks) =>
      recordKeepOuts({ db, indexFor }, caller, marks),
    feelsFor,
    recommender,
    waves: { ...waves, accepted },
  };
}
