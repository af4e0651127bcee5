import { StyleSheet, View } from 'react-native';
import { FrostedPanel } from '../../components/ui/FrostedPanel.jsx';
import { QrCode } from '../../components/ui/QrCode.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { RADIUS } from '../../theme/metrics.js';

/** A code to read from across the room, beside the QR code of its `link`. */
export function CodeCard({ label, code, link, qrLabel, caption, qrSize }) {
  return (
    <FrostedPanel role="group" aria-label={label} style={styles.card}>
      <QrCode text={link} label={qrLabel} size={qrSize} />
      <View style={styles.words}>
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Text variant="title" style={styles.code}>
          {code}
        </Text>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      </View>
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
  // Six of the widest letter still fit on one line.
  code: { fontSize: 38, lineHeight: 50, letterSpacing: 4 },
});
