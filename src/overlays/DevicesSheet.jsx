import { useTranslation } from 'react-i18next';
import { DeviceList } from '../components/devices/DeviceList.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';

export function DevicesSheet({ close }) {
  const { t } = useTranslation('devices');
  return (
    <>
      <SheetTitle title={t('title')} />
      <DeviceList onMoved={close} />
    </>
  );
}
