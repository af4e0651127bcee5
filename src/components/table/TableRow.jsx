import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCurrent } from '../../hooks/usePlayer.js';
import { RADIUS } from '../../theme/metrics.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';
import { DeferredRow } from '../library/paged/DeferredRow.jsx';
import { usePrepareOnMouseDown } from '../library/usePrepareOnMouseDown.js';
import { useListRow } from '../selection/useSelectable.js';
import { Blank } from '../ui/Loading.jsx';
import { CELLS } from './cells.jsx';
import { CELL_STYLES, ROW_HEIGHT } from './columns.js';

function BlankCells() {
  return (
    <View role="gridcell" aria-busy style={useStyles().blank}>
      <Blank width={170} height={10} />
    </View>
  );
}
const BLANK_CELLS = <BlankCells />;

function Cells({ columns, ...row }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  return columns.map(({ name }) => {
    const Cell = CELLS[name];
    return (
      <View key={name} role="gridcell" style={styles[name]}>
        <Cell t={t} {...row} />
      </View>
    );
  });
}

/** The track at `position`, drawn on `line`. It is blank until the `track` has loaded. */
export const TableRow = memo(function TableRow({
  id,
  position,
  line,
  rowIndex,
  isStriped,
  hasCursor,
  onClick,
  onPlay,
  ...cells
}) {
  const styles = useStyles();
  const { track } = cells;
  const [isHovered, setHovered] = useState(false);
  const { isSelected, dragRef, choose, openMenu } = useListRow(track, position);
  const isCurrent = useIsCurrent(track);

  function openMenuAtPointer(event) {
    event.preventDefault();
    event.stopPropagation();
    if (!isSelected) {
      choose();
    }
    openMenu();
  }
  return (
    <View
      ref={dragRef}
      id={id}
      role="row"
      aria-rowindex={rowIndex}
      aria-selected={isSelected}
      aria-current={isCurrent || undefined}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      onPointerDown={usePrepareOnMouseDown(track)}
      onClick={event => onClick(position, event)}
      onContextMenu={openMenuAtPointer}
      style={[
        styles.row,
        isStriped && styles.striped,
        isHovered && styles.hovered,
        isSelected && styles.selected,
        hasCursor && styles.cursor,
        { top: line * ROW_HEIGHT },
      ]}
    >
      <DeferredRow position={position} blank={BLANK_CELLS}>
        {track && (
          <Cells
            {...cells}
            isSelected={isSelected}
            isCurrent={isCurrent}
            isHovered={isHovered}
            isActive={isHovered || hasCursor}
            onPlay={() => onPlay(position)}
            onMenu={openMenu}
          />
        )}
      </DeferredRow>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  ...CELL_STYLES,
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    borderRadius: RADIUS.thumb,
    userSelect: 'none',
  },
  striped: { backgroundColor: withAlpha(colors.text, 0.025) },
  hovered: { backgroundColor: colors.hover },
  selected: { backgroundColor: colors.tinted, borderRadius: 0 },
  cursor: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.accent,
  },
  blank: { paddingLeft: 46, justifyContent: 'center' },
}));
