import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ui/SwitchRow.jsx';
import { usePlayer, usePlayerState } from '../../hooks/usePlayer.js';
import { useStore } from '../../hooks/useStore.js';
import { isEndless } from '../../playback/playerState.js';
import { GUTTER } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { carryOnObstacle } from '../../wave/carryOn.js';

/** The foot of a queue that ends. */
export function CarryOnSwitch() {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const player = usePlayer();
  const sleepTimer = useStore(player.sleep.state);
  const ends = usePlayerState(state => !isEndless(state.context));
  const isOn = usePlayerState(state => state.carriesOn === true);
  const obstacle = usePlayerState(state => carryOnObstacle(state, sleepTimer));
  return (
    ends && (
      <SwitchRow
        title={t('carryOn.title')}
        caption={t(`carryOn.${(isOn && obstacle) || 'hint'}`)}
        value={isOn}
        onChange={player.setCarryOn}
        style={styles.foot}
      />
    )
  );
}

const useStyles = themedStyles(colors => ({
  foot: {
    marginHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
