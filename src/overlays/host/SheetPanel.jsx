import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../../components/ui/FadeIn.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { InputContext } from '../../components/ui/TextField.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { GUTTER, RADIUS } from '../../theme/metrics.js';
import { TIMING } from '../../theme/motion.js';
import { themedStyles } from '../../theme/theme.js';

// The sheet's own input calls TextInput methods that react-native-web lacks.
const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

// The library's own background and handle announce themselves as sliders.
function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Grip() {
  return <View style={useStyles().grip} />;
}

/** A sheet on a phone: it rises from the bottom, and can be dragged shut. */
export function RisingPanel({ open, onClose, children }) {
  const styles = useStyles();
  const sheet = useRef(null);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearance = {
    marginLeft: left,
    marginRight: right,
    paddingBottom: bottom + GUTTER,
  };
  const { height } = useWindowDimensions();
  useEffect(() => {
    if (!open) {
      sheet.current?.forceClose(TIMING.leave);
    }
  }, [open]);
  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      onClose={open ? onClose : undefined}
      topInset={top}
      maxDynamicContentSize={(height - top) * 0.9}
      keyboardBlurBehavior="restore"
      animationConfigs={TIMING.open}
      backgroundComponent={Background}
      handleComponent={Grip}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, clearance]}>
          <InputContext value={SheetInput}>{children}</InputContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** A sheet on a wide screen: a card in the middle. */
export function CentredPanel({ open, isBroad, onClose, children }) {
  const { fullRail } = useLayout();
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    open && (
      <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
        <FadeIn
          duration={TIMING.leave.duration}
          style={[styles.card, isBroad && fullRail && styles.broad]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.cardContent]}
          >
            {children}
          </ScrollView>
          <IconButton
            icon={X}
            iconSize={19}
            tone="secondary"
            label={t('close')}
            onPress={onClose}
            style={styles.close}
          />
        </FadeIn>
      </KeyboardAvoidingView>
    )
  );
}

const useStyles = themedStyles(colors => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: GUTTER, paddingTop: 6, gap: 18 },
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  card: {
    width: 540,
    maxWidth: '100%',
    maxHeight: '90%',
    margin: 'auto',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  broad: { width: 860 },
  close: { position: 'absolute', top: 15, right: 14 },
  cardContent: { paddingHorizontal: 26, paddingTop: 26, paddingBottom: 26 },
}));
