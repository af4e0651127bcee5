import { useTranslation } from 'react-i18next';
import { DEVICE_NAME_MAX } from '../../../protocol/accounts.js';
import { deviceNameProblem } from '../../../protocol/devices.js';
import { renameDevice } from '../../devices/devicesApi.js';
import { useRule } from '../../hooks/useRule.js';
import { useListener } from '../../hooks/useServices.js';
import { NameSheet } from './NameSheet.jsx';

export function DeviceNameSheet({ device, close }) {
  const { t } = useTranslation('devices');
  const { api } = useListener();
  return (
    <NameSheet
      title={t('rename.title')}
      verb={t('common:save')}
      name={device.name}
      rules={useRule(deviceNameProblem, { max: DEVICE_NAME_MAX })}
      onName={name => renameDevice(api, device.id, name)}
      close={close}
    />
  );
}
