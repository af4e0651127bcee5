import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradient } from '../../theme/gradient.js';
import { BAR, RADIUS } from '../../theme/metrics.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

/** The page fades out behind a bar that is `bottom` above its foot, so that no scraps of it show round the edges. */
export function DockFade({ bottom }) {
  return <View style={[useStyles().fade, { bottom: -bottom }]} />;
}

/** The phone's bottom bar. `leading` is the playing track's disc. */
export function TabDock({ destinations, menu, leading }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + BAR.bottomGap;
  return (
    <View style={[styles.dock, { bottom }]}>
      <DockFade bottom={bottom} />
      {leading}
      <FrostedPanel
        role="navigation"
        aria-label={t('mainMenu')}
        style={styles.capsule}
      >
        {destinations.map(destination => {
          const current = menu.isCurrent(destination);
          const tone = current ? 'accent' : 'secondary';
          return (
            <Tappable
              key={destination.name}
              aria-current={current && 'page'}
              onPress={() => menu.open(destination)}
              style={styles.tab}
            >
              <Icon glyph={destination.icon} size={21} tone={tone} />
              <Text
                variant="small"
                tone={tone}
                lines={1}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {t(`places.${destination.name}`)}
              </Text>
              {current && <View style={styles.dot} />}
            </Tappable>
          );
        })}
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
  capsule: {
    flex: 1,
    height: BAR.height + 4,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingBottom: 2,
    borderRadius: RADIUS.pill,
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
