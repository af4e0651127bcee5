import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR, RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Heading, Text } from '../ui/Text.jsx';

/** The phone's top bar. It bears the app's name, or a screen's `title`. Its children are HeaderButtons. */
export function FloatingHeader({ title, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const Name = title ? Heading : Text;
  const { top } = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.underStatusBar, { height: top }]} />
      <FrostedPanel
        role={title ? undefined : 'banner'}
        style={[styles.bar, { top: top + BAR.topGap }]}
      >
        <Name
          variant="section"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.name}
        >
          {title ?? t('appName')}
        </Name>
        {children}
      </FrostedPanel>
    </>
  );
}

export function HeaderButton({ icon, ...press }) {
  const styles = useStyles();
  return (
    <Tappable style={styles.button} {...press}>
      <View style={styles.ring}>
        <Icon glyph={icon} size={17} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  // Keeps the page's words from scrolling through the clock.
  underStatusBar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: BAR.inset,
    right: BAR.inset,
    height: BAR.height,
    paddingLeft: 20,
    paddingRight: 5,
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: { flex: 1 },
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 5,
    borderRadius: RADIUS.pill,
  },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
