import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDropTarget } from '../../components/selection/useDragging.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { BAR, RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { CarryOnSwitch } from './CarryOnSwitch.jsx';
import { QueueList } from './QueueList.jsx';
import { QueueSummary, SaveQueueButton } from './QueueSummary.jsx';

const HEADING = { level: 2, variant: 'section' };

/** The queue beside the page, on a roomy screen. */
export default function SideQueue() {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const drop = useDropTarget(useListener().library.addToQueue);
  // A new queue opens at its playing track.
  const queueId = usePlayerState(state => state.current && state.queueId);
  return (
    queueId !== null && (
      <View
        ref={drop.ref}
        role="complementary"
        aria-label={t('queue.title')}
        style={[styles.column, drop.isOver && styles.over]}
      >
        <QueueSummary heading={HEADING}>
          <SaveQueueButton />
        </QueueSummary>
        <QueueList key={queueId} isBeside />
        <CarryOnSwitch />
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  column: {
    width: 348,
    margin: BAR.inset,
    marginLeft: 0,
    paddingTop: 10,
    overflow: 'hidden',
    borderRadius: RADIUS.bar,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  over: { borderColor: colors.accent },
}));
