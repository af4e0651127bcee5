import Speaker from 'lucide-react-native/icons/speaker';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { ModeButton } from '../player/ModeButton.jsx';
import { useSpeaker } from './useSpeaker.js';

export function OutputButton() {
  const { t } = useTranslation('speakers');
  const { sheets } = useListener();
  const speaker = useSpeaker();
  return (
    <ModeButton
      icon={Speaker}
      label={speaker ? t('titleWhileCasting', speaker) : t('title')}
      isOn={Boolean(speaker)}
      onPress={() => sheets.open('output')}
    />
  );
}
