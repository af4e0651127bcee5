import { i18n } from '../../i18n/index.js';

/** Such as "Playing on Kitchen". */
export const describePlace = ({ name, isTab }, wantsSound) =>
  i18n.t(`devices:remote.${wantsSound ? 'playing' : 'paused'}`, {
    name,
    context: isTab ? 'tab' : undefined,
  });
