import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { DEVICE_ICONS } from '../account/deviceIcons.js';
import { Row } from '../ui/Row.jsx';

const LOOK_EVERY_MS = 5000;

/** The watch that is connected to this phone, if there is one. It needs no server. */
export function WatchRow() {
  const { t } = useTranslation('companions');
  const { companions } = useServices();
  const { data: name } = useQuery({
    queryKey: ['watch'],
    queryFn: () => companions.findWatch(),
    enabled: Boolean(companions),
    staleTime: 0,
    refetchInterval: LOOK_EVERY_MS,
  });
  return name ? (
    <Row
      lines={2}
      icon={DEVICE_ICONS.watch}
      title={name}
      caption={t('watchRemote')}
    />
  ) : null;
}
