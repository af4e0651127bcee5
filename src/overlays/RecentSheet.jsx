import { useNavigation } from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc-3';
import ListMusic from 'lucide-react-native/icons/list-music';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InPopover } from '../components/ui/InPopover.js';
import { Row } from '../components/ui/Row.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { useListener } from '../hooks/useServices.js';

const PAGES = {
  album: { screen: 'Album', icon: Disc },
  playlist: { screen: 'Playlist', icon: ListMusic },
};

/** The menu of a card in Jump back in. */
export function RecentSheet({ recent, name, close }) {
  const { t } = useTranslation('home');
  const { recentQueues } = useListener();
  const navigation = useNavigation();
  const isMenu = useContext(InPopover);
  const { kind, id } = recent;
  const doing = act => ({
    ...(isMenu && { role: 'menuitem' }),
    onPress() {
      close();
      act();
    },
  });
  return (
    <>
      <SheetTitle title={name} />
      <View {...(isMenu && { role: 'menu', 'aria-label': name })}>
        {PAGES[kind] && (
          <Row
            icon={PAGES[kind].icon}
            title={t('recents.open', { context: kind })}
            {...doing(() => navigation.navigate(PAGES[kind].screen, { id }))}
          />
        )}
        <Row
          icon={X}
          title={t('recents.remove')}
          {...doing(() => recentQueues.remove(recent))}
        />
      </View>
    </>
  );
}
