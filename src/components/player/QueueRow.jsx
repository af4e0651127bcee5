import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isMovement } from '../../../protocol/works.js';
import { useIsComputer } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { clockTime } from '../../i18n/durations.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { ActionsButton } from '../library/SubjectRow.jsx';
import { SelectionMark } from '../selection/SelectionMark.jsx';
import { useDropTarget } from '../selection/useDragging.js';
import { heldKeys, useSelectable } from '../selection/useSelectable.js';
import { Cover } from '../ui/Cover.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Row } from '../ui/Row.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

const TONES = { past: 'tertiary', current: 'accent', upcoming: 'text' };
const COVER_SIZE = 44;

const workOf = ({ source, track }) =>
  source === 'wave' && isMovement(track) && track.work;

function PlayOverCover({ title, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  return (
    <Tappable
      tabIndex={-1}
      label={t('table.play', { title })}
      onPress={onPress}
      style={styles.overCover}
    >
      {({ hovered }) =>
        hovered && (
          <View style={styles.shade}>
            <Icon glyph={Play} size={18} tone="accent" filled />
          </View>
        )
      }
    </Tappable>
  );
}

/**
 * The item at `index` in the queue. `place` is one of TONES. A movement `isJoined` to the
 * one above it, and a track `isLinedUp` if the wave that follows the queue has picked it.
 */
export const QueueRow = memo(function QueueRow({
  item,
  index,
  place,
  withLength,
  isJoined,
  isLinedUp,
}) {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const { library, player, selection } = useListener();
  const isComputer = useIsComputer();
  const { track } = item;
  const isCurrent = place === 'current';
  const play = () => (isCurrent ? player.toggle() : player.jumpTo(item.id));
  // Its own swipe and grip are what a mouse drags.
  const { press, isSelecting, isSelected, choose, openMenu } = useSelectable(
    item,
    index,
    { onPress: play },
    { canDrag: false },
  );
  const drop = useDropTarget(subject => library.queueBefore(item.id, subject));

  /** As in a table, a click selects, and a double click or Enter plays. */
  function click({ nativeEvent }) {
    const held = heldKeys(nativeEvent);
    if (nativeEvent.detail === 1 || held.adds || held.extends) {
      choose(held);
    } else if (nativeEvent.detail <= 2) {
      selection.clear();
      play();
    }
  }

  const length = withLength && (
    <Text variant="time" tone="secondary">
      {clockTime(track.durationMs)}
    </Text>
  );
  const cover = (
    <Cover
      artworkUrl={track.artworkUrl}
      name={track.albumTitle}
      size={COVER_SIZE}
      style={place === 'past' && styles.past}
    />
  );
  const mark = (isComputer ? isSelected : isSelecting) && (
    <View style={styles.overCover}>
      <SelectionMark isSelected={isSelected} />
    </View>
  );
  return (
    <View ref={drop.ref} style={drop.isOver && styles.dropLine}>
      <Row
        title={track.title}
        caption={joinFacts(
          isLinedUp && t('context.wave'),
          workOf(item),
          track.artistName,
        )}
        lines={1}
        tone={TONES[place]}
        aria-current={isCurrent}
        isTinted={isSelected}
        leading={
          <View>
            {isJoined && <View style={styles.joint} />}
            {cover}
            {mark}
          </View>
        }
        trailing={
          isCurrent ? (
            <Icon glyph={AudioLines} size={19} tone="accent" />
          ) : (
            length
          )
        }
        action={
          <>
            {isComputer && !isCurrent && (
              <PlayOverCover title={track.title} onPress={play} />
            )}
            <ActionsButton
              subject={{ track }}
              onPress={openMenu}
              style={styles.atEdge}
            />
          </>
        }
        style={styles.row}
        {...press}
        {...(isComputer && { repeats: true, onPress: click })}
      />
    </View>
  );
});

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles(colors => ({
  // Leaves room for the tint of a selected row.
  row: { marginRight: 10 },
  atEdge: { marginRight: -10 },
  joint: {
    position: 'absolute',
    top: -15,
    left: COVER_SIZE / 2 - 1,
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  past: { opacity: 0.55 },
  overCover: {
    ...centred,
    position: 'absolute',
    left: 0,
    width: COVER_SIZE,
    height: COVER_SIZE,
    overflow: 'hidden',
    pointerEvents: 'box-only',
    borderRadius: RADIUS.thumb,
  },
  shade: {
    ...centred,
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.scrim,
  },
  dropLine: { boxShadow: `0 -2px 0 ${colors.accent}` },
}));
