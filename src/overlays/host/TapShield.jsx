import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { DOUBLE_TAP } from '../../shell/tapGuard.js';

const { reach } = DOUBLE_TAP;
const takeTouch = () => true;
const keepFocus = event => event.preventDefault();

/** Lies unseen over the spot that was just tapped, so sliders, fields and gestures beneath are spared too. */
export function TapShield() {
  const { tapGuard } = useServices();
  const spot = useStore(tapGuard.shield);
  return (
    spot && (
      <View style={styles.overAll}>
        <View
          onStartShouldSetResponder={takeTouch}
          onMouseDown={keepFocus}
          onWheel={tapGuard.lift}
          style={[styles.shield, { left: spot.x - reach, top: spot.y - reach }]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  overAll: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  shield: {
    position: 'absolute',
    width: reach * 2,
    height: reach * 2,
    cursor: 'pointer',
    // On Android, gestures pass through a view that has no background.
    backgroundColor: '#80808001',
  },
});
