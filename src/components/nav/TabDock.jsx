import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout.js';
import { useCurrentTrack } from '../../hooks/usePlayer.js';
import { gradient } from '../../theme/gradient.js';
import { BAR, RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { Bead } from '../player/Bead.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

const ROOM_FOR_BOTH = 560;

/** The page fades out behind a bar that is `bottom` above its foot, so that no scraps of it show round the edges. */
export function DockFade({ bottom }) {
  return <View style={[useStyles().fade, { bottom: -bottom }]} />;
}

function Tab({ destination, menu, isWorded }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = t(`places.${destination.name}`);
  const current = menu.isCurrent(destination);
  const tone = current ? 'accent' : 'secondary';
  return (
    <Tappable
      label={name}
      aria-current={current && 'page'}
      onPress={() => menu.open(destination)}
      style={[styles.tab, isWorded && styles.worded]}
    >
      {current && <View style={isWorded ? styles.dot : styles.disc} />}
      <Icon glyph={destination.icon} size={21} tone={tone} />
      {isWorded && (
        <Text
          variant="small"
          tone={tone}
          lines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {name}
        </Text>
      )}
    </Tappable>
  );
}

/** The phone's bottom bar. Its tabs give up their names to make room for the playing track. */
export function TabDock({ destinations, menu }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { cramped } = useLayout();
  const { width } = useWindowDimensions();
  const bottom = useSafeAreaInsets().bottom + BAR.bottomGap;
  const track = useCurrentTrack();
  const isWorded = !track || width >= ROOM_FOR_BOTH;
  return (
    <View style={[styles.dock, { bottom }]}>
      <DockFade bottom={bottom} />
      {track && <Bead track={track} style={!cramped && styles.fill} />}
      <FrostedPanel
        role="navigation"
        aria-label={t('mainMenu')}
        style={[styles.capsule, (isWorded || cramped) && styles.fill]}
      >
        {destinations.map(destination => (
          <Tab
            key={destination.name}
            destination={destination}
            menu={menu}
            isWorded={isWorded}
          />
        ))}
      </FrostedPanel>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  dock: {
    position: 'absolute',
    left: BAR.inset,
    right: BAR.inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  fade: {
    position: 'absolute',
    pointerEvents: 'none',
    top: -BAR.inset,
    left: -BAR.inset,
    right: -BAR.inset,
    ...gradient(
      `linear-gradient(180deg, ${withAlpha(colors.background, 0)}, ${colors.background} 45%)`,
    ),
  },
  fill: { flex: 1 },
  capsule: {
    paddingHorizontal: 4,
    height: BAR.height + 4,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
  },
  tab: {
    flexGrow: 1,
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.pill,
  },
  worded: { paddingBottom: 2 },
  disc: {
    position: 'absolute',
    zIndex: -1,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.wash,
  },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
