import LogIn from 'lucide-react-native/icons/log-in';
import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/ui/Button.jsx';
import { Row } from '../components/ui/Row.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';

const STEPS = { share: Share, add: SquarePlus, open: LogIn };

export function HomeScreenSheet({ onDownload, close }) {
  const { t } = useTranslation('downloads', { keyPrefix: 'homeScreen' });
  return (
    <>
      <SheetTitle title={t('title')} caption={t('why')} />
      <View>
        {Object.entries(STEPS).map(([step, icon]) => (
          <Row
            key={step}
            icon={icon}
            title={t(`${step}.title`)}
            caption={t(`${step}.caption`)}
          />
        ))}
      </View>
      {onDownload && (
        <Button
          kind="quiet"
          title={t('downloadHere')}
          onPress={() => {
            close();
            onDownload();
          }}
        />
      )}
    </>
  );
}
