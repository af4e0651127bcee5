import { createSurveys } from './catalogue/surveys.js';
import { registerExplainingRoutes } from './explaining/explainingRoutes.js';
import { registerKeepOutRoutes } from './keepOuts/keepOutRoutes.js';
import { createOutlooks } from './outlooks.js';
import { createPicker } from './picker.js';
import { registerWaveRoutes } from './waveRoutes.js';
import { createWaves } from './waves.js';

export function registerWave(api, { db, log }) {
  const surveys = createSurveys({ db, log });
  const knowledge = {
    db,
    surveyFor: surveys.surveyFor,
    ...createOutlooks({ db, log, surveys }),
  };
  const picker = createPicker(knowledge);
  registerWaveRoutes(api, { picker, waves: createWaves({ db, picker }) });
  registerKeepOutRoutes(api, knowledge);
  registerExplainingRoutes(api, knowledge);
}
