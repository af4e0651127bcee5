import { Platform } from 'react-native';

/** The props of a button that stays pressed. Phones announce that as "selected". */
export const toggleState = isOn =>
  Platform.select({
    web: { 'aria-pressed': isOn },
    default: { 'aria-selected': isOn },
  });
