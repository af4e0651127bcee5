import { codecName } from '../../i18n/codecName.js';

const inWords = (t, { kind, value }) =>
  t(`filters:values.${kind}`, { value, context: String(value) });

const TITLES = {
  genre: (t, { value }) => value,
  label: (t, { value }) => value,
  format: (t, { value }) => codecName(value),
  releaseType: (t, { value }) => t(`library:releaseType.${value}`, value),
  mood: (t, { value }) => t(`wave:mood.${value}`, value),
};

/** "Jazz", "1970s", "4 stars or more" */
export const chipTitle = (t, chip) =>
  chip.name ?? (TITLES[chip.kind] ?? inWords)(t, chip);

/** "Jazz · 1970s · Lantern", as plain text that can name a playlist. */
export const describeChips = (t, chips) =>
  chips.map(chip => chipTitle(t, chip)).join(' · ');
