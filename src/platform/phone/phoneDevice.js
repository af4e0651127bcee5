import { DEVICE_NAME_MAX } from '../../../protocol/accounts.js';

/** Android's own line between phones and tablets. */
const TABLET_MIN_WIDTH = 600;

/** How this device first appears in the listener's devices, such as "iPad" or "Pixel 9". */
export function describePhone({ OS, isPad, constants }, { width, height }) {
  if (OS === 'ios') {
    return isPad
      ? { name: 'iPad', kind: 'tablet' }
      : { name: 'iPhone', kind: 'phone' };
  }
  return {
    name: constants.Model.slice(0, DEVICE_NAME_MAX),
    kind: Math.min(width, height) >= TABLET_MIN_WIDTH ? 'tablet' : 'phone',
  };
}
