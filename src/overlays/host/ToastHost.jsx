import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBarClearance } from '../../components/selection/useBarClearance.js';
import { Button } from '../../components/ui/Button.jsx';
import { FadeIn } from '../../components/ui/FadeIn.jsx';
import { FrostedPanel } from '../../components/ui/FrostedPanel.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { GUTTER } from '../../theme/metrics.js';

const ABOVE_THE_BARS = 108;
const UNDO_MS = 5000;
const readingMs = words => 1600 + words.length * 50;

export function ToastHost() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { toasts, platform } = useServices();
  const toast = useStore(toasts.current);
  const bottom =
    useSafeAreaInsets().bottom + ABOVE_THE_BARS + useBarClearance();
  const words =
    toast &&
    (toast.error ? errorText(toast.error) : t(toast.text, toast.values));

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(words);
    return platform.clock.after(
      Math.max(readingMs(words), toast.undo ? UNDO_MS : 0),
      toasts.dismiss,
    );
  }, [toast, words, toasts, platform]);

  return (
    <View role="status" style={[styles.strip, { bottom }]}>
      {toast && (
        <FadeIn style={[styles.limit, !toast.undo && styles.seeThrough]}>
          <FrostedPanel style={styles.toast}>
            <Text variant="row" style={styles.words}>
              {words}
            </Text>
            {toast.undo && (
              <Button
                compact
                kind="link"
                title={t(toast.verb ?? 'undo')}
                onPress={toasts.undo}
                style={styles.undo}
              />
            )}
          </FrostedPanel>
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  limit: { maxWidth: '100%' },
  seeThrough: { pointerEvents: 'none' },
  toast: {
    minHeight: 50,
    maxWidth: 520,
    paddingHorizontal: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  words: { flexShrink: 1, paddingVertical: 12 },
  undo: { marginRight: -18 },
});
