import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/useServices.js';
import { themedStyles } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

/** A strip above the screens. `underStatusBar` says that nothing else keeps it clear of that bar. */
export function OfflineBanner({ underStatusBar }) {
  const styles = useStyles();
  const words = useTranslation('downloads').t('banner');
  const offline = !useOnline();
  const { top } = useSafeAreaInsets();
  // The screens below leave room for the status bar too, and that room slides under the strip.
  const clearance = underStatusBar && { paddingTop: top, marginBottom: -top };

  useEffect(() => {
    if (offline) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [offline, words]);

  return (
    <View aria-live="polite" style={offline && [styles.strip, clearance]}>
      {offline && (
        <View style={styles.line}>
          <Icon glyph={CloudOff} size={15} tone="accent" />
          <Text variant="caption" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {words}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { zIndex: 2, backgroundColor: colors.tinted },
  line: {
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
}));
