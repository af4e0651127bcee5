import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListener, useOnline } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { themedStyles } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

function useBannerWords() {
  const { t } = useTranslation('downloads', { keyPrefix: 'banner' });
  const { fallback, playable } = useListener().downloads;
  const online = useOnline();
  const isShown = useStore(fallback);
  const hasDownloads = useStore(playable, tracks => tracks.length > 0);
  const whenOffline = hasDownloads ? 'offline' : 'noDownloads';
  return isShown && t(online ? 'overdue' : whenOffline);
}

/** A strip above the screens. `underStatusBar` says that nothing else keeps it clear of that bar. */
export function OfflineBanner({ underStatusBar }) {
  const styles = useStyles();
  const words = useBannerWords();
  const { top } = useSafeAreaInsets();
  // The screens below leave room for the status bar too, and that room slides under the strip.
  const clearance = underStatusBar && { paddingTop: top, marginBottom: -top };

  useEffect(() => {
    if (words) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);

  return (
    <View aria-live="polite" style={words && [styles.strip, clearance]}>
      {words && (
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
