import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { useRemoteDevice } from '../devices/useRemoteDevice.js';
import { useSpeaker } from './useSpeaker.js';

/** Which sound settings do not reach the speaker or the other device in use, or null. Normalization needs a server that converts. */
export function useEffectsNote() {
  const { t } = useTranslation('speakers');
  const { converts } = useStore(useListener().server);
  const speaker = useSpeaker();
  const device = useRemoteDevice();
  if (device && !device.isTab) {
    return t('devices:remote.ownSound', { name: device.name });
  }
  return speaker && t(converts ? 'onlyNormalization' : 'noEffects', speaker);
}
