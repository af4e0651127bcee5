const KINDS = { ios: 'airplay', android: 'switcher' };

/** The system's own picker of routes, or null where the native piece is left out. `open` resolves with whether it opened. */
export const createPhoneOutputPicker = ({ os, outputPicker }) =>
  outputPicker ? { kind: KINDS[os], open: () => outputPicker.show() } : null;
