import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { GroupHeading } from './Text.jsx';

export function Card({ tinted, style, ...rest }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, tinted && styles.tinted, style]} {...rest} />
  );
}

/** A card for Rows, which bring their own spacing. */
export function RowCard({ style, ...card }) {
  return <Card style={[useStyles().rows, style]} {...card} />;
}

/** A RowCard under a label. */
export function RowGroup({ label, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <GroupHeading>{label}</GroupHeading>
      <RowCard>{children}</RowCard>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    padding: 16,
    gap: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.tinted },
  group: { gap: 10 },
  rows: { paddingVertical: 6, gap: 0 },
}));
