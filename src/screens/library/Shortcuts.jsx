import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  HISTORY,
  LIKED,
  LISTENING,
  RECENTLY_ADDED,
  useWaysIn,
} from '../../components/nav/places.js';
import { Chip, ChipRow } from '../../components/ui/Chip.jsx';
import { useLayout } from '../../hooks/useLayout.js';

function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = [LIKED, HISTORY, ...useWaysIn(), RECENTLY_ADDED, LISTENING];
  return (
    !useLayout().fullRail && (
      <ChipRow>
        {places.map(({ name, icon }) => (
          <Chip
            key={name}
            icon={icon}
            title={t(`places.${name}`)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </ChipRow>
    )
  );
}

/** The header of a list: the places that have no tab, where there is no sidebar to hold them. */
export const shortcutsOver = total => total !== 0 && <Shortcuts />;
