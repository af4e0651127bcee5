import intersection from 'lodash/intersection.js';
import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import { DEFAULT_KEEP_OUTS } from '../../../../protocol/defaultKeepOuts.js';
import { genreKey } from '../../../../protocol/genreKey.js';
import {
  playlistNameProblem,
  tidyPlaylistName,
} from '../../../../protocol/playlists.js';
import { SAVED_WAVES_MAX } from '../../../../protocol/savedWaves.js';
import {
  DEFAULT_WAVE_SETTINGS,
  WAVE_SETTING_VALUES,
} from '../../../../protocol/wave.js';
import { text, time } from '../read/entry.js';
import { usableRules } from './usableRules.js';

/** Its `rules` are null if they cannot come along. */
const savedWaveOf = ({ name, settings }, playlistIds) => ({
  name: tidyPlaylistName(text(name)),
  settings: {
    ...mapValues(DEFAULT_WAVE_SETTINGS, (usual, setting) =>
      WAVE_SETTING_VALUES[setting].includes(settings[setting])
        ? settings[setting]
        : usual,
    ),
    ...(settings.rules && { rules: usableRules(settings.rules, playlistIds) }),
  },
});

/** The `choices` for the wave that name no track, album or artist, checked, with `notes` on those that cannot come. */
export function checkWaveChoices(given, playlists) {
  const playlistIds = playlists.map(({ formerId }) => formerId);
  const [leftOut, savedWaves] = partition(
    given
      .filter(
        ({ name, settings }) =>
          settings && !playlistNameProblem(text(name) ?? ''),
      )
      .slice(0, SAVED_WAVES_MAX)
      .map(wave => savedWaveOf(wave, playlistIds)),
    ({ settings }) => settings.rules === null,
  );
  const genres = given
    .map(({ genre, keptOutAt }) => ({ name: text(genre), at: time(keptOutAt) }))
    .filter(({ name }) => name)
    .map(genre => ({ ...genre, key: genreKey(genre.name) }));
  const letIns = intersection(
    Object.keys(DEFAULT_KEEP_OUTS),
    given.map(({ letIn }) => letIn),
  );
  return {
    choices: { savedWaves, genres, letIns },
    notes: leftOut.map(({ name }) => ({ code: 'wave_left_out', name })),
  };
}
