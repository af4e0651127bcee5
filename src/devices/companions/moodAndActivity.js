import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import {
  DEFAULT_WAVE_SETTINGS,
  WAVE_SETTING_VALUES,
} from '../../../protocol/wave.js';

/** The wave settings that can be chosen from outside the app. */
export const MOOD_AND_ACTIVITY = ['mood', 'activity'];
export const ANY_MOOD_AND_ACTIVITY = pick(
  DEFAULT_WAVE_SETTINGS,
  MOOD_AND_ACTIVITY,
);

/** The mood and activity among `fields`, where the wave knows them. */
export const moodAndActivityIn = fields =>
  pickBy(pick(fields, MOOD_AND_ACTIVITY), (value, name) =>
    WAVE_SETTING_VALUES[name].includes(value),
  );
