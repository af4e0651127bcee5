import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { useSpeaker } from './useSpeaker.js';

/** Which sound settings do not reach the speaker in use, or null. Normalization needs a server that converts. */
export function useEffectsNote() {
  const { t } = useTranslation('speakers');
  const { converts } = useStore(useListener().server);
  const speaker = useSpeaker();
  return speaker && t(converts ? 'onlyNormalization' : 'noEffects', speaker);
}
