import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR, RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { DockFade } from '../nav/TabDock.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';
import {
  Clear,
  Count,
  MAIN_ACTIONS,
  SelectAll,
  Toolbar,
  useButtons,
} from './barParts.jsx';

export function PhoneBars({ state }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + BAR.bottomGap;
  return (
    <>
      <View style={[styles.head, { paddingTop: insets.top + BAR.topGap }]}>
        <FrostedPanel style={styles.headBar}>
          <Clear />
          <Count {...state} style={styles.fill} />
          <SelectAll {...state} />
        </FrostedPanel>
      </View>
      <View style={[styles.foot, { bottom }]}>
        <DockFade bottom={bottom} />
        <Toolbar style={styles.dock}>
          {useButtons(MAIN_ACTIONS).map(({ key, icon, ...press }) => (
            <Tappable key={key} style={styles.docked} {...press}>
              <Icon glyph={icon} size={21} />
              <Text
                variant="small"
                lines={1}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {t(`short.${key}`)}
              </Text>
            </Tappable>
          ))}
        </Toolbar>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  head: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: BAR.inset,
    backgroundColor: colors.background,
  },
  headBar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: BAR.height,
    paddingHorizontal: 5,
    gap: 2,
  },
  fill: { flex: 1 },
  foot: { position: 'absolute', left: BAR.inset, right: BAR.inset },
  dock: {
    height: 64,
    paddingHorizontal: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
  },
  docked: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.bar,
  },
}));
