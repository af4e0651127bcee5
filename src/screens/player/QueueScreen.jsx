import { StyleSheet, View } from 'react-native';
import {
  RepeatButton,
  ShuffleButton,
} from '../../components/player/TransportButtons.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { READABLE_WIDTH } from '../../theme/metrics.js';
import { CarryOnSwitch } from './CarryOnSwitch.jsx';
import { PlayerPage } from './PlayerPage.jsx';
import { QueueList } from './QueueList.jsx';
import { QueueSummary, SaveQueueButton } from './QueueSummary.jsx';

export default function QueueScreen() {
  // On a roomy screen the player bar has these two.
  const { roomy } = useLayout();
  const actions = (
    <>
      <SaveQueueButton />
      {!roomy && <ShuffleButton />}
      {!roomy && <RepeatButton />}
    </>
  );
  return (
    <PlayerPage plain headerActions={actions}>
      {() => (
        <View style={styles.column}>
          <QueueSummary />
          <QueueList />
          <CarryOnSwitch />
        </View>
      )}
    </PlayerPage>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    marginBottom: 6,
    alignSelf: 'center',
  },
});
