import Expand from 'lucide-react-native/icons/expand';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';
import { DeviceList } from '../../components/devices/DeviceList.jsx';
import { LinkRow } from '../../components/nav/LinkRow.jsx';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { useCanBeTv } from '../tv/tvAddress.js';

export default function DevicesScreen() {
  const { t } = useTranslation('devices');
  const canBeTv = useCanBeTv();
  return (
    <Page narrow title={t('title')}>
      <RowGroup label={t('online')}>
        <DeviceList />
      </RowGroup>
      <RowGroup label={t('kinds.tv')}>
        <LinkRow screen="TvSignIn" icon={Tv} words="devices:tvSignIn" />
        {canBeTv && (
          <LinkRow screen="Tv" icon={Expand} words="devices:tvLayout" />
        )}
      </RowGroup>
    </Page>
  );
}
