import groupBy from 'lodash/groupBy.js';
import Ban from 'lucide-react-native/icons/ban';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Import from 'lucide-react-native/icons/import';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import SquarePlay from 'lucide-react-native/icons/square-play';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { managesAccount } from '../../account/managesAccount.js';
import { LinkRow } from '../../components/nav/LinkRow.jsx';
import { LISTENING } from '../../components/nav/places.js';
import { RowGroup } from '../../components/ui/Card.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

const owners = ({ user }) => user.role === 'owner';

const LINKS = [
  {
    group: 'listening',
    screen: LISTENING.name,
    icon: LISTENING.icon,
    words: 'listening:link',
  },
  {
    group: 'listening',
    screen: 'Sound',
    icon: SlidersVertical,
    words: 'player:sound',
  },
  {
    group: 'listening',
    screen: 'Downloads',
    icon: CircleArrowDown,
    words: 'downloads:link',
  },
  {
    group: 'listening',
    screen: 'Devices',
    icon: MonitorSmartphone,
    words: 'devices:link',
  },
  {
    group: 'listening',
    screen: 'Party',
    icon: PartyPopper,
    words: 'party:link',
  },
  {
    group: 'listening',
    screen: 'OtherApps',
    icon: SquarePlay,
    words: 'otherApps:link',
    isFor: managesAccount,
  },
  {
    group: 'listening',
    screen: 'BringHistory',
    icon: Import,
    words: 'imports:link',
    isFor: managesAccount,
  },
  { group: 'listening', screen: 'KeptOut', icon: Ban, words: 'wave:keptOut' },
  {
    group: 'thisServer',
    screen: 'ServerMusic',
    icon: HardDrive,
    words: 'library:server',
    isFor: owners,
  },
  {
    group: 'thisServer',
    screen: 'Members',
    icon: UsersRound,
    words: 'members:link',
    isFor: owners,
  },
];

/** The rows of Settings that lead to a screen of their own. */
export function SettingsLinks() {
  const { t } = useTranslation('settings');
  const session = useStore(useListener().session);
  const offered = LINKS.filter(({ isFor }) => isFor?.(session) ?? true);
  return Object.entries(groupBy(offered, 'group')).map(([group, links]) => (
    <RowGroup key={group} label={t(group)}>
      {links.map(({ screen, icon, words }) => (
        <LinkRow key={screen} screen={screen} icon={icon} words={words} />
      ))}
    </RowGroup>
  ));
}
