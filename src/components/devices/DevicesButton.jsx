import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { ModeButton } from '../player/ModeButton.jsx';
import { useRemoteDevice } from './useRemoteDevice.js';

export function DevicesButton() {
  const { t } = useTranslation('devices');
  const { sheets } = useListener();
  return (
    <ModeButton
      icon={MonitorSmartphone}
      label={t('title')}
      isOn={useRemoteDevice() !== null}
      onPress={() => sheets.open('devices')}
    />
  );
}
