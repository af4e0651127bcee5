import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import {
  DEFAULT_WAVE_SETTINGS,
  WAVE_SETTING_VALUES,
} from '../../../protocol/wave.js';

/** The wave settings that can be chosen from outside the app. */
export const FEEL_SETTINGS = ['mood', 'activity'];
export const NO_FEEL = pick(DEFAULT_WAVE_SETTINGS, FEEL_SETTINGS);

/** The mood and activity among `fields`, where the wave knows them. */
export const feelIn = fields =>
  pickBy(pick(fields, FEEL_SETTINGS), (value, name) =>
    WAVE_SETTING_VALUES[name].includes(value),
  );
