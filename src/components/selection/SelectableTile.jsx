import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Tile } from '../library/tiles/Tile.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { SelectionMark } from './SelectionMark.jsx';
import { heldKeys, useSelectable } from './useSelectable.js';

/** The Tile at `index` in a SelectableList. Under a mouse it shows a ring in its corner, which starts a selection. */
export function SelectableTile({ item, index, ...tile }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  const [isHovered, setHovered] = useState(false);
  const { press, isSelecting, isSelected, choose } = useSelectable(
    item,
    index,
    tile,
  );
  return (
    <View
      onPointerEnter={({ nativeEvent }) =>
        setHovered(nativeEvent.pointerType === 'mouse')
      }
      onPointerLeave={() => setHovered(false)}
      style={styles.tile}
    >
      {isSelected && <View style={styles.tint} />}
      <Tile {...press} />
      {choose && (isSelecting || isHovered) && (
        <Tappable
          repeats
          aria-hidden={isSelecting}
          tabIndex={-1}
          feedback="shrink"
          label={t('select', { title: item.title })}
          onPress={({ nativeEvent }) =>
            choose({ ...heldKeys(nativeEvent), adds: true })
          }
          style={styles.corner}
        >
          <SelectionMark isSelected={isSelected} />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: { alignSelf: 'flex-start' },
  tint: {
    position: 'absolute',
    inset: -4,
    borderRadius: RADIUS.cover + 4,
    backgroundColor: colors.tinted,
  },
  corner: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 8,
  },
}));
