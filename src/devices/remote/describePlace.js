import { i18n } from '../../i18n/index.js';

/** Such as "Playing on Kitchen", which names the speaker where the device plays on one. */
export const describePlace = ({ name, isTab }, { wantsSound, outputName }) =>
  i18n.t(`devices:remote.${wantsSound ? 'playing' : 'paused'}`, {
    name: outputName ?? name,
    context: isTab && !outputName ? 'tab' : undefined,
  });
