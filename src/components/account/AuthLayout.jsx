import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout.js';
import { gradient } from '../../theme/gradient.js';
import { BAR, GUTTER } from '../../theme/metrics.js';
import { BRAND } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';
import { FadeIn } from '../ui/FadeIn.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { WaveLines } from '../ui/WaveLines.jsx';

/** The backdrop of every screen before sign-in: `header`, the wave mark, then a card. */
export function AuthLayout({ header, children }) {
  const styles = useStyles();
  const { wide, upright } = useLayout();
  const sideBySide = wide && !upright;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      {sideBySide && <WaveLines style={styles.wideMark} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <SafeAreaView style={[styles.grow, sideBySide && styles.sideBySide]}>
          <View style={sideBySide ? styles.wideHeader : wide && styles.column}>
            {header}
          </View>
          {!sideBySide && (
            <View style={styles.markRoom}>
              <WaveLines style={styles.mark} />
            </View>
          )}
          <FadeIn
            style={[
              styles.cardPlace,
              sideBySide && styles.wideCard,
              wide && upright && styles.column,
            ]}
          >
            <FrostedPanel style={styles.card}>{children}</FrostedPanel>
          </FadeIn>
        </SafeAreaView>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: {
    flex: 1,
    backgroundColor: BRAND.bark,
    ...gradient(BRAND.welcome),
  },
  grow: { flexGrow: 1 },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: GUTTER,
    gap: GUTTER,
  },
  wideHeader: { flexShrink: 1, marginBottom: 260 },
  wideMark: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: '46%',
    height: '32%',
  },
  wideCard: { width: 420, maxWidth: '50%', marginVertical: GUTTER },
  column: { width: 460, alignSelf: 'center', marginTop: 60, marginBottom: 110 },
  markRoom: { flexGrow: 1, minHeight: 16, justifyContent: 'center' },
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: '70%',
    maxHeight: 190,
  },
  cardPlace: { marginHorizontal: BAR.inset, marginBottom: GUTTER },
  card: { padding: GUTTER, gap: 14, backgroundColor: colors.background },
}));
